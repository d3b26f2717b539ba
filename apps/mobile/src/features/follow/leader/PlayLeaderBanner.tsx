import { getLeaderPosition } from '@standlight/core';
import { memo, type ReactNode } from 'react';

import type { Song } from '@/db/schema';
import { usePlayStore } from '@/features/play/playStore';

import { findLoadedSong } from '../findLoadedSong';
import { LeaderBanner } from './LeaderBanner';
import type { ContentSource, ScreenContent } from './useBroadcast';

function readContent(): ScreenContent | null {
  const { position, setlistId, scrollStatus } = usePlayStore.getState();
  const loadedSong = position && findLoadedSong(position);
  if (!loadedSong) return null;
  const { song, readerState } = loadedSong.item;
  const leaderPosition = getLeaderPosition(loadedSong, position, scrollStatus !== 'off');
  return { song, entry: readerState.entry, setlistId, position: leaderPosition };
}

const PLAY_MODE_SOURCE: ContentSource = { readContent, subscribeToChanges: usePlayStore.subscribe };

export const PlayLeaderBanner = memo(function PlayLeaderBanner(props: {
  bandId: string;
  song: Song | null;
}): ReactNode {
  return <LeaderBanner {...props} source={PLAY_MODE_SOURCE} />;
});
