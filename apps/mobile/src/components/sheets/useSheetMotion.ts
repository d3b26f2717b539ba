import { useEffect, useEffectEvent } from 'react';
import type { ViewStyle } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/theme';

const ENTRY_DISTANCE = 64;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dismissGesture: PanGesture;
}

export function useSheetMotion(
  isOpen: boolean,
  onDismiss: () => void,
  onExited: () => void,
): SheetMotion {
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const handleExited = useEffectEvent(onExited);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
    if (isOpen) return;
    const timer = setTimeout(() => handleExited(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, progress]);

  const dismissGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      dragOffset.set(withTiming(0, TIMING));
    },
  });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: dragOffset.get() + (1 - progress.get()) * ENTRY_DISTANCE }],
  }));
  return { scrimStyle, panelStyle, dismissGesture };
}
