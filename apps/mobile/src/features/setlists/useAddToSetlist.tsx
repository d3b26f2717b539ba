import { formatSongCount } from '@standlight/core';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { deleteEntities } from '@/db/entityWrites';
import { appendEntries } from '@/db/repositories/setlistEntries';
import { createSetlist } from '@/db/repositories/setlists';
import { useUndoableWrite } from '@/db/useUndoableWrite';

import { type SetlistChoice, SetlistChooserSheet } from './SetlistChooserSheet';

/** The returned function asks for a setlist, and resolves to true if `songIds` were added to it. */
export function useAddToSetlist(): (songIds: string[]) => Promise<boolean> {
  const { showDialog } = useDialogs();
  const runUndoableWrite = useUndoableWrite();

  return async (songIds) => {
    const songCountText = formatSongCount(songIds.length);
    const choice = await showDialog<SetlistChoice | null>((onResult) => (
      <SetlistChooserSheet caption={songCountText} onResult={onResult} />
    ));
    if (!choice) return false;

    const entries = songIds.map((songId) => ({ songId }));
    return runUndoableWrite({
      message: `Added ${songCountText} to “${choice.name}”`,
      applyChange: async (transaction) => {
        const setlistId = choice.id ?? (await createSetlist(transaction, choice));
        return appendEntries(transaction, setlistId, entries);
      },
      revertChange: (transaction, entryIds) =>
        deleteEntities(transaction, 'setlistEntry', entryIds),
    });
  };
}
