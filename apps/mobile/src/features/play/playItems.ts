import {
  formatKey,
  getSoundingKey,
  type LeaderPosition,
  type SongReference,
} from '@standlight/core';

import type { ReaderState } from '@/db/repositories/preferences';
import type { SetlistWithEntries } from '@/db/repositories/setlists';
import type { Song } from '@/db/schema';

/** A song of the set, or one from outside it, with everything needed to lay it out. */
export interface PlayItem extends SongReference {
  song: Song;
  note: string | null;
  readerState: ReaderState;
  /** In Follow Me, the lines to keep on one page. */
  leaderPosition?: LeaderPosition;
}

export function listPlayItems(setlist: SetlistWithEntries | null): PlayItem[] {
  if (!setlist) return [];
  return setlist.entries.map(({ song, songPreference, entryCapo, ...entry }) => ({
    songId: song.id,
    entryId: entry.id,
    song,
    note: entry.note,
    readerState: {
      preference: songPreference ?? {},
      // Only the current song's key can be changed, and its own query supplies `isEditable`.
      entry: { ...entry, setlistName: setlist.name, capo: entryCapo, isEditable: false },
    },
  }));
}

/** Returns the name of the key that `item` sounds in, without parsing its chart. */
export function formatItemKey({ song, readerState }: PlayItem): string | null {
  const { preference, entry } = readerState;
  const { transpose, transposeBaseKey } = preference;
  const transposition = { transpose: transpose ?? 0, transposeBaseKey };
  const key = getSoundingKey(song.originalKey, transposition, entry?.keyOverride);
  return key && formatKey(key, song.notation);
}
