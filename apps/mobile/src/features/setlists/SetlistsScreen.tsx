import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useWidthClass } from '@/theme';

import { openSetlist } from './setlistRoutes';
import { SetlistsPane } from './SetlistsPane';
import { SetlistSplitView } from './SetlistSplitView';

export function SetlistsScreen(): ReactNode {
  const isExpanded = useWidthClass() === 'expanded';
  return (
    <Screen>{isExpanded ? <SetlistSplitView /> : <SetlistsPane onOpen={openSetlist} />}</Screen>
  );
}
