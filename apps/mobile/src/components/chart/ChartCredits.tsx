import { type Chart, getCredits } from '@standlight/core';
import type { ReactNode } from 'react';

import { spacing } from '@/theme';

import { Text } from '../Text';

/** The copyright and CCLI song number, which licenses require under a chart. */
export function ChartCredits({ chart, margin }: { chart: Chart; margin: number }): ReactNode {
  const { copyright, ccliNumber } = getCredits(chart);
  const lines = [copyright && `© ${copyright}`, ccliNumber && `CCLI Song # ${ccliNumber}`];
  if (!copyright && !ccliNumber) return null;
  return (
    <Text
      variant="metadata"
      color="textTertiary"
      style={{ paddingHorizontal: margin, paddingTop: spacing.lg }}
    >
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
}
