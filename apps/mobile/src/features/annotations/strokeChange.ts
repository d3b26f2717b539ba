import {
  anchorMark,
  type Annotation,
  type DrawingSurface,
  findErasedMarks,
  layoutAnnotations,
  type Point,
} from '@standlight/core';
import { intersectionBy } from 'es-toolkit';

import type { InkSelection } from './inkToolStore';
import type { AnnotationChange } from './useAnnotationHistory';

export const ERASER_RADIUS = 12;

interface Stroke extends InkSelection {
  id: string;
  points: Point[];
}

/** Returns what `stroke` does to the matched `annotations` of a song. */
export function buildStrokeChange(
  { id, tool, stampType, color, points }: Stroke,
  annotations: Annotation[],
  surface: DrawingSurface,
): AnnotationChange {
  if (tool === 'eraser') {
    const marks = layoutAnnotations(annotations, surface.layout);
    const erasedMarks = findErasedMarks(marks, points, ERASER_RADIUS, surface.layout.fontSize);
    return { added: [], removed: intersectionBy(annotations, erasedMarks, (mark) => mark.id) };
  }
  const mark = { id, color, points, stampType: tool === 'stamp' ? stampType : null };
  const annotation = tool && anchorMark({ ...mark, kind: tool }, surface);
  return { added: annotation ? [annotation] : [], removed: [] };
}
