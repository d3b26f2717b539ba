import { range, sortBy } from 'es-toolkit';

import { normalizeSemitones } from '../chords';
import type { Instrument } from '../library/instrument';
import type { ChordTones } from './chordTones';
import { FINGER_COUNT, getFingering, MUTED, soundsChord, TUNINGS, type Voicing } from './voicing';

const MAX_FRET = 12;
/** The distance in frets between the lowest and highest finger that a hand reaches. */
const MAX_SPANS: Record<Instrument, number> = { guitar: 3, ukulele: 3, mandolin: 4, banjo: 3 };
/** Above this fret an open string rings far from the fretted notes. */
const MAX_OPEN_POSITION_FRET = 5;
/** The bass of a guitar chord is on one of this many low strings. */
const BASS_STRING_COUNT = 3;

function getSpan(voicing: Voicing): number {
  const frets = voicing.filter((fret) => fret > 0);
  return frets.length === 0 ? 0 : Math.max(...frets) - Math.min(...frets);
}

function listFrets(openNote: number, notes: number[]): number[] {
  return range(MAX_FRET + 1).filter((fret) => notes.includes(normalizeSemitones(openNote + fret)));
}

/** Returns every voicing that takes one of `fretOptions` per string and stays within `maxSpan`. */
function combineFrets(fretOptions: number[][], maxSpan: number): Voicing[] {
  const voicings: Voicing[] = [];
  const extendVoicing = (voicing: Voicing, minFret: number, maxFret: number): void => {
    const options = fretOptions[voicing.length];
    if (!options) voicings.push(voicing);
    for (const fret of options ?? []) {
      const nextMin = fret > 0 ? Math.min(minFret, fret) : minFret;
      const nextMax = Math.max(maxFret, fret);
      if (nextMax - nextMin <= maxSpan) extendVoicing([...voicing, fret], nextMin, nextMax);
    }
  };
  extendVoicing([], Infinity, 0);
  return voicings;
}

function isPowerChord(tones: ChordTones): boolean {
  return tones.allowed.length === 2;
}

/**
 * A guitar voicing starts on its bass; the string above the bass and the top one may be muted. A
 * power chord is only the bass, the fifth and the octave.
 */
function listGuitarCandidates(tones: ChordTones): Voicing[] {
  return range(BASS_STRING_COUNT).flatMap((bassIndex) => {
    const fretOptions = TUNINGS.guitar.map((openNote, index, tuning) => {
      if (index === bassIndex) return listFrets(openNote, [tones.bass ?? tones.root]);
      if (index < bassIndex) return [MUTED];
      if (isPowerChord(tones)) {
        const notes = [tones.required, [tones.root]][index - bassIndex - 1];
        return notes ? listFrets(openNote, notes) : [MUTED];
      }
      const canMute = index === bassIndex + 1 || index === tuning.length - 1;
      return [...listFrets(openNote, tones.allowed), ...(canMute ? [MUTED] : [])];
    });
    return combineFrets(fretOptions, MAX_SPANS.guitar);
  });
}

function listCandidates(tones: ChordTones, instrument: Instrument): Voicing[] {
  if (instrument === 'guitar') return listGuitarCandidates(tones);
  const fretOptions = TUNINGS[instrument].map((openNote, index) => {
    // The banjo's short fifth string is a drone, which is never fretted.
    if (instrument === 'banjo' && index === 0)
      return [tones.allowed.includes(openNote) ? 0 : MUTED];
    const canMute = index === 0 && isPowerChord(tones);
    return [...listFrets(openNote, tones.allowed), ...(canMute ? [MUTED] : [])];
  });
  return combineFrets(fretOptions, MAX_SPANS[instrument]);
}

/** Scores a voicing: low on the neck, compact and without muted strings between notes is easy. */
function getDifficulty(voicing: Voicing, fingerCount: number): number {
  const highestFret = Math.max(...voicing);
  const bassIndex = voicing.findIndex((fret) => fret !== MUTED);
  const mutedCount = voicing.slice(bassIndex).filter((fret) => fret === MUTED).length;
  const hasDistantOpenString = highestFret > MAX_OPEN_POSITION_FRET && voicing.includes(0, 1);
  return (
    2 * highestFret +
    getSpan(voicing) +
    fingerCount +
    3 * mutedCount +
    (hasDistantOpenString ? 4 : 0)
  );
}

/** Returns the playable voicings of a chord, easiest first. */
export function searchVoicings(tones: ChordTones, instrument: Instrument): Voicing[] {
  const scoredVoicings = listCandidates(tones, instrument)
    .filter((voicing) => soundsChord(voicing, instrument, tones))
    .flatMap((voicing) => {
      const { fingerCount } = getFingering(voicing);
      if (fingerCount > FINGER_COUNT) return [];
      return { voicing, difficulty: getDifficulty(voicing, fingerCount) };
    });
  return sortBy(scoredVoicings, ['difficulty']).map(({ voicing }) => voicing);
}
