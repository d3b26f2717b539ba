import { useCallback } from 'react';

import { showToast } from '@/components/toast/toastStore';
import { useServices } from '@/services/ServicesContext';

import type { Transaction } from './database';
import { useDatabase } from './DatabaseContext';
import { describeWriteError } from './describeWriteError';

type WriteResult<Value> = { isSaved: true; value: Value } | { isSaved: false };

export type RunWrite = <Value>(
  runWrites: (transaction: Transaction) => Promise<Value>,
) => Promise<WriteResult<Value>>;

/** Returns a function that runs a transaction for the user. It shows and reports a failure. */
export function useWrite(): RunWrite {
  const database = useDatabase();
  const { reporting } = useServices();
  return useCallback<RunWrite>(
    async (runWrites) => {
      try {
        return { isSaved: true, value: await database.runTransaction(runWrites) };
      } catch (error) {
        reporting.reportError(error, 'Database write');
        showToast({ message: describeWriteError(error), isError: true });
        return { isSaved: false };
      }
    },
    [database, reporting],
  );
}
