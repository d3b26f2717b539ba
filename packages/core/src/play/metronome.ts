export interface Meter {
  /** Beats per minute. */
  tempo: number;
  beatsPerBar: number;
}

export interface BeatPhase {
  /** 0 is the accented beat. */
  beatInBar: number;
  sinceBeatMs: number;
}

const MS_PER_MINUTE = 60_000;
const DEFAULT_BEATS_PER_BAR = 4;
const MAX_BEATS_PER_BAR = 32;

/** Returns the upper number of a time signature such as `6/8`, or 4 if it has none. */
export function getBeatsPerBar(timeSignature: string): number {
  const beatCount = Number.parseInt(timeSignature, 10);
  return beatCount >= 1 && beatCount <= MAX_BEATS_PER_BAR ? beatCount : DEFAULT_BEATS_PER_BAR;
}

/** Computed from `beatIndex` and not from the previous beat, so that no error accumulates. */
export function getBeatTimeMs(tempo: number, beatIndex: number): number {
  'worklet';
  return (beatIndex * MS_PER_MINUTE) / tempo;
}

/** Returns the latest beat at `elapsedMs` after the first one. The UI thread calls it each frame. */
export function getBeatPhase({ tempo, beatsPerBar }: Meter, elapsedMs: number): BeatPhase {
  'worklet';
  const beatIndex = Math.floor((elapsedMs * tempo) / MS_PER_MINUTE);
  return {
    beatInBar: beatIndex % beatsPerBar,
    sinceBeatMs: elapsedMs - getBeatTimeMs(tempo, beatIndex),
  };
}
