import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Session } from '@/api/types';
import { useServices } from '@/services/ServicesContext';
import type { DatabaseLock } from '@/services/types';

import { useSession } from './SessionProvider';

function waitUntilHeldOrBlocked(databaseLock: DatabaseLock): Promise<void> {
  return new Promise((resolve) => {
    // DatabaseProvider requests the lock again, and reports a failure.
    databaseLock.acquireLock(resolve).then(resolve, () => resolve());
  });
}

/** Stores the session that `requestSession` returns. The root navigator then leaves Sign-in. */
export function useSignIn<Body>(
  requestSession: (body: Body) => Promise<Session>,
): UseMutationResult<void, Error, Body> {
  const saveSession = useSession((state) => state.saveSession);
  const { databaseLock } = useServices();
  return useMutation({
    mutationFn: async (body) => {
      const session = await requestSession(body);
      // Saving signs in all of a browser's tabs, and this one must be first in line for the library.
      await waitUntilHeldOrBlocked(databaseLock);
      await saveSession(session);
    },
  });
}
