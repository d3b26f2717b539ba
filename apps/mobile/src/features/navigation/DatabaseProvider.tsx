import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { type Database, openDatabase } from '@/db/database';
import { DatabaseContext } from '@/db/DatabaseContext';
import { subscribeLiveQueries } from '@/db/useLiveQuery';
import { DataRemovalContext, removeDeviceData } from '@/features/account/deviceData';
import { useAccount } from '@/features/auth/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { OtherTabState } from './OtherTabState';

/** Keeps the signed-in account's database open for `children`. */
export function DatabaseProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { id, libraryId } = useAccount();
  const queryClient = useQueryClient();
  const [database, setDatabase] = useState<Database | null>(null);
  const [isBlocked, setIsBlocked] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const shouldRemoveDataRef = useRef(false);

  useEffect(() => {
    if (hasFailed) return;
    const opening = services.databaseLock
      .acquireLock(() => setIsBlocked(true))
      .finally(() => setIsBlocked(false))
      .then(() => openDatabase({ ...services, account: { id, libraryId } }));
    opening.then(
      (openedDatabase) => {
        subscribeLiveQueries(openedDatabase, queryClient);
        setDatabase(openedDatabase);
      },
      (error: unknown) => {
        services.reporting.reportError(error, 'Database open');
        setHasFailed(true);
      },
    );

    async function closeDatabase(): Promise<void> {
      // A failure to open was reported above, and leaves nothing to close.
      await opening.then((openedDatabase) => openedDatabase.close()).catch(() => undefined);
      if (shouldRemoveDataRef.current) await removeDeviceData(services, id);
    }
    return () => void closeDatabase();
  }, [services, queryClient, id, libraryId, hasFailed]);

  function scheduleDataRemoval(): void {
    shouldRemoveDataRef.current = true;
  }

  if (hasFailed) {
    return (
      <ErrorState
        title="Couldn't open your library"
        message="Nothing was changed. Check that this device has free space and the app is up to date."
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  if (!database) return isBlocked ? <OtherTabState /> : <LoadingState />;
  return (
    <DatabaseContext value={database}>
      <DataRemovalContext value={scheduleDataRemoval}>{children}</DataRemovalContext>
    </DatabaseContext>
  );
}
