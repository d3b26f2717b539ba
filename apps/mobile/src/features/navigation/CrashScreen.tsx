import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/services/ServicesContext';
import { ThemeProvider } from '@/theme';

/** The root error boundary. It replaces the root layout, so it provides its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reporting } = useServices();

  useEffect(() => {
    SplashScreen.hide();
    reporting.reportError(error, 'Render');
  }, [error, reporting]);

  return (
    <ThemeProvider>
      <Screen>
        <ErrorState
          title="Standlight hit a problem"
          message="Your songs and setlists are safe on this device."
          onRetry={retry}
        />
      </Screen>
    </ThemeProvider>
  );
}
