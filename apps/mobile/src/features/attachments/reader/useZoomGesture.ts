import type { Size } from '@standlight/core';
import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface Zoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  contentStyle: AnimatedStyle<ViewStyle>;
  /** Changes only when a pinch ends. */
  isZoomed: boolean;
}

const MAX_SCALE = 4;
/** A pinch that ends below this scale fits the page again. */
const MIN_ZOOMED_SCALE = 1.1;
/** Less than the distance that starts a swipe, so that a drag moves a zoomed page. */
const PAN_DISTANCE = 8;
/** `x` and `y` are the offset of the content's center from the view's. */
const FITTED_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** Pinches and drags content of `size` on the UI thread. The zoom ends with `isActive`. */
export function useZoomGesture({ width, height }: Size, isActive: boolean): Zoom {
  const transform = useSharedValue(FITTED_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);
  if (isZoomed && !isActive) setIsZoomed(false);
  useEffect(() => {
    if (!isActive) transform.set(FITTED_TRANSFORM);
  }, [isActive, transform]);

  const setTransform = (scale: number, x: number, y: number): void => {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  };

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      const nextScale = clamp(scale * scaleChange, 1, MAX_SCALE);
      // Keeps the point between the fingers in place.
      const growth = nextScale / scale - 1;
      const nextX = x + (x + width / 2 - focalX) * growth;
      const nextY = y + (y + height / 2 - focalY) * growth;
      setTransform(nextScale, nextX, nextY);
    },
    onDeactivate: () => {
      'worklet';
      const staysZoomed = transform.get().scale >= MIN_ZOOMED_SCALE;
      if (!staysZoomed) transform.set(FITTED_TRANSFORM);
      scheduleOnRN(setIsZoomed, staysZoomed);
    },
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    minDistance: PAN_DISTANCE,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      setTransform(scale, x + changeX, y + changeY);
    },
  });
  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: useSimultaneousGestures(pinchGesture, panGesture), contentStyle, isZoomed };
}
