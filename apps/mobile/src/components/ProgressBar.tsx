import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { transform: [{ scaleX: fraction }] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.surfacePressed },
  fill: { height: 4, transformOrigin: 'left', backgroundColor: colors.accent },
}));
