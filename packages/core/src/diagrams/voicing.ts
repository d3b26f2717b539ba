import { normalizeSemitones } from '../chords';
import type { Instrument } from '../library/instrument';
import type { ChordTones } from './chordTones';

/** The fret of each string, counted from the nut: 0 is open and `MUTED` is not played. */
export type Voicing = number[];

export const MUTED = -1;

/** One finger across the strings from index `firstString` to `lastString`. */
export interface Barre {
  fret: number;
  firstString: number;
  lastString: number;
}

const [C, D, E, G, A, B] = [0, 2, 4, 7, 9, 11];

/** The pitch classes of the open strings, left to right on a right-handed diagram. */
export const TUNINGS: Record<Instrument, number[]> = {
  guitar: [E, A, D, G, B, E],
  ukulele: [G, C, E, A],
  mandolin: [G, D, A, E],
  banjo: [G, D, G, B, D],
};

export const FINGER_COUNT = 4;

/** Converts `frets` that count from `baseFret`, as in chords-db and `{define}`, to a voicing. */
export function createVoicing({ baseFret, frets }: { baseFret: number; frets: number[] }): Voicing {
  return frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret));
}

function listPitchClasses(voicing: Voicing, instrument: Instrument): number[] {
  return TUNINGS[instrument].flatMap((openNote, stringIndex) => {
    const fret = voicing[stringIndex] ?? MUTED;
    return fret === MUTED ? [] : normalizeSemitones(openNote + fret);
  });
}

/** Returns whether `voicing` sounds the notes that identify the chord, and no foreign one. */
export function soundsChord(voicing: Voicing, instrument: Instrument, tones: ChordTones): boolean {
  const notes = listPitchClasses(voicing, instrument);
  // Four fretted strings cannot hold a ninth chord, so the usual voicings omit its root.
  const canOmitRoot = instrument !== 'guitar' && tones.allowed.length > 4;
  return (
    (tones.bass === null || notes[0] === tones.bass) &&
    (canOmitRoot || notes.includes(tones.root)) &&
    tones.required.every((note) => notes.includes(note)) &&
    notes.every((note) => note === tones.bass || tones.allowed.includes(note))
  );
}

/** Returns the barres that `voicing` needs or invites, and the number of fingers it then takes. */
export function getFingering(voicing: Voicing): { barres: Barre[]; fingerCount: number } {
  const frets = voicing.filter((fret) => fret > 0).sort((first, second) => first - second);
  const barres: Barre[] = [];
  let fingerCount = frets.length;
  for (const fret of new Set(frets)) {
    const firstString = voicing.indexOf(fret);
    const lastString = voicing.lastIndexOf(fret);
    const noteCount = frets.filter((other) => other === fret).length;
    // A flat finger also covers every string between the barre and the hand.
    const isPossible = voicing.every(
      (other, index) =>
        index < firstString || other >= fret || (other === MUTED && index > lastString),
    );
    const isUseful = noteCount > 2 || (noteCount === 2 && fingerCount > FINGER_COUNT);
    if (!isPossible || !isUseful) continue;
    barres.push({ fret, firstString, lastString });
    fingerCount -= noteCount - 1;
  }
  return { barres, fingerCount };
}
