import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useAccount } from '@/features/auth/AccountContext';
import { ExportAllRow } from '@/features/backup/ExportAllRow';
import { ShareLinksRow } from '@/features/share/ShareLinksRow';

export function DataSection(): ReactNode {
  const { email } = useAccount();
  return (
    <ListSection label="Your data">
      <ShareLinksRow />
      <ExportAllRow />
      <ListRow
        icon={CircleUser}
        label="Account"
        value={email}
        onPress={() => router.push('/settings/account')}
      />
    </ListSection>
  );
}
