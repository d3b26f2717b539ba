import type { InkColor, Point, StampType } from '@standlight/core';

import type { ColorName } from '@/theme';

/** Ink is stored by name, so that it keeps its contrast in both themes. */
export const COLOR_NAME_BY_INK: Record<InkColor, ColorName> = {
  red: 'error',
  amber: 'accent',
  green: 'success',
  blue: 'info',
};

export const STAMP_LABELS: Record<StampType, string> = {
  stop: 'Stop',
  rit: 'Rit.',
  repeat: 'Repeat',
  fermata: 'Fermata',
};

export const HIGHLIGHTER_OPACITY = 0.3;

/** Returns SVG path data that curves through the midpoints of `points`. One point gives a dot. */
export function buildStrokePath(points: Point[]): string {
  'worklet';
  return points
    .map(({ x, y }, index) => {
      const next = points[index + 1];
      const start = index === 0 ? `M${x} ${y}` : '';
      // Android draws no cap on a line of length 0.
      if (!next) return `${start}L${x + 0.01} ${y}`;
      return `${start}Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
    })
    .join('');
}
