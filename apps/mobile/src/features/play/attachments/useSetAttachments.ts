import { keepPreviousData } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { useState } from 'react';

import type { Attachment } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';
import { buildAttachmentsQuery } from '@/features/attachments/attachmentQueries';

interface SetAttachments {
  isLoading: boolean;
  getAttachments: (songId: string) => Attachment[];
}

/**
 * Loads the attachments of a set. The current song keeps those that it came up with, so that a
 * synced deletion does not take its pages away. Their download state stays live.
 */
export function useSetAttachments(currentSongId: string, setSongIds: string[]): SetAttachments {
  const {
    data = [],
    isPending,
    isPlaceholderData,
  } = useLiveQuery({
    ...buildAttachmentsQuery(uniq([currentSongId, ...setSongIds]).sort()),
    placeholderData: keepPreviousData,
  });
  const isLoading = isPending || isPlaceholderData;
  const listLive = (songId: string): Attachment[] => data.filter((row) => row.songId === songId);

  const [snapshot, setSnapshot] = useState<{ songId: string; rows: Attachment[] } | null>(null);
  if (!isLoading && snapshot?.songId !== currentSongId) {
    setSnapshot({ songId: currentSongId, rows: listLive(currentSongId) });
  }

  function getAttachments(songId: string): Attachment[] {
    if (snapshot?.songId !== songId || snapshot.rows.length === 0) return listLive(songId);
    return snapshot.rows.map((row) => data.find(({ id }) => id === row.id) ?? row);
  }
  return { isLoading, getAttachments };
}
