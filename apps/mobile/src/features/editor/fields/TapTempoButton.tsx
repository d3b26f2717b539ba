import { appendTapTime, calculateTapTempo } from '@standlight/core/editing';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { size, spacing } from '@/theme';

export function TapTempoButton({ onChange }: { onChange: (tempo: number) => void }): ReactNode {
  const tapTimesRef = useRef<number[]>([]);

  function recordTap(): void {
    tapTimesRef.current = appendTapTime(tapTimesRef.current, performance.now());
    const tempo = calculateTapTempo(tapTimesRef.current);
    if (tempo !== null) onChange(tempo);
  }

  return (
    <Button label="Tap" accessibilityLabel="Tap tempo" onPress={recordTap} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.touchTarget, paddingHorizontal: spacing.sm },
});
