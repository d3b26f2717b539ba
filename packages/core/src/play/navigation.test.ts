import { describe, expect, test } from 'vitest';

import {
  findAdjacentPosition,
  getStartPosition,
  type PlayPosition,
  resolvePageIndex,
  type TurnDirection,
} from './navigation';

const OPENER = { songId: 'river', entryId: 'opener' };
const REPRISE = { songId: 'river', entryId: 'reprise' };
const REQUEST = { songId: 'harbor', entryId: null };
const PAGES = [
  { firstLineIndex: 0, lastLineIndex: 9 },
  { firstLineIndex: 10, lastLineIndex: 19 },
];
const LAST_PAGE = { pageIndex: 1, lineIndex: 10 };

function turnPage(
  position: PlayPosition,
  direction: TurnDirection,
  returnPosition: PlayPosition | null = null,
) {
  const order = { entries: [OPENER, REPRISE], returnPosition };
  return findAdjacentPosition(order, position, direction, () => PAGES);
}

describe('findAdjacentPosition', () => {
  test('turns within a song first', () => {
    expect(turnPage(getStartPosition(OPENER), 1)).toEqual({ ...OPENER, ...LAST_PAGE });
  });

  test('turns from the last page to the next entry, also of the same song', () => {
    expect(turnPage({ ...OPENER, ...LAST_PAGE }, 1)).toEqual(getStartPosition(REPRISE));
  });

  test('turns back to the last page of the previous entry', () => {
    expect(turnPage(getStartPosition(REPRISE), -1)).toEqual({ ...OPENER, ...LAST_PAGE });
  });

  test('stops at both ends of the set', () => {
    expect(turnPage(getStartPosition(OPENER), -1)).toBeNull();
    expect(turnPage({ ...REPRISE, ...LAST_PAGE }, 1)).toBeNull();
  });

  test('returns from the end of a request to the page that was left', () => {
    const returnPosition = { ...REPRISE, ...LAST_PAGE };
    expect(turnPage({ ...REQUEST, ...LAST_PAGE }, 1, returnPosition)).toEqual(returnPosition);
  });

  test('returns to the first entry if the one that was left has been removed', () => {
    const returnPosition = getStartPosition({ songId: 'river', entryId: 'removed' });
    expect(turnPage({ ...REQUEST, ...LAST_PAGE }, 1, returnPosition)).toEqual(
      getStartPosition(OPENER),
    );
  });

  test('does not leave a request backwards', () => {
    expect(turnPage(getStartPosition(REQUEST), -1, getStartPosition(REPRISE))).toBeNull();
  });
});

describe('resolvePageIndex', () => {
  test('finds the line of a position from another layout', () => {
    expect(resolvePageIndex(PAGES, { ...OPENER, pageIndex: 3, lineIndex: 12 })).toBe(1);
  });

  test('resolves a line past the end to the last page', () => {
    expect(resolvePageIndex(PAGES, { ...OPENER, pageIndex: 0, lineIndex: 50 })).toBe(1);
  });

  test('distinguishes the pages of a line that is taller than one page', () => {
    const pages = Array.from({ length: 3 }, () => ({ firstLineIndex: 0, lastLineIndex: 0 }));
    expect(resolvePageIndex(pages, { ...OPENER, pageIndex: 2, lineIndex: 0 })).toBe(2);
  });
});
