import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import { useRequiredContext } from '@/useRequiredContext';

import { createSessionStore, type SessionState, type SessionStore } from './sessionStore';

const SessionStoreContext = createContext<SessionStore | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  useEffect(() => {
    const restoreSession = (): void => void store.getState().restoreSession();
    restoreSession();
    return services.secureStorage.subscribeToChanges?.(restoreSession);
  }, [store, services]);
  return <SessionStoreContext value={store}>{children}</SessionStoreContext>;
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionStoreContext, 'SessionProvider');
}

export function useSession<Selection>(selectState: (state: SessionState) => Selection): Selection {
  return useStore(useSessionStore(), selectState);
}

/** True once the server has refused the stored session. */
export function useIsSessionExpired(): boolean {
  return useSession(({ session }) => session?.isExpired ?? false);
}

export function useIsSignedIn(): boolean {
  return useSession(({ session }) => session !== null && !session.isExpired);
}
