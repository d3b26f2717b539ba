import type { Credentials } from '@/api/client';
import { ApiError, isUnauthorizedError } from '@/api/errors';
import type { Session } from '@/api/types';
import type { AuthService } from '@/services/auth';

import type { SessionStore } from './sessionStore';

/** Bound to `accountId`, so that a late request never carries the next account's token. */
export function createCredentials(
  store: SessionStore,
  auth: AuthService,
  accountId: string,
): Credentials {
  let pendingRefresh: Promise<string> | null = null;

  function getActiveSession(): Session {
    const { session } = store.getState();
    if (session?.account.id === accountId && !session.isExpired) return session;
    throw new ApiError(401, {
      code: 'unauthorized',
      message: 'The account has no active session.',
    });
  }

  async function refreshSession(): Promise<string> {
    const session = getActiveSession();
    const nextSession = await auth
      .refreshSession({ refreshToken: session.refreshToken })
      .catch((error: unknown) => {
        if (!isUnauthorizedError(error)) throw error;
        return { ...session, isExpired: true };
      });
    // The user may have signed out, or in again, during the request.
    if (store.getState().session?.refreshToken === session.refreshToken) {
      await store.getState().saveSession(nextSession);
    }
    return getActiveSession().accessToken;
  }

  return {
    getAccessToken: () => getActiveSession().accessToken,
    refreshAccessToken: () => {
      pendingRefresh ??= refreshSession().finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },
  };
}
