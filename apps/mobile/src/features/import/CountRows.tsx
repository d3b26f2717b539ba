import type { ImportCounts } from '@standlight/core/import';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';

interface CountRowsProps {
  counts: ImportCounts;
  totalCounts?: ImportCounts;
}

const ROWS = [
  { countName: 'songs', label: 'Songs', icon: Music },
  { countName: 'setlists', label: 'Setlists', icon: ListMusic },
  { countName: 'attachments', label: 'Files', icon: Paperclip },
] as const;

export function CountRows({ counts, totalCounts }: CountRowsProps): ReactNode {
  const renderCount = (countName: keyof ImportCounts): ReactNode => (
    <Text variant="mono" testID={`imported-${countName}`}>
      {counts[countName]}
      {totalCounts && (
        <Text variant="mono" color="textTertiary">{` of ${totalCounts[countName]}`}</Text>
      )}
    </Text>
  );
  return (
    <ListSection>
      {ROWS.map(({ countName, label, icon }) => (
        <ListRow key={countName} label={label} icon={icon} accessory={renderCount(countName)} />
      ))}
    </ListSection>
  );
}
