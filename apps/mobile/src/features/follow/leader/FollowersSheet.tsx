import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import type { Band } from '@/db/schema';

import { useFollowerIds } from '../FollowContext';

const FOLLOWING_ROW = { icon: CircleCheck, iconColor: 'success', value: 'Following' } as const;
const ABSENT_ROW = { icon: CircleDashed, value: 'Not following' };

export function FollowersSheet({ band, onClose }: { band: Band; onClose: () => void }): ReactNode {
  const followerIds = useFollowerIds(band.id);
  const members = band.members.filter(
    ({ role, userId }) => role === 'member' || followerIds.includes(userId),
  );
  return (
    <Sheet title="Who is following" caption={band.name} layout="rows" onClose={onClose}>
      {members.length === 0 && (
        <ListRow label="No members yet" description="Invite them from the Band tab." />
      )}
      {members.map(({ userId, displayName }) => (
        <ListRow
          key={userId}
          label={displayName}
          {...(followerIds.includes(userId) ? FOLLOWING_ROW : ABSENT_ROW)}
        />
      ))}
    </Sheet>
  );
}
