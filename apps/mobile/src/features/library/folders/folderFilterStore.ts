import { create } from 'zustand';

/** The Library's folder filter, which the sidebar also shows and sets. */
export const useFolderFilterStore = create<{ folderId: string | null }>(() => ({ folderId: null }));

export function setFolderFilter(folderId: string | null): void {
  useFolderFilterStore.setState({ folderId });
}
