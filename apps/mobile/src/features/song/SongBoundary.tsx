import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { restoreEntities } from '@/db/entityWrites';
import type { ReaderState } from '@/db/repositories/preferences';
import type { Song } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';
import { useWrite } from '@/db/useWrite';
import { usePermissions } from '@/features/band/usePermissions';

import { buildReaderStateQuery, buildSongQuery } from './songQueries';
import { type SongReader, useSongReader } from './useSongReader';

interface SongBoundaryProps {
  songId: string;
  entryId?: string;
  /** Shown above each state other than the song. */
  fallbackHeader: ReactNode;
  children: (reader: SongReader) => ReactNode;
}

interface LoadedSongProps extends Pick<SongBoundaryProps, 'children'> {
  song: Song;
  state: ReaderState;
}

const ERROR_TITLE = "Couldn't open this song";

/** Keeps a song current for `children`, or shows that it is loading, missing or in Trash. */
export function SongBoundary({
  songId,
  entryId,
  fallbackHeader,
  children,
}: SongBoundaryProps): ReactNode {
  const songQuery = useLiveQuery(buildSongQuery(songId));
  const stateQuery = useLiveQuery(buildReaderStateQuery(songId, entryId));
  const { data: song } = songQuery;
  const { data: state } = stateQuery;

  if (song?.deletedAt === null && state) {
    return (
      <LoadedSong key={songId} song={song} state={state}>
        {children}
      </LoadedSong>
    );
  }
  return (
    <>
      {fallbackHeader}
      <QueryBoundary<unknown> query={state ? songQuery : stateQuery} errorTitle={ERROR_TITLE}>
        {() => (song ? <TrashedSong song={song} /> : <MissingSong />)}
      </QueryBoundary>
    </>
  );
}

function LoadedSong({ song, state, children }: LoadedSongProps): ReactNode {
  return children(useSongReader(song, state));
}

function TrashedSong({ song }: { song: Song }): ReactNode {
  const runWrite = useWrite();
  const { canRemoveSong } = usePermissions();
  if (!canRemoveSong(song)) {
    return (
      <EmptyState
        icon={Trash}
        title="This song is in Trash"
        message={`Ask the band leader to restore “${song.title}”.`}
      >
        <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Trash}
      title="This song is in Trash"
      message={`Restore “${song.title}” to read it and put it back in its setlists.`}
    >
      <Button
        label="Restore"
        variant="primary"
        onPress={() => runWrite((transaction) => restoreEntities(transaction, 'song', [song.id]))}
      />
    </EmptyState>
  );
}

function MissingSong(): ReactNode {
  return (
    <EmptyState
      icon={FileQuestionMark}
      title="This song isn't here"
      message="It was deleted, is no longer shared with you, or hasn't synced to this device yet."
    >
      <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
