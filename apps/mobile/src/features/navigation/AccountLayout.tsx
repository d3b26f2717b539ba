import type { ReactNode } from 'react';

import { SheetHost } from '@/components/sheets/SheetHost';
import { FileSyncProvider } from '@/features/attachments/FileSyncProvider';
import { AccountContext } from '@/features/auth/AccountContext';
import { ApiProvider } from '@/features/auth/ApiProvider';
import { useSession } from '@/features/auth/SessionProvider';
import { FollowProvider } from '@/features/follow/FollowProvider';
import { ImportProvider } from '@/features/import/ImportProvider';
import { PlayRecovery } from '@/features/play/PlayRecovery';
import { SettingsProvider } from '@/features/settings/SettingsProvider';
import { SyncProvider } from '@/features/sync/SyncProvider';
import { PdfHost } from '@/services/pdf/pdfTransport';

import { AccountNavigator } from './AccountNavigator';
import { DatabaseProvider } from './DatabaseProvider';
import { QueryProvider } from './QueryProvider';

/** Everything that belongs to one account. The key discards all of it when the account changes. */
export function AccountLayout(): ReactNode {
  const account = useSession((state) => state.session?.account);
  if (!account) return null;
  return (
    <AccountContext key={account.id} value={account}>
      <QueryProvider>
        <DatabaseProvider>
          <ApiProvider>
            <SettingsProvider>
              <SyncProvider>
                <FileSyncProvider>
                  <FollowProvider>
                    <SheetHost>
                      <ImportProvider>
                        <AccountNavigator />
                      </ImportProvider>
                      <PlayRecovery />
                      <PdfHost />
                    </SheetHost>
                  </FollowProvider>
                </FileSyncProvider>
              </SyncProvider>
            </SettingsProvider>
          </ApiProvider>
        </DatabaseProvider>
      </QueryProvider>
    </AccountContext>
  );
}
