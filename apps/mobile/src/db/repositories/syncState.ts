import type { Schemas } from '@/api/types';

import type { Reader, Transaction } from '../database';
import { libraries, syncState } from '../schema';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

export async function getSyncState({ orm }: Reader): Promise<SyncState> {
  const row = await orm.select().from(syncState).get();
  if (!row) return { cursor: null, clockOffsetMs: 0, isFirstPullComplete: false };
  const { id, ...state } = row;
  return state;
}

export async function saveSyncState({ orm }: Transaction, state: SyncState): Promise<void> {
  await orm
    .insert(syncState)
    .values({ id: 1, ...state })
    .onConflictDoUpdate({ target: syncState.id, set: state });
}

export function listLibraries({ orm }: Reader): Promise<Schemas['LibraryRole'][]> {
  return orm.select().from(libraries);
}

export async function replaceLibraries(
  { orm }: Transaction,
  libraryRoles: Schemas['LibraryRole'][],
): Promise<void> {
  await orm.delete(libraries);
  await orm.insert(libraries).values(libraryRoles);
}
