import type { ReactNode } from 'react';

import type { Band, Song } from '@/db/schema';
import { useAccount } from '@/features/auth/AccountContext';

import { useBands } from '../useBands';
import { usePermissions } from '../usePermissions';
import { type SharingAction, SharingSheet } from './SharingSheet';
import { requestSongSharing } from './useShareSongs';

export function SongSharingSheet({
  song,
  onClose,
}: {
  song: Song;
  onClose: () => void;
}): ReactNode {
  const account = useAccount();

  function buildUnshareAction(band: Band): SharingAction {
    const creator = band.members.find((member) => member.userId === song.createdBy);
    const destination =
      creator && creator.userId !== account.id
        ? `${creator.displayName}, who added it`
        : 'your own library';
    return {
      confirmation: {
        title: 'Stop sharing this song?',
        message: `It leaves “${band.name}” and goes back to ${destination}. If a band setlist uses it, the band keeps a copy.`,
        confirmLabel: 'Stop sharing',
        isDestructive: true,
      },
      sendRequest: (api) =>
        api.delete('/bands/{band_id}/songs/{song_id}', {
          path: { band_id: band.id, song_id: song.id },
        }),
    };
  }

  return (
    <SharingSheet
      libraryId={song.libraryId}
      bands={useBands()}
      message="Everyone in the band can read and edit a shared song and its files. Your key, capo and marks stay yours."
      canUnshare={usePermissions().canRemoveSong(song)}
      buildShareAction={(band) => ({
        sendRequest: (api) => requestSongSharing(api, band, [song.id]),
      })}
      buildUnshareAction={buildUnshareAction}
      onClose={onClose}
    />
  );
}
