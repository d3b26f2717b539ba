import {
  type ChordSpelling,
  getChordQuality,
  isSolfegeName,
  marksMinorByLowercase,
  splitChord,
} from './chord';
import { inferKey, scoreKeyFit } from './keyInference';
import type { Notation } from './note';

const FLAT_KEYS = ['F', 'Bb', 'Dm', 'Gm', 'Cm', 'Fm'];

/** Decides a song's notation from its chord `symbols`, in playing order. */
export function detectNotation(symbols: string[]): Notation {
  const chords = [...new Set(symbols)].map(splitChord).filter((chord) => chord !== null);
  const solfegeCount = chords.filter((chord) => isSolfegeName(chord.root)).length;
  if (solfegeCount * 2 > chords.length) return 'solfege';

  const noteNames = new Set(chords.flatMap(({ root, bass }) => [root, bass]));
  if (noteNames.has('H') || noteNames.has('h')) return 'german';

  const hasB = noteNames.has('B') || noteNames.has('b');
  const hasLowercaseMinors = marksMinorByLowercase(symbols);
  if (hasLowercaseMinors && !hasB) return 'german';
  if (noteNames.has('Bb') || noteNames.has('B♭') || noteNames.has('Bes')) return 'letter';

  const hasGermanSpelling = hasLowercaseMinors || chords.some(isGermanSpelling);
  if (!hasB) return hasGermanSpelling ? 'german' : 'letter';
  if (!hasGermanSpelling && !(suggestsBFlat(chords) && isInFlatKey(symbols))) return 'letter';
  return scoreNotation(symbols, 'german') > scoreNotation(symbols, 'letter') ? 'german' : 'letter';
}

/** Matches `Es`, `Fis` and the Czech `Ami`. */
function isGermanSpelling({ root, suffix }: ChordSpelling): boolean {
  return root.endsWith('s') || (suffix.startsWith('mi') && suffix[2] !== 'n');
}

/** B beside F or Gm is B flat, unless the song has a chord that B natural belongs with. */
function suggestsBFlat(chords: ChordSpelling[]): boolean {
  const impliesBNatural = ({ root, suffix, bass }: ChordSpelling): boolean =>
    root === 'E' ||
    /[#♯]/.test(root) ||
    (bass === 'B' && !chords.some((chord) => chord.root === 'B')) ||
    (root === 'B' && getChordQuality(suffix) !== 'major');
  const impliesBFlat = ({ root, suffix }: ChordSpelling): boolean =>
    root === 'F' || (root === 'G' && getChordQuality(suffix) === 'minor');
  return chords.some(impliesBFlat) && !chords.some(impliesBNatural);
}

/** In C or G, a B is a passing chord more often than an unmarked B flat. */
function isInFlatKey(symbols: string[]): boolean {
  return FLAT_KEYS.includes(inferKey(symbols, 'german') ?? '');
}

function scoreNotation(symbols: string[], notation: Notation): number {
  return scoreKeyFit(symbols, inferKey(symbols, notation) ?? 'C', notation);
}
