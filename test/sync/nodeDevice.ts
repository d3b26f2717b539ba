import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import type { Session } from '@/api/types';
import { openDatabase } from '@/db/database';
import { ENTITY_TABLES } from '@/db/schema';
import { pullChanges } from '@/sync/pull';
import { pushChanges } from '@/sync/push';

import { createMemoryDatabaseFiles } from '../../apps/mobile/test/memoryDatabaseFiles';
import { createSessionClient } from '../server/apiClient';

export type NodeDevice = Awaited<ReturnType<typeof createNodeDevice>>;

/** The app's database and sync code, without its screens. `target` is the API's URL or client. */
export async function createNodeDevice(
  target: string | AxiosInstance,
  session: Session,
  {
    databaseFiles = createMemoryDatabaseFiles(),
    getDeviceTime = Date.now,
    createId = (): string => randomUUID(),
  } = {},
) {
  const api = createSessionClient(target, session);
  const options = { databaseFiles, getDeviceTime, createId, account: session.account };
  const device = {
    database: await openDatabase(options),
    pushChanges: (): Promise<void> => pushChanges({ database: device.database, api }),
    pullChanges: (): Promise<void> => pullChanges({ database: device.database, api }),
    async restartApp() {
      await device.database.close();
      device.database = await openDatabase(options);
    },
    /** Returns the rows of all synced tables, in an order that is equal on all devices. */
    readAllRows(): Promise<object[][]> {
      const { orm } = device.database;
      const tables = Object.values(ENTITY_TABLES);
      return Promise.all(tables.map((table) => orm.select().from(table).orderBy(table.id)));
    },
  };
  return device;
}
