import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/db/DatabaseContext';
import { readSongCatalog } from '@/db/repositories/songCatalog';
import { SONG_SUMMARY_SOURCES, type SongSummary } from '@/db/repositories/songSummaries';
import { buildQueryOptions } from '@/db/useLiveQuery';

export const SONG_SUMMARY_TABLES = SONG_SUMMARY_SOURCES.map(({ table }) => table);

/** Returns every song outside Trash, unordered. While not `isEnabled`, it keeps its last result. */
export function useSongCatalog(isEnabled = true): UseQueryResult<SongSummary[]> {
  const options = buildQueryOptions(useDatabase(), {
    queryKey: ['songCatalog'],
    tables: SONG_SUMMARY_TABLES,
    readData: readSongCatalog,
    enabled: isEnabled,
  });
  // The catalog already keeps the identity of unchanged songs, so a deep comparison is wasted.
  return useQuery({ ...options, structuralSharing: false });
}
