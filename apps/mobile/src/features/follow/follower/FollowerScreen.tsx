import { useIsFocused, useLocalSearchParams } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useSnapshotQuery } from '@/db/useSnapshotQuery';
import { useBand } from '@/features/band/useBands';
import { closeSession, openSession, usePlayStore } from '@/features/play/playStore';
import { findSavedSession } from '@/features/play/savedSession';
import { StageEffects } from '@/features/play/StageEffects';

import { useFollowClient } from '../FollowContext';
import { FollowerBanner } from './FollowerBanner';
import { FollowerPlayer } from './FollowerPlayer';
import { startFollowing } from './followerStore';

export function FollowerScreen(): ReactNode {
  const { bandId = '' } = useLocalSearchParams<{ bandId?: string }>();
  const isFocused = useIsFocused();
  useFollowing(bandId);
  useRecoveredSession(bandId);
  return (
    <Screen>
      {isFocused && <StageEffects />}
      <FollowerBanner key={bandId} bandId={bandId} />
      <FollowedSong />
    </Screen>
  );
}

function FollowedSong(): ReactNode {
  const position = usePlayStore((state) => state.position);
  if (position) return <FollowerPlayer position={position} />;
  return (
    <EmptyState
      icon={Radio}
      title="No song yet"
      message="The leader's next song opens here, in your own key."
    />
  );
}

function useFollowing(bandId: string): void {
  const client = useFollowClient();
  const isMember = useBand(bandId) !== null;
  useLayoutEffect(() => {
    usePlayStore.setState({ followedBandId: bandId });
    const stopFollowing = startFollowing();
    return () => {
      stopFollowing();
      closeSession();
    };
  }, [bandId]);
  useEffect(() => {
    if (!isMember) return;
    client.setFollowedBand(bandId);
    return () => client.setFollowedBand(null);
  }, [client, bandId, isMember]);
}

/** Shows the last song again after the app was ended, which also works without a connection. */
function useRecoveredSession(bandId: string): void {
  const savedSession = useSnapshotQuery(['savedPlaySession'], findSavedSession).data;
  useEffect(() => {
    const hasSong = usePlayStore.getState().position !== null;
    if (!hasSong && savedSession?.followedBandId === bandId) openSession(savedSession);
  }, [savedSession, bandId]);
}
