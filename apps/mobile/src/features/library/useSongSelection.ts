import { useCallback, useState } from 'react';

import type { SongSummary } from '@/db/repositories/songSummaries';

interface SongSelection {
  /** `undefined` outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Enters selection mode with exactly `songs` selected. */
  selectSongs: (songs: SongSummary[]) => void;
  toggleSong: (song: SongSummary) => void;
  endSelection: () => void;
}

export function useSongSelection(): SongSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const toggleSong = useCallback(({ id }: SongSummary) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  return {
    selectedIds,
    selectSongs: (songs) => setSelectedIds(new Set(songs.map(({ id }) => id))),
    toggleSong,
    endSelection: () => setSelectedIds(undefined),
  };
}
