import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';

import { useCredentials } from '@/api/ApiContext';
import { useDatabase } from '@/db/DatabaseContext';
import { useIsSessionExpired } from '@/features/auth/SessionProvider';
import { useServices } from '@/services/ServicesContext';
import { FileSync } from '@/sync/files/fileSync';
import { useSyncEngine } from '@/sync/SyncClientsContext';
import { useRequiredContext } from '@/useRequiredContext';

const FileSyncContext = createContext<FileSync | null>(null);

/** Transfers the account's files while its session is valid. */
export function FileSyncProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const credentials = useCredentials();
  const engine = useSyncEngine();
  const isExpired = useIsSessionExpired();
  const fileSync = useMemo(
    () => new FileSync({ ...services, database, credentials, engine }),
    [services, database, credentials, engine],
  );
  useEffect(() => (isExpired ? undefined : fileSync.startTransfers()), [fileSync, isExpired]);
  return <FileSyncContext value={fileSync}>{children}</FileSyncContext>;
}

export function useFileSync(): FileSync {
  return useRequiredContext(FileSyncContext, 'FileSyncProvider');
}
