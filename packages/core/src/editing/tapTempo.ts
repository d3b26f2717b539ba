import { clamp } from 'es-toolkit';

import { TEMPO_RANGE } from '../library/limits';

const MS_PER_MINUTE = 60_000;
const MAX_TAP_INTERVAL_MS = MS_PER_MINUTE / TEMPO_RANGE.min;
const MAX_TAP_COUNT = 9;

/** Appends `time`, in milliseconds. An interval longer than the slowest beat starts a new series. */
export function appendTapTime(tapTimes: number[], time: number): number[] {
  const interval = time - (tapTimes.at(-1) ?? time);
  return interval > MAX_TAP_INTERVAL_MS ? [time] : [...tapTimes, time].slice(-MAX_TAP_COUNT);
}

/** Returns the mean tempo of `tapTimes` in beats per minute; null for fewer than two taps. */
export function calculateTapTempo(tapTimes: number[]): number | null {
  if (tapTimes.length < 2) return null;
  const meanInterval = (Math.max(...tapTimes) - Math.min(...tapTimes)) / (tapTimes.length - 1);
  return clamp(Math.round(MS_PER_MINUTE / meanInterval), TEMPO_RANGE.min, TEMPO_RANGE.max);
}
