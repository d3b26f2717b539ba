import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SearchField } from '@/components/SearchField';
import type { SongSummary } from '@/db/repositories/songSummaries';
import { spacing } from '@/theme';

import { SongList, type SongListProps } from './SongList';
import { useSongSearch } from './useSongSearch';

/** A search field over the whole library, for a sheet in which the user picks songs. */
export function SearchableSongList(
  listProps: Pick<SongListProps, 'checkedIds' | 'renderAccessory' | 'onPressSong'>,
): ReactNode {
  const [query, setQuery] = useState('');
  const { catalog, matches, showAllMatches } = useSongSearch({ query });

  function renderResults(songs: SongSummary[]): ReactNode {
    if (songs.length === 0) {
      return <EmptyState title="No songs yet" message="Add songs in the Library first." />;
    }
    if (matches.length > 0) {
      return (
        <SongList matches={matches} query={query} onEndReached={showAllMatches} {...listProps} />
      );
    }
    return (
      <EmptyState icon={SearchX} title="No songs found" message="Try fewer or different words.">
        <Button label="Show all songs" onPress={() => setQuery('')} />
      </EmptyState>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField placeholder="Search songs" value={query} onChangeText={setQuery} />
      </View>
      <QueryBoundary query={catalog} errorTitle="Couldn't read your songs">
        {renderResults}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
