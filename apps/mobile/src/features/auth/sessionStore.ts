import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Account, Session } from '@/api/types';
import type { Services } from '@/services/types';

export const SESSION_STORAGE_KEY = 'session';

interface StoredSession extends Session {
  /** The server refused the refresh token. The library stays usable, without sync. */
  isExpired?: boolean;
}

export interface SessionState {
  isRestored: boolean;
  session: StoredSession | null;
  restoreSession: () => Promise<void>;
  saveSession: (session: StoredSession | null) => Promise<void>;
  updateAccount: (account: Account) => Promise<void>;
  signOut: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore({
  auth,
  secureStorage,
  reporting,
}: Pick<Services, 'auth' | 'secureStorage' | 'reporting'>): SessionStore {
  const storageMutex = new Mutex();

  return createStore<SessionState>((set, get) => ({
    isRestored: false,
    session: null,

    restoreSession: async () => {
      try {
        const json = await secureStorage.getItem(SESSION_STORAGE_KEY);
        set({ isRestored: true, session: json === null ? null : JSON.parse(json) });
      } catch (error) {
        reporting.reportError(error, 'Session restore');
        set({ isRestored: true });
      }
    },

    saveSession: async (session) => {
      set({ session });
      try {
        await storageMutex.runExclusive(() =>
          session
            ? secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
            : secureStorage.removeItem(SESSION_STORAGE_KEY),
        );
      } catch (error) {
        reporting.reportError(error, 'Session save');
      }
    },

    updateAccount: async (account) => {
      const { session, saveSession } = get();
      if (session?.account.id === account.id) await saveSession({ ...session, account });
    },

    signOut: async () => {
      const { session, saveSession } = get();
      if (!session) return;
      await saveSession(null);
      // Signing out works offline too; the discarded token then expires on the server.
      auth.signOut({ refreshToken: session.refreshToken }).catch(() => undefined);
    },
  }));
}
