import { type Chart, formatCreditLines } from '@standlight/core';
import type { ReactNode } from 'react';

import { spacing } from '@/theme';

import { Text } from '../Text';

/** The copyright and CCLI song number, which licenses require under a chart. */
export function ChartCredits({ chart, margin }: { chart: Chart; margin: number }): ReactNode {
  const lines = formatCreditLines(chart);
  if (lines.length === 0) return null;
  return (
    <Text
      variant="metadata"
      color="textTertiary"
      style={{ paddingHorizontal: margin, paddingTop: spacing.lg }}
    >
      {lines.join('\n')}
    </Text>
  );
}
