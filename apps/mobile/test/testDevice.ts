import { randomUUID } from 'node:crypto';

import { openSqlite } from '@standlight/core/import/test/openSqlite';

import { createApiClient } from '@/api/client';
import { openDatabase } from '@/db/database';
import { SESSION_STORAGE_KEY } from '@/features/auth/sessionStore';
import { databaseLock } from '@/services/sqlite/databaseLock';
import { createHttpTransfers } from '@/services/transfers/httpTransfers';
import type { SecureStorage, Services } from '@/services/types';
import { pullChanges } from '@/sync/pull';
import { pushChanges } from '@/sync/push';

import { createFakeAuth, createFakeSession, FAKE_ACCOUNTS, getFakeToken } from '../dev/fakeAuth';
import { createFakePdfService } from './fakePdf';
import { createFixedCredentials } from './fixedCredentials';
import { createMemoryDatabaseFiles } from './memoryDatabaseFiles';
import { createMemoryFileStorage } from './memoryFiles';
import { createMemoryNetwork } from './memoryServer/memoryNetwork';
import { MemoryServer } from './memoryServer/memoryServer';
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
 * Creates what outlives a run of the app: a device's storage and services. It is offline unless
 * `isOnline` or `setOnline` says otherwise; devices that share a `server` sync with each other.
 * `database` is a second connection, for arranging data before `renderApp` and checking it after.
 */
export async function createTestDevice({
  account = FAKE_ACCOUNTS.leader,
  isSignedIn = true,
  server = new MemoryServer(),
  isOnline = false,
} = {}) {
  const { http, network, setOnline } = createMemoryNetwork(server, isOnline);
  const fileStorage = createMemoryFileStorage();
  const services = {
    apiUrl: 'https://standlight.test',
    http,
    network,
    auth: createFakeAuth(),
    secureStorage: createMemoryStorage(),
    databaseFiles: createMemoryDatabaseFiles(),
    databaseLock: { ...databaseLock },
    openSqlite,
    fileStorage,
    fileTransfers: createHttpTransfers(http, fileStorage),
    photos: { pickPhotos: jest.fn(), takePhoto: jest.fn(), convertToJpeg: jest.fn() },
    pdf: createFakePdfService(fileStorage),
    filePicker: { pickFiles: jest.fn().mockResolvedValue([]) },
    sharing: { shareFile: jest.fn(), shareLink: jest.fn(), copyText: jest.fn() },
    printing: { printHtml: jest.fn(), sharePdf: jest.fn() },
    loopPlayer: createSilentLoopPlayer(),
    reporting: createNoOpReporting(),
    getRegionCode: jest.fn().mockReturnValue('SE'),
    createId: randomUUID,
  } satisfies Services;

  if (isSignedIn) {
    await services.secureStorage.setItem(
      SESSION_STORAGE_KEY,
      JSON.stringify(createFakeSession(account)),
    );
  }
  const database = await openDatabase({ ...services, account });
  return { account, services, database, server, setOnline };
}

/** The context's client reaches the server also if the device is offline. */
export function createSyncContext({ account, database, server }: TestDevice) {
  const credentials = createFixedCredentials(getFakeToken(account));
  const api = createApiClient(createMemoryNetwork(server, true).http, credentials);
  return { database, api };
}

/** Pushes and pulls once, for a device whose app is not running. */
export async function syncDevice(device: TestDevice) {
  const context = createSyncContext(device);
  await pushChanges(context);
  await pullChanges(context);
}
