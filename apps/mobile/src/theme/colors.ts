const darkColors = {
  background: '#0d0b08',
  surface: '#15120e',
  surfaceRaised: '#201c17',
  surfacePressed: '#2d2823',
  divider: '#2f2a25',
  textPrimary: '#f4f1ed',
  textSecondary: '#b6b0a9',
  textTertiary: '#9a948d',
  accent: '#fea92f',
  accentSoft: '#3b260c',
  onAccent: '#0d0b08',
  success: '#58cd78',
  info: '#64bced',
  error: '#fe6c66',
  scrim: '#0d0b08b3',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'dark' | 'light';

const lightColors: Colors = {
  background: '#faf8f5',
  surface: '#f4f1ec',
  surfaceRaised: '#ede9e3',
  surfacePressed: '#e3dfd8',
  divider: '#dedad3',
  textPrimary: '#17130f',
  textSecondary: '#4f4943',
  textTertiary: '#635c56',
  accent: '#9a4900',
  accentSoft: '#fbe4c8',
  onAccent: '#faf8f5',
  success: '#006e30',
  info: '#006191',
  error: '#b31220',
  scrim: '#17130f66',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  dark: darkColors,
  light: lightColors,
};
