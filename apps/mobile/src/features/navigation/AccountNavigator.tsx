import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** The tabs, and the screens that cover them. None is a native modal, which would cover sheets. */
export function AccountNavigator(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {/* The back swipe of iOS would compete with the swipe to the previous page. */}
      <Stack.Screen name="play" options={{ animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}
