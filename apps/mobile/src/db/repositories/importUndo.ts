import { and, eq, isNull } from 'drizzle-orm';

import type { Reader, Transaction } from '../database';
import { deleteEntities, getTable, updateEntity } from '../entityWrites';
import { importedEntities, songs } from '../schema';
import { listFolders } from './folders';
import { deleteImportJob } from './importJobs';

/** Moves the songs and setlists of the latest import to Trash, and reverts the rest of it. */
export async function undoImport(transaction: Transaction): Promise<void> {
  await deleteEntities(transaction, 'setlist', await listImportedIds(transaction, 'setlist'));
  await deleteEntities(transaction, 'song', await listImportedIds(transaction, 'song'));
  await deleteUnusedFolders(transaction);
  await clearImportedSettings(transaction);
  await deleteImportJob(transaction);
}

/** Leaves out what the user has since deleted or shared with a band. */
async function listImportedIds(
  { orm, account }: Reader,
  entityType: 'song' | 'setlist' | 'folder',
): Promise<string[]> {
  const table = getTable(entityType);
  const rows = await orm
    .select({ id: table.id })
    .from(importedEntities)
    .innerJoin(table, eq(table.id, importedEntities.id))
    .where(and(eq(table.libraryId, account.libraryId), isNull(table.deletedAt)));
  return rows.map((row) => row.id);
}

/** An imported folder stays if the user has since put a song or folder of their own in it. */
async function deleteUnusedFolders(transaction: Transaction): Promise<void> {
  const importedIds = new Set(await listImportedIds(transaction, 'folder'));
  const rows = await transaction.orm
    .selectDistinct({ folderId: songs.folderId })
    .from(songs)
    .where(isNull(songs.deletedAt));
  const occupiedIds = new Set(rows.map((row) => row.folderId));
  const usedIds = new Set(
    (await listFolders(transaction))
      .filter(({ id }) => occupiedIds.has(id) || !importedIds.has(id))
      .flatMap((folder) => folder.pathIds),
  );
  const unusedIds = [...importedIds].filter((id) => !usedIds.has(id));
  await deleteEntities(transaction, 'folder', unusedIds);
}

async function clearImportedSettings(transaction: Transaction): Promise<void> {
  const rows = await transaction.orm
    .select()
    .from(importedEntities)
    .where(eq(importedEntities.entityType, 'userSettings'));
  if (rows.length === 0) return;
  const fields = Object.fromEntries(rows.map((row) => [row.id, null]));
  await updateEntity(transaction, 'userSettings', transaction.account.id, fields);
}
