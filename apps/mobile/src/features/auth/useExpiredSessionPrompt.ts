import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSession } from './SessionProvider';

/**
 * Opens Sign-in once per expiry, and only while the calling route has focus, so that it never
 * covers Play Mode, a song or the editor.
 */
export function useExpiredSessionPrompt(): void {
  const isExpired = useSession((state) => state.session?.isExpired ?? false);
  const isFocused = useIsFocused();
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (!isExpired) hasPromptedRef.current = false;
    if (!isExpired || !isFocused || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    router.push('/sign-in');
  }, [isExpired, isFocused]);
}
