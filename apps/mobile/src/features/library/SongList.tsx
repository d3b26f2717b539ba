import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { SongMatch } from '@standlight/core';
import { memo, type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadingState } from '@/components/LoadingState';
import type { SongSummary } from '@/db/repositories/songSummaries';

import { SongRow } from './SongRow';

export interface SongListProps {
  matches: SongMatch<SongSummary>[];
  query: string;
  /** The list returns to its top when this or `query` changes. */
  scrollResetKey?: string;
  /** If set, the rows are checkboxes. */
  checkedIds?: ReadonlySet<string>;
  openSongId?: string | null;
  /** Shows that `matches` may be incomplete. */
  isLoadingMore?: boolean;
  renderAccessory?: (song: SongSummary) => ReactNode;
  onPressSong: (song: SongSummary) => void;
  onLongPressSong?: (song: SongSummary) => void;
  onEndReached: () => void;
  onTouchSong?: (song: SongSummary) => void;
}

/** FlashList would otherwise follow the top row to wherever a new search result puts it. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** Each search keystroke renders every mounted row, so few are kept outside the viewport. */
const DRAW_DISTANCE = 150;

export const SongList = memo(function SongList({
  matches,
  query,
  scrollResetKey,
  checkedIds,
  openSongId,
  isLoadingMore = false,
  renderAccessory,
  onPressSong,
  onLongPressSong,
  onTouchSong,
  onEndReached,
}: SongListProps): ReactNode {
  const listRef = useRef<FlashListRef<SongMatch<SongSummary>>>(null);
  // A row that keeps its song after a keystroke updates only in the background.
  const excerptQuery = useDeferredValue(query);
  const paddingBottom = useSafeAreaInsets().bottom;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={matches}
      onEndReached={onEndReached}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingBottom }}
      ListFooterComponent={isLoadingMore ? LoadingState : null}
      renderItem={({ item: { song, isLyricMatch } }) => (
        <SongRow
          song={song}
          lyricQuery={isLyricMatch ? excerptQuery : undefined}
          isChecked={checkedIds?.has(song.id)}
          isOpen={song.id === openSongId}
          accessory={renderAccessory?.(song)}
          onPress={onPressSong}
          onLongPress={onLongPressSong}
          onTouchStart={onTouchSong}
        />
      )}
    />
  );
});
