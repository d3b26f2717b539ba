import { useEffect, useLayoutEffect } from 'react';

import { useLiveQuery } from '@/db/useLiveQuery';
import { useSetlist } from '@/features/setlists/setlistQueries';
import { buildReaderStateQuery, buildSongQuery } from '@/features/song/songQueries';
import { useSyncEngine } from '@/sync/SyncClientsContext';

import { findLoadedSong } from '../findLoadedSong';
import type { SessionUpdate } from '../followClient';
import { receiveLeaderView } from './followerStore';

/** Applies `update` once its song is loaded. Until then the previous song stays on screen. */
export function useLeaderSong(update: SessionUpdate | null): { isSongMissing: boolean } {
  const engine = useSyncEngine();
  const songId = update?.songId ?? '';
  const enabled = songId !== '';
  const song = useLiveQuery({ ...buildSongQuery(songId), enabled }).data;
  const readerState = useLiveQuery({
    ...buildReaderStateQuery(songId, update?.entryId),
    enabled,
  }).data;
  // Play Mode takes an entry's note from the setlist when the song comes up.
  const isSetlistPending = useSetlist(update?.setlistId ?? '').isPending;
  const isLoaded =
    Boolean(song && readerState && !isSetlistPending) ||
    (update !== null && findLoadedSong({ ...update, songId }) !== null);
  const isSongMissing = song === null && !isLoaded;

  useLayoutEffect(() => {
    if (update && isLoaded) receiveLeaderView({ ...update, songId });
  }, [update, songId, isLoaded]);
  useEffect(() => {
    if (isSongMissing) engine.requestSync();
  }, [engine, songId, isSongMissing]);
  return { isSongMissing };
}
