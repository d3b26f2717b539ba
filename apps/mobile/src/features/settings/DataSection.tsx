import type { ReactNode } from 'react';

import { ListSection } from '@/components/ListSection';
import { ExportAllRow } from '@/features/backup/ExportAllRow';

export function DataSection(): ReactNode {
  return (
    <ListSection label="Your data">
      <ExportAllRow />
    </ListSection>
  );
}
