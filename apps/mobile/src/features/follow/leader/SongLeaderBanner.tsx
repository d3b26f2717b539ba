import { SONG_START } from '@standlight/core';
import type { ReactNode } from 'react';

import { useLiveQuery } from '@/db/useLiveQuery';
import { buildReaderStateQuery, buildSongQuery } from '@/features/song/songQueries';

import { LeaderBanner } from './LeaderBanner';
import type { ScreenContent } from './useBroadcast';

interface SongLeaderBannerProps {
  bandId: string;
  songId: string;
  entryId?: string;
}

/** In Song View the band follows the song and its key. Only Play Mode sends a line. */
export function SongLeaderBanner({ bandId, songId, entryId }: SongLeaderBannerProps): ReactNode {
  const song = useLiveQuery(buildSongQuery(songId)).data ?? null;
  const readerState = useLiveQuery(buildReaderStateQuery(songId, entryId)).data;

  function readContent(): ScreenContent | null {
    if (!song || !readerState) return null;
    const { entry } = readerState;
    return { song, entry, setlistId: entry?.setlistId ?? null, position: SONG_START };
  }

  return <LeaderBanner bandId={bandId} song={song} source={{ readContent }} />;
}
