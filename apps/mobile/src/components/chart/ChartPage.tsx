import type { ChartLayout } from '@standlight/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useScheme } from '@/theme';

import { ChartRow, type ChordPressHandler } from './ChartRow';
import { getChartStyles } from './chartStyles';
import { isInRange, type RenderRange } from './useRenderRange';

interface ChartPageProps {
  layout: ChartLayout;
  pageIndex?: number;
  /** Rows outside it are not mounted. Defaults to the whole page. */
  range?: RenderRange;
  /** Must keep its identity between renders, or each row renders again. */
  onPressChord?: ChordPressHandler;
}

/** Draws one page of a layout, at the page's size. */
export const ChartPage = memo(function ChartPage({
  layout,
  pageIndex = 0,
  range,
  onPressChord,
}: ChartPageProps): ReactNode {
  const styles = useStyles();
  const chartStyles = getChartStyles(layout, useScheme());
  const page = layout.pages[pageIndex];
  if (!page) return null;

  return (
    <View testID="chart-page" style={[styles.page, { width: page.width, height: page.height }]}>
      {page.blocks.map(
        ({ x, y, width, height, radius }, index) =>
          isInRange({ y, height }, range) && (
            <View
              key={index}
              style={[styles.block, { left: x, top: y, width, height, borderRadius: radius }]}
            />
          ),
      )}
      {page.rows.map(
        (row, index) =>
          isInRange(row, range) && (
            <ChartRow key={index} row={row} chartStyles={chartStyles} onPressChord={onPressChord} />
          ),
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  page: { overflow: 'hidden' },
  block: { position: 'absolute', backgroundColor: colors.surface },
}));
