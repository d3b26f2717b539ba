import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';

import { useDatabase } from '@/db/DatabaseContext';
import { defineDeviceValue } from '@/db/repositories/deviceValues';
import { useServices } from '@/services/ServicesContext';
import { useRealtimeClient } from '@/sync/SyncClientsContext';

import { FollowClient, type SessionReference } from './followClient';
import { FollowContext } from './FollowContext';

const savedLedSession = defineDeviceValue<SessionReference>('ledSession');

export function FollowProvider({ children }: PropsWithChildren): ReactNode {
  const realtimeClient = useRealtimeClient();
  const client = useMemo(() => new FollowClient(realtimeClient), [realtimeClient]);
  useEffect(() => client.startListening(), [client]);
  useSavedLedSession(client);
  return <FollowContext value={client}>{children}</FollowContext>;
}

/** Lets a leader whose app was ended go on leading when Play Mode reopens. */
function useSavedLedSession(client: FollowClient): void {
  const database = useDatabase();
  const { reporting } = useServices();
  useEffect(() => {
    const reportError = (error: unknown): void => reporting.reportError(error, 'Follow Me');
    savedLedSession
      .readValue(database)
      .then((session) => session && client.resumeSession(session))
      .catch(reportError);
    return client.store.subscribe(({ ledSession }, previous) => {
      if (ledSession === previous.ledSession) return;
      database
        .runTransaction((transaction) =>
          ledSession
            ? savedLedSession.writeValue(transaction, ledSession)
            : savedLedSession.deleteValue(transaction),
        )
        .catch(reportError);
    });
  }, [client, database, reporting]);
}
