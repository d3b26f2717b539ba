import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import {
  type ColorName,
  createStyles,
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  radius,
  size,
} from '@/theme';

import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'primary' | 'tonal';
  color?: ColorName;
  isDisabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'textPrimary',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isPrimary = variant === 'primary';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && (isPrimary ? styles.primaryPressed : styles.pressed),
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={isPrimary ? 'onAccent' : color} />
    </Pressable>
  );
});

const useStyles = createStyles((colors) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  primary: { backgroundColor: colors.accent },
  tonal: {
    width: size.control,
    height: size.control,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  primaryPressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
}));
