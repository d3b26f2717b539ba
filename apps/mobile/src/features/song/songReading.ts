import {
  type DisplayedSong,
  displaySong,
  type Instrument,
  type ReaderPreference,
} from '@standlight/core';

import type { Reader } from '@/db/database';
import { getReaderState, type ReaderEntry, type ReaderState } from '@/db/repositories/preferences';
import { getSettings, type Settings } from '@/db/repositories/settings';
import { findSong } from '@/db/repositories/songs';
import type { Song } from '@/db/schema';

/** The reader's choices for a song, with defaults in place of those that were not made. */
export interface ResolvedPreference extends ReaderPreference {
  instrument: Instrument;
  lyricsOnly: boolean;
  scrollSecondsPerScreen: number;
  attachmentId: string | null;
}

/** A song as this user reads it. */
export interface SongReading {
  song: Song;
  entry: ReaderEntry | null;
  preference: ResolvedPreference;
  display: DisplayedSong;
}

export function resolvePreference(
  song: Song,
  { preference, entry }: ReaderState,
  settings: Settings,
): ResolvedPreference {
  return {
    transpose: preference.transpose ?? 0,
    transposeBaseKey: preference.transposeBaseKey ?? null,
    capo: entry?.capo ?? preference.capo ?? null,
    nashville: preference.nashville ?? false,
    instrument: preference.instrument ?? settings.defaultInstrument,
    lyricsOnly: preference.lyricsOnly ?? settings.lyricsOnly,
    scrollSecondsPerScreen:
      preference.scrollSecondsPerScreen ??
      song.scrollSecondsPerScreen ??
      settings.scrollSecondsPerScreen,
    attachmentId: preference.attachmentId ?? null,
  };
}

/** Reads a song once, outside React. Returns `null` if it does not exist. */
export async function loadSongReading(
  reader: Reader,
  songId: string,
  entryId?: string | null,
): Promise<SongReading | null> {
  const [song, state, settings] = await Promise.all([
    findSong(reader, songId),
    getReaderState(reader, songId, entryId),
    getSettings(reader),
  ]);
  if (!song) return null;
  const { entry } = state;
  const preference = resolvePreference(song, state, settings);
  return { song, entry, preference, display: displaySong(song, preference, entry?.keyOverride) };
}
