import { formatSongCount } from '@standlight/core';
import type { LucideIcon } from 'lucide-react-native';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyles, radius, size, spacing } from '@/theme';

interface FolderRowProps {
  name: string;
  icon?: LucideIcon;
  depth?: number;
  songCount?: number;
  isSelected?: boolean;
  /** A control beside the row. */
  accessory?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

/** Deeper folders share this indentation, which leaves room for their names. */
const MAX_INDENTED_DEPTH = 4;

export function FolderRow({
  name,
  icon = Folder,
  depth = 0,
  songCount,
  isSelected = false,
  accessory,
  onPress,
  onLongPress,
}: FolderRowProps): ReactNode {
  const styles = useStyles();
  const paddingLeft = spacing.sm + Math.min(depth, MAX_INDENTED_DEPTH) * spacing.md;
  const labelParts = [
    name,
    songCount !== undefined && formatSongCount(songCount),
    isSelected && 'selected',
  ];
  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={({ pressed }) => [
          styles.row,
          { paddingLeft },
          isSelected && styles.selected,
          pressed && styles.pressed,
        ]}
      >
        <Icon icon={icon} color={isSelected ? 'accent' : 'textSecondary'} size={20} />
        <Text
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="mono" color="textSecondary">
          {songCount}
        </Text>
      </Pressable>
      {accessory}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.surfaceRaised },
  pressed: { backgroundColor: colors.surfacePressed },
  name: { flex: 1 },
}));
