import { buildFolderTree, type FolderNode, getSubtreeIds } from '@standlight/core';
import { and, eq, isNull } from 'drizzle-orm';

import type { Reader, Transaction } from '../database';
import { deleteEntities, insertEntity, updateEntities, updateEntity } from '../entityWrites';
import { folders, songs } from '../schema';

/** Returns the folders of the personal library in tree order. */
export async function listFolders({ orm, account }: Reader): Promise<FolderNode[]> {
  const rows = await orm
    .select()
    .from(folders)
    .where(and(eq(folders.libraryId, account.libraryId), isNull(folders.deletedAt)));
  return buildFolderTree(rows);
}

export function createFolder(
  transaction: Transaction,
  name: string,
  parentId: string | null = null,
): Promise<string> {
  return insertEntity(transaction, 'folder', { name, parentId });
}

export function renameFolder(transaction: Transaction, id: string, name: string): Promise<void> {
  return updateEntity(transaction, 'folder', id, { name });
}

export async function moveFolder(
  transaction: Transaction,
  id: string,
  parentId: string | null,
): Promise<void> {
  if (parentId !== null && getSubtreeIds(await listFolders(transaction), id).has(parentId)) {
    throw new Error(`Cannot move folder ${id}: parentId ${parentId} is in its subtree.`);
  }
  await updateEntity(transaction, 'folder', id, { parentId });
}

/** Moves the folder's subfolders and songs, those in Trash included, up to its parent. */
export async function deleteFolder(transaction: Transaction, id: string): Promise<void> {
  const tree = await listFolders(transaction);
  const parentId = tree.find((folder) => folder.id === id)?.parentId ?? null;
  const childFolders = tree.filter((folder) => folder.parentId === id);
  const childSongs = await transaction.orm
    .select({ id: songs.id })
    .from(songs)
    .where(eq(songs.folderId, id));

  const folderUpdates = childFolders.map((folder) => ({ id: folder.id, fields: { parentId } }));
  const songUpdates = childSongs.map((song) => ({ id: song.id, fields: { folderId: parentId } }));
  await updateEntities(transaction, 'folder', folderUpdates);
  await updateEntities(transaction, 'song', songUpdates);
  await deleteEntities(transaction, 'folder', [id]);
}
