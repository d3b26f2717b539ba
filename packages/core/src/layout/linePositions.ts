import type { ChartLayout } from './types';

export interface LinePosition {
  pageIndex: number;
  /** The top of the line's first row. */
  y: number;
}

/**
 * Returns where a line starts. A hidden line resolves to the next visible one, or to the last row
 * if none follows.
 */
export function findLinePosition(layout: ChartLayout, lineIndex: number): LinePosition {
  let nextPosition: LinePosition | undefined;
  for (const [pageIndex, { rows }] of layout.pages.entries()) {
    for (const row of rows) {
      if (row.lineIndex === lineIndex) return { pageIndex, y: row.y };
      if (row.lineIndex > lineIndex) nextPosition ??= { pageIndex, y: row.y };
    }
  }
  const lastRow = layout.pages.at(-1)?.rows.at(-1);
  return nextPosition ?? { pageIndex: layout.pages.length - 1, y: lastRow?.y ?? 0 };
}
