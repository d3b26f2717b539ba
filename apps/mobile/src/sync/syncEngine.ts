import { getTableName } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { ApiError, isUnauthorizedError, OfflineError } from '@/api/errors';
import { type Database, unwrapDriverError } from '@/db/database';
import { countPendingChanges } from '@/db/repositories/outbox';
import { outbox } from '@/db/schema';
import type { Reporting } from '@/services/reporting';

import { getRetryDelayMs } from './backoff';
import { pullChanges, type PullProgress } from './pull';
import { pushChanges } from './push';

/** Routine cycles stay `online`. `syncing` is a start, a retry or a pull of several pages. */
type SyncPhase = 'online' | 'syncing' | 'offline' | 'failed';

export interface SyncStatus {
  phase: SyncPhase;
  /** From 0 to 1 during the device's first pull. */
  firstPullProgress: number | null;
}

interface SyncEngineOptions {
  database: Database;
  api: ApiClient;
  reporting: Reporting;
}

interface CycleWaiter {
  resolve: () => void;
  reject: (error: unknown) => void;
}

const RETRY_DELAY_RANGE_MS = { min: 1000, max: 60_000 };
/** Covers networks that block the socket, and with it `library.changed`. */
const POLL_INTERVAL_MS = 120_000;

/** The engine is stopped only while the account has no valid session. */
function createStoppedError(): ApiError {
  return new ApiError(401, { code: 'unauthorized', message: 'The sync engine is stopped.' });
}

/** Decides when to sync, runs one cycle of push and pull at a time, and publishes the status. */
export class SyncEngine {
  readonly statusStore: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    phase: 'syncing',
    firstPullProgress: null,
  }));

  private readonly options: SyncEngineOptions;
  private unsubscribe: (() => void) | null = null;
  private cycleController: AbortController | null = null;
  private isSyncRequested = false;
  private readonly waiters: CycleWaiter[] = [];
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: SyncEngineOptions) {
    this.options = options;
  }

  /** Syncs now, after each local write, and on a timer. */
  startSyncing(): void {
    this.unsubscribe = this.options.database.subscribeToChanges((tableNames) => {
      // A running cycle writes the outbox too, and checks it again before it ends.
      if (tableNames.has(getTableName(outbox)) && !this.cycleController) this.requestSync();
    });
    this.retrySync();
  }

  stopSyncing(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.cycleController?.abort();
    clearTimeout(this.timer);
    this.rejectWaiters(createStoppedError());
  }

  /** Starts a cycle now, or after the running one. */
  requestSync(): void {
    this.isSyncRequested = true;
    if (!this.cycleController) void this.runRequestedCycles();
  }

  /** Resolves after a cycle that started after this call, and rejects at the first failure. */
  syncNow(): Promise<void> {
    if (!this.unsubscribe) return Promise.reject(createStoppedError());
    return new Promise((resolve, reject) => {
      this.waiters.push({ resolve, reject });
      this.requestSync();
    });
  }

  /** Also resets the backoff, and abandons a request that may be waiting on a dead network. */
  retrySync(): void {
    this.failureCount = 0;
    this.statusStore.setState({ phase: 'syncing' });
    this.cycleController?.abort();
    this.requestSync();
  }

  private async runRequestedCycles(): Promise<void> {
    clearTimeout(this.timer);
    while (this.isSyncRequested && this.unsubscribe) {
      this.isSyncRequested = false;
      this.cycleController = new AbortController();
      const { signal } = this.cycleController;
      const waiterCount = this.waiters.length;
      try {
        await this.runCycle(signal);
        this.waiters.splice(0, waiterCount).forEach((waiter) => waiter.resolve());
      } catch (error) {
        if (!signal.aborted) this.handleFailure(error);
      }
    }
    this.cycleController = null;
    if (this.unsubscribe) this.timer = setTimeout(() => this.requestSync(), this.getNextDelay());
  }

  private async runCycle(signal: AbortSignal): Promise<void> {
    const context = { ...this.options, signal };
    await pushChanges(context);
    await pullChanges(context, (progress) => this.handleProgress(progress));
    this.failureCount = 0;
    this.statusStore.setState({ phase: 'online', firstPullProgress: null });
    if ((await countPendingChanges(context.database)) > 0) this.isSyncRequested = true;
  }

  private handleProgress({ isFirstPull, fraction }: PullProgress): void {
    // An automatic retry shows the failure until a page arrives, so the status does not flicker.
    if (fraction === 0 && this.failureCount > 0) return;
    this.statusStore.setState({
      phase: 'syncing',
      firstPullProgress: isFirstPull ? fraction : null,
    });
  }

  private handleFailure(error: unknown): void {
    const phase = error instanceof OfflineError ? 'offline' : 'failed';
    const isNewFailure = phase === 'failed' && this.statusStore.getState().phase !== 'failed';
    if (isNewFailure && !isUnauthorizedError(error)) {
      this.options.reporting.reportError(unwrapDriverError(error), 'Sync');
    }
    this.failureCount += 1;
    this.statusStore.setState({ phase, firstPullProgress: null });
    this.rejectWaiters(error);
  }

  private rejectWaiters(error: unknown): void {
    this.waiters.splice(0).forEach((waiter) => waiter.reject(error));
  }

  private getNextDelay(): number {
    if (this.failureCount === 0) return POLL_INTERVAL_MS;
    return getRetryDelayMs(this.failureCount, RETRY_DELAY_RANGE_MS);
  }
}
