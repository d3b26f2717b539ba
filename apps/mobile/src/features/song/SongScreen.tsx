import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

import { SongView } from './SongView';

export function SongScreen(): ReactNode {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId?: string }>();
  return (
    <Screen>
      <SongView songId={id} entryId={entryId} />
    </Screen>
  );
}
