import { formatSongCount, TRASH_RETENTION_DAYS } from '@standlight/core';
import { compact, partition } from 'es-toolkit';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { deleteEntities, restoreEntities } from '@/db/entityWrites';
import { listAffectedSetlistNames } from '@/db/repositories/trash';
import type { Band, Song } from '@/db/schema';
import { useUndoableWrite } from '@/db/useUndoableWrite';
import { useWrite } from '@/db/useWrite';
import { useBands } from '@/features/band/useBands';
import { usePermissions } from '@/features/band/usePermissions';

type SongReference = Pick<Song, 'id' | 'title' | 'libraryId' | 'createdBy'>;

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
  const bands = useBands();
  const { canRemoveSong } = usePermissions();

  return async (selectedSongs) => {
    const [songs, keptSongs] = partition(selectedSongs, canRemoveSong);
    const ids = songs.map(({ id }) => id);
    const setlistNames = await runWrite((transaction) =>
      listAffectedSetlistNames(transaction, ids),
    );
    if (!setlistNames.isSaved) return false;
    const isConfirmed = await confirmAction({
      title: `Delete ${describeSongs(songs)}?`,
      message: compact([
        describeBandDeletion(songs, bands),
        describeDeletion(songs.length, setlistNames.value),
        keptSongs.length > 0 &&
          `${describeSongs(keptSongs)} will stay: you can delete only the band songs that you added.`,
      ]).join(' '),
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

function describeBandDeletion(songs: SongReference[], bands: Band[]): string | null {
  const names = bands
    .filter((band) => songs.some((song) => song.libraryId === band.id))
    .map((band) => `“${band.name}”`);
  return names.length > 0 ? `A band song is deleted for everyone in ${names.join(', ')}.` : null;
}

function describeDeletion(songCount: number, setlistNames: string[]): string {
  const pronoun = songCount === 1 ? 'it' : 'them';
  const retention = `You can restore ${pronoun} from Trash for ${TRASH_RETENTION_DAYS} days`;
  if (setlistNames.length === 0) return `${retention}.`;
  const noun = setlistNames.length === 1 ? 'setlist' : 'setlists';
  const names = setlistNames.map((name) => `“${name}”`).join(', ');
  return `This also takes ${pronoun} out of the ${noun} ${names}. ${retention}, ${noun} included.`;
}
