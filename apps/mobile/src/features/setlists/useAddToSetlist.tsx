import { formatSongCount } from '@standlight/core';

import { useDialogs } from '@/components/sheets/DialogProvider';

import { SetlistChooserSheet } from './SetlistChooserSheet';
import { type SetlistTarget, useAppendSongs } from './useAppendSongs';

/** The returned function asks for a setlist, and resolves to true if `songIds` were added to it. */
export function useAddToSetlist(): (songIds: string[]) => Promise<boolean> {
  const { showDialog } = useDialogs();
  const appendSongs = useAppendSongs();

  return async (songIds) => {
    const target = await showDialog<SetlistTarget | null>((onResult) => (
      <SetlistChooserSheet caption={formatSongCount(songIds.length)} onResult={onResult} />
    ));
    return target !== null && appendSongs(target, songIds);
  };
}
