import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TitleHeader } from '@/components/TitleHeader';

export function LibraryScreen(): ReactNode {
  return (
    <Screen>
      <TitleHeader title="Library" />
    </Screen>
  );
}
