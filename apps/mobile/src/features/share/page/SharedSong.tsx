import { displaySong, formatKey, getSoundingKey, type Key } from '@standlight/core';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ChartCredits } from '@/components/chart/ChartCredits';
import { ChartPage } from '@/components/chart/ChartPage';
import { useContinuousLayout } from '@/components/chart/useContinuousLayout';
import { useMeasuredSize } from '@/components/chart/useMeasuredSize';
import { useRenderRange } from '@/components/chart/useRenderRange';
import { Chip } from '@/components/Chip';
import { SCROLL_TAB_INDEX } from '@/components/scrollTabIndex';
import { Text } from '@/components/Text';
import { size, spacing } from '@/theme';

import { PAGE_COLUMN } from './pageColumn';
import { type LyricsOnlyProps, VisitorToolbar } from './VisitorToolbar';

interface SharedSongProps extends LyricsOnlyProps {
  entry: Schemas['SharedEntry'];
}

export function SharedSong({ entry, ...viewProps }: SharedSongProps): ReactNode {
  const { song, keyOverride, note } = entry;
  const { lyricsOnly } = viewProps;
  const [visitorKey, setVisitorKey] = useState<Key | null>(null);
  const targetKey = visitorKey ?? keyOverride;
  const display = useMemo(() => displaySong(song, null, targetKey), [song, targetKey]);
  const setlistKey = keyOverride && getSoundingKey(display.originalKey, null, keyOverride);
  const { width, height, onLayout } = useMeasuredSize();
  const { range, setScrollY } = useRenderRange(height);
  const layout = useContinuousLayout(display.lines, {
    width: Math.min(width, size.maxFormWidth),
    margin: spacing.md,
    lyricsOnly,
  });
  const hasChart = display.lines.length > 0;

  return (
    <>
      <ScrollView
        tabIndex={SCROLL_TAB_INDEX}
        scrollEventThrottle={32}
        onScroll={(event) => setScrollY(event.nativeEvent.contentOffset.y)}
        onLayout={onLayout}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <Text role="heading" variant="subtitle" numberOfLines={3}>
            {song.title}
          </Text>
          {song.artist ? <Text color="textSecondary">{song.artist}</Text> : null}
          <View style={styles.chips}>
            {setlistKey ? (
              <Chip isSelected label={`Setlist key ${formatKey(setlistKey, song.notation)}`} />
            ) : null}
            {display.capoLabel !== null && !lyricsOnly && (
              <Chip isSelected label={display.capoLabel} />
            )}
            {song.tempo !== null && <Chip label={`${song.tempo} bpm`} />}
            <Chip label={song.timeSig} />
          </View>
          {note ? <Text color="textSecondary">{note}</Text> : null}
          {!hasChart && <Text color="textSecondary">This song has no chart to show.</Text>}
        </View>
        <ChartPage layout={layout} range={range} />
        <ChartCredits chart={display.chart} margin={spacing.md} />
      </ScrollView>
      {hasChart && <VisitorToolbar display={display} onChangeKey={setVisitorKey} {...viewProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, paddingBottom: spacing.xl },
  heading: { gap: 2, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.xs },
});
