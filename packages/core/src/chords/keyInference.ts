import {
  type ChordQuality,
  getChordQuality,
  getExplicitSuffix,
  marksMinorByLowercase,
  parseNoteName,
  splitChordInNotation,
} from './chord';
import { getTonic, isMinorKey, type Key, listKeys } from './key';
import { getPitchClass, normalizeSemitones, type Notation } from './note';

/** How typical a chord of each quality is, indexed by the semitones from the tonic to its root. */
type KeyProfile = Record<ChordQuality, number[]>;

// prettier-ignore
const MAJOR_PROFILE: KeyProfile = {
  //            1  b2   2  b3   3   4  #4   5  b6   6  b7   7
  major:      [10, -6,  1, -1,  0,  7, -6,  8, -1, -1,  2, -4],
  minor:      [-5, -6,  6, -6,  5,  0, -5, -1, -6,  6, -6, -3],
  diminished: [ 0,  2,  0,  2,  0,  0,  2,  0,  2,  0,  0,  4],
};
// prettier-ignore
const MINOR_PROFILE: KeyProfile = {
  //            1  b2   2  b3   3   4  #4   5  b6   6  b7   7
  major:      [-4, -1, -1,  5, -6,  1, -6,  7,  6, -6,  6, -6],
  minor:      [12, -6, -1, -6, -6,  7, -6,  5, -6, -6, -3, -6],
  diminished: [ 0,  0,  4,  0,  0,  0,  2,  0,  0,  2,  0,  2],
};
/** Added for opening or closing on the tonic; on the scale of the profiles. */
const FIRST_CHORD_BONUS = 2.3;
const LAST_CHORD_BONUS = 1;
/** Later chords are ignored, the last aside, so that a song that modulates gets its opening key. */
const MAX_OPENING_CHORD_COUNT = 64;
/** The lowest value in a profile for a chord of the key's own scale. */
const MIN_DIATONIC_WEIGHT = 4;

interface Triad {
  pitchClass: number;
  quality: ChordQuality;
  /** The share of the song's chords, 0 to 1. */
  frequency: number;
  /** What a key gains from having this chord as its tonic. */
  tonicBonus: number;
}

function countTriads(symbols: string[], notation: Notation): Triad[] {
  const counts = new Map<string, number>();
  for (const symbol of symbols) counts.set(symbol, (counts.get(symbol) ?? 0) + 1);

  const isCaseSignificant = marksMinorByLowercase(counts.keys());
  const triads: Triad[] = [];
  counts.forEach((count, symbol) => {
    const chord = splitChordInNotation(symbol, notation);
    if (!chord) return;
    triads.push({
      pitchClass: getPitchClass(parseNoteName(chord.root, notation)),
      quality: getChordQuality(getExplicitSuffix(chord, notation, isCaseSignificant)),
      frequency: count / symbols.length,
      tonicBonus:
        (symbol === symbols[0] ? FIRST_CHORD_BONUS : 0) +
        (symbol === symbols.at(-1) ? LAST_CHORD_BONUS : 0),
    });
  });
  return triads;
}

function scoreTriads(triads: Triad[], tonicPitchClass: number, isMinor: boolean): number {
  const profile = isMinor ? MINOR_PROFILE : MAJOR_PROFILE;
  const tonicQuality = isMinor ? 'minor' : 'major';
  let score = 0;
  for (const { pitchClass, quality, frequency, tonicBonus } of triads) {
    const degree = (pitchClass - tonicPitchClass + 12) % 12;
    score += frequency * (profile[quality][degree] ?? 0);
    if (degree === 0 && quality === tonicQuality) score += tonicBonus;
  }
  return score;
}

/** Rates how well a song's chord `symbols`, in playing order, fit `key`; higher is better. */
export function scoreKeyFit(symbols: string[], key: Key, notation: Notation): number {
  return scoreTriads(countTriads(symbols, notation), getPitchClass(getTonic(key)), isMinorKey(key));
}

/** Tells whether every chord of `symbols` is built on the scale of `key`. */
export function areChordsDiatonic(symbols: string[], key: Key, notation: Notation): boolean {
  const profile = isMinorKey(key) ? MINOR_PROFILE : MAJOR_PROFILE;
  const tonicPitchClass = getPitchClass(getTonic(key));
  return countTriads(symbols, notation).every(({ pitchClass, quality }) => {
    const weight = profile[quality][normalizeSemitones(pitchClass - tonicPitchClass)] ?? 0;
    return weight >= MIN_DIATONIC_WEIGHT;
  });
}

/** Returns the key that best fits a song's chord `symbols`, or null if there are none. */
export function inferKey(symbols: string[], notation: Notation = 'letter'): Key | null {
  const openingSymbols = symbols.slice(0, -1).slice(0, MAX_OPENING_CHORD_COUNT);
  const triads = countTriads([...openingSymbols, ...symbols.slice(-1)], notation);
  if (triads.length === 0) return null;

  let bestKey: Key | null = null;
  let bestScore = -Infinity;
  for (const isMinor of [false, true]) {
    listKeys(isMinor).forEach((key, pitchClass) => {
      const score = scoreTriads(triads, pitchClass, isMinor);
      if (score <= bestScore) return;
      bestKey = key;
      bestScore = score;
    });
  }
  return bestKey;
}
