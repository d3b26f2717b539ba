import { millisecondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit';

export const TRASH_RETENTION_DAYS = 30;

/** Returns the days, rounded up, until an item deleted at `deletedAt` is purged. */
export function getRemainingTrashDays(deletedAt: number, currentTime: number): number {
  const elapsedDays = Math.floor((currentTime - deletedAt) / millisecondsInDay);
  return clamp(TRASH_RETENTION_DAYS - elapsedDays, 0, TRASH_RETENTION_DAYS);
}
