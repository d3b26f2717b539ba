import { useCallback, useMemo, useState } from 'react';

import type { SongSummary } from '@/db/repositories/songSummaries';

interface SongSelection {
  /** `undefined` outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** The selected songs that still exist, in the order of selection. */
  selectedSongs: SongSummary[];
  /** Enters selection mode with exactly `songs` selected. */
  selectSongs: (songs: SongSummary[]) => void;
  toggleSong: (song: SongSummary) => void;
  endSelection: () => void;
}

export function useSongSelection(librarySongs: SongSummary[]): SongSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();

  const selectedSongs = useMemo(() => {
    if (!selectedIds) return [];
    const songById = new Map(librarySongs.map((song) => [song.id, song]));
    return [...selectedIds].flatMap((id) => songById.get(id) ?? []);
  }, [librarySongs, selectedIds]);

  const toggleSong = useCallback(({ id }: SongSummary) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  return {
    selectedIds,
    selectedSongs,
    selectSongs: (songs) => setSelectedIds(new Set(songs.map(({ id }) => id))),
    toggleSong,
    endSelection: () => setSelectedIds(undefined),
  };
}
