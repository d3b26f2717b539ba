import { NavigationBar } from 'expo-navigation-bar';
import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';

import { useColors, useScheme } from '@/theme';

/** Applies the theme to what the app does not draw: navigators, system bars and window. */
export function SystemTheme({ children }: PropsWithChildren): ReactNode {
  const isDark = useScheme() === 'dark';
  const { background } = useColors();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background, card: background },
    }),
    [isDark, background],
  );

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationBar style={isDark ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}
