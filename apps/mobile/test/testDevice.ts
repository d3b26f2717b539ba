import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { openDatabase } from '@/db/database';
import { SESSION_STORAGE_KEY } from '@/features/auth/sessionStore';
import type { SecureStorage, Services } from '@/services/types';

import { createFakeAuth, createFakeSession, FAKE_ACCOUNTS } from '../dev/fakeAuth';
import { createMemoryDatabaseFiles } from './memoryDatabaseFiles';
import { createMemoryFileStorage } from './memoryFiles';
import { createNoOpReporting } from './noOpReporting';
import { createSilentLoopPlayer } from './silentLoopPlayer';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

function createMemoryStorage(): SecureStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async (key) => void valueByKey.delete(key),
  };
}

/**
 * Creates what outlives a run of the app: a device's storage and services. The device is offline.
 * `database` is a second connection, for arranging data before `renderApp` and checking it after.
 */
export async function createTestDevice({ account = FAKE_ACCOUNTS.leader, isSignedIn = true } = {}) {
  const services = {
    apiUrl: 'https://standlight.test',
    http: axios.create({ adapter: () => Promise.reject(new Error('Network Error')) }),
    auth: createFakeAuth(),
    secureStorage: createMemoryStorage(),
    databaseFiles: createMemoryDatabaseFiles(),
    fileStorage: createMemoryFileStorage(),
    filePicker: { pickFiles: jest.fn().mockResolvedValue([]) },
    loopPlayer: createSilentLoopPlayer(),
    reporting: createNoOpReporting(),
    createId: randomUUID,
  } satisfies Services;

  if (isSignedIn) {
    await services.secureStorage.setItem(
      SESSION_STORAGE_KEY,
      JSON.stringify(createFakeSession(account)),
    );
  }
  return { account, services, database: await openDatabase({ ...services, account }) };
}
