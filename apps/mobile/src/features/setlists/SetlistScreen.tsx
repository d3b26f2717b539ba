import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useWidthClass } from '@/theme';

import { SetlistDetail } from './SetlistDetail';
import { SetlistSplitView } from './SetlistSplitView';

export function SetlistScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isExpanded = useWidthClass() === 'expanded';
  return <Screen>{isExpanded ? <SetlistSplitView /> : <SetlistDetail setlistId={id} />}</Screen>;
}
