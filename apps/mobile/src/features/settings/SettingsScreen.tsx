import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TitleHeader } from '@/components/TitleHeader';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TitleHeader title="Settings" />
    </Screen>
  );
}
