import { type Href, router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsSignedIn } from '@/features/auth/SessionProvider';
import { useServices } from '@/services/ServicesContext';
import type { SecureStorage } from '@/services/types';

/** In storage, because Sign-in can finish in another browser tab or after a restart. */
const STORAGE_KEY = 'pendingInviteCode';

export function getJoinHref(code: string): Href {
  return { pathname: '/band/join', params: { code } };
}

/** Keeps `code` until `usePendingInvitePrompt` finds it. */
export function useSavePendingInvite(code: string): void {
  const { secureStorage, reporting } = useServices();
  useEffect(() => {
    secureStorage
      .setItem(STORAGE_KEY, code)
      .catch((error) => reporting.reportError(error, 'Invite save'));
  }, [secureStorage, reporting, code]);
}

/** Opens a saved invite once, when the user is signed in and the calling route has focus. */
export function usePendingInvitePrompt(): void {
  const { secureStorage, reporting } = useServices();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isSignedIn || !isFocused) return;
    openPendingInvite(secureStorage).catch((error) =>
      reporting.reportError(error, 'Invite restore'),
    );
  }, [secureStorage, reporting, isSignedIn, isFocused]);
}

async function openPendingInvite(secureStorage: SecureStorage): Promise<void> {
  const code = await secureStorage.getItem(STORAGE_KEY);
  if (code === null) return;
  await secureStorage.removeItem(STORAGE_KEY);
  router.navigate(getJoinHref(code), { withAnchor: true });
}
