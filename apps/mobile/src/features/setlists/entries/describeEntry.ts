import { type DisplayedSong, displaySong, formatKey } from '@standlight/core';
import { compact } from 'es-toolkit';

import type { EntryWithSong } from '@/db/repositories/setlistEntries';

interface EntryDescription {
  /** The sounding key in the song's notation. */
  keyName: string | null;
  /** Such as "72 bpm · capo 2 · count in, 2 bars". */
  details: string;
}

export function displayEntry(entry: EntryWithSong): DisplayedSong {
  const { song, songPreference, entryCapo, keyOverride } = entry;
  const preference = {
    transpose: songPreference?.transpose ?? 0,
    transposeBaseKey: songPreference?.transposeBaseKey,
    capo: entryCapo ?? songPreference?.capo,
  };
  return displaySong(song, preference, keyOverride);
}

export function describeEntry(entry: EntryWithSong): EntryDescription {
  const { song, keyOverride, note } = entry;
  const { originalKey, soundingKey, capo } = displayEntry(entry);
  const writtenKey = originalKey !== soundingKey && originalKey;
  const keyOrigin = writtenKey
    ? `Set key, written in ${formatKey(writtenKey, song.notation)}`
    : 'Set key';
  const parts = compact([
    keyOverride && keyOrigin,
    song.tempo && `${song.tempo} bpm`,
    capo > 0 && `capo ${capo}`,
    note,
  ]);
  return {
    keyName: soundingKey && formatKey(soundingKey, song.notation),
    details: parts.length > 0 ? parts.join(' · ') : (song.artist ?? ''),
  };
}
