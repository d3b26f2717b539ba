import { getChartMargin } from '@standlight/core';
import { type ReactNode, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChartCredits } from '@/components/chart/ChartCredits';
import { ChartPage } from '@/components/chart/ChartPage';
import { useContinuousLayout } from '@/components/chart/useContinuousLayout';
import { useMeasuredSize } from '@/components/chart/useMeasuredSize';
import { useRenderRange } from '@/components/chart/useRenderRange';
import { SCROLL_TAB_INDEX } from '@/components/scrollTabIndex';
import { AnnotationOverlay } from '@/features/annotations/AnnotationOverlay';
import { useMatchedAnnotations } from '@/features/annotations/useMatchedAnnotations';
import { useSettings } from '@/features/settings/SettingsProvider';
import { spacing } from '@/theme';

import { ChordSheet, type PressedChord } from './ChordSheet';
import { SongHeading } from './SongHeading';
import type { SongReader } from './useSongReader';

interface SongChartProps {
  reader: SongReader;
  /** An estimate of the window's width that other views take. */
  reservedWidth: number;
}

/** The least that the header, the title and the toolbar take. It limits the first paint. */
const RESERVED_HEIGHT = 216;

export function SongChart({ reader, reservedWidth }: SongChartProps): ReactNode {
  const { song, display, preference } = reader;
  const { matched, orphaned } = useMatchedAnnotations(song);
  const { fontScale } = useSettings();
  const { width, height, onLayout } = useMeasuredSize({
    width: reservedWidth,
    height: RESERVED_HEIGHT,
  });
  const { range, setScrollY } = useRenderRange(height);
  const layout = useContinuousLayout(display.lines, {
    width,
    fontScale,
    lyricsOnly: preference.lyricsOnly,
  });
  const margin = getChartMargin(width);
  const [pressedChord, setPressedChord] = useState<PressedChord | null>(null);
  const handlePressChord = useCallback(
    (symbol: string, lineIndex: number) => setPressedChord({ symbol, lineIndex }),
    [],
  );

  return (
    <ScrollView
      testID="song-scroll-view"
      tabIndex={SCROLL_TAB_INDEX}
      scrollEventThrottle={32}
      onScroll={(event) => setScrollY(event.nativeEvent.contentOffset.y)}
      onLayout={onLayout}
      contentContainerStyle={styles.content}
    >
      <SongHeading reading={reader} margin={margin} orphanCount={orphaned.length} />
      <View>
        <ChartPage layout={layout} range={range} onPressChord={handlePressChord} />
        <AnnotationOverlay annotations={matched} layout={layout} range={range} />
      </View>
      <ChartCredits chart={display.chart} margin={margin} />
      {pressedChord && (
        <ChordSheet reader={reader} onClose={() => setPressedChord(null)} {...pressedChord} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
