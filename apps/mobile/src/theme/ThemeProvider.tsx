import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { create } from 'zustand';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from './colors';

export type ThemePreference = ColorScheme | 'system';

const useThemePreference = create<ThemePreference>(() => 'system');
const SchemeContext = createContext<ColorScheme>('dark');

export function applyThemePreference(preference: ThemePreference): void {
  useThemePreference.setState(preference);
  // Keyboards and system pickers follow Appearance. react-native-web has no setter for it.
  if (Platform.OS !== 'web')
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useThemePreference();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useScheme()];
}
