import {
  type ChordSpelling,
  getChordQuality,
  isLowercaseMinor,
  isSolfegeName,
  splitChord,
} from './chord';
import { inferKey, scoreKeyFit } from './keyInference';
import type { Notation } from './note';

/** Decides a song's notation from its chord `symbols`, in playing order. */
export function detectNotation(symbols: string[]): Notation {
  const chords = [...new Set(symbols)].map(splitChord).filter((chord) => chord !== null);
  const solfegeCount = chords.filter((chord) => isSolfegeName(chord.root)).length;
  if (solfegeCount * 2 > chords.length) return 'solfege';

  const noteNames = new Set(chords.flatMap(({ root, bass }) => [root, bass]));
  if (noteNames.has('H') || noteNames.has('h')) return 'german';
  if (noteNames.has('Bb') || noteNames.has('B♭') || noteNames.has('Bes')) return 'letter';

  const hasGermanSpelling = chords.some(isGermanSpelling) || marksMinorByLowercase(chords);
  if (!noteNames.has('B')) return hasGermanSpelling ? 'german' : 'letter';
  if (!hasGermanSpelling && !isFlatKeyWithB(chords)) return 'letter';
  return scoreNotation(symbols, 'german') > scoreNotation(symbols, 'letter') ? 'german' : 'letter';
}

/** Matches `Es`, `Fis` and the Czech `Ami`. */
function isGermanSpelling({ root, suffix }: ChordSpelling): boolean {
  return root.endsWith('s') || (suffix.startsWith('mi') && suffix[2] !== 'n');
}

function marksMinorByLowercase(chords: ChordSpelling[]): boolean {
  const lowercaseCount = chords.filter(isLowercaseMinor).length;
  if (lowercaseCount < 2 || lowercaseCount === chords.length) return false;
  return chords.every(({ suffix }) => getChordQuality(suffix) !== 'minor');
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
