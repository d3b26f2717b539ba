import { useState } from 'react';

import type { Band, Song } from '@/db/schema';
import { useShareSongs } from '@/features/band/sharing/useShareSongs';

interface ShareAttempt {
  isPending: boolean;
  /** Differs from the song's own id if the band got a copy. `null` until it has succeeded. */
  bandSongId: string | null;
}

interface SongSharing {
  attemptBySongId: Record<string, ShareAttempt>;
  /** Returns `null` for a song that the band cannot read. */
  findBandSongId: (song: Song) => string | null;
  shareSong: (band: Band, song: Song) => Promise<void>;
}

/** Remembers the results, because Play Mode keeps the current song as it was when it came up. */
export function useSongSharing(bandId: string): SongSharing {
  const shareSongs = useShareSongs();
  const [attemptBySongId, setAttemptBySongId] = useState<SongSharing['attemptBySongId']>({});

  async function shareSong(band: Band, song: Song): Promise<void> {
    const setAttempt = (attempt: ShareAttempt): void =>
      setAttemptBySongId((attempts) => ({ ...attempts, [song.id]: attempt }));
    setAttempt({ isPending: true, bandSongId: null });
    const bandSongIds = await shareSongs(band, [song.id]);
    setAttempt({ isPending: false, bandSongId: bandSongIds?.[0] ?? null });
  }

  function findBandSongId({ id, libraryId }: Song): string | null {
    return libraryId === bandId ? id : (attemptBySongId[id]?.bandSongId ?? null);
  }

  return { attemptBySongId, findBandSongId, shareSong };
}
