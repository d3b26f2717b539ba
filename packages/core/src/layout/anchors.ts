import { minBy } from 'es-toolkit';

import { formatLyricsOnly } from '../chart';
import { isChordOnly } from './items';
import { type MeasureText, measureText as measureBundledFonts } from './measureText';
import { splitCharacters } from './tokens';
import type { ChartLayout, ChartTextStyle, LayoutRow, Point, Rect } from './types';

/** A character of a chart, identified independently of key, font size, wrapping and lyrics-only. */
export interface LineAnchor {
  lineIndex: number;
  /**
   * Counts characters other than spaces and hyphens. In a grid or a chord-only line it counts
   * chords, whose length changes with the key, and in tablature the hyphens count too.
   */
  characterOffset: number;
}

export interface PagePoint extends Point {
  pageIndex: number;
}

interface PageRow {
  pageIndex: number;
  row: LayoutRow;
}

const UNCOUNTED_PATTERN = /^[\s\-‐-―]/;
/** The width in em that each chord adds to the box of a line without a lyric. */
const NOMINAL_CHORD_WIDTH = 3;

function listLineRows(layout: ChartLayout, lineIndex: number): PageRow[] {
  return layout.pages.flatMap(({ rows }, pageIndex) =>
    rows.filter((row) => row.lineIndex === lineIndex).map((row) => ({ pageIndex, row })),
  );
}

function isAnchoredToChords(layout: ChartLayout, lineIndex: number): boolean {
  const line = layout.lines[lineIndex];
  return line?.type === 'grid' || (line?.type === 'lyric' && isChordOnly(line.segments));
}

/** Returns the distance from the start of `text` to the center of each counted character. */
function listCharacterDistances(
  text: string,
  style: ChartTextStyle,
  uncountedPattern: RegExp,
  measureText: MeasureText,
): number[] {
  const distances: number[] = [];
  let prefix = '';
  let start = 0;
  for (const character of splitCharacters(text)) {
    prefix += character;
    const end =
      measureText(prefix, style.font) * style.fontSize + prefix.length * style.letterSpacing;
    if (!uncountedPattern.test(character)) distances.push((start + end) / 2);
    start = end;
  }
  return distances;
}

function listCharacterCenters(
  layout: ChartLayout,
  row: LayoutRow,
  measureText: MeasureText,
): Point[] {
  if (row.kind === 'grid') return [];
  const style = row.kind === 'lyric' ? layout.lyricStyle : row.style;
  const runs = row.kind === 'lyric' ? row.segments : [{ x: 0, width: row.width, text: row.text }];
  const uncountedPattern = row.kind === 'tab' ? /^\s/ : UNCOUNTED_PATTERN;
  const y = row.y + row.height - style.lineHeight / 2;
  return runs.flatMap((run) =>
    listCharacterDistances(run.text, style, uncountedPattern, measureText).map((distance) => ({
      x: row.x + run.x + (row.isRightToLeft ? run.width - distance : distance),
      y,
    })),
  );
}

/** Returns the center of the first character of each chord, which transposing does not move. */
function listChordCenters(layout: ChartLayout, row: LayoutRow): Point[] {
  if (row.kind !== 'grid' && row.kind !== 'lyric') return [];
  const chords =
    row.kind === 'grid'
      ? row.cells.filter((cell) => cell.isChord)
      : row.segments.filter((segment) => segment.symbol?.isChord);
  return chords.map(({ x }) => ({ x: row.x + x + layout.chordGap / 2, y: row.y + row.height / 2 }));
}

