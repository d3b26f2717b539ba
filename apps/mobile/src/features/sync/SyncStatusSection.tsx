import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';

import { useSyncStatus } from './useSyncStatus';

export function SyncStatusSection(): ReactNode {
  const { title, description, icon, color, action } = useSyncStatus();
  return (
    <ListSection>
      <ListRow
        label={title}
        description={description}
        icon={icon}
        iconColor={color}
        accessory={action && <Button {...action} />}
      />
    </ListSection>
  );
}
