import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useIsSessionExpired } from './SessionProvider';

/**
 * Opens Sign-in once per expiry, and only while the calling route has focus, so that it never
 * covers Play Mode, a song or the editor.
 */
export function useExpiredSessionPrompt(): void {
  const isExpired = useIsSessionExpired();
  const isFocused = useIsFocused();
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (!isExpired) hasPromptedRef.current = false;
    if (!isExpired || !isFocused || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    router.push('/sign-in');
  }, [isExpired, isFocused]);
}
