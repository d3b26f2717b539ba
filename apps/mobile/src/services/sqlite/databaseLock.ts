import type { DatabaseLock } from '../types';

/** A phone runs one instance of the app, so the lock is never contended. */
export const databaseLock: DatabaseLock = {
  acquireLock: () => Promise.resolve(),
  requestRelease: () => undefined,
};
