import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';

import type { LibrarySongs } from './useLibrarySongs';

/** Explains why a library that has songs lists none. */
export function NoMatches({ library }: { library: LibrarySongs }): ReactNode {
  const { isComplete, filter, query, setQuery } = library;
  if (!isComplete) return <LoadingState />;

  if (!filter.isActive) {
    return (
      <EmptyState
        icon={SearchX}
        title="No songs found"
        message="Try fewer words, or a line that you remember."
      >
        <Button label="Show all songs" onPress={() => setQuery('')} />
      </EmptyState>
    );
  }
  const hasQuery = query.trim() !== '';
  if (filter.bandId && !hasQuery && filter.selectedTags.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="No shared songs yet"
        message="Select songs in your Library and choose Band."
      >
        <Button label="Show all songs" onPress={filter.clearFilter} />
      </EmptyState>
    );
  }
  if (hasQuery || filter.selectedTags.length > 0 || !filter.folder) {
    return (
      <EmptyState
        icon={SearchX}
        title="No songs found"
        message="Nothing matches with these filters on."
      >
        <Button
          label={hasQuery ? 'Search all songs' : 'Show all songs'}
          onPress={filter.clearFilter}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={FolderOpen}
      title="This folder is empty"
      message="Add a song here, or select songs in your Library and choose Move."
    >
      <Button label="Show all songs" onPress={filter.clearFilter} />
    </EmptyState>
  );
}
