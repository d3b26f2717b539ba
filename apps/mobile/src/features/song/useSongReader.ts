import { displaySong, getTransposePreference, type Key } from '@standlight/core';
import { useMemo } from 'react';

import {
  type PreferenceFields,
  type ReaderEntry,
  type ReaderState,
  updateEntryCapo,
  updateSongPreference,
} from '@/db/repositories/preferences';
import { updateEntry } from '@/db/repositories/setlistEntries';
import type { Song } from '@/db/schema';
import { useOptimisticWrite } from '@/db/useOptimisticWrite';
import { useSettings } from '@/features/settings/SettingsProvider';

import { resolvePreference, type SongReading } from './songReading';

/** The setters render at once and save in the background. */
export interface SongReader extends SongReading {
  /** False for a song without a key, and under the key of a setlist that the user cannot edit. */
  canChangeKey: boolean;
  /** Under a key override, changes the setlist's key. */
  setKey: (key: Key) => void;
  setCapo: (capo: number) => void;
  updatePreference: (changes: PreferenceFields) => void;
}

/** Displays `song`, which may be a snapshot, with the data of `buildReaderStateQuery`. */
export function useSongReader(song: Song, state: ReaderState): SongReader {
  const { entry } = state;
  const keyOverride = entry?.keyOverride;
  const preference = resolvePreference(song, state, useSettings());
  const { body, originalKey, notation } = song;
  const { transpose, transposeBaseKey, capo, nashville } = preference;
  const display = useMemo(
    () =>
      displaySong(
        { body, originalKey, notation },
        { transpose, transposeBaseKey, capo, nashville },
        keyOverride,
      ),
    [body, originalKey, notation, transpose, transposeBaseKey, capo, nashville, keyOverride],
  );
  const writeOptimistically = useOptimisticWrite<ReaderState>(['readerState', song.id]);

  function updatePreference(changes: PreferenceFields): void {
    void writeOptimistically(
      (cached) => ({ ...cached, preference: { ...cached.preference, ...changes } }),
      (transaction) => updateSongPreference(transaction, song.id, changes),
    );
  }

  function setKey(key: Key): void {
    if (entry?.keyOverride) {
      void writeOptimistically(
        (cached) => mergeEntry(cached, { id: entry.id, keyOverride: key }),
        (transaction) => updateEntry(transaction, entry.id, { keyOverride: key }),
      );
    } else if (display.originalKey) {
      updatePreference(getTransposePreference(display.originalKey, key));
    }
  }

  function setCapo(fret: number): void {
    if (entry && !entry.isUnstored && (entry.keyOverride !== null || entry.capo !== null)) {
      void writeOptimistically(
        (cached) => mergeEntry(cached, { id: entry.id, capo: fret }),
        (transaction) => updateEntryCapo(transaction, entry.id, fret),
      );
    } else {
      updatePreference({ capo: fret });
    }
  }

  const canChangeKey = display.originalKey !== null && (!keyOverride || entry.isEditable);
  return { song, entry, preference, display, canChangeKey, setKey, setCapo, updatePreference };
}

function mergeEntry(state: ReaderState, changes: Partial<ReaderEntry>): ReaderState {
  const { entry } = state;
  return entry && entry.id === changes.id ? { ...state, entry: { ...entry, ...changes } } : state;
}
