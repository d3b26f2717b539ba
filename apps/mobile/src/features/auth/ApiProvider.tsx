import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';

import { ApiContext } from '@/api/ApiContext';
import { createApiClient } from '@/api/client';
import { useServices } from '@/services/ServicesContext';

import { useAccount } from './AccountContext';
import { createCredentials } from './createCredentials';
import { useSessionStore } from './SessionProvider';

export function ApiProvider({ children }: PropsWithChildren): ReactNode {
  const { auth, http } = useServices();
  const store = useSessionStore();
  const accountId = useAccount().id;
  const value = useMemo(() => {
    const credentials = createCredentials(store, auth, accountId);
    return { credentials, api: createApiClient(http, credentials) };
  }, [store, auth, http, accountId]);

  useEffect(() => {
    // Extends the session at each start. A refusal marks it expired; being offline changes nothing.
    value.credentials.refreshAccessToken().catch(() => undefined);
  }, [value]);

  return <ApiContext value={value}>{children}</ApiContext>;
}
