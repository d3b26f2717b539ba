import { clamp, isEqual, noop, sumBy } from 'es-toolkit';

import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import type { Transaction } from '@/db/database';
import { getSyncState, saveSyncState } from '@/db/repositories/syncState';

import { applyBands } from './bands';
import { moveAnnotationsToCopies } from './personalCopy';
import { applyRecords } from './records';
import { applyLibraries, applyRemovals } from './removals';
import { ENTITY_TYPES, SYNC_REQUEST_TIMEOUT_MS, type SyncContext } from './syncContext';

/** The two times are on the device's clock. */
type Page = Schemas['PullResponse'] & { requestTime: number; responseTime: number };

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
  const { cursor, isFirstPullComplete } = await getSyncState(database);
  const isFirstPull = !isFirstPullComplete;
  if (isFirstPull) onProgress?.({ isFirstPull, fraction: 0 });

  let storedCount = 0;
  let page = await fetchPage(context, cursor);
  while (true) {
    // The next page downloads while this one is stored. The await below throws its failure.
    const nextPage = page.remainingCount > 0 ? fetchPage(context, page.cursor) : null;
    nextPage?.catch(noop);
    await database.runTransaction(async (transaction) => {
      await applyPage(transaction, page);
      await advanceSyncState(transaction, page);
    });
    if (!nextPage) return;

    storedCount += sumBy(ENTITY_TYPES, (entityType) => page.records[entityType].length);
    onProgress?.({ isFirstPull, fraction: storedCount / (storedCount + page.remainingCount) });
    page = await nextPage;
  }
}

async function applyPage(transaction: Transaction, page: Page): Promise<void> {
  await applyRecords(transaction, page.records);
  await applyRemovals(transaction, page.removals);
  await applyLibraries(transaction, page);
  await applyBands(transaction, page.bands);
  if (page.remainingCount === 0) await moveAnnotationsToCopies(transaction);
}

async function advanceSyncState(transaction: Transaction, page: Page): Promise<void> {
  const { cursor, remainingCount, serverTime, requestTime, responseTime } = page;
  const state = await getSyncState(transaction);
  const nextState = {
    cursor,
    // The server read its clock during the request. An offset within those bounds is kept.
    clockOffsetMs: clamp(state.clockOffsetMs, serverTime - responseTime, serverTime - requestTime),
    isFirstPullComplete: state.isFirstPullComplete || remainingCount === 0,
  };
  if (!isEqual(nextState, state)) await saveSyncState(transaction, nextState);
}

async function fetchPage(context: SyncContext, since: string | null): Promise<Page> {
  const { database, api, signal } = context;
  const requestTime = database.getDeviceTime();
  try {
    const options = { query: { since }, signal, timeoutMs: SYNC_REQUEST_TIMEOUT_MS };
    const response = await api.get('/sync', options);
    return { ...response, requestTime, responseTime: database.getDeviceTime() };
  } catch (error) {
    // Starting over is safe, because absence from a pull never deletes a row.
    const isCursorInvalid = error instanceof ApiError && error.code === 'invalid_cursor';
    if (isCursorInvalid && since !== null) return fetchPage(context, null);
    throw error;
  }
}
