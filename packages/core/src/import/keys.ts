import { getKeyInterval, isMinorKey, type Key, transposeKey } from '../chords';

const SEMITONES_TO_RELATIVE_MAJOR = 3;

interface KeyedSong {
  originalKey: Key | null;
  transpose: number | null;
}

/**
 * Returns `key` in the mode of `originalKey`, as no transposition changes the mode. Other apps name
 * A minor by its relative major, C, or by its tonic alone, A.
 */
export function alignKeyMode(key: Key, originalKey: Key): Key {
  const interval = getKeyInterval(originalKey, key);
  const modeChange = Number(isMinorKey(key)) - Number(isMinorKey(originalKey));
  return transposeKey(originalKey, interval && interval + modeChange * SEMITONES_TO_RELATIVE_MAJOR);
}

/** Returns the override for an entry played in `key`; null if the song is in that key anyway. */
export function getKeyOverride({ originalKey, transpose }: KeyedSong, key: Key | null): Key | null {
  if (!key || !originalKey) return key;
  const alignedKey = alignKeyMode(key, originalKey);
  return alignedKey === originalKey && !transpose ? null : alignedKey;
}
