import { clamp } from 'es-toolkit';

import { type PageRange, type PlayPosition, resolvePageIndex } from '../play';

/** Where the leader is in a song, in terms that hold for every screen and font size. */
export interface LeaderPosition {
  /** The index of the top line, divided by the line count. */
  position: number;
  /** The same ratio for the last line of the page. Equals `position` while scrolling. */
  endPosition: number;
  isScrolling: boolean;
  /** The index of the attachment's page, or `null` on a chart. */
  page: number | null;
}

/** A song as one device has paginated it. */
export interface SongPages {
  pages: readonly PageRange[];
  /** The chart's reading lines, hidden ones included. */
  lineCount: number;
  /** Each page of an attachment counts as one line of `pages`. */
  isAttachment: boolean;
}

export interface FollowerTarget {
  lineIndex: number;
  isScrolling: boolean;
}

export const SONG_START: LeaderPosition = {
  position: 0,
  endPosition: 0,
  isScrolling: false,
  page: null,
};

export function getLeaderPosition(
  { pages, lineCount, isAttachment }: SongPages,
  playPosition: PlayPosition,
  isScrolling: boolean,
): LeaderPosition {
  const pageIndex = resolvePageIndex(pages, playPosition);
  // Lines that are hidden from the leader belong to the page before them, or to the first page.
  const firstLineIndex = pageIndex === 0 ? 0 : (pages[pageIndex]?.firstLineIndex ?? 0);
  const lastLineIndex = (pages[pageIndex + 1]?.firstLineIndex ?? lineCount) - 1;
  if (isAttachment) return { ...SONG_START, page: firstLineIndex };
  if (lineCount === 0) return SONG_START;

  const topLineIndex = isScrolling ? playPosition.lineIndex : firstLineIndex;
  const position = Math.min(topLineIndex / lineCount, 1);
  const endPosition = isScrolling ? position : Math.max(position, lastLineIndex / lineCount);
  return { position, endPosition, isScrolling, page: null };
}

/** Returns the lines that the leader sees, in a chart of `lineCount` lines. */
export function getLeaderLines(leader: LeaderPosition, lineCount: number): PageRange {
  const getLineIndex = (ratio: number): number =>
    clamp(Math.round(ratio * lineCount), 0, Math.max(0, lineCount - 1));
  return {
    firstLineIndex: getLineIndex(leader.position),
    lastLineIndex: getLineIndex(leader.endPosition),
  };
}

/** A chart's lines and an attachment's pages do not correspond, so across them it is the start. */
export function findFollowerTarget(leader: LeaderPosition, song: SongPages): FollowerTarget {
  if (song.isAttachment) return { lineIndex: leader.page ?? 0, isScrolling: false };
  return {
    lineIndex: getLeaderLines(leader, song.lineCount).firstLineIndex,
    isScrolling: leader.isScrolling && song.pages.length > 1,
  };
}

/** True for a follower with shorter pages who has only read on through the leader's page. */
export function isOnLeaderPage(
  leader: LeaderPosition,
  song: SongPages,
  lineIndex: number,
): boolean {
  if (song.isAttachment || leader.page !== null) return false;
  const { firstLineIndex, lastLineIndex } = getLeaderLines(leader, song.lineCount);
  return lineIndex >= firstLineIndex && lineIndex <= lastLineIndex;
}
