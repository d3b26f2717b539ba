import { ApiError, OfflineError } from '@/api/errors';

import { TransferQueue } from './transferQueue';

const HOUR_MS = 3_600_000;

/** Starts a queue of two items, of which `first` always fails with `error`. */
function startQueue(error: Error, isOnline = true) {
  const attemptedIds: string[] = [];
  const pendingIds = new Set(['first', 'second']);
  const queue = new TransferQueue({
    listItems: async () => [...pendingIds].map((id) => ({ id })),
    transferItem: async ({ id }) => {
      attemptedIds.push(id);
      if (id === 'first') throw error;
      pendingIds.delete(id);
    },
    isOnline: () => isOnline,
    onError: jest.fn(),
  });
  queue.startTransfers();
  return { queue, attemptedIds };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('continues with the next item after a failure', async () => {
  const { attemptedIds } = startQueue(new OfflineError());

  await jest.advanceTimersByTimeAsync(0);

  expect(attemptedIds).toEqual(['first', 'second']);
});

it('retries at growing intervals', async () => {
  const { attemptedIds } = startQueue(new OfflineError());

  await jest.advanceTimersByTimeAsync(4000);
  expect(attemptedIds).toEqual(['first', 'second', 'first']);

  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(attemptedIds.length).toBeLessThan(25);
});

it('retries a refused item only on request', async () => {
  const { queue, attemptedIds } = startQueue(new ApiError(415, { code: 'refused', message: '' }));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  queue.prioritizeItem('first');
  await jest.advanceTimersByTimeAsync(0);

  expect(attemptedIds).toEqual(['first', 'second', 'first']);
});

it('attempts nothing offline', async () => {
  const { attemptedIds } = startQueue(new OfflineError(), false);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(attemptedIds).toEqual([]);
});

it('attempts nothing after it is stopped', async () => {
  const { queue, attemptedIds } = startQueue(new OfflineError());

  queue.stopTransfers();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(attemptedIds).toEqual([]);
});
