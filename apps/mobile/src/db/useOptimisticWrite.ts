import { type QueryKey, useQueryClient } from '@tanstack/react-query';

import type { Transaction } from './database';
import { useWrite } from './useWrite';

/** Resolves to whether the write was saved. */
export type RunOptimisticWrite<Data> = (
  updateData: (cached: Data) => Data,
  runWrites: (transaction: Transaction) => Promise<void>,
) => Promise<boolean>;

/**
 * Returns a function that updates the live queries under `queryKey` at once and then saves. If the
 * write fails, they are read again.
 */
export function useOptimisticWrite<Data>(queryKey: QueryKey): RunOptimisticWrite<Data> {
  const queryClient = useQueryClient();
  const runWrite = useWrite();
  return async (updateData, runWrites) => {
    // A read in progress predates this write. Later reads queue behind it on the connection.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueriesData<Data>({ queryKey }, (cached) => cached && updateData(cached));
    const { isSaved } = await runWrite(runWrites);
    if (!isSaved) await queryClient.invalidateQueries({ queryKey });
    return isSaved;
  };
}
