import {
  type Query,
  type QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import { type Database, type Reader, rethrowDriverError } from './database';
import { useDatabase } from './DatabaseContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames?: string[] };
  }
}

export interface LiveQuery<Data> extends Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData'
> {
  queryKey: QueryKey;
  /** Each table that `readData` reads. A commit to one of them runs it again. */
  tables: Table[];
  /** Returns `null`, never `undefined`, for a missing row. */
  readData: (reader: Reader) => Promise<Data>;
}

/** Converts a live query for TanStack Query; use it directly to prefetch. */
export function buildQueryOptions<Data>(
  database: Database,
  { tables, readData, ...options }: LiveQuery<Data>,
): UseQueryOptions<Data> {
  return {
    ...options,
    queryFn: () => readData(database).catch(rethrowDriverError),
    meta: { tableNames: tables.map(getTableName) },
    staleTime: Infinity,
  };
}

/** Reads the local database, and renders again whenever the result changes. */
export function useLiveQuery<Data>(query: LiveQuery<Data>): UseQueryResult<Data> {
  return useQuery(buildQueryOptions(useDatabase(), query));
}

/** Keeps the live queries of `queryClient` current. Returns the unsubscribe function. */
export function subscribeLiveQueries(database: Database, queryClient: QueryClient): () => void {
  return database.subscribeToChanges((changedTableNames) => {
    const predicate = (query: Query): boolean =>
      query.meta?.tableNames?.some((name) => changedTableNames.has(name)) ?? false;
    // A screen that opens later must not start from an outdated result.
    queryClient.removeQueries({
      predicate: (query) => predicate(query) && query.getObserversCount() === 0,
    });
    // Invalidation alone would let a first read that began before the commit finish as current.
    void queryClient.cancelQueries({ predicate });
    void queryClient.invalidateQueries({ predicate });
  });
}
