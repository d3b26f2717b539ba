import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { SongLeaderBanner } from '@/features/follow/leader/SongLeaderBanner';
import { useLedBandId } from '@/features/follow/leader/useLedBandId';

import { SongView } from './SongView';

export function SongScreen(): ReactNode {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId?: string }>();
  const ledBandId = useLedBandId();
  return (
    <Screen>
      {ledBandId !== null && <SongLeaderBanner bandId={ledBandId} songId={id} entryId={entryId} />}
      <SongView songId={id} entryId={entryId} />
    </Screen>
  );
}
