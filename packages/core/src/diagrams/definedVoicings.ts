import type { ChordDefinition } from '../chart';
import type { Notation } from '../chords';
import { type Instrument, INSTRUMENTS } from '../library/instrument';
import { getChordTones } from './chordTones';
import { createVoicing, MUTED, soundsChord, TUNINGS, type Voicing } from './voicing';

/** Returns the definition's frets on `instrument`, or null if the string count differs. */
function fitDefinition(definition: ChordDefinition, instrument: Instrument): Voicing | null {
  const voicing = createVoicing(definition);
  // Banjo shapes are usually written without the drone string.
  if (instrument === 'banjo' && voicing.length === TUNINGS.banjo.length - 1) voicing.unshift(MUTED);
  return voicing.length === TUNINGS[instrument].length ? voicing : null;
}

/**
 * Four frets can be meant for three instruments, so a definition without a selector belongs to the
 * first on which it sounds its chord, or else to the first with its string count.
 */
function detectInstrument(definition: ChordDefinition, notation: Notation): string | undefined {
  if (definition.instrument) return definition.instrument;
  const tones = getChordTones(definition.name, notation);
  const soundingInstrument = INSTRUMENTS.find((instrument) => {
    const voicing = fitDefinition(definition, instrument);
    return tones && voicing && soundsChord(voicing, instrument, { ...tones, bass: null });
  });
  return (
    soundingInstrument ?? INSTRUMENTS.find((instrument) => fitDefinition(definition, instrument))
  );
}

/** Returns the voicings of those `definitions` that are meant for `instrument`, latest first. */
export function listDefinedVoicings(
  definitions: readonly ChordDefinition[],
  instrument: Instrument,
  notation: Notation,
): Voicing[] {
  return definitions
    .filter((definition) => definition.frets.some((fret) => fret !== MUTED))
    .filter((definition) => detectInstrument(definition, notation) === instrument)
    .map((definition) => fitDefinition(definition, instrument))
    .filter((voicing) => voicing !== null)
    .reverse();
}
