import { describe, expect, it } from 'vitest';

import { findLinePosition, findTopLineIndex } from './linePositions';
import { createLayout, WAYFARING_STRANGER } from './test/fixtures';

const SECOND_VERSE_INDEX = 12;

describe('findLinePosition', () => {
  it('returns the page and top of a line', () => {
    const layout = createLayout(WAYFARING_STRANGER, { mode: 'paged' });
    expect(findLinePosition(layout, SECOND_VERSE_INDEX)).toEqual({ pageIndex: 1, y: 0 });
  });

  it('resolves a hidden line to the next visible one', () => {
    const layout = createLayout('Row on\n[G] [C]\n[D]Second mile', { lyricsOnly: true });
    expect(findLinePosition(layout, 1).y).toBe(layout.pages[0].rows[1].y);
  });

  it('resolves a line past the end to the last row', () => {
    const layout = createLayout(WAYFARING_STRANGER, { mode: 'paged' });
    expect(findLinePosition(layout, 999)).toEqual({
      pageIndex: 1,
      y: layout.pages[1].rows.at(-1).y,
    });
  });
});

describe('findTopLineIndex', () => {
  it('returns the first line of a page', () => {
    const layout = createLayout(WAYFARING_STRANGER, { mode: 'paged' });
    expect(findTopLineIndex(layout, 1)).toBe(SECOND_VERSE_INDEX);
  });

  it('returns the line that the chart is scrolled to', () => {
    const layout = createLayout(WAYFARING_STRANGER);
    expect(findTopLineIndex(layout, 0, findLinePosition(layout, 9).y)).toBe(9);
  });

  it('returns 0 for an empty song', () => {
    expect(findTopLineIndex(createLayout(''), 0)).toBe(0);
  });
});