/** Returns the position of each character offset of a line; at least one if it is visible. */
function listAnchorPoints(
  layout: ChartLayout,
  lineIndex: number,
  measureText: MeasureText,
): (PageRow & Point)[] {
  const pageRows = listLineRows(layout, lineIndex);
  const listCenters = isAnchoredToChords(layout, lineIndex)
    ? listChordCenters
    : listCharacterCenters;
  const points = pageRows.flatMap((pageRow) =>
    listCenters(layout, pageRow.row, measureText).map((point) => ({ ...pageRow, ...point })),
  );
  if (points.length > 0) return points;
  return pageRows
    .slice(0, 1)
    .map(({ pageIndex, row }) => ({ pageIndex, row, x: row.x, y: row.y + row.height / 2 }));
}

function getDistanceToRect({ x, y }: Point, rect: Rect): number {
  return Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.width),
    Math.max(rect.y - y, 0, y - rect.y - rect.height),
  );
}

/** Returns the character nearest to `point` in the nearest row, or null on an empty page. */
export function findAnchorAtPoint(
  layout: ChartLayout,
  pageIndex: number,
  point: Point,
  measureText: MeasureText = measureBundledFonts,
): LineAnchor | null {
  const rows = layout.pages[pageIndex]?.rows ?? [];
  const nearestRow = minBy(rows, (row) => getDistanceToRect(point, row));
  if (!nearestRow) return null;

  const linePoints = listAnchorPoints(layout, nearestRow.lineIndex, measureText);
  const rowPoints = linePoints.filter(({ row }) => row === nearestRow);
  const nearestPoint = minBy(rowPoints.length > 0 ? rowPoints : linePoints, ({ x, y }) =>
    Math.hypot(x - point.x, y - point.y),
  );
  const characterOffset = nearestPoint ? linePoints.indexOf(nearestPoint) : 0;
  return { lineIndex: nearestRow.lineIndex, characterOffset };
}

/**
 * Returns the center of the anchor's character, or of the line's last one if the offset is past
 * its end. Returns null if the line is hidden.
 */
export function findAnchorPosition(
  layout: ChartLayout,
  { lineIndex, characterOffset }: LineAnchor,
  measureText: MeasureText = measureBundledFonts,
): PagePoint | null {
  const points = listAnchorPoints(layout, lineIndex, measureText);
  const point = points[characterOffset] ?? points.at(-1);
  return point ? { pageIndex: point.pageIndex, x: point.x, y: point.y } : null;
}

/**
 * Returns the box that a line would fill on one row, or null if it is hidden. Its size depends only
 * on the line's text and font size: it always includes the chord row and never the padding that
 * chords add, so points normalized to it keep their shape in every key and under lyrics-only.
 */
export function getUnwrappedLineBox(
  layout: ChartLayout,
  lineIndex: number,
  measureText: MeasureText = measureBundledFonts,
): (Rect & PagePoint) | null {
  const line = layout.lines[lineIndex];
  const [firstRow] = listLineRows(layout, lineIndex);
  if (!line || !firstRow) return null;

  const { pageIndex, row } = firstRow;
  const createBox = (width: number, y: number, height: number): Rect & PagePoint => {
    const x = row.isRightToLeft ? row.x + row.width - width : row.x;
    return { pageIndex, x, y, width, height };
  };
  const getTextWidth = (text: string, style: ChartTextStyle): number =>
    Math.max(1, measureText(text, style.font)) * style.fontSize;
  const { chordStyle, lyricStyle } = layout;

  if ('text' in line && 'text' in row) {
    return createBox(getTextWidth(line.text, row.style), row.y, row.height);
  }
  if (line.type === 'lyric' && row.kind === 'lyric' && !isChordOnly(line.segments)) {
    const width = getTextWidth(formatLyricsOnly(line.segments), lyricStyle);
    const y = row.y + row.chordHeight - chordStyle.lineHeight;
    return createBox(width, y, chordStyle.lineHeight + lyricStyle.lineHeight);
  }
  const chordCount = listAnchorPoints(layout, lineIndex, measureText).length;
  return createBox(
    chordCount * NOMINAL_CHORD_WIDTH * layout.fontSize,
    row.y,
    chordStyle.lineHeight,
  );
}
