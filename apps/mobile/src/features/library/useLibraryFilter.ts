import { countTags, type FolderNode, getSubtreeIds, hasTag, toggleTag } from '@standlight/core';
import { useMemo, useState } from 'react';

import type { SongSummary } from '@/db/repositories/songSummaries';
import { setBandFilter, useBandFilter } from '@/features/band/bandFilterStore';

import { setFolderFilter, useFolderFilterStore } from './folders/folderFilterStore';
import { useFolderTree } from './folders/useFolderTree';
import { useSongCatalog } from './useSongCatalog';

export interface LibraryFilter {
  folder: FolderNode | undefined;
  bandId: string | undefined;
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
  const bandId = useBandFilter('songs')?.id;
  const [tags, setTags] = useState<string[]>([]);
  const availableTags = useMemo(() => countTags(songs ?? []).map(({ tag }) => tag), [songs]);

  return useMemo(() => {
    const folder = tree.find(({ id }) => id === folderId);
    const folderIds: ReadonlySet<string | null> | undefined =
      folder && getSubtreeIds(tree, folder.id);
    const selectedTags = availableTags.filter((tag) => hasTag(tags, tag));
    return {
      folder,
      bandId,
      availableTags,
      selectedTags,
      isActive: folder !== undefined || bandId !== undefined || selectedTags.length > 0,
      key: JSON.stringify([folderId, bandId, tags]),
      matchesSong: (song) =>
        (!bandId || song.libraryId === bandId) &&
        (!folderIds || folderIds.has(song.folderId)) &&
        selectedTags.every((tag) => hasTag(song.tags, tag)),
      toggleTagFilter: (tag) => setTags(toggleTag(selectedTags, tag)),
      clearFilter: () => {
        setFolderFilter(null);
        setBandFilter('songs', null);
        setTags([]);
      },
    };
  }, [tree, folderId, bandId, availableTags, tags]);
}
