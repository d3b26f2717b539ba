import { getExplicitSuffix, isSolfegeName, parseNoteName, splitChordInNotation } from './chord';
import { getKeySignature, getTonic, type Key } from './key';
import { formatNote, getPitchClass, type Notation, type Note, simplifyNote } from './note';

const DEGREE_BY_SEMITONES = '1 b2 2 b3 3 4 #4 5 b6 6 b7 7'.split(' ');

/** Moves root and bass by the interval between the keys. Everything else stays as typed. */
export function transposeChord(
  symbol: string,
  sourceKey: Key,
  targetKey: Key,
  notation: Notation = 'letter',
): string {
  const spelling = splitChordInNotation(symbol, notation);
  if (!spelling) return symbol;

  const sourceSignature = getKeySignature(sourceKey);
  const targetSignature = getKeySignature(targetKey);
  const transposeName = (noteName: string): string => {
    // Simplifying the degree first reads a careless A# in F as the Bb that it stands for.
    const degree = simplifyNote(parseNoteName(noteName, notation) - sourceSignature);
    return formatNoteLike(simplifyNote(degree + targetSignature), noteName, notation);
  };
  const { opening, root, suffix, slash, bass, closing } = spelling;
  return opening + transposeName(root) + suffix + slash + (bass && transposeName(bass)) + closing;
}

/** Spells `note` with letters or syllables, and in the letter case, as `modelName` is. */
function formatNoteLike(note: Note, modelName: string, notation: Notation): string {
  const isSolfege = isSolfegeName(modelName);
  const letterNotation = notation === 'german' ? 'german' : 'letter';
  const name = formatNote(note, isSolfege ? 'solfege' : letterNotation);
  if (modelName === modelName.toLowerCase()) return name.toLowerCase();
  const isUppercase = isSolfege && /^.[A-ZÁÉÓ]/.test(modelName);
  return isUppercase ? name.toUpperCase().replace('B', 'b') : name;
}

/** Writes a chord as its degree above the tonic of `key`: `Em7/D` in G is `6m7/5`. */
export function formatNashvilleNumber(
  symbol: string,
  key: Key,
  notation: Notation = 'letter',
  isCaseSignificant = false,
): string {
  const spelling = splitChordInNotation(symbol, notation);
  if (!spelling) return symbol;

  const formatDegree = (noteName: string): string =>
    DEGREE_BY_SEMITONES[getPitchClass(parseNoteName(noteName, notation) - getTonic(key))] ?? '';
  const { opening, root, slash, bass, closing } = spelling;
  const explicitSuffix = getExplicitSuffix(spelling, notation, isCaseSignificant);
  // Without parentheses, G7 in C would read as fifty-seven.
  const suffix = /^\d/.test(explicitSuffix) ? `(${explicitSuffix})` : explicitSuffix;
  return opening + formatDegree(root) + suffix + slash + (bass && formatDegree(bass)) + closing;
}
