import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EntryWithSong } from '@/db/repositories/setlistEntries';
import type { SetlistWithEntries } from '@/db/repositories/setlists';
import { spacing } from '@/theme';

import { playLiftHaptic, playStepHaptic } from './dragHaptics';
import { EntryRow } from './EntryRow';
import { useEntryActions } from './useEntryActions';

interface EntryListProps {
  setlist: SetlistWithEntries;
  isEditable: boolean;
  /** Scrolls with the rows, which leaves them the whole height of a phone in landscape. */
  header: ReactElement;
  emptyState: ReactElement;
}

/** Exceeds the touch slop of both platforms, so that scrolling and the back swipe activate first. */
const DRAG_ACTIVATION_DISTANCE = 14;
const AUTO_SCROLL_THRESHOLD = 64;
const AUTO_SCROLL_STEP = 180;
/** The drop is reported when this spring rests; the default threshold takes half a second. */
const DROP_SPRING = { mass: 0.2, stiffness: 180, damping: 12, energyThreshold: 1e-4 };

export function EntryList({ setlist, isEditable, header, emptyState }: EntryListProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const actions = useEntryActions(setlist);
  // Part of each row's key. On iOS and Android a reused view would keep its drag translation at
  // its new index until its next layout event, and flash at a wrong position.
  const [dropCount, setDropCount] = useState(0);

  function handleDragEnd({ from, to }: DragEndParams<EntryWithSong>): void {
    if (from === to) return;
    void actions.moveEntry(from, to);
    setDropCount(dropCount + 1);
  }

  return (
    <DraggableFlatList
      testID="setlist-entries"
      data={setlist.entries}
      keyExtractor={(entry) => `${dropCount}:${entry.id}`}
      renderItem={({ item, getIndex, drag, isActive }) => (
        <EntryRow
          entry={item}
          index={getIndex() ?? 0}
          entryCount={setlist.entries.length}
          actions={isEditable ? actions : null}
          isDragged={isActive}
          onDragStart={drag}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      autoscrollThreshold={AUTO_SCROLL_THRESHOLD}
      autoscrollSpeed={AUTO_SCROLL_STEP}
      animationConfig={DROP_SPRING}
      onDragBegin={playLiftHaptic}
      onPlaceholderIndexChange={playStepHaptic}
      onDragEnd={handleDragEnd}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
});
