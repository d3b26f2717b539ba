import { FlashList } from '@shopify/flash-list';
import { formatSongCount, type SongReference } from '@standlight/core';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { KeyBadge } from '@/components/KeyBadge';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { createStyles, spacing } from '@/theme';

import { formatItemKey, type PlayItem } from './playItems';

interface SetSheetProps {
  name: string;
  entries: PlayItem[];
  /** The entry that is being played, or that a request returns to; otherwise -1. */
  currentIndex: number;
  onSelect: (song: SongReference) => void;
  onRequest: () => void;
  onClose: () => void;
}

export function SetSheet({
  name,
  entries,
  currentIndex,
  onSelect,
  onRequest,
  onClose,
}: SetSheetProps): ReactNode {
  return (
    <Sheet
      title={name}
      caption={formatSongCount(entries.length)}
      layout="fill"
      footer={<Button label="Play a request" icon={Search} onPress={onRequest} />}
      onClose={onClose}
    >
      <FlashList
        data={entries}
        initialScrollIndex={Math.max(0, currentIndex - 1)}
        keyExtractor={(entry) => entry.entryId ?? entry.songId}
        renderItem={({ item, index }) => (
          <SetRow
            item={item}
            index={index}
            isCurrent={index === currentIndex}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </Sheet>
  );
}

interface SetRowProps {
  item: PlayItem;
  index: number;
  isCurrent: boolean;
  onPress: () => void;
}

function SetRow({ item, index, isCurrent, onPress }: SetRowProps): ReactNode {
  const styles = useStyles();
  const keyName = formatItemKey(item);
  return (
    <Pressable
      role="button"
      accessibilityHint={isCurrent ? 'Current song' : undefined}
      aria-current={isCurrent}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Text variant="mono" color={isCurrent ? 'accent' : 'textTertiary'} style={styles.number}>
        {index + 1}
      </Text>
      <View style={styles.texts}>
        <Text variant="rowTitle" color={isCurrent ? 'accent' : 'textPrimary'} numberOfLines={2}>
          {item.song.title}
        </Text>
        {item.note ? (
          <Text variant="metadata" color="textSecondary">
            {item.note}
          </Text>
        ) : null}
      </View>
      <KeyBadge keyName={keyName} isHighlighted={Boolean(item.readerState.entry?.keyOverride)} />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  number: { minWidth: spacing.md },
  texts: { flex: 1 },
}));
