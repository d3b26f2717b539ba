import { type ReactNode, useState } from 'react';

import type { Band, Song } from '@/db/schema';
import { useBand } from '@/features/band/useBands';
import { useServices } from '@/services/ServicesContext';

import { FollowBanner, type FollowBannerProps } from '../FollowBanner';
import { useFollowClient, useFollowerIds, useFollowState, useIsConnected } from '../FollowContext';
import { FollowersSheet } from './FollowersSheet';
import { type ContentSource, useBroadcast } from './useBroadcast';
import { useSongSharing } from './useSongSharing';

interface LeaderBannerProps {
  bandId: string;
  song: Song | null;
  source: ContentSource;
}

/** Sends the leader's screen to the band, and shows the state of the session. */
export function LeaderBanner({ bandId, song, source }: LeaderBannerProps): ReactNode {
  const client = useFollowClient();
  const { createId } = useServices();
  const band = useBand(bandId);
  const ledSession = useFollowState((state) => state.ledSession);
  const followerCount = useFollowerIds(bandId).length;
  const isConnected = useIsConnected();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { attemptBySongId, findBandSongId, shareSong } = useSongSharing(bandId);
  useBroadcast(bandId, source, findBandSongId);

  function describeEnd(): FollowBannerProps {
    const onPress = (): void => client.startSession({ bandId, sessionId: createId() });
    const action = band?.role === 'leader' ? { label: 'Restart', onPress } : undefined;
    return { text: 'Session ended', dotColor: 'textTertiary', action };
  }

  function describeUnsharedSong(band: Band, song: Song): FollowBannerProps {
    const attempt = attemptBySongId[song.id];
    const onPress = (): void => void shareSong(band, song);
    if (attempt?.isPending) return { text: 'Sharing this song…', dotColor: 'info' };
    return attempt
      ? { text: "Couldn't share this song", dotColor: 'error', action: { label: 'Retry', onPress } }
      : {
          text: "The band can't see this song",
          dotColor: 'info',
          action: { label: 'Share it', onPress },
        };
  }

  function describeSession(): FollowBannerProps {
    if (!ledSession) return describeEnd();
    const action = { label: 'End', onPress: () => client.endSession(ledSession) };
    if (!isConnected) return { text: 'Disconnected', dotColor: 'error', action };
    if (band && song && !findBandSongId(song)) return describeUnsharedSong(band, song);
    const text = `Leading · ${followerCount > 0 ? `${followerCount} following` : 'nobody following yet'}`;
    return { text, dotColor: 'success', action, onPressText: () => setIsSheetOpen(true) };
  }

  return (
    <>
      <FollowBanner {...describeSession()} />
      {band && isSheetOpen && <FollowersSheet band={band} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
