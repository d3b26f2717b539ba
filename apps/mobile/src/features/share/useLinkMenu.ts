import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';

import { useDialogs } from '@/components/sheets/DialogProvider';
import type { MenuItem } from '@/components/sheets/MenuSheet';

import { useLinkActions } from './useLinkActions';
import { type ShareLink, useRevokeLink } from './useShareLinks';

/** Returns a function that builds the actions of an existing link. */
export function useLinkMenu(): (link: ShareLink) => MenuItem[] {
  const { confirmAction } = useDialogs();
  const { sendLink, copyLink } = useLinkActions();
  const { mutate: revokeLink } = useRevokeLink();

  async function confirmRevocation(linkId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Revoke this link?',
      message: 'It stops working for everyone who has it. You can make a new one at any time.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) revokeLink(linkId);
  }

  return ({ id, url, title }) => {
    const revokeItem: MenuItem = {
      icon: Unlink,
      label: 'Revoke link',
      isDestructive: true,
      onPress: () => confirmRevocation(id),
    };
    if (title === null) return [revokeItem];
    return [
      {
        icon: Link,
        label: 'Send link',
        description: 'Anyone who has it can read the latest version',
        onPress: () => sendLink({ url, title }),
      },
      { icon: Copy, label: 'Copy link', onPress: () => copyLink(url) },
      revokeItem,
    ];
  };
}
