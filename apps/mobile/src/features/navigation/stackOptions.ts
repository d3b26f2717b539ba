import { Platform } from 'react-native';

export const STACK_OPTIONS = {
  headerShown: false,
  // Since iOS 26 a swipe anywhere goes back, which conflicts with sliders and attachment pages.
  fullScreenGestureEnabled: false,
};

export const PLAY_MODE_OPTIONS = {
  animation: 'fade',
  // The back swipe of iOS would compete with the swipe to the previous page.
  gestureEnabled: false,
  // iOS reads both from the screen's view controller, which ignores the StatusBar component.
  ...(Platform.OS === 'ios' && { statusBarHidden: true, autoHideHomeIndicator: true }),
} as const;
