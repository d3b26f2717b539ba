import { sumBy } from 'es-toolkit';

import { formatCount } from '../library/formatCount';

export interface SetlistTotals {
  songCount: number;
  /** The sum over the songs that have a duration. */
  durationSeconds: number;
  /** True if a song has no duration, which makes `durationSeconds` a lower bound. */
  hasUntimedSongs: boolean;
}

export function formatSongCount(songCount: number): string {
  return formatCount(songCount, 'song');
}

/** Rounds to whole minutes: "48 min", "1 h 55 min", "2 h". A positive duration is at least 1 min. */
export function formatDuration(durationSeconds: number): string {
  const totalMinutes = Math.max(Math.round(durationSeconds / 60), durationSeconds > 0 ? 1 : 0);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `durations` has one item per entry: its song's duration in seconds, or `null`. */
export function calculateSetlistTotals(durations: (number | null)[]): SetlistTotals {
  return {
    songCount: durations.length,
    durationSeconds: sumBy(durations, (duration) => duration ?? 0),
    hasUntimedSongs: durations.includes(null),
  };
}

/** Returns "12 songs · 48 min". The length is left out if no song has a duration. */
export function formatSetlistTotals(totals: SetlistTotals): string {
  const count = formatSongCount(totals.songCount);
  if (totals.durationSeconds === 0) return count;
  const duration = formatDuration(totals.durationSeconds);
  return `${count} · ${totals.hasUntimedSongs ? `over ${duration}` : duration}`;
}
