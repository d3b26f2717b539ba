import { isSameSong, type SongReference } from '@standlight/core';
import { useState } from 'react';

import { useLiveQuery } from '@/db/useLiveQuery';
import { buildReaderStateQuery, buildSongQuery } from '@/features/song/songQueries';

import type { PlayItem } from './playItems';

interface PlayItems {
  /** `null` while a song from outside the set loads, or if it cannot be read. */
  currentItem: PlayItem | null;
  entries: PlayItem[];
  isLoading: boolean;
}

interface Snapshot {
  item: PlayItem;
  /** -1 for a song from outside the set. */
  entryIndex: number;
}

/**
 * Returns the set with the current song as it was when it came up, so that a synced edit or removal
 * does not reflow it. Its key override and the reader's preferences stay live.
 */
export function usePlayItems(liveEntries: PlayItem[], current: SongReference): PlayItems {
  const { songId, entryId } = current;
  const entryIndex = liveEntries.findIndex((entry) => isSameSong(entry, current));
  const songQuery = useLiveQuery({ ...buildSongQuery(songId), enabled: entryIndex === -1 });
  const stateQuery = useLiveQuery(buildReaderStateQuery(songId, entryId));
  const { data: song } = songQuery;
  const readerState = stateQuery.data ?? liveEntries[entryIndex]?.readerState;
  const liveItem =
    liveEntries[entryIndex] ??
    (song && readerState ? { songId, entryId, song, readerState, note: null } : null);

  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  if (!snapshot || !isSameSong(snapshot.item, current)) {
    if (liveItem) setSnapshot({ item: liveItem, entryIndex });
    const isLoading = !liveItem && (songQuery.isPending || stateQuery.isPending);
    return { currentItem: liveItem, entries: liveEntries, isLoading };
  }

  const { preference, entry } = readerState ?? snapshot.item.readerState;
  const currentItem = {
    ...snapshot.item,
    readerState: { preference, entry: entry ?? snapshot.item.readerState.entry },
  };
  const entries = [...liveEntries];
  if (entryIndex !== -1) entries[entryIndex] = currentItem;
  else if (snapshot.entryIndex !== -1) entries.splice(snapshot.entryIndex, 0, currentItem);
  return { currentItem, entries, isLoading: false };
}
