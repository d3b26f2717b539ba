import { type Chart, getSourceCapo, listChords } from '../chart';
import { formatNote, getTonic, isMinorKey, type Key, simplifyNote, transposeKey } from '../chords';

/** A chord's root, in fifths above the tonic, and its suffix. */
type Degree = [fifths: number, suffix: string];

// prettier-ignore
const MAJOR_DEGREES: Degree[] = [[0, ''], [-1, ''], [1, ''], [3, 'm'], [2, 'm'], [4, 'm']];
// prettier-ignore
const MINOR_DEGREES: Degree[] = [[0, 'm'], [-1, 'm'], [1, '7'], [-4, ''], [-3, ''], [-2, '']];

/** Returns the chords of `chart`, then the other usual chords of the key that it is written in. */
export function suggestChords(chart: Chart, soundingKey: Key | null): string[] {
  const key = soundingKey ? transposeKey(soundingKey, -getSourceCapo(chart)) : 'C';
  const usualChords = (isMinorKey(key) ? MINOR_DEGREES : MAJOR_DEGREES).map(
    ([fifths, suffix]) => formatNote(simplifyNote(getTonic(key) + fifths), chart.notation) + suffix,
  );
  const symbols = [...new Set([...listChords(chart.lines), ...usualChords])];
  // With only usual chords the order is fixed, so that a button does not move when it is used.
  return symbols.length === usualChords.length ? usualChords : symbols;
}
