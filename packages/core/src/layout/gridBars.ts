import { clamp, sumBy } from 'es-toolkit';

import type { GridBar } from '../chart';
import { splitText, type TokenMeasurer } from './tokens';
import type { LayoutGridCell, RoundedRect } from './types';

// In em of the lyric font size.
export const GRID_HEIGHT = 1.55;
export const BAR_PADDING = 0.5;
const REPEAT_PADDING = 0.8;
const REPEAT_LINE_WIDTH = 0.15;
const REPEAT_DOT_SIZE = 0.18;
const REPEAT_DOT_INSET = 0.3;
const REPEAT_DOT_CENTERS = [0.55, 1];

/** In points. */
const BAR_LINE_WIDTH = 1;

/** A bar with its cells measured in points, or one part of a bar that is wider than a row. */
export interface MeasuredBar {
  cells: Omit<LayoutGridCell, 'x'>[];
  /** `none` where the bar continues on another row. */
  startEdge: BarEdge;
  endEdge: BarEdge;
  hasVolta: boolean;
  minWidth: number;
}

type BarEdge = 'none' | 'line' | 'repeat';

function getPadding(edge: BarEdge, fontSize: number): number {
  return (edge === 'repeat' ? REPEAT_PADDING : BAR_PADDING) * fontSize;
}

/** Measures `bar`, and splits it into several parts if it is wider than `maxWidth`. */
export function measureBar(
  bar: GridBar,
  maxWidth: number,
  fontSize: number,
  measurer: TokenMeasurer,
): MeasuredBar[] {
  const startEdge = bar.startsRepeat ? 'repeat' : 'line';
  const endEdge = bar.endsRepeat ? 'repeat' : 'line';
  const padding = getPadding(startEdge, fontSize) + getPadding(endEdge, fontSize);
  const gap = measurer.symbolGap * fontSize;
  const measureCell = (text: string): number => measurer.measureSymbol(text) * fontSize;
  const createPart = (edge: BarEdge): MeasuredBar => ({
    cells: [],
    startEdge: edge,
    endEdge: 'none',
    hasVolta: bar.volta !== null,
    minWidth: padding - gap,
  });

  let part = createPart(startEdge);
  const parts = [part];
  const cells = bar.volta ? [{ text: `${bar.volta}.`, isChord: false }, ...bar.cells] : bar.cells;
  for (const cell of cells) {
    const isOverlong = measureCell(cell.text) > maxWidth - padding;
    const texts = isOverlong ? splitText(cell.text, maxWidth - padding, measureCell) : [cell.text];
    for (const text of texts) {
      const width = measureCell(text);
      if (part.cells.length > 0 && part.minWidth + gap + width > maxWidth) {
        part = createPart('none');
        parts.push(part);
      }
      part.cells.push({ text, isChord: cell.isChord, width });
      part.minWidth += gap + width;
    }
  }
  part.endEdge = endEdge;
  return parts;
}

/** Starts each cell on its beat, moving it only as far as its neighbors require. */
export function positionCells(
  bar: MeasuredBar,
  [left, right]: [number, number],
  fontSize: number,
  gap: number,
): LayoutGridCell[] {
  const start = left + getPadding(bar.startEdge, fontSize);
  const end = right - getPadding(bar.endEdge, fontSize) + gap;
  // The number of an ending is the bar's first cell, but takes no beat.
  const firstBeatIndex = bar.hasVolta && bar.startEdge !== 'none' ? 1 : 0;
  const beatWidth = (end - start) / Math.max(1, bar.cells.length - firstBeatIndex);
  let minX = start;
  let maxX = end - sumBy(bar.cells, (cell) => cell.width + gap);
  return bar.cells.map((cell, index) => {
    const x = clamp(start + (index - firstBeatIndex) * beatWidth, minX, maxX);
    minX = x + cell.width + gap;
    maxX += cell.width + gap;
    return { x, ...cell };
  });
}

function createVerticalLine(width: number, fontSize: number): RoundedRect {
  return { x: 0, y: 0, width, height: GRID_HEIGHT * fontSize, radius: 0 };
}

/** Returns the shapes of a start edge at x = 0; an end edge is their mirror image. */
function createEdgeShapes(edge: BarEdge, fontSize: number): RoundedRect[] {
  if (edge === 'none') return [];
  if (edge === 'line') return [createVerticalLine(BAR_LINE_WIDTH, fontSize)];

  const size = REPEAT_DOT_SIZE * fontSize;
  const dots = REPEAT_DOT_CENTERS.map((center) => ({
    x: REPEAT_DOT_INSET * fontSize,
    y: center * fontSize - size / 2,
    width: size,
    height: size,
    radius: size / 2,
  }));
  return [createVerticalLine(REPEAT_LINE_WIDTH * fontSize, fontSize), ...dots];
}

export function createBarShapes(
  bar: MeasuredBar,
  [left, right]: [number, number],
  fontSize: number,
  isLastInRow: boolean,
): RoundedRect[] {
  // The plain line between two bars is drawn once, by the second.
  const endEdge = bar.endEdge === 'line' && !isLastInRow ? 'none' : bar.endEdge;
  const voltaLine = { x: left, y: 0, width: right - left, height: BAR_LINE_WIDTH, radius: 0 };
  return [
    ...createEdgeShapes(bar.startEdge, fontSize).map((shape) => ({ ...shape, x: left + shape.x })),
    ...createEdgeShapes(endEdge, fontSize).map((shape) => ({
      ...shape,
      x: right - shape.x - shape.width,
    })),
    ...(bar.hasVolta ? [voltaLine] : []),
  ];
}
