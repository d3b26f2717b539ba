import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TitleHeader } from '@/components/TitleHeader';

export function SetlistsScreen(): ReactNode {
  return (
    <Screen>
      <TitleHeader title="Setlists" />
    </Screen>
  );
}
