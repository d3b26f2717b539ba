import { chunk, differenceBy, groupBy, isEqual, sortBy } from 'es-toolkit';

import type { Schemas } from '@/api/types';
import type { Transaction } from '@/db/database';
import { MAX_ROWS_PER_STATEMENT } from '@/db/entityWrites';
import { deletePendingChanges } from '@/db/repositories/outbox';
import { deleteSyncedRows, listIdsInLibrary, moveSyncedRows } from '@/db/repositories/syncedRows';
import { listLibraries, replaceLibraries } from '@/db/repositories/syncState';
import type { EntityType } from '@/db/schema';

import { copyUnsentSongs } from './personalCopy';
import { ENTITY_TYPES } from './syncContext';

/** Deletes entities that the server no longer has for this account. Unsent songs are copied. */
export async function discardEntities(
  transaction: Transaction,
  entityType: EntityType,
  ids: string[],
): Promise<void> {
  for (const batch of chunk(ids, MAX_ROWS_PER_STATEMENT)) {
    if (entityType === 'song') await copyUnsentSongs(transaction, batch);
    await deletePendingChanges(transaction, entityType, batch);
    await deleteSyncedRows(transaction, entityType, batch);
  }
}

/** A removal affects only a row that is still in the library that it names. */
export async function applyRemovals(
  transaction: Transaction,
  removals: Schemas['RemovalRecord'][],
): Promise<void> {
  const groups = groupBy(
    sortBy(removals, [(removal) => ENTITY_TYPES.indexOf(removal.entityType)]),
    (removal) => `${removal.entityType} ${removal.libraryId} ${removal.currentLibraryId}`,
  );
  for (const group of Object.values(groups)) {
    if (!group[0]) continue;
    const { entityType, libraryId, currentLibraryId } = group[0];
    const removedIds = group.map((removal) => removal.entityId);
    const ids = await listIdsInLibrary(transaction, entityType, libraryId, removedIds);
    if (currentLibraryId) await moveSyncedRows(transaction, entityType, ids, currentLibraryId);
    else await discardEntities(transaction, entityType, ids);
  }
}

/**
 * Stores the account's libraries. A lost one is dropped only with the last page of a pull, by
 * which time the entities that moved out of it have arrived in their new library.
 */
export async function applyLibraries(
  transaction: Transaction,
  { libraries, remainingCount }: Schemas['PullResponse'],
): Promise<void> {
  const storedLibraries = await listLibraries(transaction);
  const lostLibraries = differenceBy(storedLibraries, libraries, (library) => library.id);
  const isLastPage = remainingCount === 0;
  const nextLibraries = isLastPage ? libraries : [...libraries, ...lostLibraries];
  if (isEqual(sortBy(nextLibraries, ['id']), sortBy(storedLibraries, ['id']))) return;

  await replaceLibraries(transaction, nextLibraries);
  if (!isLastPage) return;
  for (const library of lostLibraries) await discardLibrary(transaction, library.id);
}

async function discardLibrary(transaction: Transaction, libraryId: string): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    const ids = await listIdsInLibrary(transaction, entityType, libraryId);
    await discardEntities(transaction, entityType, ids);
  }
}
