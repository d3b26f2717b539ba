import {
  type ChordSpelling,
  getChordQuality,
  isLowercaseMinor,
  isSolfegeName,
  splitChord,
} from './chord';
import { inferKey, scoreKeyFit } from './keyInference';
import type { Notation } from './note';

const GERMAN_ACCIDENTAL = /s$/;
const CZECH_MINOR = /^mi(?!n)/;

/** Decides a song's notation from its chord `symbols`, in playing order. */
export function detectNotation(symbols: string[]): Notation {
  const chords = [...new Set(symbols)].map(splitChord).filter((chord) => chord !== null);
  const solfegeCount = chords.filter((chord) => isSolfegeName(chord.root)).length;
  if (solfegeCount * 2 > chords.length) return 'solfege';

  const hasNote = (name: string): boolean =>
    chords.some(({ root, bass }) => root === name || bass === name);
  if (hasNote('H') || hasNote('h')) return 'german';
  if (hasNote('Bb') || hasNote('B♭') || hasNote('Bes')) return 'letter';

  const lowercaseCount = chords.filter(isLowercaseMinor).length;
  const mixesLetterCase = lowercaseCount > 1 && chords.some(({ root }) => /^[A-G]/.test(root));
  const hasMinorSuffix = chords.some(({ suffix }) => getChordQuality(suffix) === 'minor');
  const hasGermanSpelling =
    (mixesLetterCase && !hasMinorSuffix) ||
    chords.some(({ root, suffix }) => GERMAN_ACCIDENTAL.test(root) || CZECH_MINOR.test(suffix));
  if (!hasNote('B')) return hasGermanSpelling ? 'german' : 'letter';
  if (!hasGermanSpelling && !isFlatKeyWithB(chords)) return 'letter';
  return scoreNotation(symbols, 'german') > scoreNotation(symbols, 'letter') ? 'german' : 'letter';
}

/** B beside F is B flat, unless the song has a chord that B natural leads to or belongs with. */
function isFlatKeyWithB(chords: ChordSpelling[]): boolean {
  const impliesBNatural = ({ root, suffix, bass }: ChordSpelling): boolean =>
    root === 'E' ||
    /[#♯]/.test(root) ||
    (bass === 'B' && !chords.some((chord) => chord.root === 'B')) ||
    (root === 'B' && getChordQuality(suffix) !== 'major');
  return chords.some((chord) => chord.root === 'F') && !chords.some(impliesBNatural);
}

function scoreNotation(symbols: string[], notation: Notation): number {
  return scoreKeyFit(symbols, inferKey(symbols, notation) ?? 'C', notation);
}
