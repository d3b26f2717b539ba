import type { ReadingLine } from '../chart';
import type { FlowRow, RowDraft } from './flow';
import { completeGridRow } from './gridRows';
import { createItems } from './items';
import { measureText as measureBundledFonts } from './measureText';
import {
  BLOCK_OUTSET,
  BLOCK_RADIUS,
  COLUMN_GAP,
  createChordStyle,
  createTextStyle,
  getChartMargin,
} from './metrics';
import { choosePagination, groupPages, paginateItems, type Pagination } from './pagination';
import { createLyricMeasurer } from './tokens';
import type { ChartLayout, LayoutOptions, LayoutPage, LayoutRow, RoundedRect, Size } from './types';
import { completeLyricRow } from './wrappedRows';

/** In em. A viewport that is not measured yet, and so has size 0, is laid out at this size. */
const MIN_CONTENT_SIZE = 3;

/** Returns one block for each chorus, or part of a chorus, in a column. */
function createBlocks(column: FlowRow[], x: number, width: number): RoundedRect[] {
  const columnTop = column[0]?.top ?? 0;
  const blocks = new Map<number, RoundedRect>();
  for (const { chorusIndex, top, bottom } of column) {
    if (chorusIndex === null) continue;
    const y = blocks.get(chorusIndex)?.y ?? top - columnTop;
    blocks.set(chorusIndex, { x, y, width, height: bottom - columnTop - y, radius: BLOCK_RADIUS });
  }
  return [...blocks.values()];
}

function completeRow(draft: RowDraft, fontSize: number): LayoutRow {
  if (draft.kind === 'lyric') return completeLyricRow(draft, fontSize);
  return draft.kind === 'grid' ? completeGridRow(draft) : draft;
}

/** Moves the rows of `columns` from flow coordinates to page coordinates. */
function createPage(
  columns: FlowRow[][],
  size: Size,
  margin: number,
  { columnWidth, fontSize }: Pagination,
): LayoutPage {
  const page: LayoutPage = { ...size, blocks: [], rows: [] };
  const outset = Math.min(BLOCK_OUTSET, margin);
  columns.forEach((column, columnIndex) => {
    const x = margin + columnIndex * (columnWidth + COLUMN_GAP);
    const columnTop = column[0]?.top ?? 0;
    page.blocks.push(...createBlocks(column, x - outset, columnWidth + 2 * outset));
    for (const { row } of column) {
      row.x += x;
      row.y -= columnTop;
      page.rows.push(completeRow(row, fontSize));
    }
  });
  return page;
}

/** Lays out the reading lines of a chart as pages of positioned rows. All sizes are in points. */
export function layoutChart(lines: readonly ReadingLine[], options: LayoutOptions): ChartLayout {
  const {
    viewport,
    mode = 'continuous',
    lyricsOnly = false,
    margin = getChartMargin(viewport.width),
    measureText = measureBundledFonts,
  } = options;
  const isContinuous = mode === 'continuous';
  const minSize = MIN_CONTENT_SIZE * options.fontSize;
  const input = {
    items: createItems(lines, lyricsOnly, measureText),
    width: Math.max(viewport.width - 2 * margin, minSize),
    height: isContinuous ? Infinity : Math.max(viewport.height, minSize),
    measureText,
  };
  const pagination = isContinuous
    ? paginateItems(input, options.fontSize, 1)
    : choosePagination(input, options.fontSize, mode === 'fitted');

  const { fontSize, columns, columnCount } = pagination;
  const height = isContinuous ? (columns[0]?.at(-1)?.bottom ?? 0) : viewport.height;
  return {
    fontSize,
    lyricStyle: createTextStyle('medium', fontSize),
    chordStyle: createChordStyle(fontSize),
    chordGap: createLyricMeasurer(measureText).symbolGap * fontSize,
    columnCount,
    lines,
    lineCount: lines.length,
    pages: groupPages(pagination, input.height, options.focusLines).map((pageColumns) =>
      createPage(pageColumns, { width: viewport.width, height }, margin, pagination),
    ),
  };
}
