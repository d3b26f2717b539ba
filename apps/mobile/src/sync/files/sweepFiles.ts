import type { Database } from '@/db/database';
import { listFileReferences, updateTransferState } from '@/db/repositories/attachments';
import { getAttachmentDirectory } from '@/services/files/filePaths';
import type { FileStorage } from '@/services/files/fileTypes';

/**
 * Deletes the files that no attachment refers to, and marks lost files for another download.
 * A file is written before its row, so call it at the start, before anything can add one.
 */
export async function sweepFiles(database: Database, fileStorage: FileStorage): Promise<void> {
  const directory = getAttachmentDirectory(database.account.id);
  const storedPaths = new Set(await fileStorage.listFiles(directory));
  const references = await listFileReferences(database);

  const referencedPaths = new Set(references.map(({ localPath }) => localPath));
  for (const path of storedPaths) {
    if (!referencedPaths.has(path)) await fileStorage.deleteFile(path);
  }
  for (const { id, localPath, remotePath } of references) {
    if (!localPath || !remotePath || storedPaths.has(localPath)) continue;
    await database.runTransaction((transaction) =>
      updateTransferState(transaction, id, { localPath: null }),
    );
  }
}
