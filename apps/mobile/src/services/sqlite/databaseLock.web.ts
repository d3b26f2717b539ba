import { noop } from 'es-toolkit';

import type { DatabaseLock } from '../types';

const LOCK_NAME = 'standlight-database';
/** After a reload, the previous page releases the lock within this delay. */
const BLOCKED_DELAY_MS = 1000;

const releaseChannel = new BroadcastChannel(LOCK_NAME);
let acquisition: Promise<void> | undefined;

function waitUntilVisible(): Promise<void> {
  return new Promise((resolve) => {
    if (!document.hidden) resolve();
    else document.addEventListener('visibilitychange', () => resolve(), { once: true });
  });
}

/** SQLite's worker keeps every database file open until the page unloads, so the lock lasts too. */
function requestLock(): Promise<void> {
  releaseChannel.onmessage = () => location.reload();
  return new Promise((resolve, reject) => {
    const holdLock = (): Promise<never> => {
      resolve();
      return new Promise(noop);
    };
    navigator.locks.request(LOCK_NAME, holdLock).catch(reject);
  });
}

export const databaseLock: DatabaseLock = {
  acquireLock: async (onBlocked) => {
    // A sign-in reaches all tabs at once, and the lock belongs to the one that the user sees.
    await waitUntilVisible();
    acquisition ??= requestLock();
    const timer = setTimeout(onBlocked, BLOCKED_DELAY_MS);
    await acquisition.finally(() => clearTimeout(timer));
  },
  requestRelease: () => releaseChannel.postMessage('release'),
};
