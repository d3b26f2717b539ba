import { searchSongs } from '@standlight/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { listFirstSongSummaries, type SongSummary } from '@/db/repositories/songSummaries';
import { useLiveQuery } from '@/db/useLiveQuery';

import { type LibraryFilter, useLibraryFilter } from './useLibraryFilter';
import { SONG_SUMMARY_TABLES } from './useSongCatalog';
import { readSongOrder, useSongOrder } from './useSongOrder';
import { type SongSearch, useSongSearch } from './useSongSearch';

export interface LibrarySongs extends Omit<SongSearch, 'catalog'> {
  isComplete: boolean;
  /** Changes when the user changes the order or the filter. */
  listKey: string;
  filter: LibraryFilter;
  query: string;
  setQuery: (query: string) => void;
}

const FIRST_PAGE_SIZE = 30;

export function useLibrarySongs(): {
  /** The first page of songs until `isComplete`, then all of them. */
  songsQuery: UseQueryResult<SongSummary[]>;
  library: LibrarySongs;
} {
  // The Library stays mounted below Song View and Play Mode, whose writes must cause no work here.
  const isEnabled = useIsFocused();
  const [query, setQuery] = useState('');
  const { order } = useSongOrder();
  const filter = useLibraryFilter(isEnabled);
  const { catalog, matches, listAllMatches, showAllMatches } = useSongSearch({
    query,
    order,
    isEnabled,
    matchesFilter: filter.matchesSong,
  });

  const firstPage = useLiveQuery({
    queryKey: ['firstSongPage'],
    tables: SONG_SUMMARY_TABLES,
    readData: async (reader) =>
      listFirstSongSummaries(reader, await readSongOrder(reader), FIRST_PAGE_SIZE),
    enabled: isEnabled && catalog.isPending,
  });
  const firstMatches = useMemo(
    () => searchSongs(firstPage.data?.filter(filter.matchesSong) ?? [], query),
    [firstPage.data, filter, query],
  );

  const isComplete = !catalog.isPending;
  const shownMatches = isComplete ? matches : firstMatches;
  // Losing the focus renders this hook's screen, and must not render the list behind a song.
  const library = useMemo(
    () => ({
      isComplete,
      matches: shownMatches,
      listAllMatches,
      showAllMatches,
      listKey: order + filter.key,
      filter,
      query,
      setQuery,
    }),
    [isComplete, shownMatches, listAllMatches, showAllMatches, order, filter, query],
  );
  return { songsQuery: isComplete ? catalog : firstPage, library };
}
