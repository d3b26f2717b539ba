import { createContext } from 'react';

import { showToast } from '@/components/toast/toastStore';
import { getDatabaseFileName } from '@/db/database';
import { getAccountDirectory } from '@/services/files/filePaths';
import type { Services } from '@/services/types';

/** Its function makes DatabaseProvider remove the account's data once it has closed the database. */
export const DataRemovalContext = createContext<(() => void) | null>(null);

/** The account's database must be closed. Shows a failure instead of rejecting. */
export async function removeDeviceData(services: Services, accountId: string): Promise<void> {
  try {
    // In this order, a failure leaves no row that refers to a deleted file.
    await services.databaseFiles.deleteFile(getDatabaseFileName(accountId));
    await services.fileStorage.deleteDirectory(getAccountDirectory(accountId));
  } catch (error) {
    services.reporting.reportError(error, 'Data removal');
    showToast({ message: "Couldn't remove your library from this device.", isError: true });
  }
}
