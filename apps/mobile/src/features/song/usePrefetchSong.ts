import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDatabase } from '@/db/DatabaseContext';
import { buildQueryOptions } from '@/db/useLiveQuery';
import { buildAnnotationsQuery } from '@/features/annotations/useMatchedAnnotations';

import { buildReaderStateQuery, buildSongQuery } from './songQueries';

/** Returns a function that reads a song in advance, so that Song View's first render has its chart. */
export function usePrefetchSong(): (song: { id: string }) => void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useCallback(
    ({ id }) => {
      // Song View repeats a failed read and shows its error.
      void Promise.allSettled([
        queryClient.query(buildQueryOptions(database, buildSongQuery(id))),
        queryClient.query(buildQueryOptions(database, buildReaderStateQuery(id))),
        queryClient.query(buildQueryOptions(database, buildAnnotationsQuery(id))),
      ]);
    },
    [database, queryClient],
  );
}
