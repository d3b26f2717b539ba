import { FlashList } from '@shopify/flash-list';
import { filterSetlists, groupSetlists, type SetlistGroupKind } from '@standlight/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import type { SetlistSummary } from '@/db/repositories/setlists';
import { spacing } from '@/theme';

import { SetlistRow, type SetlistRowProps } from './SetlistRow';
import { useToday } from './useToday';

interface SetlistListProps extends Pick<SetlistRowProps, 'onPress' | 'onPlay'> {
  setlists: SetlistSummary[];
  selectedId?: string;
  /** Shown under the search field. */
  filterBar?: ReactNode;
  /** Shown if `setlists` is empty. */
  emptyState?: ReactNode;
}

const LABEL_BY_GROUP: Record<SetlistGroupKind, string> = {
  upcoming: 'Upcoming',
  undated: 'No date',
  past: 'Past',
};

/** A search field above the setlists, grouped by date. */
export function SetlistList({
  setlists,
  selectedId,
  filterBar,
  emptyState,
  ...rowProps
}: SetlistListProps): ReactNode {
  const [query, setQuery] = useState('');
  const today = useToday();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const items = useMemo(
    () =>
      groupSetlists(filterSetlists(setlists, query), today).flatMap((group) => [
        LABEL_BY_GROUP[group.kind],
        ...group.setlists,
      ]),
    [setlists, query, today],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder="Search setlists" value={query} onChangeText={setQuery} />
      </View>
      {filterBar}
      {setlists.length === 0 && emptyState}
      {setlists.length > 0 && items.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No setlists found"
          message="Try another word from its name."
        >
          <Button label="Show all setlists" onPress={() => setQuery('')} />
        </EmptyState>
      )}
      {items.length > 0 && (
        <FlashList
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <SectionLabel style={styles.label}>{item}</SectionLabel>
            ) : (
              <SetlistRow setlist={item} isSelected={item.id === selectedId} {...rowProps} />
            )
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md },
  label: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xxs },
});
