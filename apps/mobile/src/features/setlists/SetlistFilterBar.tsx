import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { BandFilterChips } from '@/features/band/BandFilterChips';
import { setBandFilter, useBandFilter } from '@/features/band/bandFilterStore';
import { useBands } from '@/features/band/useBands';

export function SetlistFilterBar(): ReactNode {
  const isUnfiltered = useBandFilter('setlists') === null;
  if (useBands().length === 0) return null;
  return (
    <ChipBar>
      <Chip label="All" isSelected={isUnfiltered} onPress={() => setBandFilter('setlists', null)} />
      <BandFilterChips list="setlists" />
    </ChipBar>
  );
}
