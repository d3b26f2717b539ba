import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '@/components/calendarDate';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns today's calendar date, and renders again if the app is resumed on a later day. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
