import { getChordQuality, isSolfegeName, parseChord, parseNoteName } from './chord';
import { formatNote, getPitchClass, normalizeSemitones, type Notation, type Note } from './note';

/** A key in letter notation, as `parseKey` returns it and as it is stored: `Bb`, `F#m`. */
export type Key = string;

const MAJOR_KEYS = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');
const MINOR_KEYS = 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm'.split(' ');
const FIFTHS_TO_RELATIVE_MINOR = 3;
const MAX_KEY_TEXT_LENGTH = 80;

const SHARP_WORD = /[ -]?(?:sharp|diesis|sostenido|dièse|#)/i;
const FLAT_WORD = /[ -]?(?:flat|b[eé]mol(?:le)?)/i;
const MINOR_WORD = /[ -]?(?:minore?|mineur|menor|moll|min)\b| m\b/i;
const MAJOR_WORD = /[ -]?(?:major|majeur|maggiore|ma[yi]or|dur|maj)\b/i;

/** Reads a key as people type it (`H Moll`, `RÉm`, `B♭`, `[G]`); returns null if there is none. */
export function parseKey(text: string, notation: Notation = 'letter'): Key | null {
  const description = text.trim().slice(0, MAX_KEY_TEXT_LENGTH).normalize('NFC');
  const [symbol = ''] = description
    .replace(SHARP_WORD, '#')
    .replace(FLAT_WORD, 'b')
    .replace(MINOR_WORD, 'm')
    .replace(MAJOR_WORD, '')
    .match(/[^\s[\]()/,;.]+/) ?? [''];
  const letterNotation = /(?:dur|moll)\b/i.test(description) ? 'german' : notation;
  const chord = parseChord(symbol, isSolfegeName(symbol) ? 'solfege' : letterNotation);
  if (!chord) return null;
  return formatNote(chord.root) + (getChordQuality(chord.suffix) === 'minor' ? 'm' : '');
}

export function isMinorKey(key: Key): boolean {
  return key.endsWith('m');
}

export function getTonic(key: Key): Note {
  return parseNoteName(isMinorKey(key) ? key.slice(0, -1) : key, 'letter');
}

/** Returns the number of sharps in the key signature; flats are negative. */
export function getKeySignature(key: Key): number {
  return getTonic(key) - (isMinorKey(key) ? FIFTHS_TO_RELATIVE_MINOR : 0);
}

export function formatKey(key: Key, notation: Notation = 'letter'): string {
  return formatNote(getTonic(key), notation) + (isMinorKey(key) ? 'm' : '');
}

/** Returns the 12 conventionally spelled keys of a mode, ascending from C. */
export function listKeys(isMinor: boolean): readonly Key[] {
  return isMinor ? MINOR_KEYS : MAJOR_KEYS;
}

/** Returns the conventional key `semitones` higher, or `key` as spelled if it does not move. */
export function transposeKey(key: Key, semitones: number): Key {
  if (normalizeSemitones(semitones) === 0) return key;
  const pitchClass = normalizeSemitones(getPitchClass(getTonic(key)) + semitones);
  return listKeys(isMinorKey(key))[pitchClass] ?? key;
}

/** Returns the semitones from the tonic of `sourceKey` up to that of `targetKey`, 0 to 11. */
export function getKeyInterval(sourceKey: Key, targetKey: Key): number {
  return getPitchClass(getTonic(targetKey) - getTonic(sourceKey));
}
