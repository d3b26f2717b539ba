import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';

import { useDialogs } from '@/components/sheets/DialogProvider';
import type { MenuItem } from '@/components/sheets/MenuSheet';
import type { Band } from '@/db/schema';
import { useAccount } from '@/features/auth/AccountContext';
import { SYNC_REQUEST_TIMEOUT_MS } from '@/sync/syncContext';

import { BandNameSheet } from './BandNameSheet';
import { useConfirmedRequest } from './useConfirmedRequest';

export function useBandMenu(band: Band): MenuItem[] {
  const { showDialog } = useDialogs();
  const confirmRequest = useConfirmedRequest();
  const options = {
    path: { band_id: band.id, user_id: useAccount().id },
    timeoutMs: SYNC_REQUEST_TIMEOUT_MS,
  };

  const renameBand = (): Promise<void> =>
    showDialog((onResult) => <BandNameSheet band={band} onClose={onResult} />);

  const replaceInviteCode = (): Promise<unknown> =>
    confirmRequest({
      title: 'Replace the invite code?',
      message: 'The old code, link and QR code stop working. Everyone in the band stays.',
      confirmLabel: 'Replace code',
      sendRequest: (api) => api.post('/bands/{band_id}/invite-code', options),
    });

  const leaveBand = (): Promise<unknown> =>
    confirmRequest({
      title: `Leave “${band.name}”?`,
      message:
        "You keep a copy of the songs you added. The band's other songs and its setlists leave your library.",
      confirmLabel: 'Leave',
      isDestructive: true,
      sendRequest: (api) => api.delete('/bands/{band_id}/members/{user_id}', options),
    });

  const deleteBand = (): Promise<unknown> =>
    confirmRequest({
      title: `Delete “${band.name}”?`,
      message: describeDeletion(band),
      confirmLabel: 'Delete for everyone',
      isDestructive: true,
      sendRequest: (api) => api.delete('/bands/{band_id}', options),
    });

  if (band.role === 'member') {
    return [{ label: 'Leave band', icon: LogOut, isDestructive: true, onPress: leaveBand }];
  }
  return [
    { label: 'Rename', icon: Pencil, onPress: renameBand },
    { label: 'Replace invite code', icon: RefreshCw, onPress: replaceInviteCode },
    { label: 'Delete band', icon: Trash, isDestructive: true, onPress: deleteBand },
  ];
}

function describeDeletion({ members }: Band): string {
  const effect = "Everyone keeps the songs they added. The band's setlists are deleted for good.";
  return members.length === 1
    ? effect
    : `${effect} To leave instead, tap a member and make them the leader first.`;
}
