import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/ApiContext';
import type { Schemas } from '@/api/types';
import { useSyncEngine } from '@/sync/SyncClientsContext';

export type Revision = Schemas['Revision'];

/** Fetches a song's revisions, and again after each sync, which can add one. */
export function useRevisions(songId: string): UseQueryResult<Revision[]> {
  const api = useApi();
  const { statusStore } = useSyncEngine();
  const query = useQuery({
    queryKey: ['revisions', songId],
    queryFn: ({ signal }) =>
      api.get('/songs/{song_id}/revisions', { path: { song_id: songId }, signal }),
  });

  const { refetch } = query;
  useEffect(
    () =>
      statusStore.subscribe(({ phase }) => {
        if (phase === 'online') void refetch();
      }),
    [statusStore, refetch],
  );
  return query;
}
