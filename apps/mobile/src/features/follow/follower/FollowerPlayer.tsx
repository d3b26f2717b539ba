import { isSameSong, type PlayPosition } from '@standlight/core';
import { type ReactNode, useMemo } from 'react';

import { LoadingState } from '@/components/LoadingState';
import type { ReaderEntry } from '@/db/repositories/preferences';
import { NothingToPlay } from '@/features/play/NothingToPlay';
import { Player } from '@/features/play/Player';
import { listPlayItems, type PlayItem } from '@/features/play/playItems';
import { usePlayStore } from '@/features/play/playStore';
import { usePlayItems } from '@/features/play/usePlayItems';
import { useSetlist } from '@/features/setlists/setlistQueries';

import { type LeaderSongView, useFollowerStore } from './followerStore';

/** Carries the key of a setlist that is not shared with the band, or has not synced yet. */
const UNSTORED_ENTRY: ReaderEntry = {
  id: '',
  setlistId: '',
  setlistName: 'Follow Me',
  isEditable: false,
  isUnstored: true,
  keyOverride: null,
  note: null,
  capo: null,
};

/** Play Mode on the leader's setlist, all of which is loaded, so that a song change reads nothing. */
export function FollowerPlayer({ position }: { position: PlayPosition }): ReactNode {
  const setlist = useSetlist(usePlayStore((state) => state.setlistId) ?? '').data ?? null;
  const liveEntries = useMemo(() => listPlayItems(setlist), [setlist]);
  const { currentItem, entries, isLoading } = usePlayItems(liveEntries, position);
  const leaderView = useFollowerStore((state) => state.leaderView);
  const appliedView = useFollowerStore((state) => state.appliedView);
  if (!currentItem) return isLoading ? <LoadingState /> : <NothingToPlay reason="missingSong" />;

  const applyViews = (item: PlayItem): PlayItem =>
    leaderView && appliedView && isSameSong(item, leaderView)
      ? { ...applyLeaderKey(item, leaderView), leaderPosition: appliedView }
      : item;
  const followedEntries = entries.map(applyViews);
  return (
    <Player
      hasBanner
      position={position}
      currentItem={followedEntries[entries.indexOf(currentItem)] ?? applyViews(currentItem)}
      entries={followedEntries}
    />
  );
}

/** The update's key takes precedence over the stored entry's, which arrives later by sync. */
function applyLeaderKey(item: PlayItem, { keyOverride }: LeaderSongView): PlayItem {
  const { preference, entry } = item.readerState;
  if (keyOverride === (entry?.keyOverride ?? null)) return item;
  return {
    ...item,
    readerState: { preference, entry: { ...(entry ?? UNSTORED_ENTRY), keyOverride } },
  };
}
