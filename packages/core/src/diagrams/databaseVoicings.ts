import { memoize } from 'es-toolkit';

import type { Instrument } from '../library/instrument';
import { type ChordTones, getChordId, getChordTones } from './chordTones';
import { createVoicing, soundsChord, type Voicing } from './voicing';

interface DatabaseChord {
  key: string;
  suffix: string;
  positions: { baseFret: number; frets: number[] }[];
}

declare const require: (path: string) => { chords: Record<string, DatabaseChord[]> };

const DATABASE_LOADERS: Partial<Record<Instrument, () => ReturnType<typeof require>>> = {
  guitar: () => require('@tombatossals/chords-db/lib/guitar.json'),
  ukulele: () => require('@tombatossals/chords-db/lib/ukulele.json'),
};

const getCachedTones = memoize((symbol: string) => getChordTones(symbol));

function getDatabaseChordId({ key, suffix }: DatabaseChord): string | null {
  const tones = getCachedTones(key + suffix.replace('major', '').replace('minor', 'm'));
  return tones && getChordId(tones);
}

/** Returns the chord's voicings in chords-db, except the few that sound other notes. */
export function findDatabaseVoicings(tones: ChordTones, instrument: Instrument): Voicing[] {
  const chordId = getChordId(tones);
  return Object.values(DATABASE_LOADERS[instrument]?.().chords ?? {})
    .flat()
    .filter((chord) => getCachedTones(chord.key)?.root === tones.root)
    .filter((chord) => getDatabaseChordId(chord) === chordId)
    .flatMap((chord) => chord.positions.map(createVoicing))
    .filter((voicing) => soundsChord(voicing, instrument, tones));
}
