import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { Screen } from '@/components/Screen';
import { SongBoundary } from '@/features/song/SongBoundary';

import { AnnotationEditor } from './AnnotationEditor';

/** On iOS, a stroke from left to right would otherwise swipe back. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export function AnnotateScreen(): ReactNode {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId?: string }>();
  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SongBoundary songId={id} entryId={entryId} fallbackHeader={<BackHeader />}>
        {(reader) => <AnnotationEditor reading={reader} />}
      </SongBoundary>
    </Screen>
  );
}
