import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import {
  findSetlistWithEntries,
  listSetlists,
  SETLIST_DETAIL_TABLES,
  SETLIST_SUMMARY_TABLES,
  type SetlistSummary,
  type SetlistWithEntries,
} from '@/db/repositories/setlists';
import { useLiveQuery } from '@/db/useLiveQuery';

export function useSetlists(): UseQueryResult<SetlistSummary[]> {
  return useLiveQuery({
    queryKey: ['setlists'],
    tables: SETLIST_SUMMARY_TABLES,
    readData: listSetlists,
  });
}

export function getSetlistQueryKey(id: string): QueryKey {
  return ['setlist', id];
}

export function useSetlist(id: string): UseQueryResult<SetlistWithEntries | null> {
  return useLiveQuery({
    queryKey: getSetlistQueryKey(id),
    tables: SETLIST_DETAIL_TABLES,
    readData: (reader) => findSetlistWithEntries(reader, id),
  });
}
