import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createLayout, PHONE, TABLET, WAYFARING_STRANGER } from '../layout/test/fixtures';
import { listPageRanges, resolvePageIndex } from '../play';
import {
  findFollowerTarget,
  getLeaderLines,
  getLeaderPosition,
  isOnLeaderPage,
  SONG_START,
} from './leaderPosition';

const SOURCE = [WAYFARING_STRANGER, WAYFARING_STRANGER, WAYFARING_STRANGER].join('\n');
const OPTIONS_BY_DEVICE = {
  phone: { viewport: PHONE },
  tablet: { viewport: TABLET },
  'large-type phone': { viewport: PHONE, fontSize: 44, lyricsOnly: true },
};
const CHART = {
  pages: [
    { firstLineIndex: 2, lastLineIndex: 7 },
    { firstLineIndex: 10, lastLineIndex: 19 },
  ],
  lineCount: 20,
  isAttachment: false,
};
const ATTACHMENT = {
  pages: range(3).map((index) => ({ firstLineIndex: index, lastLineIndex: index })),
  lineCount: 20,
  isAttachment: true,
};

function createPosition(lineIndex, pageIndex = 0) {
  return { songId: 'song', entryId: null, lineIndex, pageIndex };
}

function paginateSong(options) {
  const layout = createLayout(SOURCE, { mode: 'fitted', ...options });
  return {
    layout,
    pages: listPageRanges(layout),
    lineCount: layout.lineCount,
    isAttachment: false,
  };
}

function listLineIndexes(pages) {
  return pages.flatMap((page) => page.rows.map((row) => row.lineIndex));
}

describe.each(Object.entries(OPTIONS_BY_DEVICE))(
  'with a leader on a %s',
  (_name, leaderOptions) => {
    it.each(Object.entries(OPTIONS_BY_DEVICE))(
      "a %s shows all of each of the leader's pages, or starts with its top line",
      (_name, options) => {
        const leaderSong = paginateSong(leaderOptions);
        leaderSong.pages.forEach(({ firstLineIndex }, pageIndex) => {
          const leader = getLeaderPosition(
            leaderSong,
            createPosition(firstLineIndex, pageIndex),
            false,
          );
          const focusLines = getLeaderLines(leader, leaderSong.lineCount);
          const song = paginateSong({ ...options, focusLines });
          const position = createPosition(findFollowerTarget(leader, song).lineIndex);

          const shown = listLineIndexes([
            song.layout.pages[resolvePageIndex(song.pages, position)],
          ]);
          const expected = listLineIndexes(song.layout.pages).filter(
            (index) => index >= focusLines.firstLineIndex && index <= focusLines.lastLineIndex,
          );
          expect(shown).toContain(expected[0]);
          expect(shown.includes(expected.at(-1)) || shown[0] === expected[0]).toBe(true);
        });
      },
    );
  },
);

it("keeps every row and the font size when a page starts at the leader's line", () => {
  const { layout } = paginateSong({});
  const focused = paginateSong({ focusLines: { firstLineIndex: 9, lastLineIndex: 30 } }).layout;

  expect(focused.fontSize).toBe(layout.fontSize);
  expect(listLineIndexes(focused.pages)).toEqual(listLineIndexes(layout.pages));
});

it('recovers each line index from its ratio', () => {
  const song = { ...CHART, lineCount: 997 };
  const lineIndexes = range(song.lineCount).map(
    (index) =>
      findFollowerTarget(getLeaderPosition(song, createPosition(index), true), song).lineIndex,
  );

  expect(lineIndexes).toEqual(range(song.lineCount));
});

it('counts the lines that are hidden from the leader', () => {
  expect(getLeaderPosition(CHART, createPosition(2), false)).toMatchObject({
    position: 0,
    endPosition: 9 / 20,
  });
});

it('is at the start of a song without lines', () => {
  expect(getLeaderPosition({ ...CHART, lineCount: 0 }, createPosition(0), false)).toEqual(
    SONG_START,
  );
});

it('does not scroll a song that fits one page', () => {
  const leader = getLeaderPosition(CHART, createPosition(5), true);
  const song = { ...CHART, pages: [{ firstLineIndex: 0, lastLineIndex: 19 }] };

  expect(findFollowerTarget(leader, song).isScrolling).toBe(false);
});

it("applies an attachment's page only to an attachment", () => {
  const leader = getLeaderPosition(ATTACHMENT, createPosition(2), false);

  expect(findFollowerTarget(leader, ATTACHMENT).lineIndex).toBe(2);
  expect(findFollowerTarget(leader, CHART).lineIndex).toBe(0);
});

it("tells reading on through the leader's page from looking past it", () => {
  const leader = getLeaderPosition(CHART, createPosition(0), false);

  expect(isOnLeaderPage(leader, CHART, 9)).toBe(true);
  expect(isOnLeaderPage(leader, CHART, 10)).toBe(false);
});
