import { useSession } from '@/features/auth/SessionProvider';
import { useRequiredContext } from '@/useRequiredContext';

import { DataRemovalContext } from './deviceData';

export function useSignOut(): (options: { shouldRemoveData: boolean }) => Promise<void> {
  const signOut = useSession((state) => state.signOut);
  const scheduleDataRemoval = useRequiredContext(DataRemovalContext, 'DatabaseProvider');
  return ({ shouldRemoveData }) => {
    if (shouldRemoveData) scheduleDataRemoval();
    return signOut();
  };
}
