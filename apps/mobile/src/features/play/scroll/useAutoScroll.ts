import {
  findTurnOffset,
  getScrollSpeed,
  SCROLL_RESUME_DELAY_MS,
  type TurnDirection,
} from '@standlight/core';
import { useCallback, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  cancelAnimation,
  clamp,
  type FrameInfo,
  type SharedValue,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAG_THRESHOLD } from '../metrics';
import { finishScrolling, takeOverScrolling, usePlayStore } from '../playStore';

/** Long enough for the eye to follow the line that it was reading. */
const TURN_DURATION_MS = 250;
/** Limits the step after the app was in the background. */
const MAX_FRAME_MS = 250;

interface AutoScrollOptions {
  offset: SharedValue<number>;
  maxOffset: number;
  viewportHeight: number;
  secondsPerScreen: number;
  isRunning: boolean;
}

interface AutoScroll {
  contentStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** Moves `offset` on the UI thread: steadily while running, and by drags and page turns. */
export function useAutoScroll(options: AutoScrollOptions): AutoScroll {
  const { offset, maxOffset, viewportHeight } = options;
  const remainingPauseMs = useSharedValue(0);
  /** A turn changes `offset` at once, so that rapid turns add up. Only this difference animates. */
  const turnLag = useSharedValue(0);
  useSteadyScroll(options, remainingPauseMs);

  useEffect(() => {
    const scrollByTurn = (direction: TurnDirection): boolean => {
      const startOffset = offset.get();
      const extent = { offset: startOffset, maxOffset, viewportHeight };
      const endOffset = findTurnOffset(extent, direction);
      if (endOffset === null) return false;
      offset.set(endOffset);
      turnLag.set(endOffset - startOffset);
      turnLag.set(withTiming(0, { duration: TURN_DURATION_MS }));
      return true;
    };
    usePlayStore.setState({ scrollByTurn });
    return () => usePlayStore.setState({ scrollByTurn: null });
  }, [offset, turnLag, maxOffset, viewportHeight]);

  const dragGesture = usePanGesture({
    testID: 'page-drag',
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: () => {
      'worklet';
      cancelAnimation(offset);
      remainingPauseMs.set(Infinity);
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(takeOverScrolling);
    },
    onUpdate: ({ changeY }) => {
      'worklet';
      offset.set(clamp(offset.get() - changeY, 0, maxOffset));
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      offset.set(withDecay({ velocity: -velocityY, clamp: [0, maxOffset] }));
    },
    onFinalize: () => {
      'worklet';
      remainingPauseMs.set(SCROLL_RESUME_DELAY_MS);
    },
  });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: turnLag.get() - offset.get() }],
  }));
  return { contentStyle, dragGesture };
}

function useSteadyScroll(
  { offset, maxOffset, viewportHeight, secondsPerScreen, isRunning }: AutoScrollOptions,
  remainingPauseMs: SharedValue<number>,
): void {
  const pointsPerMs = getScrollSpeed(viewportHeight, secondsPerScreen) / 1000;
  const advanceOffset = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const frameMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
      if (remainingPauseMs.get() > 0) {
        remainingPauseMs.set(remainingPauseMs.get() - frameMs);
        return;
      }
      offset.set(Math.min(offset.get() + frameMs * pointsPerMs, maxOffset));
      if (offset.get() === maxOffset) scheduleOnRN(finishScrolling);
    },
    [offset, remainingPauseMs, pointsPerMs, maxOffset],
  );
  const frameCallback = useFrameCallback(advanceOffset, false);
  useEffect(() => {
    remainingPauseMs.set(0);
    frameCallback.setActive(isRunning);
  }, [frameCallback, remainingPauseMs, isRunning]);
}
