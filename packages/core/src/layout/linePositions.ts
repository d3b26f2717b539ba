import type { ChartLayout } from './types';

export interface LinePosition {
  pageIndex: number;
  /** The top of the line's first row. */
  y: number;
}

/** A scroll view rounds its offset to device pixels, so less than this of a row is not visible. */
const SCROLL_TOLERANCE = 1;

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

/** Returns the index of the first line that is visible on a page scrolled down by `scrollY`. */
export function findTopLineIndex(layout: ChartLayout, pageIndex: number, scrollY = 0): number {
  const rows = layout.pages[pageIndex]?.rows ?? [];
  const topRow = rows.find((row) => row.y + row.height > scrollY + SCROLL_TOLERANCE);
  return (topRow ?? rows.at(-1))?.lineIndex ?? 0;
}
