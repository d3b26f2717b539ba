import { chunk, compact } from 'es-toolkit';

import {
  BAR_PADDING,
  createBarShapes,
  GRID_HEIGHT,
  measureBar,
  type MeasuredBar,
  positionCells,
} from './gridBars';
import type { GridLine } from './items';
import { createChordStyle, createCommentStyle } from './metrics';
import { createTokenizedLine, tokenizeText, type TokenMeasurer } from './tokens';
import type { GridRow, LayoutGridCell, TextRow } from './types';
import { createTextRows } from './wrappedRows';

/** Bars stretch to fill the row, up to this width in em. */
const MAX_BAR_WIDTH = 10;
/** A prefix or suffix that needs a larger share of the width goes on a row of its own. */
const MAX_MARGIN_SHARE = 0.2;

/** The sizes that all lines of a grid share, in points. */
interface GridGeometry {
  width: number;
  fontSize: number;
  measurer: TokenMeasurer;
  prefixWidth: number;
  suffixWidth: number;
  barWidth: number;
  barsPerRow: number;
}

/** A grid row before its cells and shapes are built, which fitting does only for the size that it keeps. */
export interface GridRowDraft extends Pick<GridRow, 'kind' | 'lineIndex' | 'x' | 'y' | 'height'> {
  bars: MeasuredBar[];
  geometry: GridGeometry;
  prefixCell?: LayoutGridCell;
  suffixCell?: LayoutGridCell;
}

function findMax(values: number[]): number {
  return values.reduce((max, value) => Math.max(max, value), 0);
}

/** A line that wraps does so after 1, 2, 4 or 8 bars, which keeps its phrases aligned. */
function getBarsPerRow(barCount: number, capacity: number): number {
  if (barCount <= capacity) return Math.max(1, barCount);
  return 2 ** Math.floor(Math.log2(Math.max(1, capacity)));
}

function draftBarRow(lineIndex: number, bars: MeasuredBar[], geometry: GridGeometry): GridRowDraft {
  const height = GRID_HEIGHT * geometry.fontSize;
  return { kind: 'grid', lineIndex, x: 0, y: 0, height, bars, geometry };
}

export function completeGridRow(draft: GridRowDraft): GridRow {
  const { kind, lineIndex, x, y, height, bars } = draft;
  const { width, fontSize, measurer, prefixWidth, barWidth } = draft.geometry;
  const getRange = (index: number): [number, number] => [
    prefixWidth + index * barWidth,
    prefixWidth + (index + 1) * barWidth,
  ];
  const barCells = bars.flatMap((bar, index) =>
    positionCells(bar, getRange(index), fontSize, measurer.symbolGap * fontSize),
  );
  return {
    kind,
    lineIndex,
    isRightToLeft: false,
    x,
    y,
    width,
    height,
    style: { ...createChordStyle(fontSize), lineHeight: height },
    cells: compact([draft.prefixCell, ...barCells, draft.suffixCell]),
    shapes: bars.flatMap((bar, index) =>
      createBarShapes(bar, getRange(index), fontSize, index === bars.length - 1),
    ),
  };
}

function draftLineRows(
  line: GridLine,
  bars: MeasuredBar[],
  geometry: GridGeometry,
): (GridRowDraft | TextRow)[] {
  const { lineIndex, prefix, suffix } = line;
  const { width, fontSize, measurer, prefixWidth, suffixWidth, barWidth, barsPerRow } = geometry;
  const barRows = chunk(bars, barsPerRow).map((row) => draftBarRow(lineIndex, row, geometry));
  const prefixRow = prefix && prefixWidth > 0 ? barRows[0] : undefined;
  const suffixRow = suffix && suffixWidth > 0 ? barRows.at(-1) : undefined;

  const createCell = (text: string, x: number): LayoutGridCell => {
    return { text, isChord: false, x, width: measurer.measureSymbol(text) * fontSize };
  };
  const lastBarEnd = prefixWidth + (bars.length % barsPerRow || barsPerRow) * barWidth;
  if (prefixRow) prefixRow.prefixCell = createCell(prefix, 0);
  if (suffixRow) suffixRow.suffixCell = createCell(suffix, lastBarEnd + BAR_PADDING * fontSize);

  const createCommentRows = (text: string): TextRow[] => {
    const comment = createTokenizedLine(lineIndex, tokenizeText(text, measurer), measurer, false);
    return createTextRows('comment', comment, width, createCommentStyle(fontSize));
  };
  return [
    ...(prefix && !prefixRow ? createCommentRows(prefix) : []),
    ...barRows,
    ...(suffix && !suffixRow ? createCommentRows(suffix) : []),
  ];
}

/** Returns the rows of each line of a grid. All bars have the same width. */
export function draftGridRows(
  lines: GridLine[],
  width: number,
  fontSize: number,
  measurer: TokenMeasurer,
): (GridRowDraft | TextRow)[][] {
  const getMarginWidth = (texts: string[]): number => {
    const textWidth = findMax(texts.map(measurer.measureSymbol));
    const marginWidth = (textWidth + BAR_PADDING) * fontSize;
    return textWidth > 0 && marginWidth <= width * MAX_MARGIN_SHARE ? marginWidth : 0;
  };
  const prefixWidth = getMarginWidth(lines.map((line) => line.prefix));
  const suffixWidth = getMarginWidth(lines.map((line) => line.suffix));
  const barsWidth = width - prefixWidth - suffixWidth;

  const measuredLines = lines.map((line) => ({
    line,
    bars: line.bars.flatMap((bar) => measureBar(bar, barsWidth, fontSize, measurer)),
  }));
  const minBarWidth = findMax(measuredLines.flatMap(({ bars }) => bars.map((bar) => bar.minWidth)));
  const barCount = findMax(measuredLines.map(({ bars }) => bars.length));
  const barsPerRow = getBarsPerRow(barCount, Math.floor(barsWidth / minBarWidth));
  const barWidth = Math.min(
    barsWidth / barsPerRow,
    Math.max(minBarWidth, MAX_BAR_WIDTH * fontSize),
  );

  const geometry = { width, fontSize, measurer, prefixWidth, suffixWidth, barWidth, barsPerRow };
  return measuredLines.map(({ line, bars }) => draftLineRows(line, bars, geometry));
}
