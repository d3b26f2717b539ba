import { type ChartLayout, layoutChart, type ReadingLine } from '@standlight/core';
import { useMemo } from 'react';

import { useChartFontSize } from './useChartFontSize';

export interface ContinuousLayoutOptions {
  width: number;
  fontScale?: number;
  lyricsOnly?: boolean;
  /** The space on each side of the text. Defaults to `getChartMargin(width)`. */
  margin?: number;
}

/** Lays out `lines` as one page that is as tall as the chart. */
export function useContinuousLayout(
  lines: readonly ReadingLine[],
  { width, fontScale = 1, lyricsOnly, margin }: ContinuousLayoutOptions,
): ChartLayout {
  const fontSize = useChartFontSize(fontScale);
  return useMemo(
    () => layoutChart(lines, { viewport: { width, height: 0 }, fontSize, lyricsOnly, margin }),
    [lines, width, fontSize, lyricsOnly, margin],
  );
}
