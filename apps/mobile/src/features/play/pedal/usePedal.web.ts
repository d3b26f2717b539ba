import { getTurnDirection } from '@standlight/core';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onKeyPress` once for each key press outside a text input, however long it is held. */
export function usePedal(onKeyPress: (keyCode: string) => void): void {
  const handleKeyPress = useEffectEvent(onKeyPress);
  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
      if (isTyping || event.altKey || event.ctrlKey || event.metaKey) return;
      if (getTurnDirection(event.code) !== null) {
        // Keeps the key from scrolling, or from operating the focused control.
        event.preventDefault();
        event.stopPropagation();
      }
      if (!event.repeat) handleKeyPress(event.code);
    };
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, []);
}
