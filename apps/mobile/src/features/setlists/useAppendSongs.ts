import { formatSongCount } from '@standlight/core';

import { deleteEntities } from '@/db/entityWrites';
import { appendEntries } from '@/db/repositories/setlistEntries';
import { createSetlist, type SetlistFields } from '@/db/repositories/setlists';
import { useUndoableWrite } from '@/db/useUndoableWrite';
import { useOfferSharing } from '@/features/band/sharing/useShareSongs';
import { useBands } from '@/features/band/useBands';

/** A target without an `id` describes a setlist to create. */
export type SetlistTarget = SetlistFields & { id?: string; libraryId?: string };

/** The returned function offers Undo, and resolves to true if `songIds` were added. */
export function useAppendSongs(): (target: SetlistTarget, songIds: string[]) => Promise<boolean> {
  const runUndoableWrite = useUndoableWrite();
  const bands = useBands();
  const offerSharing = useOfferSharing();

  return async (target, pickedIds) => {
    // A band's setlist can have only the band's songs.
    const band = bands.find(({ id }) => id === target.libraryId);
    const songIds = band ? await offerSharing(band, pickedIds) : pickedIds;
    if (!songIds) return false;
    return runUndoableWrite({
      message: `Added ${formatSongCount(songIds.length)} to “${target.name}”`,
      applyChange: async (transaction) => {
        const setlistId = target.id ?? (await createSetlist(transaction, target));
        const entries = songIds.map((songId) => ({ songId }));
        return appendEntries(transaction, setlistId, entries);
      },
      revertChange: (transaction, entryIds) =>
        deleteEntities(transaction, 'setlistEntry', entryIds),
    });
  };
}
