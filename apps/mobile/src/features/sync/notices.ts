import { type Href } from 'expo-router';

import { listSyncNotices } from '@/db/repositories/syncNotices';
import { type SyncNotice, syncNotices } from '@/db/schema';
import type { LiveQuery } from '@/db/useLiveQuery';

interface NoticeDisplay {
  message: string;
  link?: { label: string; href: Href };
}

/** Keeps a long title from pushing the explanation out of a toast. */
const MAX_NAME_CHARACTERS = 28;

export const SYNC_NOTICES_QUERY: LiveQuery<SyncNotice[]> = {
  queryKey: ['syncNotices'],
  tables: [syncNotices],
  readData: listSyncNotices,
};

export function describeNotice({ kind, entityId, entityName }: SyncNotice): NoticeDisplay {
  const name = entityName === null ? 'a setting' : `“${truncateName(entityName)}”`;
  const undone = `Your change to ${name} was undone.`;
  switch (kind) {
    case 'lost_edit':
      return {
        message: `A newer edit replaced yours in ${name}. Your version is in its history.`,
        link: { label: 'View history', href: `/songs/${entityId}/history` },
      };
    case 'personal_copy':
      return {
        message: `Couldn't change the original, so your edit is saved as your own song, ${name}.`,
        link: { label: 'Open copy', href: `/songs/${entityId}` },
      };
    case 'device_only':
      return { message: `Couldn't sync ${name}. It's saved on this device only.` };
    case 'band_lost':
      return {
        message: `You're no longer in ${name}. Any songs you added are still in your Library.`,
      };
    case 'forbidden':
      return { message: `${undone} You don't have permission to make it.` };
    case 'not_found':
      return { message: `${undone} It needs something that was removed elsewhere.` };
    case 'invalid':
      return { message: `${undone} Check what you entered and try again.` };
    case 'folder_cycle':
      return { message: `${undone} Your folders were rearranged on another device.` };
  }
}

function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_NAME_CHARACTERS) return name;
  return `${characters.slice(0, MAX_NAME_CHARACTERS).join('').trimEnd()}…`;
}
