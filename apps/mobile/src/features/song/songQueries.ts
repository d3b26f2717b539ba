import { getReaderState, type ReaderState } from '@/db/repositories/preferences';
import { findSong } from '@/db/repositories/songs';
import {
  entryPreferences,
  libraries,
  setlistEntries,
  setlists,
  type Song,
  songPreferences,
  songs,
} from '@/db/schema';
import type { LiveQuery } from '@/db/useLiveQuery';

export function buildSongQuery(songId: string): LiveQuery<Song | null> {
  return {
    queryKey: ['song', songId],
    tables: [songs],
    readData: (reader) => findSong(reader, songId),
  };
}

export function buildReaderStateQuery(
  songId: string,
  entryId: string | null = null,
): LiveQuery<ReaderState> {
  return {
    queryKey: ['readerState', songId, entryId],
    tables: [songPreferences, entryPreferences, setlistEntries, setlists, libraries],
    readData: (reader) => getReaderState(reader, songId, entryId),
  };
}
