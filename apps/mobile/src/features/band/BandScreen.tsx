import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TitleHeader } from '@/components/TitleHeader';

export function BandScreen(): ReactNode {
  return (
    <Screen>
      <TitleHeader title="Band" />
    </Screen>
  );
}
