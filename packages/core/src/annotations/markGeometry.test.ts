import { describe, expect, it } from 'vitest';

import { findErasedMarks } from './markGeometry';

const createPoint = (x, y) => ({ x, y });
const UNDERLINE = { kind: 'pen', points: [createPoint(0, 100), createPoint(200, 100)] };

describe('findErasedMarks', () => {
  it('finds a stroke that a fast swipe crosses between two points', () => {
    const path = [createPoint(100, 0), createPoint(100, 200)];

    expect(findErasedMarks([UNDERLINE], path, 10, 18)).toEqual([UNDERLINE]);
  });

  it('finds a stroke within the radius of a tap', () => {
    expect(findErasedMarks([UNDERLINE], [createPoint(100, 109)], 10, 18)).toEqual([UNDERLINE]);
  });

  it('takes the width of each stroke into account', () => {
    const highlight = { ...UNDERLINE, kind: 'highlighter' };

    expect(findErasedMarks([UNDERLINE, highlight], [createPoint(100, 118)], 10, 18)).toEqual([
      highlight,
    ]);
  });
});
