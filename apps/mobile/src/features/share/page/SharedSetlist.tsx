import { displaySong, formatKey, formatSongCount } from '@standlight/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { formatCalendarDate } from '@/components/calendarDate';
import { IconButton } from '@/components/IconButton';
import { KeyBadge } from '@/components/KeyBadge';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { PAGE_COLUMN } from './pageColumn';
import { PageHeader } from './PageHeader';
import { SharedSong } from './SharedSong';
import type { LyricsOnlyProps } from './VisitorToolbar';

type SharedEntry = Schemas['SharedEntry'];

export interface PositionProps {
  /** The 1-based position of the open song. Any other value shows the list. */
  position: number;
  onChangePosition: (position: number) => void;
}

interface SharedSetlistProps extends LyricsOnlyProps, PositionProps {
  setlist: Schemas['SharedSetlist'];
  entries: SharedEntry[];
}

export function SharedSetlist({
  setlist,
  entries,
  position,
  onChangePosition,
  ...viewProps
}: SharedSetlistProps): ReactNode {
  const openEntry = entries[position - 1];
  if (openEntry) {
    return (
      <>
        <PageHeader>
          <IconButton icon={ListMusic} label="All songs" onPress={() => onChangePosition(0)} />
          <Text variant="control" color="textSecondary" numberOfLines={1} style={styles.position}>
            {position} of {entries.length} · {setlist.name}
          </Text>
          <IconButton
            icon={ChevronLeft}
            label="Previous song"
            isDisabled={position === 1}
            onPress={() => onChangePosition(position - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next song"
            isDisabled={position === entries.length}
            onPress={() => onChangePosition(position + 1)}
          />
        </PageHeader>
        <SharedSong key={position} entry={openEntry} {...viewProps} />
      </>
    );
  }

  return (
    <>
      <PageHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="subtitle">
          {setlist.name}
        </Text>
        <Text color="textSecondary" style={styles.summary}>
          {setlist.date && `${formatCalendarDate(setlist.date)} · `}
          {formatSongCount(entries.length)}
        </Text>
        <ListSection>
          {entries.map((entry, index) => (
            <ListRow
              key={index}
              label={`${index + 1}. ${entry.song.title}`}
              description={entry.note || entry.song.artist || undefined}
              accessory={<EntryKey entry={entry} />}
              onPress={() => onChangePosition(index + 1)}
            />
          ))}
        </ListSection>
      </ScrollView>
    </>
  );
}

function EntryKey({ entry: { song, keyOverride } }: { entry: SharedEntry }): ReactNode {
  const { soundingKey } = displaySong(song, null, keyOverride);
  return (
    <KeyBadge
      keyName={soundingKey && formatKey(soundingKey, song.notation)}
      isHighlighted={keyOverride !== null}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, paddingHorizontal: spacing.md, paddingBottom: spacing.xxl },
  summary: { paddingTop: 2, paddingBottom: spacing.md },
  position: { flex: 1 },
});
