import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { useDialogs } from '@/components/sheets/DialogProvider';
import type { MenuItem } from '@/components/sheets/MenuSheet';
import type { Song } from '@/db/schema';
import { useDeleteSongs } from '@/features/library/useDeleteSongs';
import { useAddToSetlist } from '@/features/setlists/useAddToSetlist';

interface SongMenuButtonProps {
  song: Song;
  onDeleted?: () => void;
}

export function SongMenuButton({ song, onDeleted }: SongMenuButtonProps): ReactNode {
  const { showMenu } = useDialogs();
  const addToSetlist = useAddToSetlist();
  const deleteSongs = useDeleteSongs();

  async function deleteSong(): Promise<void> {
    if (await deleteSongs([song])) onDeleted?.();
  }

  const items: MenuItem[] = [
    { label: 'Add to setlist', icon: ListPlus, onPress: () => addToSetlist([song.id]) },
    {
      label: 'History',
      icon: RotateCcwClock,
      onPress: () => router.push(`/songs/${song.id}/history`),
    },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteSong },
  ];
  return (
    <IconButton
      icon={Ellipsis}
      label="More"
      onPress={() => showMenu({ title: song.title, items })}
    />
  );
}
