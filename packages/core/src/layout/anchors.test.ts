import { describe, expect, it } from 'vitest';

import { findAnchorAtPoint, findAnchorPosition, getUnwrappedLineBox } from './anchors';
import { createLayout, listRows, TABLET, WAYFARING_STRANGER } from './test/fixtures';

const SOURCE = '[G]Wan - [D]dering    [Em]half-awake';
const ANCHOR_OF_HALF = { lineIndex: 0, characterOffset: 'Wandering'.length };
const NARROW_VIEWPORT = { width: 160, height: 600 };

const countCharacters = (text) => text.length;

/** Finds the h of "half" in a layout whose characters are 10 points wide. */
function findMonospacePosition(options) {
  const layout = createLayout(SOURCE, {
    fontSize: 10,
    margin: 0,
    measureText: countCharacters,
    ...options,
  });
  return findAnchorPosition(layout, ANCHOR_OF_HALF, countCharacters);
}

describe('findAnchorPosition', () => {
  it('counts characters without spaces and hyphens', () => {
    expect(findMonospacePosition({})).toEqual({ pageIndex: 0, x: 165, y: 17.25 });
  });

  it('follows its character under lyrics-only', () => {
    expect(findMonospacePosition({ lyricsOnly: true })).toEqual({ pageIndex: 0, x: 105, y: 6.25 });
  });

  it('follows its character onto a wrapped row', () => {
    expect(findMonospacePosition({ viewport: NARROW_VIEWPORT })).toEqual({
      pageIndex: 0,
      x: 13,
      y: 40.75,
    });
  });

  it('counts from the right edge in a right-to-left line', () => {
    const position = findAnchorPosition(createLayout('אור בחלון'), {
      lineIndex: 0,
      characterOffset: 0,
    });
    expect(position.x).toBeGreaterThan(360);
  });

  it('stays on its bar when the chords of a grid get longer', () => {
    const anchor = { lineIndex: 0, characterOffset: 2 };
    expect(findAnchorPosition(createLayout('{sog}\n| Ab | Db | Eb |'), anchor)).toEqual(
      findAnchorPosition(createLayout('{sog}\n| G | C | D |'), anchor),
    );
  });

  it('returns null for a hidden line', () => {
    const layout = createLayout(WAYFARING_STRANGER, { lyricsOnly: true });
    expect(findAnchorPosition(layout, { lineIndex: 1, characterOffset: 0 })).toBeNull();
  });
});

describe('findAnchorAtPoint', () => {
  it('inverts findAnchorPosition for every line of both columns', () => {
    const layout = createLayout(WAYFARING_STRANGER, { viewport: TABLET, mode: 'fitted' });
    const anchors = layout.lines.map(({ lineIndex }) => ({ lineIndex, characterOffset: 3 }));
    const positions = anchors.map((anchor) => findAnchorPosition(layout, anchor));

    expect(positions.map((position) => findAnchorAtPoint(layout, 0, position))).toEqual(anchors);
  });

  it('anchors a point beyond the end of a line to its last character', () => {
    const layout = createLayout('Row on\nCarry the lantern over the water');
    expect(findAnchorAtPoint(layout, 0, { x: 300, y: 14 })).toEqual({
      lineIndex: 0,
      characterOffset: 4,
    });
  });

  it('returns null on an empty page', () => {
    expect(findAnchorAtPoint(createLayout(''), 0, { x: 0, y: 0 })).toBeNull();
  });
});

describe('getUnwrappedLineBox', () => {
  const { width, height } = getUnwrappedLineBox(createLayout(SOURCE), 0);

  it('encloses the chords and lyric of a line', () => {
    const layout = createLayout('[G]Row on');
    const [row] = listRows(layout, 'lyric');
    expect(getUnwrappedLineBox(layout, 0)).toEqual({
      pageIndex: 0,
      x: row.x,
      y: row.y,
      width: expect.closeTo(row.segments[0].width),
      height: row.height,
    });
  });

  it.each([
    ['wrapping', createLayout(SOURCE, { viewport: NARROW_VIEWPORT })],
    ['lyrics-only', createLayout(SOURCE, { lyricsOnly: true })],
    ['longer chords', createLayout(SOURCE.replace('[G]', '[F#maj7/A#]'))],
  ])('keeps its size with %s', (_, layout) => {
    expect(getUnwrappedLineBox(layout, 0)).toMatchObject({ width, height });
  });

  it('scales with the font size', () => {
    const box = getUnwrappedLineBox(createLayout(SOURCE, { fontSize: 44 }), 0);
    expect(box).toMatchObject({ width: 2 * width, height: 2 * height });
  });
});
