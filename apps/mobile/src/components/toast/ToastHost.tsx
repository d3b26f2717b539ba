import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, PRESSED_OPACITY, radius, size, spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { hideToast, useToastStore } from './toastStore';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Keeps the toast above a tab bar or a BottomBar. */
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const duration = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(hideToast, duration);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <KeyboardStickyView style={[styles.area, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="alert" style={styles.toast}>
        {isError && <Icon icon={CircleAlert} color="error" size={18} />}
        <Text numberOfLines={4} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Text variant="button" color="accent">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  area: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.maxSheetWidth,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.textTertiary,
    backgroundColor: colors.surfacePressed,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
}));
