import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, typography, useColors } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const variantStyles = StyleSheet.create(typography);

export function Text({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const isLarge = variant === 'title' || variant === 'subtitle';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      style={[variantStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
