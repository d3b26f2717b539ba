import { calculateSetlistTotals } from '@standlight/core';
import type { ExportDocument, ExportSong } from '@standlight/core/export';
import { compact } from 'es-toolkit';

import type { Reader } from '@/db/database';
import { findSetlistWithEntries } from '@/db/repositories/setlists';
import { describeSetlist } from '@/features/setlists/describeSetlist';
import { loadSongReading } from '@/features/song/songReading';

export interface ExportTarget {
  type: 'song' | 'setlist';
  id: string;
  /** The setlist entry through which a song was opened. */
  entryId?: string;
}

/** Returns `null` if the target no longer exists. */
export async function loadExportDocument(
  reader: Reader,
  { type, id, entryId }: ExportTarget,
): Promise<ExportDocument | null> {
  if (type === 'setlist') return loadSetlistDocument(reader, id);
  const song = await loadExportSong(reader, id, entryId);
  return song && { title: song.title, subtitle: null, songs: [song] };
}

async function loadSetlistDocument(reader: Reader, id: string): Promise<ExportDocument | null> {
  const setlist = await findSetlistWithEntries(reader, id);
  if (!setlist) return null;
  const songs = compact(
    await Promise.all(
      setlist.entries.map((entry) => loadExportSong(reader, entry.songId, entry.id)),
    ),
  );
  const totals = calculateSetlistTotals(songs.map((song) => song.durationSeconds));
  return { title: setlist.name, subtitle: describeSetlist(setlist.date, totals), songs };
}

async function loadExportSong(
  reader: Reader,
  songId: string,
  entryId?: string,
): Promise<ExportSong | null> {
  const reading = await loadSongReading(reader, songId, entryId);
  if (!reading) return null;
  const { song, display, preference, entry } = reading;
  return { ...song, display, lyricsOnly: preference.lyricsOnly, note: entry?.note ?? null };
}
