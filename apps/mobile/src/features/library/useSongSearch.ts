import { searchSongs, type SongMatch, type SongOrder, sortSongs } from '@standlight/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { SongSummary } from '@/db/repositories/songSummaries';

import { useSongCatalog } from './useSongCatalog';

interface SongSearchOptions {
  query: string;
  order?: SongOrder;
  /** Must keep its identity between renders. */
  matchesFilter?: (song: SongSummary) => boolean;
  isEnabled?: boolean;
}

export interface SongSearch {
  catalog: UseQueryResult<SongSummary[]>;
  /** Empty until `catalog` has data. */
  matches: SongMatch<SongSummary>[];
}

export function useSongSearch({
  query,
  order = 'title',
  matchesFilter,
  isEnabled,
}: SongSearchOptions): SongSearch {
  const catalog = useSongCatalog(isEnabled);
  const sortedSongs = useMemo(() => sortSongs(catalog.data ?? [], order), [catalog.data, order]);
  const filteredSongs = useMemo(
    () => (matchesFilter ? sortedSongs.filter(matchesFilter) : sortedSongs),
    [sortedSongs, matchesFilter],
  );
  const matches = useMemo(() => searchSongs(filteredSongs, query), [filteredSongs, query]);
  return { catalog, matches };
}
