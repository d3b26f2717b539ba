import type { TextStyle } from 'react-native';

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const size = {
  touchTarget: 44,
  control: 48,
  icon: 22,
  smallIcon: 16,
  sidebarWidth: 220,
  listPaneWidth: 360,
  maxSheetWidth: 560,
  maxFormWidth: 720,
} as const;

export const ANIMATION_DURATION_MS = 180;
export const DISABLED_OPACITY = 0.4;
export const PRESSED_OPACITY = 0.7;
export const DRAG_SHADOW = '0 6px 20px #0d0b0840';

/** One family per weight: Android cannot select the weight of a font that is loaded at run time. */
export const fontFamily = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
  mono: 'GeistMono_400Regular',
  monoBold: 'GeistMono_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fontFamily.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  subtitle: { fontFamily: fontFamily.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamily.semibold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: fontFamily.regular, fontSize: 17, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamily.medium, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fontFamily.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  /** Chords, keys and tempos. */
  music: { fontFamily: fontFamily.monoBold, fontSize: 15, lineHeight: 20 },
  mono: { fontFamily: fontFamily.mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
