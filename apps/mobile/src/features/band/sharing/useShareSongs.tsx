import { formatSongCount } from '@standlight/core';
import { chunk, difference } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';

import type { ApiClient } from '@/api/client';
import { ListRow } from '@/components/ListRow';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { Sheet } from '@/components/sheets/Sheet';
import { showToast } from '@/components/toast/toastStore';
import { useDatabase } from '@/db/DatabaseContext';
import { listIdsInLibrary } from '@/db/repositories/syncedRows';
import type { Band } from '@/db/schema';
import { SYNC_REQUEST_TIMEOUT_MS } from '@/sync/syncContext';

import { describeBandError, useBandRequest } from '../useBandRequest';
import { useBands } from '../useBands';
import { useConfirmedRequest } from '../useConfirmedRequest';

/** Resolves to the ids that the songs have in the band, or to `null` if they were not shared. */
type ShareSongs = (band: Band, songIds: string[]) => Promise<string[] | null>;

const MAX_SONGS_PER_REQUEST = 500;

export async function requestSongSharing(
  api: ApiClient,
  band: Band,
  songIds: string[],
): Promise<string[]> {
  const sharedIds = [];
  for (const batch of chunk(songIds, MAX_SONGS_PER_REQUEST)) {
    const response = await api.post('/bands/{band_id}/songs', {
      path: { band_id: band.id },
      body: { songIds: batch },
      timeoutMs: SYNC_REQUEST_TIMEOUT_MS,
    });
    sharedIds.push(...response.songIds);
  }
  return sharedIds;
}

/** The returned function opens no sheet, and shows a failure in a toast. */
export function useShareSongs(): ShareSongs {
  const { mutateAsync } = useBandRequest<string[]>();
  return (band, songIds) =>
    mutateAsync((api) => requestSongSharing(api, band, songIds)).catch((error) => {
      showToast({ message: describeBandError(error), isError: true });
      return null;
    });
}

/** The returned function asks first, unless the band already has all of the songs. */
export function useOfferSharing(): ShareSongs {
  const database = useDatabase();
  const confirmRequest = useConfirmedRequest();
  return async (band, songIds) => {
    const unsharedIds = difference(songIds, await listIdsInLibrary(database, 'song', band.id));
    if (unsharedIds.length === 0) return songIds;
    const pronoun = unsharedIds.length === 1 ? 'it' : 'them';
    const outcome = await confirmRequest({
      title: `Share ${formatSongCount(unsharedIds.length)} with the band?`,
      message: `“${band.name}” doesn't have ${pronoun} yet. Everyone in the band will be able to read and edit ${pronoun}. Your key, capo and marks stay yours.`,
      confirmLabel: 'Share',
      sendRequest: (api) => requestSongSharing(api, band, songIds),
    });
    return outcome && outcome.result;
  };
}

/** The returned function asks for a band, and resolves to true if it has `songIds` afterwards. */
export function useShareWithChosenBand(): (songIds: string[]) => Promise<boolean> {
  const bands = useBands();
  const { showDialog } = useDialogs();
  const offerSharing = useOfferSharing();

  const chooseBand = (): Promise<Band | null> =>
    showDialog((onResult) => (
      <Sheet title="Share with" layout="rows" onClose={() => onResult(null)}>
        {bands.map((band) => (
          <ListRow key={band.id} icon={Users} label={band.name} onPress={() => onResult(band)} />
        ))}
      </Sheet>
    ));

  return async (songIds) => {
    const band = bands.length === 1 ? bands[0] : await chooseBand();
    if (!band || !(await offerSharing(band, songIds))) return false;
    showToast({ message: `Shared ${formatSongCount(songIds.length)} with “${band.name}”` });
    return true;
  };
}
