import { retry } from 'es-toolkit';
import { deleteDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/db/connection';

import { openConnection } from './sqliteConnection';

/** A tab that closes releases its Web Lock before its worker releases the files. */
const OPEN_RETRY_OPTIONS = { retries: 20, delay: 200 };

export const databaseFiles: DatabaseFiles = {
  openConnection: (fileName) => {
    // Without this grant, the browser may evict the library when the disk is nearly full.
    void navigator.storage.persist();
    return retry(() => openConnection(fileName), OPEN_RETRY_OPTIONS);
  },
  deleteFile: deleteDatabaseAsync,
};
