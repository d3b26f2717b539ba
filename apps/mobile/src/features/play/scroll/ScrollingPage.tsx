import { type ChartLayout, findLinePosition, layoutChart } from '@standlight/core';
import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RENDER_RANGE_STEP, useRenderRange } from '@/components/chart/useRenderRange';
import type { Song } from '@/db/schema';

import type { PagedChart } from '../pages/paginateItem';
import { SongPage } from '../pages/SongPage';
import { setScrolledLine } from '../playStore';
import { useAutoScroll } from './useAutoScroll';

interface ScrollingPageProps {
  song: Song;
  chart: PagedChart;
  /** The top line. The page scrolls to it when it mounts and when its layout changes. */
  lineIndex: number;
  secondsPerScreen: number;
  isRunning: boolean;
  /** The page also scrolls to each new `lineIndex`. */
  isFollowing: boolean;
}

const FOLLOW_TIMING = { duration: 300 };

/** A song as one continuous page, in the type size of its fitted pages. */
export function ScrollingPage({
  song,
  chart,
  lineIndex,
  isFollowing,
  ...motion
}: ScrollingPageProps): ReactNode {
  const layout = useMemo(() => {
    const { lines, fontSize } = chart.layout;
    return layoutChart(lines, { ...chart.options, fontSize, mode: 'continuous' });
  }, [chart]);
  const viewportHeight = chart.options.viewport.height;
  const maxOffset = Math.max(0, (layout.pages[0]?.height ?? 0) - viewportHeight);
  const lineOffset = Math.min(findLinePosition(layout, lineIndex).y, maxOffset);

  const offset = useSharedValue(lineOffset);
  const scrollToLine = useEffectEvent(() => offset.set(lineOffset));
  useEffect(() => scrollToLine(), [layout]);
  useEffect(() => {
    if (isFollowing) offset.set(withTiming(lineOffset, FOLLOW_TIMING));
  }, [offset, isFollowing, lineOffset]);
  useTopLineReporting(layout, offset);

  const { range, setScrollY } = useRenderRange(viewportHeight, lineOffset);
  useAnimatedReaction(
    () => Math.round(offset.get() / RENDER_RANGE_STEP),
    (step, previousStep) => {
      if (step !== previousStep) scheduleOnRN(setScrollY, offset.get());
    },
  );

  const { contentStyle, dragGesture } = useAutoScroll({
    offset,
    maxOffset,
    viewportHeight,
    ...motion,
  });
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={[styles.viewport, { height: viewportHeight }]}>
        <Animated.View testID="scrolling-page" style={contentStyle}>
          <SongPage song={song} layout={layout} pageIndex={0} range={range} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Updates the stored position once per line, not per frame. */
function useTopLineReporting(layout: ChartLayout, offset: SharedValue<number>): void {
  const rows = useMemo(
    () =>
      layout.pages[0]?.rows.map(({ lineIndex, y, height }) => ({
        lineIndex,
        middle: y + height / 2,
      })),
    [layout],
  );
  useAnimatedReaction(
    () => {
      const top = offset.get();
      return rows?.find((row) => row.middle > top)?.lineIndex ?? 0;
    },
    (lineIndex, previousLineIndex) => {
      if (previousLineIndex !== null && lineIndex !== previousLineIndex)
        scheduleOnRN(setScrolledLine, lineIndex);
    },
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
