import { chunk, minBy, range } from 'es-toolkit';

import { splitColumns } from './columns';
import { BREAK_PRIORITY, createFlow, type FlowRow } from './flow';
import type { LayoutItem } from './items';
import type { MeasureText } from './measureText';
import { COLUMN_GAP } from './metrics';
import type { LineRange, Size } from './types';
import { isLyricWrapped } from './wrappedRows';

/** In em; about 30 characters. */
const MIN_COLUMN_WIDTH = 14;
const MAX_COLUMN_COUNT = 3;
/** Columns and larger type may make at most this share of the lyric lines wrap. */
const MAX_WRAPPED_SHARE = 1 / 3;
/** Fitting grows the type by at most this factor, and never beyond the maximum size. */
const MAX_FITTED_SCALE = 2;
const MAX_FITTED_FONT_SIZE = 56;

/** The items to paginate, and the size of a page without its side margins. */
export interface PaginationInput extends Size {
  items: LayoutItem[];
  measureText: MeasureText;
}

export interface Pagination {
  fontSize: number;
  columnCount: number;
  columnWidth: number;
  columns: FlowRow[][];
  pageCount: number;
}

function getColumnWidth(width: number, columnCount: number): number {
  return (width - COLUMN_GAP * (columnCount - 1)) / columnCount;
}

export function paginateItems(
  { items, width, height, measureText }: PaginationInput,
  fontSize: number,
  columnCount: number,
): Pagination {
  const columnWidth = getColumnWidth(width, columnCount);
  const rows = createFlow(items, columnWidth, fontSize, measureText);
  const fitsOneColumn = (rows.at(-1)?.bottom ?? 0) <= height;
  const columns = fitsOneColumn ? [rows] : splitColumns(rows, height, columnCount);
  const pageCount = Math.ceil(columns.length / columnCount);
  return { fontSize, columnCount, columnWidth, columns, pageCount };
}

/** Returns the columns of each page, with the page break that `focusLines` may need. */
export function groupPages(
  { columns, columnCount }: Pagination,
  height: number,
  focusLines?: LineRange,
): FlowRow[][][] {
  const pages = chunk(columns, columnCount);
  if (!focusLines) return pages;
  const isFocused = ({ row }: FlowRow): boolean =>
    row.lineIndex >= focusLines.firstLineIndex && row.lineIndex <= focusLines.lastLineIndex;
  if (pages.filter((page) => page.flat().some(isFocused)).length <= 1) return pages;

  const rows = columns.flat();
  const breakIndex = rows.findIndex(isFocused);
  return [rows.slice(0, breakIndex), rows.slice(breakIndex)].flatMap((part) =>
    chunk(splitColumns(part, height, columnCount), columnCount),
  );
}

/** Returns the share of lyric lines that wrap, 0 to 1. It rules a format out before rows are built. */
function getWrappedShare(
  { items, width }: PaginationInput,
  fontSize: number,
  columnCount: number,
): number {
  const columnWidth = getColumnWidth(width, columnCount);
  let lyricCount = 0;
  let wrappedCount = 0;
  items.forEach(({ content }) => {
    if (content.type !== 'lyric') return;
    lyricCount++;
    if (isLyricWrapped(content.line, columnWidth, fontSize)) wrappedCount++;
  });
  return wrappedCount / Math.max(1, lyricCount);
}

/** Returns the share of wrapped lines that a format may have to replace the given one. */
function getMaxWrappedShare(input: PaginationInput, fontSize: number, columnCount: number): number {
  return Math.max(getWrappedShare(input, fontSize, columnCount), MAX_WRAPPED_SHARE);
}

function countBreaksBelow({ columns }: Pagination, priority: number): number {
  return columns.filter(([firstRow]) => firstRow && firstRow.breakPriority < priority).length;
}

/** Returns whether `candidate` adds no page, split section or cut line to `base`. */
function isAcceptableFit(candidate: Pagination, base: Pagination): boolean {
  return (
    candidate.pageCount <= base.pageCount &&
    Object.values(BREAK_PRIORITY).every(
      (priority) => countBreaksBelow(candidate, priority) <= countBreaksBelow(base, priority),
    )
  );
}

function fitsHeight({ columns }: Pagination, height: number): boolean {
  return columns.every((rows) => (rows.at(-1)?.bottom ?? 0) - (rows[0]?.top ?? 0) <= height);
}

/**
 * Finds the largest acceptable whole font size for the columns of `base` by binary search. Returns
 * `previousBest` if none is larger than its size.
 */
function maximizeFontSize(
  input: PaginationInput,
  base: Pagination,
  previousBest: Pagination,
): Pagination {
  const { columnCount } = base;
  const maxWrappedShare = getMaxWrappedShare(input, base.fontSize, columnCount);
  let best = previousBest;
  let low = Math.floor(best.fontSize) + 1;
  let high = Math.floor(Math.min(base.fontSize * MAX_FITTED_SCALE, MAX_FITTED_FONT_SIZE));
  while (low <= high) {
    // Most songs gain only a few points, so a probe at most doubles the gain found so far.
    const fontSize = Math.floor(
      Math.min((low + high) / 2, low + best.fontSize - previousBest.fontSize),
    );
    const candidate =
      getWrappedShare(input, fontSize, columnCount) <= maxWrappedShare &&
      paginateItems(input, fontSize, columnCount);
    if (candidate && isAcceptableFit(candidate, base) && fitsHeight(candidate, input.height)) {
      best = candidate;
      low = fontSize + 1;
    } else {
      high = fontSize - 1;
    }
  }
  return best;
}

/** Chooses the column count with the fewest pages, then the largest type, then the fewest columns. */
export function choosePagination(
  input: PaginationInput,
  fontSize: number,
  canGrow: boolean,
): Pagination {
  const singleColumn = paginateItems(input, fontSize, 1);
  const maxWrappedShare = getMaxWrappedShare(input, fontSize, 1);
  const multiColumn = range(2, MAX_COLUMN_COUNT + 1)
    .filter((count) => getColumnWidth(input.width, count) >= MIN_COLUMN_WIDTH * fontSize)
    .filter((count) => getWrappedShare(input, fontSize, count) <= maxWrappedShare)
    .map((count) => paginateItems(input, fontSize, count));

  const candidates = [singleColumn, ...multiColumn];
  const shortest = minBy(candidates, (candidate) => candidate.pageCount) ?? singleColumn;
  if (!canGrow) return shortest;
  return candidates
    .filter((candidate) => candidate.pageCount === shortest.pageCount)
    .reduce((best, candidate) => maximizeFontSize(input, candidate, best), shortest);
}
