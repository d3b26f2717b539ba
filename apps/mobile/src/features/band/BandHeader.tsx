import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { TitleHeader } from '@/components/TitleHeader';
import type { Band } from '@/db/schema';

import { useAddBandActions } from './useAddBandActions';
import { useBandMenu } from './useBandMenu';
import { useBands } from './useBands';
import { useSelectBand } from './useSelectedBand';

export function BandHeader({ band }: { band: Band }): ReactNode {
  const { showMenu } = useDialogs();
  const { createAction, joinAction } = useAddBandActions();
  const selectBand = useSelectBand();
  const menuItems = useBandMenu(band);
  const bandItems = useBands().map(({ id, name }) => ({
    label: name,
    icon: Users,
    isSelected: id === band.id,
    onPress: () => selectBand(id),
  }));

  return (
    <TitleHeader title={band.name} hasFormWidth>
      <IconButton
        icon={ChevronsUpDown}
        label="Switch band"
        color="textSecondary"
        onPress={() =>
          showMenu({ title: 'Your bands', items: [...bandItems, createAction, joinAction] })
        }
      />
      <IconButton
        icon={Ellipsis}
        label="Band options"
        onPress={() => showMenu({ title: band.name, items: menuItems })}
      />
    </TitleHeader>
  );
}
