import { clamp } from 'es-toolkit';

import {
  type ChartLayout,
  findAnchorAtPoint,
  findAnchorPosition,
  getUnwrappedLineBox,
  layoutChart,
  type LineAnchor,
  type Point,
  type Rect,
} from '../layout';
import { getMarkBounds } from './markGeometry';
import type { Annotation, LineIdentity, Mark } from './model';

/** The continuous layout on which the user draws, and `identifyLines` of the same song. */
export interface DrawingSurface {
  layout: ChartLayout;
  lines: LineIdentity[];
}

/** In em; no lyric wraps at this width. */
const UNWRAPPED_WIDTH = 1000;

function findTarget(
  { layout, lines }: DrawingSurface,
  point: Point,
): (LineIdentity & LineAnchor) | null {
  const anchor = findAnchorAtPoint(layout, 0, point);
  const line = anchor && lines[anchor.lineIndex];
  return line ? { ...line, ...anchor } : null;
}

function measureLineBox(layout: ChartLayout, anchor: LineAnchor): Rect | null {
  const { fontSize } = layout;
  const line = layout.lines[anchor.lineIndex];
  if (!line) return null;

  const viewport = { width: UNWRAPPED_WIDTH * fontSize, height: 0 };
  const unwrappedLayout = layoutChart([{ ...line, lineIndex: 0 }], { viewport, fontSize });
  const box = getUnwrappedLineBox(unwrappedLayout, 0);
  const origin = findAnchorPosition(unwrappedLayout, { ...anchor, lineIndex: 0 });
  if (!box || !origin) return null;
  return {
    x: (box.x - origin.x) / fontSize,
    y: (box.y - origin.y) / fontSize,
    width: box.width / fontSize,
    height: box.height / fontSize,
  };
}

/** Anchors `mark` to the character under its center. Returns null if the chart shows no line. */
export function anchorMark(mark: Mark, surface: DrawingSurface): Annotation | null {
  const { layout } = surface;
  const { x, y, width, height } = getMarkBounds(mark, layout.fontSize);
  const target = findTarget(surface, { x: x + width / 2, y: y + height / 2 });
  const origin = target && findAnchorPosition(layout, target);
  const lineBox = target && measureLineBox(layout, target);
  if (!origin || !lineBox) return null;

  const points = mark.points.map((point) => ({
    x: ((point.x - origin.x) / layout.fontSize - lineBox.x) / lineBox.width,
    y: ((point.y - origin.y) / layout.fontSize - lineBox.y) / lineBox.height,
  }));
  return { ...mark, ...target, lineBox, points };
}

/**
 * Moves the annotations of one line to the line at `point`. The first of them lands on the
 * character there, and the others keep their distance from it.
 */
export function reattachAnnotations(
  annotations: Annotation[],
  point: Point,
  surface: DrawingSurface,
): Annotation[] {
  const target = findTarget(surface, point);
  if (!target) return annotations;
  const firstOffset = Math.min(...annotations.map((annotation) => annotation.characterOffset));
  return annotations.map((annotation) => ({
    ...annotation,
    ...target,
    characterOffset: target.characterOffset + annotation.characterOffset - firstOffset,
  }));
}

/** Returns the mark of `annotation` with its anchor character centered on `origin`. */
export function projectAnnotation(annotation: Annotation, origin: Point, fontSize: number): Mark {
  const { id, kind, stampType, color, lineBox } = annotation;
  const points = annotation.points.map((point) => ({
    x: origin.x + (lineBox.x + point.x * lineBox.width) * fontSize,
    y: origin.y + (lineBox.y + point.y * lineBox.height) * fontSize,
  }));
  return { id, kind, stampType, color, points };
}

/** Larger type pushes a mark in the margin off the page. A stamp stays whole, a stroke half. */
function clampToPage(mark: Mark, pageWidth: number, fontSize: number): Mark {
  const { x, width } = getMarkBounds(mark, fontSize);
  const centerX = x + width / 2;
  const inset = mark.kind === 'stamp' ? width / 2 : 0;
  const shift = clamp(centerX, inset, pageWidth - inset) - centerX;
  return { ...mark, points: mark.points.map((point) => ({ x: point.x + shift, y: point.y })) };
}

/** Returns the marks of matched `annotations` on one page. Those of a hidden line are left out. */
export function layoutAnnotations(
  annotations: Annotation[],
  layout: ChartLayout,
  pageIndex = 0,
): Mark[] {
  const page = layout.pages[pageIndex];
  if (!page) return [];
  const lineIndexes = new Set(page.rows.map((row) => row.lineIndex));
  return annotations
    .filter((annotation) => lineIndexes.has(annotation.lineIndex))
    .flatMap((annotation) => {
      const origin = findAnchorPosition(layout, annotation);
      if (origin?.pageIndex !== pageIndex) return [];
      const mark = projectAnnotation(annotation, origin, layout.fontSize);
      return clampToPage(mark, page.width, layout.fontSize);
    });
}
