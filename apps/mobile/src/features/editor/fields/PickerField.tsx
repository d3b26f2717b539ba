import type { ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { createStyles, fontFamily, radius, size, spacing } from '@/theme';

interface PickerFieldProps {
  label: string;
  value: string;
  /** Dims `value`, for one that is detected rather than chosen. */
  isPlaceholder: boolean;
  isMonospace?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A button that looks like a TextField and opens a sheet of choices. */
export function PickerField({
  label,
  value,
  isPlaceholder,
  isMonospace = false,
  onPress,
  style,
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="metadata" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text
          color={isPlaceholder ? 'textTertiary' : 'textPrimary'}
          numberOfLines={1}
          style={[styles.value, isMonospace && styles.monospace]}
        >
          {value}
        </Text>
      </Pressable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xxs },
  button: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  value: { fontSize: 16 },
  monospace: { fontFamily: fontFamily.mono },
}));
