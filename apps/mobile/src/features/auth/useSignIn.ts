import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Session } from '@/api/types';

import { useSession } from './SessionProvider';

/** Stores the session that `requestSession` returns. The root navigator then leaves Sign-in. */
export function useSignIn<Body>(
  requestSession: (body: Body) => Promise<Session>,
): UseMutationResult<void, Error, Body> {
  const saveSession = useSession((state) => state.saveSession);
  return useMutation({ mutationFn: async (body) => saveSession(await requestSession(body)) });
}
