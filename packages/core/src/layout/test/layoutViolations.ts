import { groupBy } from 'es-toolkit';

import { formatLyricsOnly, type ReadingLine } from '../../chart';
import { isChordOnly } from '../items';
import { measureText } from '../measureText';
import type { ChartLayout, ChartTextStyle, LayoutPage, LayoutRow, Rect } from '../types';

/** In points. */
const TOLERANCE = 0.01;

function removeSpaces(parts: (string | null | undefined)[]): string {
  return parts.join('').replace(/\s/g, '');
}

function getExpectedText(line: ReadingLine): string {
  switch (line.type) {
    case 'blank':
      return '';
    case 'label':
      return removeSpaces([line.text.toUpperCase()]);
    case 'lyric':
      return removeSpaces(
        line.segments.flatMap((part) => [part.chord, part.annotation, part.lyric]),
      );
    case 'grid': {
      const cells = line.bars.flatMap(({ volta, cells }) => [
        volta && `${volta}.`,
        ...cells.map((cell) => cell.text),
      ]);
      return removeSpaces([line.prefix, ...cells, line.suffix]);
    }
    default:
      return removeSpaces([line.text]);
  }
}

function getExpectedLyricsOnlyText(line: ReadingLine): string {
  if (line.type === 'grid' || line.type === 'tab') return '';
  if (line.type !== 'lyric') return getExpectedText(line);
  return isChordOnly(line.segments) ? '' : removeSpaces([formatLyricsOnly(line.segments)]);
}

function getRowText(row: LayoutRow): string {
  if (row.kind === 'grid') return removeSpaces(row.cells.map((cell) => cell.text));
  if (row.kind !== 'lyric') return removeSpaces([row.text]);
  return removeSpaces(row.segments.flatMap(({ symbol, text }) => [symbol?.text, text]));
}

/** Lists the lines whose text the layout does not show exactly once and in order. */
export function listContentViolations(layout: ChartLayout, lyricsOnly: boolean): string[] {
  const rowsByLine = groupBy(
    layout.pages.flatMap((page) => page.rows),
    (row) => row.lineIndex,
  );
  return layout.lines.flatMap((line) => {
    const actual = (rowsByLine[line.lineIndex] ?? []).map(getRowText).join('');
    const expected = lyricsOnly ? getExpectedLyricsOnlyText(line) : getExpectedText(line);
    const isHiddenLabel = lyricsOnly && line.type === 'label' && actual === '';
    if (actual === expected || isHiddenLabel) return [];
    return `line ${line.lineIndex} shows "${actual}", expected "${expected}"`;
  });
}

/** Measures each text of `row` again, independently of the widths in the layout. */
function listTextRects(layout: ChartLayout, row: LayoutRow): Rect[] {
  const createRect = (text: string, style: ChartTextStyle, x: number, y: number): Rect => ({
    x: row.x + x,
    y: row.y + y,
    width: measureText(text, style.font) * style.fontSize + text.length * style.letterSpacing,
    height: style.lineHeight,
  });
  if (row.kind === 'grid') return row.cells.map(({ text, x }) => createRect(text, row.style, x, 0));
  if (row.kind !== 'lyric') return [createRect(row.text, row.style, 0, 0)];
  return row.segments.flatMap(({ symbol, text, x }) => [
    ...(symbol ? [createRect(symbol.text, layout.chordStyle, x, 0)] : []),
    ...(text.trim() ? [createRect(text, layout.lyricStyle, x, row.chordHeight)] : []),
  ]);
}

function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}

function hasOverlap(rects: Rect[]): boolean {
  const precedes = (first: Rect, second: Rect): boolean =>
    first.x + first.width <= second.x + TOLERANCE || first.y + first.height <= second.y + TOLERANCE;
  return rects.some((rect, index) =>
    rects.slice(index + 1).some((other) => !precedes(rect, other) && !precedes(other, rect)),
  );
}

function listPageViolations(layout: ChartLayout, page: LayoutPage): string[] {
  const pageRect = { x: 0, y: 0, width: page.width, height: page.height };
  const violations: string[] = [];
  if (hasOverlap(page.rows) || hasOverlap(page.blocks)) violations.push('rows or blocks overlap');
  if (![...page.rows, ...page.blocks].every((rect) => containsRect(pageRect, rect))) {
    violations.push('a row or block is outside its page');
  }
  for (const row of page.rows) {
    const rects = listTextRects(layout, row);
    if (hasOverlap(rects)) violations.push(`texts of line ${row.lineIndex} overlap`);
    if (!rects.every((rect) => containsRect(row, rect))) {
      violations.push(`text of line ${row.lineIndex} is outside its row`);
    }
  }
  return violations;
}

/** Lists everything that overlaps or lies outside its row or page. */
export function listGeometryViolations(layout: ChartLayout): string[] {
  return layout.pages.flatMap((page) => listPageViolations(layout, page));
}
