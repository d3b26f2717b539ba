import type { LeaderPosition } from '@standlight/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { ReaderEntry } from '@/db/repositories/preferences';
import type { Song } from '@/db/schema';
import { useSetlists } from '@/features/setlists/setlistQueries';

import { EMPTY_VIEW, HEARTBEAT_INTERVAL_MS, type LeaderView } from '../followClient';
import { useFollowClient, useFollowState } from '../FollowContext';

/** What the leader has on screen, including what is not shared with the band. */
export interface ScreenContent {
  song: Song;
  entry: ReaderEntry | null;
  setlistId: string | null;
  position: LeaderPosition;
}

export interface ContentSource {
  /** Returns `null` while the song loads. */
  readContent: () => ScreenContent | null;
  /** Reports changes before they render, so that followers do not wait for the leader's paint. */
  subscribeToChanges?: (listener: () => void) => () => void;
}

/** Sends the shared part of `source` to the band while this device leads and the screen is focused. */
export function useBroadcast(
  bandId: string,
  { readContent, subscribeToChanges }: ContentSource,
  findBandSongId: (song: Song) => string | null,
): void {
  const client = useFollowClient();
  const isLeading = useFollowState((state) => state.ledSession?.bandId === bandId);
  const { data: setlists, isPending } = useSetlists();
  const isActive = useIsFocused() && isLeading && !isPending;

  function readView(): LeaderView | null {
    const content = isActive ? readContent() : null;
    if (!content) return null;
    const { song, entry, setlistId, position } = content;
    const songId = findBandSongId(song);
    if (!songId) return EMPTY_VIEW;
    const view = { ...EMPTY_VIEW, ...position, songId, keyOverride: entry?.keyOverride ?? null };
    const isBandSetlist = setlists?.some(
      ({ id, libraryId }) => id === setlistId && libraryId === bandId,
    );
    return isBandSetlist ? { ...view, setlistId, entryId: entry?.id ?? null } : view;
  }

  const sendChange = useEffectEvent(() => {
    const view = readView();
    if (view) client.sendViewIfChanged(view);
  });
  const sendHeartbeat = useEffectEvent(() => {
    const view = readView();
    if (view) client.sendView(view);
  });

  useEffect(() => {
    if (!isActive) return;
    sendHeartbeat();
    const timer = setInterval(() => sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);
  useEffect(() => subscribeToChanges?.(() => sendChange()), [subscribeToChanges]);
  useEffect(() => sendChange());
}
