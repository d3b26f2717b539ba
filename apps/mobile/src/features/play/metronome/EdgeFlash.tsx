import { getBeatPhase, type Meter } from '@standlight/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { createStyles, spacing } from '@/theme';

const FLASH_DURATION_MS = 100;
const UNACCENTED_OPACITY = 0.45;

interface EdgeFlashProps {
  meter: Meter;
  elapsedMs: SharedValue<number>;
}

/** Lights the edge of the screen on each beat, most brightly on the first of the bar. */
export function EdgeFlash({ meter, elapsedMs }: EdgeFlashProps): ReactNode {
  const styles = useStyles();
  const flashStyle = useAnimatedStyle(() => {
    const { beatInBar, sinceBeatMs } = getBeatPhase(meter, elapsedMs.get());
    if (beatInBar < 0 || sinceBeatMs >= FLASH_DURATION_MS) return { opacity: 0 };
    return { opacity: beatInBar === 0 ? 1 : UNACCENTED_OPACITY };
  });
  return (
    <Animated.View
      testID="metronome-flash"
      style={[StyleSheet.absoluteFill, styles.edge, flashStyle]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  edge: { borderWidth: spacing.xs, borderColor: colors.accent, pointerEvents: 'none' },
}));
