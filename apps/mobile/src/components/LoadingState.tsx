import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useColors } from '@/theme';

import { useHasDelayElapsed } from './useHasDelayElapsed';

/** Local reads end within this delay, so they never flash a spinner. */
const SPINNER_DELAY_MS = 250;

export function LoadingState(): ReactNode {
  const colors = useColors();
  const isSpinnerVisible = useHasDelayElapsed(SPINNER_DELAY_MS);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
