import { type Settings, updateSettings } from '@/db/repositories/settings';
import { useOptimisticWrite } from '@/db/useOptimisticWrite';

/** Returns a function that applies changed settings at once and saves them in the background. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const writeOptimistically = useOptimisticWrite<Settings>(['settings']);
  return (changes) =>
    void writeOptimistically(
      (cached) => ({ ...cached, ...changes }),
      (transaction) => updateSettings(transaction, changes),
    );
}
