import { isSameSong, type SongPages, type SongReference } from '@standlight/core';

import type { PlayItem } from '@/features/play/playItems';
import { usePlayStore } from '@/features/play/playStore';

/** Returns `null` unless the mounted player has `song`, as it has every song of its set. */
export function findLoadedSong(song: SongReference): (SongPages & { item: PlayItem }) | null {
  const { pageSource } = usePlayStore.getState();
  const item = pageSource?.getItem(song);
  if (!pageSource || !item || !isSameSong(item, song)) return null;
  return {
    item,
    pages: pageSource.getPages(song),
    lineCount: pageSource.getLineCount(song),
    isAttachment: pageSource.isAttachmentShown(song),
  };
}
