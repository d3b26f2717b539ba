import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { size } from '@/theme';

/** Marks the row of a band's song or setlist. */
export function BandMark({ label }: { label: string }): ReactNode {
  return (
    <View role="img" aria-label={label}>
      <Icon icon={Users} color="textTertiary" size={size.smallIcon} />
    </View>
  );
}
