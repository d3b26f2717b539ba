import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { TitleHeader } from '@/components/TitleHeader';
import { SyncStatusButton } from '@/features/sync/SyncStatusButton';

import { buildAddSongActions } from './addSongActions';
import { useSongOrder } from './useSongOrder';

export const LibraryHeader = memo(function LibraryHeader({
  folderId,
}: {
  folderId?: string;
}): ReactNode {
  const { showMenu } = useDialogs();
  const { showOrderMenu } = useSongOrder();
  return (
    <TitleHeader title="Library">
      <SyncStatusButton />
      <IconButton
        icon={ArrowDownUp}
        label="Sort songs"
        color="textSecondary"
        onPress={showOrderMenu}
      />
      <IconButton
        icon={Plus}
        label="Add a song"
        variant="primary"
        onPress={() => showMenu({ title: 'Add a song', items: buildAddSongActions(folderId) })}
      />
    </TitleHeader>
  );
});
