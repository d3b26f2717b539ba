import { type ComponentType, memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { ChartBoxProps, ChartTextProps } from './chartElementTypes';

export const ChartBox: ComponentType<ChartBoxProps> = View;

export const ChartText = memo(function ChartText({
  text,
  style,
  lineIndex,
  onPress,
}: ChartTextProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      role={onPress && 'button'}
      onPress={onPress && (() => onPress(text, lineIndex))}
      style={style}
    >
      {text}
    </Text>
  );
});
