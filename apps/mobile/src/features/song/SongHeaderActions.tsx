import { router } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import type { Song } from '@/db/schema';
import { openAnnotateScreen } from '@/features/annotations/openAnnotateScreen';
import { ShareButton } from '@/features/share/ShareButton';

import { SongMenuButton } from './SongMenuButton';

interface SongHeaderActionsProps {
  song: Song;
  /** The setlist entry through which the song was opened. */
  entryId?: string;
  hasChart: boolean;
  onDeleted?: () => void;
}

export const SongHeaderActions = memo(function SongHeaderActions({
  song,
  entryId,
  hasChart,
  onDeleted,
}: SongHeaderActionsProps): ReactNode {
  return (
    <>
      <IconButton
        icon={SquarePen}
        label="Edit song"
        onPress={() => router.push(`/songs/${song.id}/edit`)}
      />
      {hasChart && (
        <IconButton
          icon={Highlighter}
          label="Annotate"
          onPress={() => openAnnotateScreen(song.id, entryId)}
        />
      )}
      <IconButton
        icon={Paperclip}
        label="Attachments"
        onPress={() => router.push(`/songs/${song.id}/attachments`)}
      />
      {hasChart && (
        <ShareButton target={{ type: 'song', id: song.id, entryId }} title={song.title} />
      )}
      <SongMenuButton song={song} onDeleted={onDeleted} />
    </>
  );
});
