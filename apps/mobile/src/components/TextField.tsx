import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, fontFamily, radius, size, spacing } from '@/theme';

import { InlineError } from './InlineError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  isMonospace?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  isMonospace = false,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text variant="metadata" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isMonospace && styles.monospace,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...props}
      />
      <InlineError message={error} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xxs },
  input: {
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  monospace: { fontFamily: fontFamily.mono },
  focused: { borderColor: colors.textTertiary },
  invalid: { borderColor: colors.error },
}));
