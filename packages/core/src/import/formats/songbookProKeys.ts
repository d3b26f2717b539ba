import { getTransposePreference, parseChordPro } from '../../chart';
import { collectChords } from '../../chart/chordSymbols';
import { type Key, transposeKey } from '../../chords';
import { scoreKeyFit } from '../../chords/keyInference';
import type { ImportedSong } from '../importResult';
import { alignKeyMode } from '../keys';

/** Major keys from A, then their relative minors. */
const KEY_BY_NUMBER = 'A Bb B C Db D Eb E F F# G Ab F#m Gm G#m Am Bbm Bm Cm C#m Dm Ebm Em Fm'.split(
  ' ',
);

export function shiftKey(key: Key | null, semitones: number): Key | null {
  return key && transposeKey(key, Math.trunc(semitones));
}

/** Replaces the key that was read from the chart of `song` with the one that SongbookPro stores. */
export function applyKeyNumber(
  song: ImportedSong,
  keyNumber: number | null,
  keyShift: number | null,
): void {
  const isUnset = keyNumber === null || (keyNumber === 0 && !isWrittenInA(song));
  const key = (isUnset ? null : KEY_BY_NUMBER[keyNumber]) ?? song.originalKey;
  const shiftedKey = keyShift ? shiftKey(key, keyShift) : null;
  song.originalKey = key;
  if (key && shiftedKey) song.transpose = getTransposePreference(key, shiftedKey).transpose;
}

/** The number 0 is both A and the default of a key that was never set, so the chords decide. */
function isWrittenInA({ body, notation, originalKey }: ImportedSong): boolean {
  if (originalKey === null) return false;
  const symbols = collectChords(parseChordPro(body, notation).lines);
  // The padding removes the bonus for the first and last chord, too weak to overrule a stored key.
  const scoreKey = (key: Key): number => scoreKeyFit(['N.C.', ...symbols, 'N.C.'], key, notation);
  return symbols.length > 0 && scoreKey('A') >= scoreKey(alignKeyMode(originalKey, 'A'));
}
