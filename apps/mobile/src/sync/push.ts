import { readOutboxBatch } from '@/db/repositories/outbox';

import { applyPushResponse } from './pushResults';
import { SYNC_REQUEST_TIMEOUT_MS, type SyncContext } from './syncContext';

/** The size is far below the server's limit, so that a slow uplink sends a batch in time. */
export const BATCH_LIMITS = { maxChangeCount: 500, maxFieldBytes: 768 * 1024 };

/** Sends the outbox in order until it is empty. */
export async function pushChanges({ database, api, signal }: SyncContext): Promise<void> {
  let batch = await readOutboxBatch(database, BATCH_LIMITS);
  while (batch.length > 0) {
    const response = await api.post('/sync', {
      body: { changes: batch.map(({ sequence, ...change }) => change) },
      signal,
      timeoutMs: SYNC_REQUEST_TIMEOUT_MS,
    });
    await database.runTransaction((transaction) => applyPushResponse(transaction, batch, response));
    batch = await readOutboxBatch(database, BATCH_LIMITS);
  }
}
