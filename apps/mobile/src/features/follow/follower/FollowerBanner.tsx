import type { ReactNode } from 'react';

import { navigateBack } from '@/components/navigateBack';
import { useLiveQuery } from '@/db/useLiveQuery';
import { BANDS_QUERY } from '@/features/band/useBands';

import { FollowBanner, type FollowBannerProps } from '../FollowBanner';
import { useFollowState, useIsConnected } from '../FollowContext';
import { returnToLeader, useFollowerStore } from './followerStore';
import { useLeaderSong } from './useLeaderSong';

const LEAVE_ACTION = { label: 'Leave', onPress: navigateBack };
const RETURN_ACTION = { label: 'Back to leader', onPress: returnToLeader };

/** Applies the leader's updates, and shows the state of the session. */
export function FollowerBanner({ bandId }: { bandId: string }): ReactNode {
  const session = useFollowState((state) => state.sessionByBandId[bandId]);
  const hasLeftBand = useLiveQuery(BANDS_QUERY).data?.every((band) => band.id !== bandId);
  const isEnded = hasLeftBand || session?.state === 'ended';
  const isConnected = useIsConnected();
  const isLookingAhead = useFollowerStore((state) => state.isLookingAhead);
  const { isSongMissing } = useLeaderSong(session && !isEnded ? session.update : null);

  function describeSession(): FollowBannerProps {
    if (isEnded) return { text: 'Session ended', dotColor: 'textTertiary' };
    if (!isConnected) return { text: 'Disconnected', dotColor: 'error' };
    if (isSongMissing) return { text: "Getting the leader's song…", dotColor: 'info' };
    if (session?.update.songId === null)
      return { text: 'Waiting for a shared song', dotColor: 'info' };
    if (isLookingAhead) return { text: 'Looking ahead', dotColor: 'accent', action: RETURN_ACTION };
    if (session?.state !== 'live') return { text: 'Waiting for the leader', dotColor: 'info' };
    return { text: 'Following the leader', dotColor: 'success' };
  }

  return <FollowBanner action={LEAVE_ACTION} {...describeSession()} />;
}
