import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';

import { type FilteredList, setBandFilter, useBandFilter } from './bandFilterStore';
import { useBands } from './useBands';

export function BandFilterChips({ list }: { list: FilteredList }): ReactNode {
  const selectedId = useBandFilter(list)?.id;
  return useBands().map(({ id, name }) => (
    <Chip
      key={id}
      icon={Users}
      label={name}
      accessibilityLabel={`Band: ${name}`}
      isSelected={id === selectedId}
      onPress={() => setBandFilter(list, id === selectedId ? null : id)}
    />
  ));
}
