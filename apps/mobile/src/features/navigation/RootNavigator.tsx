import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useIsSessionExpired, useSession } from '@/features/auth/SessionProvider';
import { applyThemePreference } from '@/theme';
import { useAppFonts } from '@/theme/fonts';

export function RootNavigator(): ReactNode {
  const areFontsReady = useAppFonts();
  const isSessionRestored = useSession((state) => state.isRestored);
  const hasSession = useSession((state) => state.session !== null);
  const isSessionExpired = useIsSessionExpired();
  const isReady = areFontsReady && isSessionRestored;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    if (isSessionRestored && !hasSession) applyThemePreference('system');
  }, [isSessionRestored, hasSession]);

  if (!isReady) return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasSession} redirectTo="sign-in/index">
        <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!hasSession || isSessionExpired} redirectTo="(account)">
        <Stack.Screen name="sign-in/index" options={{ animation: 'fade' }} />
        <Stack.Screen name="sign-in/code" />
        <Stack.Screen name="sign-in/password" />
        <Stack.Screen name="sign-in/set-password" />
      </Stack.Protected>
    </Stack>
  );
}
