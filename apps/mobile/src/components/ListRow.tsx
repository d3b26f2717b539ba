import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type ColorName, createStyles, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Shown at the end of the row. A pressable row defaults to a chevron; `null` removes it. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  iconColor,
  isDestructive = false,
  onPress,
  accessory = onPress && <Icon icon={ChevronRight} size={18} />,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : iconColor} size={20} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'error' : 'textPrimary'} numberOfLines={3}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="metadata" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  texts: { flex: 1, minWidth: '35%', paddingVertical: spacing.sm },
  value: { flexShrink: 1, maxWidth: '50%' },
}));
