import { useKeyEventListener } from 'expo-key-event';
import { useEffect } from 'react';

/** Two screens overlap during a transition, and share the one native listener view. */
let mountedCount = 0;

/**
 * Calls `onKeyPress` once for each press of a hardware key, however long it is held.
 *
 * patches/expo-key-event makes the native listener view consume the page-turn keys and take the key
 * focus back from everything except a text input.
 */
export function usePedal(onKeyPress: (keyCode: string) => void): void {
  const { startListening } = useKeyEventListener(
    ({ key, repeat }) => {
      if (!repeat) onKeyPress(key);
    },
    // The library reports `repeat` only together with the modifiers.
    { captureModifiers: true, preventReload: true, listenOnMount: false },
  );
  useEffect(() => {
    // On Android, a second start would add a view that is never removed.
    if (++mountedCount === 1) startListening();
    return () => {
      // The library has just stopped listening, as it does on any unmount.
      if (--mountedCount > 0) startListening();
    };
  }, [startListening]);
}
