import { router } from 'expo-router';

import type { SetlistEntry } from '@/db/schema';

/** Opens Play Mode at `entryId`, or at the first song. */
export function playSetlist(setlistId: string, entryId?: string): void {
  router.navigate({ pathname: '/play', params: entryId ? { setlistId, entryId } : { setlistId } });
}

export function openSetlist(id: string): void {
  router.navigate({ pathname: '/setlists/[id]', params: { id } });
}

/** Changes the setlist that the current screen shows, without a new history entry. */
export function selectSetlist(id: string): void {
  router.setParams({ id });
}

/** Opens Song View in the key of `entry`. */
export function openEntry(entry: SetlistEntry): void {
  router.navigate({ pathname: '/songs/[id]', params: { id: entry.songId, entryId: entry.id } });
}
