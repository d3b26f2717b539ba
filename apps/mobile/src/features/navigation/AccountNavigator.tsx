import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { PLAY_MODE_OPTIONS, STACK_OPTIONS } from './stackOptions';

/** The tabs, and the screens that cover them. None is a native modal, which would cover sheets. */
export function AccountNavigator(): ReactNode {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="play" options={PLAY_MODE_OPTIONS} />
      <Stack.Screen name="follow" options={PLAY_MODE_OPTIONS} />
    </Stack>
  );
}
