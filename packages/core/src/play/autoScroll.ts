import { clamp, minBy, range } from 'es-toolkit';

import { type Range, SCROLL_SECONDS_RANGE } from '../library';
import type { TurnDirection } from './navigation';

export const SCROLL_RESUME_DELAY_MS = 3000;

/** A turn keeps a third of the screen, so that the line being read stays visible. */
const TURN_VIEWPORT_RATIO = 2 / 3;
/** In points. An offset this close to an end counts as that end. */
const END_TOLERANCE = 1;

/** Seconds per screen by speed level, slowest first. The steps grow with the value. */
const SECONDS_BY_LEVEL = [
  ...range(SCROLL_SECONDS_RANGE.min, 20),
  ...range(20, 60, 2),
  ...range(60, 120, 5),
  ...range(120, SCROLL_SECONDS_RANGE.max + 1, 10),
].reverse();

export const SCROLL_LEVEL_RANGE: Range = { min: 0, max: SECONDS_BY_LEVEL.length - 1 };

export function getScrollSeconds(level: number): number {
  return SECONDS_BY_LEVEL[Math.round(level)] ?? SCROLL_SECONDS_RANGE.min;
}

/** Returns the speed level that is nearest to `secondsPerScreen`. */
export function getScrollLevel(secondsPerScreen: number): number {
  const levels = range(SECONDS_BY_LEVEL.length);
  return minBy(levels, (level) => Math.abs(getScrollSeconds(level) - secondsPerScreen)) ?? 0;
}

/** Returns points per second. */
export function getScrollSpeed(viewportHeight: number, secondsPerScreen: number): number {
  return viewportHeight / secondsPerScreen;
}

interface ScrollExtent {
  offset: number;
  maxOffset: number;
  viewportHeight: number;
}

/** Returns the scroll offset after a page turn, or `null` if the turn leaves the song. */
export function findTurnOffset(
  { offset, maxOffset, viewportHeight }: ScrollExtent,
  direction: TurnDirection,
): number | null {
  const nextOffset = clamp(offset + direction * TURN_VIEWPORT_RATIO * viewportHeight, 0, maxOffset);
  return Math.abs(nextOffset - offset) < END_TOLERANCE ? null : nextOffset;
}
