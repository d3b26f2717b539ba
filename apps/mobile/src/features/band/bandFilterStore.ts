import { create } from 'zustand';

import type { Band } from '@/db/schema';
import {
  setFolderFilter,
  useFolderFilterStore,
} from '@/features/library/folders/folderFilterStore';

import { useBand } from './useBands';

export type FilteredList = 'songs' | 'setlists';

const useBandFilterStore = create<Record<FilteredList, string | null>>(() => ({
  songs: null,
  setlists: null,
}));

// A band's songs are in no folder, so the two filters exclude each other.
useFolderFilterStore.subscribe(({ folderId }) => {
  if (folderId !== null) setBandFilter('songs', null);
});

export function setBandFilter(list: FilteredList, bandId: string | null): void {
  if (list === 'songs' && bandId !== null) setFolderFilter(null);
  useBandFilterStore.setState({ [list]: bandId });
}

/** Returns the band that filters `list`. A band that the user has left stops filtering. */
export function useBandFilter(list: FilteredList): Band | null {
  return useBand(useBandFilterStore((state) => state[list]));
}
