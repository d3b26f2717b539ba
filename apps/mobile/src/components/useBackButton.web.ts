import { useEffect, useEffectEvent } from 'react';

/** While `isEnabled`, the Escape key calls `onBack`. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const handleKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') handleBack();
    };
    // Text inputs stop the propagation of keydown, so listen in the capture phase.
    document.addEventListener('keydown', handleKey, true);
    return () => document.removeEventListener('keydown', handleKey, true);
  }, [isEnabled]);
}
