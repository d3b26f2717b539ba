import { sortBy } from 'es-toolkit';

import { createSortKey } from './songOrder';

export interface FolderRecord {
  id: string;
  name: string;
  parentId: string | null;
}

export interface FolderNode extends FolderRecord {
  depth: number;
  /** The ids from the top-level ancestor down to this folder. */
  pathIds: string[];
}

/**
 * Returns every folder in depth-first order, siblings by name. Concurrent edits can leave a folder
 * with a missing parent or in a cycle; such a folder becomes a top-level one.
 */
export function buildFolderTree(folders: readonly FolderRecord[]): FolderNode[] {
  const folderById = new Map(folders.map((folder) => [folder.id, folder]));
  const childrenByParentId = new Map<string | null, FolderRecord[]>();
  for (const folder of sortBy(folders, [({ name }) => createSortKey(name), 'id'])) {
    const parentId = resolveParentId(folder, folderById);
    childrenByParentId.set(parentId, [...(childrenByParentId.get(parentId) ?? []), folder]);
  }

  const listDescendants = (parentId: string | null, ancestorIds: string[]): FolderNode[] =>
    (childrenByParentId.get(parentId) ?? []).flatMap(({ id, name }) => {
      const pathIds = [...ancestorIds, id];
      const node = { id, name, parentId, depth: ancestorIds.length, pathIds };
      return [node, ...listDescendants(id, pathIds)];
    });
  return listDescendants(null, []);
}

/** Returns `folderId` and the ids of its descendants. */
export function getSubtreeIds(tree: readonly FolderNode[], folderId: string): Set<string> {
  return new Set(tree.filter(({ pathIds }) => pathIds.includes(folderId)).map(({ id }) => id));
}

/** Counts the songs in each folder, including those in its descendants. */
export function countSongsByFolder(
  tree: readonly FolderNode[],
  songs: readonly { folderId: string | null }[],
): Map<string, number> {
  const pathIdsByFolderId = new Map(tree.map(({ id, pathIds }) => [id, pathIds]));
  const countByFolderId = new Map(tree.map(({ id }) => [id, 0]));
  for (const { folderId } of songs) {
    if (folderId === null) continue;
    for (const id of pathIdsByFolderId.get(folderId) ?? []) {
      countByFolderId.set(id, (countByFolderId.get(id) ?? 0) + 1);
    }
  }
  return countByFolderId;
}

function resolveParentId(
  { id, parentId }: FolderRecord,
  folderById: ReadonlyMap<string, FolderRecord>,
): string | null {
  if (parentId === null || !folderById.has(parentId)) return null;
  const ancestorIds = new Set<string>();
  let ancestorId: string | null = parentId;
  while (ancestorId !== null && !ancestorIds.has(ancestorId)) {
    ancestorIds.add(ancestorId);
    ancestorId = folderById.get(ancestorId)?.parentId ?? null;
  }
  return ancestorIds.has(id) ? null : parentId;
}
