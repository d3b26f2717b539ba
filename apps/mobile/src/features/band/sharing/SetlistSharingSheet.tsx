import { canWriteSetlists } from '@standlight/core';
import type { ReactNode } from 'react';

import type { Band, Setlist } from '@/db/schema';
import { SYNC_REQUEST_TIMEOUT_MS } from '@/sync/syncContext';

import { useBands } from '../useBands';
import { usePermissions } from '../usePermissions';
import { type SharingAction, SharingSheet } from './SharingSheet';

interface SetlistSharingSheetProps {
  setlist: Setlist;
  onClose: () => void;
}

export function SetlistSharingSheet({ setlist, onClose }: SetlistSharingSheetProps): ReactNode {
  return (
    <SharingSheet
      libraryId={setlist.libraryId}
      bands={useBands().filter(
        ({ id, role }) => canWriteSetlists(role) || id === setlist.libraryId,
      )}
      message="Everyone in the band can play a shared setlist. Only the leader can change it."
      canUnshare={usePermissions().canEditSetlist(setlist)}
      buildShareAction={(band) => buildShareAction(setlist, band)}
      buildUnshareAction={(band) => buildUnshareAction(setlist, band)}
      onClose={onClose}
    />
  );
}

function buildShareAction(setlist: Setlist, band: Band): SharingAction {
  return {
    confirmation: {
      title: 'Share this setlist and its songs?',
      message: `Its songs are shared with “${band.name}” too, so everyone in the band can read and edit them.`,
      confirmLabel: 'Share setlist and songs',
    },
    sendRequest: (api) =>
      api.post('/bands/{band_id}/setlists', {
        path: { band_id: band.id },
        body: { setlistId: setlist.id },
        timeoutMs: SYNC_REQUEST_TIMEOUT_MS,
      }),
  };
}

function buildUnshareAction(setlist: Setlist, band: Band): SharingAction {
  return {
    confirmation: {
      title: 'Stop sharing this setlist?',
      message: `Only you will see it. Its songs stay shared with “${band.name}”.`,
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    },
    sendRequest: (api) =>
      api.delete('/bands/{band_id}/setlists/{setlist_id}', {
        path: { band_id: band.id, setlist_id: setlist.id },
      }),
  };
}
