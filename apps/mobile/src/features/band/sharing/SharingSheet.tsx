import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import type { ConfirmOptions } from '@/components/sheets/ConfirmSheet';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast/toastStore';
import { Toggle } from '@/components/Toggle';
import type { Band } from '@/db/schema';
import { useAccount } from '@/features/auth/AccountContext';
import { spacing, useColors } from '@/theme';

import { BandError } from '../BandError';
import { type BandRequest, useBandRequest } from '../useBandRequest';

export interface SharingAction {
  confirmation?: ConfirmOptions;
  sendRequest: BandRequest<unknown>;
}

interface SharingSheetProps {
  /** The library that has the song or setlist now. */
  libraryId: string;
  bands: Band[];
  message: string;
  canUnshare: boolean;
  buildShareAction: (band: Band) => SharingAction;
  buildUnshareAction: (band: Band) => SharingAction;
  onClose: () => void;
}

/** One toggle per band. An item is in one library, so any further band gets a copy. */
export function SharingSheet({
  libraryId,
  bands,
  message,
  canUnshare,
  buildShareAction,
  buildUnshareAction,
  onClose,
}: SharingSheetProps): ReactNode {
  const colors = useColors();
  const { confirmAction } = useDialogs();
  const { mutate, isPending, error } = useBandRequest();
  const [activeBandId, setActiveBandId] = useState<string | null>(null);
  const isPersonal = libraryId === useAccount().libraryId;

  async function changeSharing(band: Band, onSuccess?: () => void): Promise<void> {
    const action = band.id === libraryId ? buildUnshareAction(band) : buildShareAction(band);
    if (action.confirmation && !(await confirmAction(action.confirmation))) return;
    setActiveBandId(band.id);
    mutate(action.sendRequest, { onSuccess });
  }

  function addCopy(band: Band): Promise<void> {
    return changeSharing(band, () => {
      onClose();
      showToast({ message: `“${band.name}” has its own copy now` });
    });
  }

  function renderControl(band: Band): ReactNode {
    const isShared = band.id === libraryId;
    if (isPending && band.id === activeBandId) {
      return <ActivityIndicator aria-label="Saving" color={colors.textSecondary} />;
    }
    if (isShared && !canUnshare) return <Text color="textSecondary">Shared</Text>;
    if (isShared || isPersonal) {
      return (
        <Toggle
          label={`Share with ${band.name}`}
          value={isShared}
          isDisabled={isPending}
          onChange={() => changeSharing(band)}
        />
      );
    }
    return (
      <Button
        label="Add a copy"
        accessibilityLabel={`Add a copy to ${band.name}`}
        isDisabled={isPending}
        onPress={() => addCopy(band)}
      />
    );
  }

  return (
    <Sheet title="Shared library" layout="rows" onClose={onClose}>
      {bands.map((band) => (
        <ListRow key={band.id} icon={Users} label={band.name} accessory={renderControl(band)} />
      ))}
      <View style={styles.notes}>
        <BandError error={error} />
        <Text variant="metadata" color="textSecondary">
          {message}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
