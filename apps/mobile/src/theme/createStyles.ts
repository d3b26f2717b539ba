import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from './colors';
import { useScheme } from './ThemeProvider';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that gives the style sheet of the active scheme, built once per scheme. */
export function createStyles<const Styles extends NamedStyles>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme): Styles =>
    (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(COLORS_BY_SCHEME[scheme])));

  return function useStyles() {
    return getStyles(useScheme());
  };
}
