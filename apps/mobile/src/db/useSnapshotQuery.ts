import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Reader } from './database';
import { useDatabase } from './DatabaseContext';
import { buildQueryOptions } from './useLiveQuery';

/** Reads the local database once per mount, for a form that later writes must not reset. */
export function useSnapshotQuery<Data>(
  queryKey: QueryKey,
  readData: (reader: Reader) => Promise<Data>,
): UseQueryResult<Data> {
  const options = { queryKey: [...queryKey, useId()], tables: [], readData };
  return useQuery({ ...buildQueryOptions(useDatabase(), options), gcTime: 0 });
}
