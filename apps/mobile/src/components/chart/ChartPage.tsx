import type { ChartLayout, LayoutRow } from '@standlight/core';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { createStyles, useScheme } from '@/theme';

import type { ChordPressHandler } from './chartElementTypes';
import { ChartRow } from './ChartRow';
import { getChartStyles, UNMIRRORED_STYLE } from './chartStyles';
import { isInRange, type RenderRange } from './useRenderRange';

interface ChartPageProps {
  layout: ChartLayout;
  pageIndex?: number;
  /** Rows far outside it are not mounted. Defaults to the whole page. */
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
  const deferredPage = useDeferredValue(range && page ? page : null, null);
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
      {page.rows.map((currentRow, index) => {
        const row = selectRow(currentRow, deferredPage?.rows[index], range);
        return (
          row && (
            <ChartRow key={index} row={row} chartStyles={chartStyles} onPressChord={onPressChord} />
          )
        );
      })}
    </View>
  );
});

/** Rows in view paint first. Those around them mount and update in a deferred render. */
function selectRow(
  currentRow: LayoutRow,
  deferredRow: LayoutRow | undefined,
  range: RenderRange | undefined,
): LayoutRow | null {
  if (!isInRange(currentRow, range)) return null;
  const isInView = [currentRow, deferredRow].some((row) => row && isInRange(row, range, 0));
  return isInView ? currentRow : (deferredRow ?? null);
}

const useStyles = createStyles((colors) => ({
  page: { ...UNMIRRORED_STYLE, overflow: 'hidden' },
  block: { position: 'absolute', backgroundColor: colors.surface },
}));
