import { describe, expect, it } from 'vitest';

import { findLinePosition } from './linePositions';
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
