import { clamp } from 'es-toolkit';

import type { Point, Rect, Size } from '../layout';
import type { Mark, MarkKind } from './model';

/** The size in em that a mark covers around each of its points. */
const MARK_SIZES: Record<MarkKind, Size> = {
  pen: { width: 0.14, height: 0.14 },
  highlighter: { width: 1.1, height: 1.1 },
  stamp: { width: 2.8, height: 1.5 },
};

type LineSegment = [start: Point, end: Point];

export function getStrokeWidth(kind: MarkKind, fontSize: number): number {
  return MARK_SIZES[kind].height * fontSize;
}

/** Returns the rectangle that a mark covers, with its stroke width. */
export function getMarkBounds({ kind, points }: Mark, fontSize: number): Rect {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const [left, top] = [Math.min(...xValues), Math.min(...yValues)];
  const width = MARK_SIZES[kind].width * fontSize;
  const height = MARK_SIZES[kind].height * fontSize;
  return {
    x: left - width / 2,
    y: top - height / 2,
    width: Math.max(...xValues) - left + width,
    height: Math.max(...yValues) - top + height,
  };
}

/** Returns the marks that an eraser of `radius` touches along `path`. */
export function findErasedMarks(
  marks: Mark[],
  path: Point[],
  radius: number,
  fontSize: number,
): Mark[] {
  const pathSegments = listSegments(path);
  return marks.filter((mark) => {
    const maxDistance = radius + getStrokeWidth(mark.kind, fontSize) / 2;
    return listSegments(mark.points).some((markSegment) =>
      pathSegments.some((segment) => getSegmentDistance(segment, markSegment) <= maxDistance),
    );
  });
}

/** The first segment has length 0, so that a single point has one too. */
function listSegments(points: Point[]): LineSegment[] {
  return points.map((point, index) => [points[index - 1] ?? point, point]);
}

function getSegmentDistance(first: LineSegment, second: LineSegment): number {
  if (isSplitByLine(first, second) && isSplitByLine(second, first)) return 0;
  return Math.min(
    getPointDistance(first[0], second),
    getPointDistance(first[1], second),
    getPointDistance(second[0], first),
    getPointDistance(second[1], first),
  );
}

/** Whether the ends of `segment` are on opposite sides of the line through `start` and `end`. */
function isSplitByLine(segment: LineSegment, [start, end]: LineSegment): boolean {
  const getSide = ({ x, y }: Point): number =>
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  return getSide(segment[0]) * getSide(segment[1]) < 0;
}

function getPointDistance({ x, y }: Point, [start, end]: LineSegment): number {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct = (x - start.x) * deltaX + (y - start.y) * deltaY;
  const ratio = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  return Math.hypot(start.x + ratio * deltaX - x, start.y + ratio * deltaY - y);
}
