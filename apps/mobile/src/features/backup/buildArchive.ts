import { createLibraryArchive, type LibraryArchive } from '@standlight/core/export/archive';

import type { Database } from '@/db/database';
import { readLibrarySnapshot } from '@/db/repositories/librarySnapshot';
import { createYielder } from '@/features/import/createYielder';
import type { FileStorage } from '@/services/files/fileTypes';

/** Load this module lazily: it has the zip library. */
export async function buildArchive(
  database: Database,
  fileStorage: FileStorage,
): Promise<LibraryArchive> {
  return createLibraryArchive(await database.runTransaction(readLibrarySnapshot), {
    exportTime: new Date(),
    readFile: fileStorage.readFile,
    yieldToEventLoop: createYielder(),
  });
}
