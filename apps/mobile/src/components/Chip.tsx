import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles, PRESSED_OPACITY, radius, size, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Defaults to `checkbox` if `isSelected` is set. */
  role?: 'button' | 'checkbox';
  /** Without it, the chip is a static label. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export const Chip = memo(function Chip({
  label,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  onPress,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon icon={icon} color={color} size={size.smallIcon} />}
      <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      {pill}
    </Pressable>
  );
});

const useStyles = createStyles((colors) => ({
  touchTarget: { minHeight: size.touchTarget, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  pill: {
    minHeight: 32,
    minWidth: size.touchTarget,
    maxWidth: 288,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));
