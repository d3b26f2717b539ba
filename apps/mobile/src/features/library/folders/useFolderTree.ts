import type { FolderNode } from '@standlight/core';

import { listFolders } from '@/db/repositories/folders';
import { folders } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';

const EMPTY_TREE: FolderNode[] = [];

/** Returns the folders in tree order; the array is empty until they are read. */
export function useFolderTree(): FolderNode[] {
  const query = useLiveQuery({ queryKey: ['folders'], tables: [folders], readData: listFolders });
  return query.data ?? EMPTY_TREE;
}
