import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable } from 'react-native';

import { BottomBar } from '@/components/BottomBar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { hideToast } from '@/components/toast/toastStore';
import type { SongSummary } from '@/db/repositories/songSummaries';
import { useAccount } from '@/features/auth/AccountContext';
import { useShareWithChosenBand } from '@/features/band/sharing/useShareSongs';
import { useBands } from '@/features/band/useBands';
import { usePermissions } from '@/features/band/usePermissions';
import { useAddToSetlist } from '@/features/setlists/useAddToSetlist';
import { type ColorName, createStyles, DISABLED_OPACITY, radius, size, spacing } from '@/theme';

import { useDeleteSongs } from '../trash/useDeleteSongs';
import { useBulkEdits } from './useBulkEdits';

interface SelectionBarProps {
  songs: SongSummary[];
  /** Called after an action was applied to `songs`. */
  onApplied: () => void;
}

interface SelectionAction {
  label: string;
  accessibilityLabel?: string;
  icon: LucideIcon;
  color?: ColorName;
  applyAction: () => Promise<boolean>;
}

export function SelectionBar({ songs, onApplied }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const { tagSongs, moveSongs } = useBulkEdits();
  const addToSetlist = useAddToSetlist();
  const deleteSongs = useDeleteSongs();
  const shareSongs = useShareWithChosenBand();
  const hasBands = useBands().length > 0;
  const { canRemoveSong } = usePermissions();
  const { libraryId } = useAccount();
  const [isBusy, setIsBusy] = useState(false);
  const isDisabled = isBusy || songs.length === 0;

  // The toast of the previous action would cover this bar.
  useEffect(hideToast, []);

  const songIds = songs.map(({ id }) => id);
  const canMove = songs.length === 0 || songs.some((song) => song.libraryId === libraryId);
  const canDelete = songs.length === 0 || songs.some(canRemoveSong);
  const actions = compact<SelectionAction | false>([
    { label: 'Tag', icon: Tag, applyAction: () => tagSongs(songs) },
    canMove && { label: 'Move', icon: FolderInput, applyAction: () => moveSongs(songs) },
    {
      label: 'Setlist',
      accessibilityLabel: 'Add to setlist',
      icon: ListPlus,
      applyAction: () => addToSetlist(songIds),
    },
    hasBands && {
      label: 'Band',
      accessibilityLabel: 'Share with band',
      icon: Users,
      applyAction: () => shareSongs(songIds),
    },
    canDelete && {
      label: 'Delete',
      icon: Trash,
      color: 'error',
      applyAction: () => deleteSongs(songs),
    },
  ]);

  async function runAction(applyAction: SelectionAction['applyAction']): Promise<void> {
    setIsBusy(true);
    const isApplied = await applyAction();
    setIsBusy(false);
    if (isApplied) onApplied();
  }

  return (
    <BottomBar>
      {actions.map(
        ({ label, accessibilityLabel = label, icon, color = 'textPrimary', applyAction }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => void runAction(applyAction)}
            style={({ pressed }) => [
              styles.action,
              pressed && styles.pressed,
              isDisabled && styles.disabled,
            ]}
          >
            <Icon icon={icon} color={color} size={20} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Pressable>
        ),
      )}
    </BottomBar>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    flex: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  disabled: { opacity: DISABLED_OPACITY },
}));
