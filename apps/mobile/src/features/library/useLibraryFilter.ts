import { countTags, type FolderNode, getSubtreeIds, hasTag, toggleTag } from '@standlight/core';
import { useMemo, useState } from 'react';

import type { SongSummary } from '@/db/repositories/songSummaries';

import { setFolderFilter, useFolderFilterStore } from './folderFilterStore';
import { useFolderTree } from './useFolderTree';
import { useSongCatalog } from './useSongCatalog';

export interface LibraryFilter {
  folder: FolderNode | undefined;
  /** Every tag in the library, the most used first. */
  availableTags: string[];
  selectedTags: string[];
  isActive: boolean;
  /** Changes only when the user changes the filter. */
  key: string;
  matchesSong: (song: SongSummary) => boolean;
  toggleTagFilter: (tag: string) => void;
  clearFilter: () => void;
}

/** A folder or tag that no longer exists stops filtering, so that it cannot hide songs. */
export function useLibraryFilter(isEnabled: boolean): LibraryFilter {
  const songs = useSongCatalog(isEnabled).data;
  const tree = useFolderTree();
  const folderId = useFolderFilterStore((state) => state.folderId);
  const [tags, setTags] = useState<string[]>([]);
  const availableTags = useMemo(() => countTags(songs ?? []).map(({ tag }) => tag), [songs]);

  return useMemo(() => {
    const folder = tree.find(({ id }) => id === folderId);
    const folderIds: ReadonlySet<string | null> | undefined =
      folder && getSubtreeIds(tree, folder.id);
    const selectedTags = availableTags.filter((tag) => hasTag(tags, tag));
    return {
      folder,
      availableTags,
      selectedTags,
      isActive: folder !== undefined || selectedTags.length > 0,
      key: JSON.stringify([folderId, tags]),
      matchesSong: (song) =>
        (!folderIds || folderIds.has(song.folderId)) &&
        selectedTags.every((tag) => hasTag(song.tags, tag)),
      toggleTagFilter: (tag) => setTags(toggleTag(selectedTags, tag)),
      clearFilter: () => {
        setFolderFilter(null);
        setTags([]);
      },
    };
  }, [tree, folderId, availableTags, tags]);
}
