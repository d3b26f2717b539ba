import type { TurnDirection } from '@standlight/core';
import { type TapGesture, useTapGesture } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';

import { ANIMATION_DURATION_MS } from '@/theme';

import { DRAG_THRESHOLD } from '../metrics';

/** The share of the width that each side zone takes. */
const SIDE_ZONE_RATIO = 0.3;

export const SNAP_TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
export const SNAP_ANIMATION = { type: 'timing', ...SNAP_TIMING } as const;

export function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).maxPointers(1);
}

/** A tap on either side of a view of `width` turns the page. */
export function useZoneTap(
  width: number,
  onTurn: (direction: TurnDirection) => void,
  onCenterTap?: () => void,
): TapGesture {
  return useTapGesture({
    testID: 'page-tap',
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x }) => {
      if (x < width * SIDE_ZONE_RATIO) onTurn(-1);
      else if (x > width * (1 - SIDE_ZONE_RATIO)) onTurn(1);
      else onCenterTap?.();
    },
  });
}
