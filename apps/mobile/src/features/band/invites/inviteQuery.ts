import type { QueryExecuteOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

/** Lets the preview reuse the form's response. Each request counts against a rate limit. */
const CACHE_TIME_MS = 2000;

export function buildInviteQuery(
  api: ApiClient,
  code: string,
): QueryExecuteOptions<Schemas['InvitePreview']> {
  return {
    queryKey: ['invite', code],
    queryFn: () => api.post('/invites/preview', { body: { code } }),
    staleTime: CACHE_TIME_MS,
    gcTime: CACHE_TIME_MS,
  };
}
