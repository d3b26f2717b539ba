import { mapValues } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, createStyles, type TextVariant, typography } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const variantStyles = StyleSheet.create(typography);
const useColorStyles = createStyles((colors) => mapValues(colors, (color) => ({ color })));

export const Text = memo(function Text({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const isLarge = variant === 'title' || variant === 'subtitle';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
});
