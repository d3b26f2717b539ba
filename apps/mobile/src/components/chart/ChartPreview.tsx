import type { ReadingLine } from '@standlight/core';
import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { SCROLL_TAB_INDEX } from '../scrollTabIndex';
import { ChartPage } from './ChartPage';
import { type ContinuousLayoutOptions, useContinuousLayout } from './useContinuousLayout';
import { useMeasuredSize } from './useMeasuredSize';
import { useRenderRange } from './useRenderRange';

interface ChartPreviewProps extends Omit<ContinuousLayoutOptions, 'width'> {
  lines: readonly ReadingLine[];
  style?: StyleProp<ViewStyle>;
}

/**
 * A chart at the width of its parent. It scrolls within the height that it is given, and then
 * mounts only the rows near the viewport.
 */
export function ChartPreview({ lines, style, ...options }: ChartPreviewProps): ReactNode {
  const { width, height, onLayout } = useMeasuredSize();
  const layout = useContinuousLayout(lines, { ...options, width });
  const { range, setScrollY } = useRenderRange(height);
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={SCROLL_TAB_INDEX}
      alwaysBounceVertical={false}
      keyboardDismissMode="on-drag"
      scrollEventThrottle={32}
      onScroll={(event) => setScrollY(event.nativeEvent.contentOffset.y)}
      onLayout={onLayout}
      style={style}
      contentContainerStyle={{ paddingVertical: spacing.sm }}
    >
      <ChartPage layout={layout} range={range} />
    </ScrollView>
  );
}
