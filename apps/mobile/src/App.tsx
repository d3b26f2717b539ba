import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { applyThemePreference } from '@/theme';

const routes = require.context('../app');

void SplashScreen.preventAutoHideAsync();
// Until the account's theme is known, so that a light screen never flashes on a dark stage.
applyThemePreference('dark');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
