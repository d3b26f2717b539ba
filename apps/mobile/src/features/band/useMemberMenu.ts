import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';

import type { MenuItem } from '@/components/sheets/MenuSheet';
import type { Band, BandMember } from '@/db/schema';
import { SYNC_REQUEST_TIMEOUT_MS } from '@/sync/syncContext';

import { useConfirmedRequest } from './useConfirmedRequest';

/** What the leader can do with another member. */
export function useMemberMenu(band: Band, { userId, displayName }: BandMember): MenuItem[] {
  const confirmRequest = useConfirmedRequest();
  const path = { band_id: band.id, user_id: userId };

  const setLeader = (): Promise<unknown> =>
    confirmRequest({
      title: `Make ${displayName} the leader?`,
      message:
        'They take over the setlists, invites and Follow Me. You stay in the band as a member.',
      confirmLabel: 'Hand over',
      sendRequest: (api) => api.put('/bands/{band_id}/leader', { path, body: { userId } }),
    });

  const removeMember = (): Promise<unknown> =>
    confirmRequest({
      title: `Remove ${displayName}?`,
      message:
        "They lose the band's library and keep a copy of the songs they added. The invite code changes too, so they can't rejoin with it.",
      confirmLabel: 'Remove',
      isDestructive: true,
      sendRequest: (api) =>
        api.delete('/bands/{band_id}/members/{user_id}', {
          path,
          timeoutMs: SYNC_REQUEST_TIMEOUT_MS,
        }),
    });

  return [
    { label: 'Make leader', icon: Crown, onPress: setLeader },
    { label: 'Remove from band', icon: UserMinus, isDestructive: true, onPress: removeMember },
  ];
}
