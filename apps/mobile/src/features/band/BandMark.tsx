import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { size } from '@/theme';

/** Marks the row of a band's song or setlist. */
export function BandMark(): ReactNode {
  return <Icon icon={Users} color="textTertiary" size={size.smallIcon} />;
}
