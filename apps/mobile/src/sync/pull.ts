import { clamp, isEqual, sumBy } from 'es-toolkit';

import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import type { Transaction } from '@/db/database';
import { replaceBands } from '@/db/repositories/bands';
import { getSyncState, saveSyncState } from '@/db/repositories/syncState';

import { moveAnnotationsToCopies } from './personalCopy';
import { applyRecords } from './records';
import { applyLibraries, applyRemovals } from './removals';
import { ENTITY_TYPES, SYNC_REQUEST_TIMEOUT_MS, type SyncContext } from './syncContext';

type Page = Schemas['PullResponse'];

export interface PullProgress {
  isFirstPull: boolean;
  /** From 0 to 1. */
  fraction: number;
}

/**
 * Stores each page with its cursor in one transaction, until none remains. Calls `onProgress`
 * between pages, and at the start of the device's first pull.
 */
export async function pullChanges(
  context: SyncContext,
  onProgress?: (progress: PullProgress) => void,
): Promise<void> {
  const { database } = context;
  let state = await getSyncState(database);
  const isFirstPull = !state.isFirstPullComplete;
  if (isFirstPull) onProgress?.({ isFirstPull, fraction: 0 });

  let receivedCount = 0;
  while (true) {
    const requestTime = database.getDeviceTime();
    const page = await fetchPage(context, state.cursor);
    const { cursor, serverTime, remainingCount } = page;
    // The server read its clock during the request. An offset within those bounds is kept.
    const minOffsetMs = serverTime - database.getDeviceTime();
    const nextState = {
      cursor,
      clockOffsetMs: clamp(state.clockOffsetMs, minOffsetMs, serverTime - requestTime),
      isFirstPullComplete: state.isFirstPullComplete || remainingCount === 0,
    };
    await database.runTransaction(async (transaction) => {
      await applyPage(transaction, page);
      if (!isEqual(nextState, state)) await saveSyncState(transaction, nextState);
    });
    if (remainingCount === 0) return;

    state = nextState;
    receivedCount += sumBy(ENTITY_TYPES, (entityType) => page.records[entityType].length);
    onProgress?.({ isFirstPull, fraction: receivedCount / (receivedCount + remainingCount) });
  }
}

async function applyPage(transaction: Transaction, page: Page): Promise<void> {
  await applyRecords(transaction, page.records);
  await applyRemovals(transaction, page.removals);
  await applyLibraries(transaction, page);
  await replaceBands(transaction, page.bands);
  if (page.remainingCount === 0) await moveAnnotationsToCopies(transaction);
}

async function fetchPage(context: SyncContext, since: string | null): Promise<Page> {
  const { api, signal } = context;
  try {
    return await api.get('/sync', { query: { since }, signal, timeoutMs: SYNC_REQUEST_TIMEOUT_MS });
  } catch (error) {
    // Starting over is safe, because absence from a pull never deletes a row.
    const isCursorInvalid = error instanceof ApiError && error.code === 'invalid_cursor';
    if (isCursorInvalid && since !== null) return fetchPage(context, null);
    throw error;
  }
}
