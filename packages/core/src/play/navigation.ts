import type { ChartLayout, LineRange } from '../layout';

/** 1 is forward and -1 is back. */
export type TurnDirection = 1 | -1;

export interface SongReference {
  songId: string;
  /** `null` for a song that is played outside a setlist. */
  entryId: string | null;
}

export interface PlayPosition extends SongReference {
  /** The top reading line. Unlike a page, it is the same in every layout. */
  lineIndex: number;
  /** Selects among pages that start with the same line; see `resolvePageIndex`. */
  pageIndex: number;
}

export interface PlayOrder {
  entries: readonly SongReference[];
  /** Where the set continues after a song from outside it. */
  returnPosition: PlayPosition | null;
}

/** The reading lines on one page. Both are 0 on a page without lines. */
export type PageRange = LineRange;

export function isSameSong(first: SongReference, second: SongReference): boolean {
  return first.songId === second.songId && first.entryId === second.entryId;
}

export function getStartPosition({ songId, entryId }: SongReference): PlayPosition {
  return { songId, entryId, lineIndex: 0, pageIndex: 0 };
}

export function listPageRanges(layout: ChartLayout): PageRange[] {
  return layout.pages.map(({ rows }) => ({
    firstLineIndex: rows[0]?.lineIndex ?? 0,
    // The rows of wrapped tablature are not in line order.
    lastLineIndex: Math.max(0, ...rows.map((row) => row.lineIndex)),
  }));
}

/** Returns the page that shows `position`, which may come from another layout of the song. */
export function resolvePageIndex(
  pages: readonly PageRange[],
  { lineIndex, pageIndex }: PlayPosition,
): number {
  if (pages[pageIndex]?.firstLineIndex === lineIndex) return pageIndex;
  const index = pages.findIndex((page) => page.lastLineIndex >= lineIndex);
  return index === -1 ? pages.length - 1 : index;
}

/** Returns where a request leads back to: the start of the set if its entry has been removed. */
export function findReturnPosition({ entries, returnPosition }: PlayOrder): PlayPosition | null {
  const [firstEntry] = entries;
  if (!returnPosition || !firstEntry) return null;
  const isInSet = entries.some((entry) => isSameSong(entry, returnPosition));
  return isInSet ? returnPosition : getStartPosition(firstEntry);
}

/** Returns the song before or after `song`, or `null` at either end of the set. */
export function findAdjacentSong(
  order: PlayOrder,
  song: SongReference,
  direction: TurnDirection,
): SongReference | null {
  const index = order.entries.findIndex((entry) => isSameSong(entry, song));
  if (index !== -1) return order.entries[index + direction] ?? null;
  return direction === 1 ? findReturnPosition(order) : null;
}

/** Returns the position one page away, or `null` at either end of the set. */
export function findAdjacentPosition(
  order: PlayOrder,
  position: PlayPosition,
  direction: TurnDirection,
  getPages: (song: SongReference) => readonly PageRange[],
): PlayPosition | null {
  const findPagePosition = (song: SongReference, pageIndex: number): PlayPosition | null => {
    const page = getPages(song)[pageIndex];
    return page ? { ...getStartPosition(song), pageIndex, lineIndex: page.firstLineIndex } : null;
  };

  const pageIndex = resolvePageIndex(getPages(position), position);
  const positionInSong = findPagePosition(position, pageIndex + direction);
  if (positionInSong) return positionInSong;

  const song = findAdjacentSong(order, position, direction);
  if (!song) return null;
  if (order.returnPosition && isSameSong(song, order.returnPosition)) return order.returnPosition;
  return findPagePosition(song, direction === 1 ? 0 : getPages(song).length - 1);
}
