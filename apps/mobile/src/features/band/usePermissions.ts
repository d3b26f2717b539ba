import { canRemoveSong, canWriteSetlists, type LibraryRole } from '@standlight/core';

import type { Setlist, Song } from '@/db/schema';
import { useAccount } from '@/features/auth/AccountContext';

import { useBands } from './useBands';

interface Permissions {
  canEditSetlist: (setlist: Pick<Setlist, 'libraryId'>) => boolean;
  /** Covers deleting, restoring and unsharing. */
  canRemoveSong: (song: Pick<Song, 'libraryId' | 'createdBy'>) => boolean;
}

export function usePermissions(): Permissions {
  const account = useAccount();
  const bands = useBands();

  function getRole(libraryId: string): LibraryRole {
    if (libraryId === account.libraryId) return 'owner';
    return bands.find((band) => band.id === libraryId)?.role ?? 'member';
  }

  return {
    canEditSetlist: (setlist) => canWriteSetlists(getRole(setlist.libraryId)),
    canRemoveSong: (song) => canRemoveSong(getRole(song.libraryId), account.id, song.createdBy),
  };
}
