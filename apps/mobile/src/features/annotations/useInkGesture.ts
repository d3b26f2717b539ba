import type { Point } from '@standlight/core';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

interface InkGestureOptions {
  isEnabled: boolean;
  maxScrollY: number;
  /** The stroke stays in `points` until the returned promise resolves. */
  onStroke: (points: Point[]) => Promise<void>;
}

interface InkGesture {
  gesture: PanGesture;
  points: SharedValue<Point[]>;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollY: SharedValue<number>;
}

/** One finger or a stylus draws. A second finger discards the stroke and scrolls. */
export function useInkGesture({ isEnabled, maxScrollY, onStroke }: InkGestureOptions): InkGesture {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useScrollOffset(scrollRef);
  const targetScrollY = useSharedValue(0);
  const points = useSharedValue<Point[]>([]);
  const phase = useSharedValue<'idle' | 'drawing' | 'scrolling'>('idle');

  useAnimatedReaction(
    () => targetScrollY.get(),
    (y, previousY) => {
      if (previousY !== null) scrollTo(scrollRef, 0, y, false);
    },
  );

  async function finishStroke(strokePoints: Point[]): Promise<void> {
    await onStroke(strokePoints);
    scheduleOnUI(() => {
      'worklet';
      if (phase.get() !== 'drawing') points.set([]);
    });
  }

  const gesture = usePanGesture({
    testID: 'ink-gesture',
    enabled: isEnabled,
    minDistance: 1,
    averageTouches: true,
    onBegin: ({ x, y, numberOfPointers }) => {
      'worklet';
      targetScrollY.set(scrollY.value);
      phase.set(numberOfPointers > 1 ? 'scrolling' : 'drawing');
      points.set([{ x, y }]);
    },
    onUpdate: ({ x, y, changeY, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) phase.set('scrolling');
      if (phase.get() === 'drawing') {
        points.set([...points.get(), { x, y }]);
      } else {
        points.set([]);
        targetScrollY.set(Math.min(maxScrollY, Math.max(0, targetScrollY.get() - changeY)));
      }
    },
    // Two fingers that do not move cause no update, and must not leave a dot.
    onTouchesDown: ({ numberOfTouches }) => {
      'worklet';
      if (numberOfTouches > 1) phase.set('scrolling');
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      if (phase.get() !== 'scrolling') return;
      targetScrollY.set(withDecay({ velocity: -velocityY, clamp: [0, maxScrollY] }));
    },
    // Also called after a tap, which never activates the gesture.
    onFinalize: () => {
      'worklet';
      if (phase.get() === 'drawing') scheduleOnRN(finishStroke, points.get());
      else points.set([]);
      phase.set('idle');
    },
  });

  return { gesture, points, scrollRef, scrollY };
}
