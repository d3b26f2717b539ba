import { formatSongCount, TRASH_RETENTION_DAYS } from '@standlight/core';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { deleteEntities, restoreEntities } from '@/db/entityWrites';
import { listAffectedSetlistNames } from '@/db/repositories/trash';
import type { Song } from '@/db/schema';
import { useUndoableWrite } from '@/db/useUndoableWrite';
import { useWrite } from '@/db/useWrite';

type SongReference = Pick<Song, 'id' | 'title'>;

/** Returns the quoted title of a single song, or else the number of songs. */
export function describeSongs(songs: SongReference[]): string {
  const [firstSong] = songs;
  return firstSong && songs.length === 1 ? `“${firstSong.title}”` : formatSongCount(songs.length);
}

/** Returns a function that asks, moves songs to Trash, and resolves to whether it moved them. */
export function useDeleteSongs(): (songs: SongReference[]) => Promise<boolean> {
  const { confirmAction } = useDialogs();
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();

  return async (songs) => {
    const ids = songs.map(({ id }) => id);
    const setlistNames = await runWrite((transaction) =>
      listAffectedSetlistNames(transaction, ids),
    );
    if (!setlistNames.isSaved) return false;
    const isConfirmed = await confirmAction({
      title: `Delete ${describeSongs(songs)}?`,
      message: describeDeletion(songs.length, setlistNames.value),
      confirmLabel: 'Move to Trash',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    return runUndoableWrite({
      message: `Moved ${describeSongs(songs)} to Trash`,
      applyChange: (transaction) => deleteEntities(transaction, 'song', ids),
      revertChange: (transaction) => restoreEntities(transaction, 'song', ids),
    });
  };
}

function describeDeletion(songCount: number, setlistNames: string[]): string {
  const pronoun = songCount === 1 ? 'it' : 'them';
  const retention = `You can restore ${pronoun} from Trash for ${TRASH_RETENTION_DAYS} days`;
  if (setlistNames.length === 0) return `${retention}.`;
  const noun = setlistNames.length === 1 ? 'setlist' : 'setlists';
  const names = setlistNames.map((name) => `“${name}”`).join(', ');
  return `This also takes ${pronoun} out of the ${noun} ${names}. ${retention}, ${noun} included.`;
}
