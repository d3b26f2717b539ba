import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDestructive'
> {
  isSelected?: boolean;
  /** Called after the menu has closed. */
  onPress: () => void;
}

export interface MenuOptions {
  title: string;
  items: MenuItem[];
}

export function MenuSheet({
  title,
  items,
  onClose,
}: MenuOptions & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {items.map(({ isSelected, onPress, ...rowProps }, index) => (
        <ListRow
          key={index}
          accessory={isSelected ? <SelectionMark /> : null}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}

function SelectionMark(): ReactNode {
  return (
    <View role="img" aria-label="Selected">
      <Icon icon={Check} color="accent" size={20} />
    </View>
  );
}
