import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Sheet } from '@/components/sheets/Sheet';
import { usePermissions } from '@/features/band/usePermissions';

import { SetlistFormSheet } from './SetlistFormSheet';
import { SetlistList } from './SetlistList';
import { useSetlists } from './setlistQueries';
import type { SetlistTarget } from './useAppendSongs';

interface SetlistChooserSheetProps {
  caption: string;
  onResult: (target: SetlistTarget | null) => void;
}

export function SetlistChooserSheet({ caption, onResult }: SetlistChooserSheetProps): ReactNode {
  const query = useSetlists();
  const { canEditSetlist } = usePermissions();
  const [isCreating, setIsCreating] = useState(false);
  if (query.isPending) return null;
  if (isCreating || query.data?.filter(canEditSetlist).length === 0)
    return <SetlistFormSheet onResult={onResult} />;

  return (
    <Sheet
      title="Add to setlist"
      caption={caption}
      layout="fill"
      footer={<Button icon={Plus} label="New setlist" onPress={() => setIsCreating(true)} />}
      onClose={() => onResult(null)}
    >
      <QueryBoundary query={query} errorTitle="Couldn't load your setlists">
        {(setlists) => (
          <SetlistList setlists={setlists.filter(canEditSetlist)} onPress={onResult} />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
