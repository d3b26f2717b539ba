import { router, useIsFocused } from 'expo-router';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SplitView } from '@/components/SplitView';
import type { SongSummary } from '@/db/repositories/songSummaries';
import { UnsavedDraftBanner } from '@/features/editor/UnsavedDraftBanner';
import { useFollowState } from '@/features/follow/FollowContext';
import { ImportBanner } from '@/features/import/ImportBanner';
import { SongView } from '@/features/song/SongView';
import { useWidthClass } from '@/theme';

import { EmptyLibrary } from './EmptyLibrary';
import { LibraryPane } from './LibraryPane';
import { useLibrarySongs } from './useLibrarySongs';

export function LibraryScreen(): ReactNode {
  const { songsQuery, library } = useLibrarySongs();
  const isExpanded = useWidthClass() === 'expanded';
  const [openSongId, setOpenSongId] = useState<string | null>(null);
  const isFocused = useIsFocused();
  const isLeading = useFollowState((state) => state.ledSession !== null);
  // Otherwise returning to this tab would send the band to the song that was left open.
  if (isLeading && !isFocused && openSongId !== null) setOpenSongId(null);

  const openSong = useCallback(
    ({ id }: SongSummary) => {
      Keyboard.dismiss();
      if (isExpanded) setOpenSongId(id);
      else router.navigate(`/songs/${id}`);
    },
    [isExpanded],
  );

  function renderSongs(songs: SongSummary[]): ReactNode {
    if (songs.length === 0) return <EmptyLibrary />;
    const list = (
      <LibraryPane
        library={library}
        songs={songs}
        openSongId={isExpanded ? openSongId : null}
        onOpenSong={openSong}
      />
    );
    return <SplitView list={list} detail={<SongPane songId={openSongId} />} />;
  }

  return (
    <Screen>
      <QueryBoundary query={songsQuery} errorTitle="Couldn't read your songs">
        {renderSongs}
      </QueryBoundary>
      <UnsavedDraftBanner />
      <ImportBanner />
    </Screen>
  );
}

/** Memoized, so that typing a search does not render the chart again. */
const SongPane = memo(function SongPane({ songId }: { songId: string | null }): ReactNode {
  if (songId === null)
    return <EmptyState title="Pick a song" message="Its chart opens here, in your key." />;
  return <SongView songId={songId} isEmbedded />;
});
