import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { useDialogs } from '@/components/sheets/DialogProvider';
import type { MenuItem } from '@/components/sheets/MenuSheet';
import type { Song } from '@/db/schema';
import { SongSharingSheet } from '@/features/band/sharing/SongSharingSheet';
import { useBands } from '@/features/band/useBands';
import { usePermissions } from '@/features/band/usePermissions';
import { useDeleteSongs } from '@/features/library/trash/useDeleteSongs';
import { useAddToSetlist } from '@/features/setlists/useAddToSetlist';

interface SongMenuButtonProps {
  song: Song;
  onDeleted?: () => void;
}

export function SongMenuButton({ song, onDeleted }: SongMenuButtonProps): ReactNode {
  const { showMenu } = useDialogs();
  const addToSetlist = useAddToSetlist();
  const deleteSongs = useDeleteSongs();
  const hasBands = useBands().length > 0;
  const canDelete = usePermissions().canRemoveSong(song);
  const [isSharingOpen, setIsSharingOpen] = useState(false);

  async function deleteSong(): Promise<void> {
    if (await deleteSongs([song])) onDeleted?.();
  }

  const items = compact<MenuItem | false>([
    { label: 'Add to setlist', icon: ListPlus, onPress: () => addToSetlist([song.id]) },
    hasBands && { label: 'Share with band', icon: Users, onPress: () => setIsSharingOpen(true) },
    {
      label: 'History',
      icon: RotateCcwClock,
      onPress: () => router.push(`/songs/${song.id}/history`),
    },
    canDelete && { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteSong },
  ]);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        onPress={() => showMenu({ title: song.title, items })}
      />
      {isSharingOpen && <SongSharingSheet song={song} onClose={() => setIsSharingOpen(false)} />}
    </>
  );
}
