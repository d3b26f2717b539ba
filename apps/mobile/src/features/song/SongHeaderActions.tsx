import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import type { Song } from '@/db/schema';

interface SongHeaderActionsProps {
  song: Song;
  /** The setlist entry through which the song was opened. */
  entryId?: string;
}

export const SongHeaderActions = memo(function SongHeaderActions({
  song,
}: SongHeaderActionsProps): ReactNode {
  return (
    <IconButton
      icon={SquarePen}
      label="Edit song"
      onPress={() => router.push(`/songs/${song.id}/edit`)}
    />
  );
});
