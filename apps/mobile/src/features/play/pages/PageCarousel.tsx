import type { Size } from '@standlight/core';
import { range } from 'es-toolkit';
import { memo, type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';

import { goToAdjacentPage, usePlayStore } from '../playStore';
import { configureSwipe, SNAP_ANIMATION, SNAP_TIMING } from './pageGestures';
import { PageSlot, SLOT_COUNT } from './PageSlot';

function renderSlot({ item }: { item: number }): ReactElement {
  return <PageSlot turnIndex={item} />;
}

/**
 * A looping carousel of three slots, however long the set is. A turn only moves the offset to a
 * slot that is already mounted. The offset is in points, so give it a `key` of its width.
 */
export const PageCarousel = memo(function PageCarousel({ width, height }: Size): ReactNode {
  const offset = useSharedValue(0);
  const [initialTurnCount] = useState(() => usePlayStore.getState().turnCount);
  const turnIndexes = useMemo(
    () => range(initialTurnCount, initialTurnCount + SLOT_COUNT),
    [initialTurnCount],
  );

  useEffect(
    () =>
      usePlayStore.subscribe(({ turnCount }, previous) => {
        if (turnCount !== previous.turnCount) offset.set((initialTurnCount - turnCount) * width);
      }),
    [offset, initialTurnCount, width],
  );

  function commitSwipe(): void {
    const pageOffset = (initialTurnCount - usePlayStore.getState().turnCount) * width;
    const swipedPageCount = Math.round((pageOffset - offset.get()) / width);
    if (swipedPageCount === 0) return;
    const hasTurned = goToAdjacentPage(swipedPageCount > 0 ? 1 : -1);
    if (!hasTurned) offset.set(withTiming(pageOffset, SNAP_TIMING));
  }

  return (
    <Carousel
      loop
      data={turnIndexes}
      renderItem={renderSlot}
      itemSize={width}
      scrollOffsetValue={offset}
      animation={SNAP_ANIMATION}
      onConfigurePanGesture={configureSwipe}
      // A swipe that starts during the previous one's animation cancels that one's snap event.
      onScrollStart={commitSwipe}
      onSnapToItem={commitSwipe}
      style={{ width, height }}
    />
  );
});
