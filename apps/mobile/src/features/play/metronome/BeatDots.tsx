import { getBeatPhase, type Meter } from '@standlight/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { createStyles, radius, spacing } from '@/theme';

interface BeatDotsProps {
  meter: Meter;
  elapsedMs: SharedValue<number>;
}

/** One dot for each beat of the bar. The current one is lit. */
export function BeatDots(props: BeatDotsProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {range(props.meter.beatsPerBar).map((beatInBar) => (
        <BeatDot key={beatInBar} beatInBar={beatInBar} {...props} />
      ))}
    </View>
  );
}

function BeatDot({
  meter,
  elapsedMs,
  beatInBar,
}: BeatDotsProps & { beatInBar: number }): ReactNode {
  const styles = useStyles();
  const lightStyle = useAnimatedStyle(() => ({
    opacity: getBeatPhase(meter, elapsedMs.get()).beatInBar === beatInBar ? 1 : 0,
  }));
  return (
    <View style={styles.cell}>
      <View style={styles.dot}>
        <Animated.View testID="beat-light" style={[styles.light, lightStyle]} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // Cells share the width, so that a long bar fits a narrow screen.
  cell: { flex: 1, maxWidth: spacing.md + spacing.xxs },
  dot: {
    width: '65%',
    aspectRatio: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.surfacePressed,
  },
  light: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
