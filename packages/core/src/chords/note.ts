export const NOTATIONS = ['letter', 'german', 'solfege'] as const;
export type Notation = (typeof NOTATIONS)[number];

/**
 * A spelled note, as its index on the line of fifths: F is -1, C is 0, G is 1 and F# is 6.
 * Transposing by an interval is an addition, and enharmonic spellings are 12 apart.
 */
export type Note = number;

const LETTER_NAMES = ['F', 'C', 'G', 'D', 'A', 'E', 'B'];
const SOLFEGE_NAMES = ['Fa', 'Do', 'Sol', 'Re', 'La', 'Mi', 'Si'];
const FIFTHS_PER_ACCIDENTAL = 7;
const G_FLAT: Note = -6;
const B_FLAT: Note = -2;
const B_NATURAL: Note = 5;
const A_SHARP: Note = 10;

/** Reduces any number of semitones to the range 0 to 11. */
export function normalizeSemitones(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}

/** Returns the semitones from C up to `note`, 0 to 11. */
export function getPitchClass(note: Note): number {
  return normalizeSemitones(note * 7);
}

/** Respells Cb, Fb, E#, B# and double accidentals; returns any other note unchanged. */
export function simplifyNote(note: Note): Note {
  if (note < G_FLAT) return simplifyNote(note + 12);
  if (note > A_SHARP) return simplifyNote(note - 12);
  return note;
}

export function formatNote(note: Note, notation: Notation = 'letter'): string {
  if (notation === 'german' && note === B_NATURAL) return 'H';
  if (notation === 'german' && note === B_FLAT) return 'B';

  const sharpCount = Math.floor((note + 1) / FIFTHS_PER_ACCIDENTAL);
  const names = notation === 'solfege' ? SOLFEGE_NAMES : LETTER_NAMES;
  const accidentals = sharpCount < 0 ? 'b'.repeat(-sharpCount) : '#'.repeat(sharpCount);
  return `${names[note + 1 - sharpCount * FIFTHS_PER_ACCIDENTAL]}${accidentals}`;
}
