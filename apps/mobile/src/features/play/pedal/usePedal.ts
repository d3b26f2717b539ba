import { useKeyEventListener } from 'expo-key-event';

/**
 * Calls `onKeyPress` once for each press of a hardware key, however long it is held. Mount one at a
 * time: the native module has a single listener view, and any unmount removes it.
 *
 * patches/expo-key-event makes that view consume the page-turn keys and take the key focus back
 * from everything except a text input.
 */
export function usePedal(onKeyPress: (keyCode: string) => void): void {
  useKeyEventListener(
    ({ key, repeat }) => {
      if (!repeat) onKeyPress(key);
    },
    // The library reports `repeat` only together with the modifiers.
    { captureModifiers: true, preventReload: true },
  );
}
