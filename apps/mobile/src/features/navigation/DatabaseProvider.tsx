import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { type Database, openDatabase } from '@/db/database';
import { DatabaseContext } from '@/db/DatabaseContext';
import { subscribeLiveQueries } from '@/db/useLiveQuery';
import { useAccount } from '@/features/auth/AccountContext';
import { useServices } from '@/services/ServicesContext';

/** Keeps the signed-in account's database open for `children`. */
export function DatabaseProvider({ children }: PropsWithChildren): ReactNode {
  const { databaseFiles, createId, reporting } = useServices();
  const { id, libraryId } = useAccount();
  const queryClient = useQueryClient();
  const [database, setDatabase] = useState<Database | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const opening = openDatabase({ databaseFiles, createId, account: { id, libraryId } });
    opening.then(
      (openedDatabase) => {
        subscribeLiveQueries(openedDatabase, queryClient);
        setDatabase(openedDatabase);
      },
      (error: unknown) => {
        reporting.reportError(error, 'Database open');
        setHasFailed(true);
      },
    );
    return () => {
      // A failure to open was reported above, and leaves nothing to close.
      opening.then((openedDatabase) => openedDatabase.close()).catch(() => undefined);
    };
  }, [databaseFiles, createId, reporting, queryClient, id, libraryId, hasFailed]);

  if (hasFailed) {
    return (
      <ErrorState
        title="Couldn't open your library"
        message="Nothing was changed. Check that this device has free space and the app is up to date."
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  if (!database) return <LoadingState />;
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}
