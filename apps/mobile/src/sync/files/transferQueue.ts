import { sortBy } from 'es-toolkit';

import { ApiError } from '@/api/errors';

import { getRetryDelayMs } from '../backoff';

export interface TransferQueueOptions<Item> {
  /** Returns the unfinished items, the most urgent first. */
  listItems: () => Promise<Item[]>;
  transferItem: (item: Item, signal: AbortSignal) => Promise<void>;
  isOnline: () => boolean;
  onError: (error: unknown) => void;
}

const RETRY_DELAY_RANGE_MS = { min: 2000, max: 10 * 60_000 };

/** Transfers one item at a time. A failed item backs off without holding up the others. */
export class TransferQueue<Item extends { id: string }> {
  private readonly options: TransferQueueOptions<Item>;
  private readonly failureCountById = new Map<string, number>();
  /** The items that back off. One that the server refused has no timer. */
  private readonly retryTimerById = new Map<string, ReturnType<typeof setTimeout> | undefined>();
  private controller: AbortController | null = null;
  private priorityId: string | null = null;
  private isRunning = false;
  private isRunRequested = false;

  constructor(options: TransferQueueOptions<Item>) {
    this.options = options;
  }

  startTransfers(): void {
    this.controller = new AbortController();
    this.retryAllItems();
  }

  stopTransfers(): void {
    this.controller?.abort();
    this.controller = null;
    this.retryTimerById.forEach((timer) => clearTimeout(timer));
  }

  /** Lists the items again: now, or after the running transfer. */
  requestRun(): void {
    this.isRunRequested = true;
    if (!this.isRunning) void this.runWhileRequested();
  }

  /** Ends the backoff of `id`, and makes it the next transfer. */
  prioritizeItem(id: string): void {
    this.priorityId = id;
    this.endBackoff(id);
  }

  retryAllItems(): void {
    this.retryTimerById.forEach((timer) => clearTimeout(timer));
    this.retryTimerById.clear();
    this.requestRun();
  }

  private endBackoff(id: string): void {
    clearTimeout(this.retryTimerById.get(id));
    this.retryTimerById.delete(id);
    this.requestRun();
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    while (this.isRunRequested && this.controller && this.options.isOnline()) {
      this.isRunRequested = false;
      await this.transferListedItems(this.controller.signal).catch(this.options.onError);
    }
    this.isRunning = false;
  }

  private async transferListedItems(signal: AbortSignal): Promise<void> {
    const items = await this.options.listItems();
    const dueItems = items.filter(({ id }) => !this.retryTimerById.has(id));
    for (const item of sortBy(dueItems, [({ id }) => id !== this.priorityId])) {
      if (signal.aborted) return;
      try {
        await this.options.transferItem(item, signal);
      } catch (error) {
        if (!signal.aborted) this.handleFailure(item.id, error);
      }
      if (this.isRunRequested) return;
    }
  }

  private handleFailure(id: string, error: unknown): void {
    const failureCount = (this.failureCountById.get(id) ?? 0) + 1;
    this.failureCountById.set(id, failureCount);
    const delayMs = getRetryDelayMs(failureCount, RETRY_DELAY_RANGE_MS);
    const timer =
      error instanceof ApiError ? undefined : setTimeout(() => this.endBackoff(id), delayMs);
    this.retryTimerById.set(id, timer);
    this.options.onError(error);
  }
}
