import NativeSlider from '@react-native-community/slider';
import type { Range } from '@standlight/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, useColors } from '@/theme';

interface SliderProps {
  /** Read by screen readers. */
  label: string;
  range: Range;
  step: number;
  value: number;
  /** Called for each step of a drag. */
  onChange: (value: number) => void;
  /** Called when the drag ends; store the value here. */
  onCommit: (value: number) => void;
}

export function Slider({ label, range, step, value, onChange, onCommit }: SliderProps): ReactNode {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={step}
      value={value}
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.surfacePressed}
      thumbTintColor={colors.textPrimary}
      thumbSize={24}
      tapToSeek
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, flexShrink: 1, minHeight: size.touchTarget },
});
