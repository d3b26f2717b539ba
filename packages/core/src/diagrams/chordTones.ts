import { getPitchClass, normalizeSemitones, type Notation, parseChord } from '../chords';
import { FIFTH, FOURTH, MAJOR_THIRD, parseChordFormula } from './chordFormula';

/** The notes of a chord as pitch classes: 0 is C and 11 is B. */
export interface ChordTones {
  root: number;
  /** The bass of a slash chord; null for any other chord. */
  bass: number | null;
  /** Every note of the chord above its bass, ascending. */
  allowed: number[];
  /** The notes other than the root without which a voicing would be a different chord. */
  required: number[];
}

/** Returns the notes of `symbol`, or null if it is no chord or its suffix is unknown. */
export function getChordTones(
  symbol: string,
  notation: Notation = 'letter',
  isCaseSignificant = false,
): ChordTones | null {
  const chord = parseChord(symbol, notation, isCaseSignificant);
  const formula = chord && parseChordFormula(chord.suffix, notation);
  if (!chord || !formula) return null;

  const root = getPitchClass(chord.root);
  const listPitchClasses = (intervals: (number | null)[]): number[] => {
    const pitchClasses = intervals
      .filter((interval) => interval !== null)
      .map((interval) => normalizeSemitones(root + interval));
    return [...new Set(pitchClasses)].sort((first, second) => first - second);
  };
  const { third, fifth, seventh, added, implied } = formula;
  const allowed = listPitchClasses([0, third, fifth, seventh, ...added, ...implied]);
  // Players omit the perfect fifth from larger chords, and the third that clashes with an 11th.
  const canOmitFifth = fifth === FIFTH && allowed.length > 3;
  const canOmitThird = third === MAJOR_THIRD && seventh !== null && added.includes(FOURTH);
  const required = [canOmitThird ? null : third, canOmitFifth ? null : fifth, seventh, ...added];
  const bass = chord.bass === null ? null : getPitchClass(chord.bass);
  return { root, bass: bass === root ? null : bass, allowed, required: listPitchClasses(required) };
}

/** Returns a string that is equal for all spellings of a chord, such as `A#min7` and `Sibm7`. */
export function getChordId({ root, bass, allowed }: ChordTones): string {
  return `${root}:${allowed.join()}/${bass}`;
}
