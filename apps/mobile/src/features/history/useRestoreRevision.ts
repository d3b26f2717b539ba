import { navigateBack } from '@/components/navigateBack';
import type { Transaction } from '@/db/database';
import { findSong, updateSong } from '@/db/repositories/songs';
import type { Song } from '@/db/schema';
import { useUndoableWrite } from '@/db/useUndoableWrite';

import type { Revision } from './useRevisions';

/** Returns a function that saves a revision as a new edit of `song`, and leaves History. */
export function useRestoreRevision(song: Song): (revision: Revision) => Promise<void> {
  const runUndoableWrite = useUndoableWrite();
  return async (revision) => {
    const isSaved = await runUndoableWrite({
      message: 'Earlier version restored',
      applyChange: (transaction) => replaceChart(transaction, song.id, revision),
      revertChange: (transaction) => replaceChart(transaction, song.id, song),
    });
    if (isSaved) navigateBack();
  };
}

async function replaceChart(
  transaction: Transaction,
  songId: string,
  { body, originalKey, notation }: Revision | Song,
): Promise<void> {
  const song = await findSong(transaction, songId);
  if (!song) throw new Error(`Cannot replace the chart of song ${songId}: it does not exist.`);
  await updateSong(transaction, song, { body, originalKey, notation });
}
