import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, `impactAsync` and `selectionAsync` run the vibration motor, and ignore the system's
// touch feedback setting. A browser refuses to vibrate before the first completed tap.

export function playLiftHaptic(): void {
  if (Platform.OS === 'ios') void impactAsync(ImpactFeedbackStyle.Medium);
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Long_Press);
}

export function playStepHaptic(): void {
  if (Platform.OS === 'ios') void selectionAsync();
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
}
