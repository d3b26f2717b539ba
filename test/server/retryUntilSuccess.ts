import pRetry from 'p-retry';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Repeats `attempt` until it resolves, and rejects with its last error after the timeout. */
export function retryUntilSuccess<Result>(attempt: () => Promise<Result>): Promise<Result> {
  return pRetry(attempt, { retries: Infinity, factor: 1, minTimeout: POLL_INTERVAL_MS, maxRetryTime: TIMEOUT_MS });
}
