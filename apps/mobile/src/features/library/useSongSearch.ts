import { searchSongs, type SongMatch, type SongOrder, sortSongs } from '@standlight/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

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
  /** Empty until `catalog` has data. For a query, only the first matches until `showAllMatches`. */
  matches: SongMatch<SongSummary>[];
  listAllMatches: () => SongMatch<SongSummary>[];
  showAllMatches: () => void;
}

/** More than fill a screen. A keystroke then rarely has to read all lyrics. */
const FIRST_MATCH_COUNT = 40;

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
  const listAllMatches = useMemo(
    () => once(() => searchSongs(filteredSongs, query)),
    [filteredSongs, query],
  );
  const [expandedQuery, setExpandedQuery] = useState('');
  const isExpanded = query === '' || query === expandedQuery;
  const matches = useMemo(
    () => (isExpanded ? listAllMatches() : searchSongs(filteredSongs, query, FIRST_MATCH_COUNT)),
    [isExpanded, listAllMatches, filteredSongs, query],
  );
  const showAllMatches = useCallback(() => setExpandedQuery(query), [query]);
  return { catalog, matches, listAllMatches, showAllMatches };
}
