import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useApi, useCredentials } from '@/api/ApiContext';
import { useDatabase } from '@/db/DatabaseContext';
import { useIsSessionExpired } from '@/features/auth/SessionProvider';
import { useServices } from '@/services/ServicesContext';
import { RealtimeClient } from '@/sync/realtimeClient';
import { SyncClientsContext } from '@/sync/SyncClientsContext';
import { SyncEngine } from '@/sync/syncEngine';

import { SyncNoticeToast } from './SyncNoticeToast';

/** Keeps the account in sync while its session is valid. */
export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl, network, reporting } = useServices();
  const database = useDatabase();
  const api = useApi();
  const credentials = useCredentials();
  const isExpired = useIsSessionExpired();
  const clients = useMemo(
    () => ({
      engine: new SyncEngine({ database, api, reporting }),
      realtimeClient: new RealtimeClient({ apiUrl, credentials, WebSocket: network.WebSocket }),
    }),
    [database, api, reporting, apiUrl, credentials, network],
  );

  useEffect(() => {
    if (isExpired) return;
    const { engine, realtimeClient } = clients;

    const unsubscribeFromMessages = realtimeClient.subscribeToMessages(({ type }) => {
      if (type === 'ready' || type === 'library.changed') engine.requestSync();
    });
    const unsubscribeFromNetwork = network.subscribeToChanges(() => {
      engine.retrySync();
      // A socket on the previous connection would seem open until its pings time out.
      realtimeClient.replaceSocket();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      engine.retrySync();
      realtimeClient.reconnectIfClosed();
    });
    engine.startSyncing();
    realtimeClient.openSocket();
    return () => {
      unsubscribeFromMessages();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      engine.stopSyncing();
      realtimeClient.closeSocket();
    };
  }, [clients, network, isExpired]);

  return (
    <SyncClientsContext value={clients}>
      {children}
      <SyncNoticeToast />
    </SyncClientsContext>
  );
}
