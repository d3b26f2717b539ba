import { memo, type ReactNode } from 'react';
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { PRESSED_OPACITY, spacing } from '@/theme';

import { BarText } from './BarText';
import { FOOTER_HEIGHT } from './metrics';
import { formatItemKey, type PlayItem } from './playItems';
import { returnToSet, setScrollStatus, turnPage, usePlayStore } from './playStore';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
  /** Replaces the page number, for a screen that shows two pages. */
  label?: string;
}

interface NextSongProps {
  nextItem: PlayItem | null;
  isInSet: boolean;
}

const TURN_ACTIONS = [
  { name: 'increment', label: 'Next page' },
  { name: 'decrement', label: 'Previous page' },
];

function handleTurnAction({ nativeEvent }: AccessibilityActionEvent): void {
  turnPage(nativeEvent.actionName === 'increment' ? 1 : -1);
}

export function PlayFooter({
  pageIndex,
  pageCount,
  label,
  nextItem,
  isInSet,
  margin,
}: PageIndicatorProps & NextSongProps & { margin: number }): ReactNode {
  const isContinuous = usePlayStore((state) => state.scrollStatus !== 'off');
  return (
    <View style={[styles.footer, { paddingHorizontal: margin }]}>
      {isContinuous ? (
        <Chip label="Show pages" onPress={() => setScrollStatus('off')} />
      ) : (
        <PageIndicator pageIndex={pageIndex} pageCount={pageCount} label={label} />
      )}
      <NextSong nextItem={nextItem} isInSet={isInSet} />
    </View>
  );
}

/** A screen reader turns pages by adjusting this element. */
function PageIndicator({ pageIndex, pageCount, label }: PageIndicatorProps): ReactNode {
  const text = label ?? `Page ${pageIndex + 1} of ${pageCount}`;
  return (
    <View
      accessible
      role="slider"
      aria-label="Page"
      aria-valuemin={1}
      aria-valuemax={pageCount}
      aria-valuenow={pageIndex + 1}
      aria-valuetext={text}
      accessibilityActions={TURN_ACTIONS}
      onAccessibilityAction={handleTurnAction}
      style={styles.pageIndicator}
    >
      <BarText testID="play-page-number" variant="mono" color="textSecondary">
        {text}
      </BarText>
    </View>
  );
}

const NextSong = memo(function NextSong({ nextItem, isInSet }: NextSongProps): ReactNode {
  if (!nextItem) {
    return (
      isInSet && (
        <BarText variant="metadata" color="textSecondary">
          Last song
        </BarText>
      )
    );
  }

  const keyName = formatItemKey(nextItem);
  const content = (
    <>
      <BarText variant="metadata" color={isInSet ? 'textSecondary' : 'accent'} style={styles.label}>
        {isInSet ? 'Next' : 'Back to set'}
      </BarText>
      <BarText variant="control" style={styles.title}>
        {nextItem.song.title}
      </BarText>
      {keyName !== null && (
        <BarText variant="control" style={styles.key}>{`\u00a0· ${keyName}`}</BarText>
      )}
    </>
  );
  // Within the set this is no button: a tap that missed the page would skip the rest of a song.
  if (isInSet) {
    return (
      <View accessible testID="play-next-song" style={styles.nextSong}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="Back to set"
      onPress={returnToSet}
      style={({ pressed }) => [styles.nextSong, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  footer: {
    height: FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  pageIndicator: { height: '100%', justifyContent: 'center' },
  nextSong: { height: '100%', flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 0, marginRight: spacing.sm },
  title: { flexShrink: 1 },
  key: { flexShrink: 0 },
  pressed: { opacity: PRESSED_OPACITY },
});
