import type { Range } from '@standlight/core';
import { random } from 'es-toolkit';

/** Doubles with each failure, within `delayRangeMs`. The jitter spreads the retries of devices. */
export function getRetryDelayMs(failureCount: number, delayRangeMs: Range): number {
  const delayMs = Math.min(delayRangeMs.min * 2 ** failureCount, delayRangeMs.max);
  return random(delayMs / 2, delayMs);
}
