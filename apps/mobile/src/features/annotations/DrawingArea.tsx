import { type Annotation, type ChartLayout, getStrokeWidth, type Point } from '@standlight/core';
import { type ReactNode, Suspense } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ChartPage } from '@/components/chart/ChartPage';
import { useRenderRange } from '@/components/chart/useRenderRange';
import { SCROLL_TAB_INDEX } from '@/components/scrollTabIndex';
import { spacing, useColors } from '@/theme';

import { AnnotationOverlay } from './AnnotationOverlay';
import { COLOR_NAME_BY_INK, HIGHLIGHTER_OPACITY } from './inkStyles';
import { type InkTool, useInkToolStore } from './inkToolStore';
import { LazyInkCanvas } from './LazyInkCanvas';
import { ERASER_RADIUS } from './strokeChange';
import { useInkGesture } from './useInkGesture';

interface DrawingAreaProps {
  layout: ChartLayout;
  annotations: Annotation[];
  viewportHeight: number;
  tool: InkTool | null;
  /** Receives page coordinates. */
  onStroke: (points: Point[]) => Promise<void>;
}

/** Leaves room to circle the first and the last line. */
const VERTICAL_PADDING = spacing.lg;

export function DrawingArea({
  layout,
  annotations,
  viewportHeight,
  tool,
  onStroke,
}: DrawingAreaProps): ReactNode {
  const colors = useColors();
  const inkColor = useInkToolStore((state) => state.color);
  const { range, setScrollY } = useRenderRange(viewportHeight);
  const pageHeight = layout.pages[0]?.height ?? 0;
  const contentHeight = Math.max(viewportHeight, pageHeight + 2 * VERTICAL_PADDING);
  const { gesture, points, scrollRef, scrollY } = useInkGesture({
    isEnabled: tool !== null,
    maxScrollY: contentHeight - viewportHeight,
    onStroke: (stroke) => onStroke(stroke.map(({ x, y }) => ({ x, y: y - VERTICAL_PADDING }))),
  });
  const isEraser = tool === 'eraser';

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        tabIndex={SCROLL_TAB_INDEX}
        // In a browser the gesture takes each touch, and the mouse wheel must still scroll.
        scrollEnabled={tool === null || Platform.OS === 'web'}
        scrollEventThrottle={16}
        onScroll={(event) => setScrollY(event.nativeEvent.contentOffset.y)}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={[styles.content, { height: contentHeight }]}>
            <View>
              <ChartPage layout={layout} range={range} />
              <AnnotationOverlay annotations={annotations} layout={layout} range={range} />
            </View>
          </View>
        </GestureDetector>
      </Animated.ScrollView>
      <View style={[StyleSheet.absoluteFill, styles.canvas]}>
        <Suspense>
          <LazyInkCanvas
            points={points}
            scrollY={scrollY}
            color={colors[isEraser ? 'textTertiary' : COLOR_NAME_BY_INK[inkColor]]}
            strokeWidth={
              isEraser ? 2 * ERASER_RADIUS : getStrokeWidth(tool ?? 'pen', layout.fontSize)
            }
            opacity={tool === 'pen' ? 1 : HIGHLIGHTER_OPACITY}
          />
        </Suspense>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: VERTICAL_PADDING, pointerEvents: 'box-only' },
  canvas: { pointerEvents: 'none' },
});
