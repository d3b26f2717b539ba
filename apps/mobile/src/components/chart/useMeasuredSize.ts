import type { Size } from '@standlight/core';
import { useCallback, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

export interface MeasuredSize extends Size {
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Returns the size of the view that receives `onLayout`. Until it is measured, that is the window's
 * size less `reservedSize`. An exact estimate saves a second chart layout.
 */
export function useMeasuredSize(reservedSize: Partial<Size> = {}): MeasuredSize {
  const windowSize = useWindowDimensions();
  const estimatedWidth = windowSize.width - (reservedSize.width ?? 0);
  const estimatedHeight = windowSize.height - (reservedSize.height ?? 0);
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);

  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser reports size 0 for a screen that another one covers.
    if (layout.width === 0) return;
    setMeasuredWidth(layout.width);
    setMeasuredHeight(layout.height);
  }, []);

  return {
    width: measuredWidth ?? estimatedWidth,
    height: measuredHeight ?? estimatedHeight,
    onLayout,
  };
}
