import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import { useApi } from '@/api/ApiContext';
import { describeRequestError } from '@/api/describeRequestError';
import type { Schemas } from '@/api/types';
import { showToast } from '@/components/toast/toastStore';
import { useSyncEngine } from '@/sync/SyncClientsContext';

export type ShareLink = Schemas['ShareLinkSummary'];
type ShareTarget = Schemas['ShareTarget'];

const QUERY_KEY = ['shareLinks'];

export function useShareLinks(): UseQueryResult<ShareLink[]> {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => api.get('/share-links', { signal }),
  });
}

function useUpdateCachedLinks(): (update: (links: ShareLink[]) => ShareLink[]) => Promise<void> {
  const queryClient = useQueryClient();
  return async (update) => {
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData<ShareLink[]>(QUERY_KEY, (links = []) => update(links));
  };
}

function showRequestError(error: Error): void {
  showToast({ message: describeRequestError(error), isError: true });
}

export function useCreateLink(): UseMutationResult<ShareLink, Error, ShareTarget> {
  const api = useApi();
  const syncEngine = useSyncEngine();
  const updateCachedLinks = useUpdateCachedLinks();
  return useMutation({
    mutationFn: async (body) => {
      // The link shows the server's copy, which a new or just edited song may not have reached.
      await syncEngine.syncNow();
      return api.post('/share-links', { body });
    },
    onSuccess: (link) => updateCachedLinks((links) => uniqBy([link, ...links], ({ id }) => id)),
    onError: showRequestError,
  });
}

export function useRevokeLink(): UseMutationResult<undefined, Error, string> {
  const api = useApi();
  const updateCachedLinks = useUpdateCachedLinks();
  return useMutation({
    mutationFn: (linkId) => api.delete('/share-links/{link_id}', { path: { link_id: linkId } }),
    onSuccess: async (_response, linkId) => {
      await updateCachedLinks((links) => links.filter(({ id }) => id !== linkId));
      showToast({ message: 'Link revoked' });
    },
    onError: showRequestError,
  });
}
