import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApi } from '@/api/ApiContext';
import type { ApiClient } from '@/api/client';
import { describeRequestError } from '@/api/describeRequestError';
import { useSyncEngine } from '@/sync/SyncClientsContext';

export type BandRequest<Result> = (api: ApiClient) => Promise<Result>;

const MESSAGE_BY_CODE = {
  band_not_found: "You're no longer in this band.",
  member_not_found: "They're no longer in this band.",
  invite_not_found: 'No band has this code. Check it, or ask the leader for a new invite.',
  forbidden: 'Only the band leader can do this.',
  leader_cannot_leave: 'Make someone else the leader first.',
  not_found: "It was moved or deleted elsewhere, or hasn't synced yet.",
};

export function describeBandError(error: unknown): string {
  return describeRequestError(error, MESSAGE_BY_CODE);
}

/** Syncs before a request, so that it acts on current rows, and after it, to show its result. */
export function useBandRequest<Result>(): UseMutationResult<Result, Error, BandRequest<Result>> {
  const api = useApi();
  const engine = useSyncEngine();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useMutation({
    mutationFn: async (sendRequest) => {
      await engine.syncNow();
      // Closing the sheet during a slow sync cancels the request.
      if (!isMountedRef.current) throw new Error('The caller unmounted before the request.');
      const result = await sendRequest(api);
      // The request has succeeded, and the engine retries a failed pull by itself.
      await engine.syncNow().catch(() => undefined);
      return result;
    },
  });
}
