import { useLocalSearchParams } from 'expo-router';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';

import { describeRequestError } from '@/api/describeRequestError';
import { BackHeader } from '@/components/BackHeader';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import type { Song } from '@/db/schema';
import { SongBoundary } from '@/features/song/SongBoundary';

import { RevisionList } from './RevisionList';
import { useRevisions } from './useRevisions';

export function HistoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <BackHeader title="History" />
      <SongBoundary songId={id} fallbackHeader={null}>
        {({ song }) => <SongHistory song={song} />}
      </SongBoundary>
    </Screen>
  );
}

function SongHistory({ song }: { song: Song }): ReactNode {
  const { data: revisions, error, refetch } = useRevisions(song.id);

  if (revisions?.length) return <RevisionList song={song} revisions={revisions} />;
  if (error) {
    const message = describeRequestError(error, { not_found: "This song hasn't synced yet." });
    return <ErrorState title="Couldn't load the history" message={message} onRetry={refetch} />;
  }
  if (!revisions) return <LoadingState />;
  return (
    <EmptyState
      icon={RotateCcwClock}
      title="No earlier versions"
      message="Each time this chart changes, the version before it is kept here."
    >
      <Button label="Back to song" onPress={navigateBack} />
    </EmptyState>
  );
}
