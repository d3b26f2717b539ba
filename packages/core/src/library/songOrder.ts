import { normalizeSearchText } from './searchText';

export const SONG_ORDERS = ['title', 'artist', 'createdAt', 'updatedAt'] as const;
export type SongOrder = (typeof SONG_ORDERS)[number];

export interface SortableSong {
  id: string;
  sortTitle: string;
  sortArtist: string | null;
  createdAt: number;
  updatedAt: number;
}

type Comparator = (left: SortableSong, right: SortableSong) => number;

const PADDED_NUMBER_LENGTH = 6;

const COMPARATOR_BY_ORDER: Record<SongOrder, Comparator> = {
  title: compareTitles,
  artist: (left, right) => compareArtists(left, right) || compareTitles(left, right),
  createdAt: (left, right) => right.createdAt - left.createdAt || compareTitles(left, right),
  updatedAt: (left, right) => right.updatedAt - left.updatedAt || compareTitles(left, right),
};

/** Returns a key whose binary order ignores case and accents and puts "Psalm 9" before "Psalm 10". */
export function createSortKey(text: string): string {
  return normalizeSearchText(text).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

export function sortSongs<Song extends SortableSong>(
  songs: readonly Song[],
  order: SongOrder,
): Song[] {
  return [...songs].sort(COMPARATOR_BY_ORDER[order]);
}

function compareTitles(left: SortableSong, right: SortableSong): number {
  return compareStrings(left.sortTitle, right.sortTitle) || compareStrings(left.id, right.id);
}

/** Songs without an artist come last. */
function compareArtists(
  { sortArtist: left }: SortableSong,
  { sortArtist: right }: SortableSong,
): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return compareStrings(left, right);
}

export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
