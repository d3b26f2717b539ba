import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import type { SongSummary } from '@/db/repositories/songSummaries';
import { usePrefetchSong } from '@/features/song/usePrefetchSong';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { spacing } from '@/theme';

import { FilterBar } from './FilterBar';
import { LibraryHeader } from './LibraryHeader';
import { NoMatches } from './NoMatches';
import { SelectionBar } from './selection/SelectionBar';
import { SelectionHeader } from './selection/SelectionHeader';
import { useSongSelection } from './selection/useSongSelection';
import { SongList } from './SongList';
import type { LibrarySongs } from './useLibrarySongs';

interface LibraryPaneProps {
  library: LibrarySongs;
  songs: SongSummary[];
  openSongId: string | null;
  onOpenSong: (song: SongSummary) => void;
}

export const LibraryPane = memo(function LibraryPane({
  library,
  songs,
  openSongId,
  onOpenSong,
}: LibraryPaneProps): ReactNode {
  const { isComplete, matches, listKey, filter, query, setQuery } = library;
  const { selectedIds, selectedSongs, selectSongs, toggleSong, endSelection } =
    useSongSelection(songs);
  const prefetchSong = usePrefetchSong();

  return (
    <>
      {selectedIds ? (
        <SelectionHeader
          selectedSongs={selectedSongs}
          listedSongs={library.listAllMatches().map(({ song }) => song)}
          onChange={selectSongs}
          onClose={endSelection}
        />
      ) : (
        <LibraryHeader folderId={filter.folder?.id} />
      )}
      <View style={styles.searchRow}>
        <View style={styles.fill}>
          <SearchField
            placeholder="Search titles, artists, lyrics"
            value={query}
            onChangeText={setQuery}
          />
        </View>
        {!selectedIds && (
          <IconButton
            icon={ListChecks}
            label="Select songs"
            color="textSecondary"
            onPress={() => selectSongs([])}
          />
        )}
      </View>
      <FilterBar filter={filter} songCount={isComplete ? songs.length : undefined} />
      <SyncBanner />
      <View style={styles.fill}>
        {matches.length === 0 ? (
          <NoMatches library={library} />
        ) : (
          <SongList
            matches={matches}
            query={query}
            scrollResetKey={listKey}
            isLoadingMore={!isComplete}
            checkedIds={selectedIds}
            openSongId={selectedIds ? null : openSongId}
            onPressSong={selectedIds ? toggleSong : onOpenSong}
            onLongPressSong={toggleSong}
            onTouchSong={prefetchSong}
            onEndReached={library.showAllMatches}
          />
        )}
      </View>
      {selectedIds && <SelectionBar songs={selectedSongs} onApplied={endSelection} />}
    </>
  );
});

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
  },
  fill: { flex: 1 },
});
