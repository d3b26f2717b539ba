import { createSortKey, extractSearchLyrics } from '@standlight/core';

import type { Song } from './schema';

export type DerivedSongColumn = 'sortTitle' | 'sortArtist' | 'searchLyrics';

/** Returns the device-only columns that follow from the title, artist or body in `fields`. */
export function deriveSongColumns(
  fields: Record<string, unknown>,
): Partial<Pick<Song, DerivedSongColumn>> {
  const { title, artist, body } = fields;
  return {
    ...(typeof title === 'string' && { sortTitle: createSortKey(title) }),
    ...(typeof artist === 'string' && { sortArtist: createSortKey(artist) || null }),
    ...(artist === null && { sortArtist: null }),
    ...(typeof body === 'string' && { searchLyrics: extractSearchLyrics(body) }),
  };
}
