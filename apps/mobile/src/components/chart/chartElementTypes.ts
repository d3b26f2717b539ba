import type { ReactNode } from 'react';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

export type ChordPressHandler = (symbol: string, lineIndex: number) => void;

export interface ChartBoxProps {
  style: StyleProp<ViewStyle> & object;
  children?: ReactNode;
}

export interface ChartTextProps {
  text: string;
  style: StyleProp<TextStyle> & object;
  lineIndex: number;
  onPress?: ChordPressHandler;
}
