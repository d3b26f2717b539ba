import type { ChartFont, ChartLayout, ChartTextStyle } from '@standlight/core';
import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { COLORS_BY_SCHEME, type ColorScheme, fontFamily } from '@/theme';

type SegmentStyles = Record<'chord' | 'sign' | 'lyric', TextStyle>;

export interface ChartStyles {
  leftToRight: SegmentStyles;
  rightToLeft: SegmentStyles;
}

const FONT_FAMILIES: Record<ChartFont, string> = {
  medium: fontFamily.medium,
  semiBold: fontFamily.semibold,
  monoRegular: fontFamily.mono,
  monoBold: fontFamily.monoBold,
};

/** Padding that makes a chord a full touch target; negative margins keep it out of the layout. */
export const CHORD_HIT_SLOP = { vertical: 12, leading: 8, trailing: 26 };

/** Layout decides the direction of each line, so a right-to-left system must not mirror a page. */
export const UNMIRRORED_STYLE = Platform.select<ViewStyle>({ native: { direction: 'ltr' } });

const stylesCache = new Map<string, ChartStyles>();

export function convertTextStyle({ font, ...metrics }: ChartTextStyle): TextStyle {
  return { ...metrics, fontFamily: FONT_FAMILIES[font], includeFontPadding: false };
}

function createSegmentStyles(
  layout: ChartLayout,
  scheme: ColorScheme,
  direction: 'ltr' | 'rtl',
): SegmentStyles {
  const colors = COLORS_BY_SCHEME[scheme];
  const { vertical, leading, trailing } = CHORD_HIT_SLOP;
  const [leadingSide, trailingSide] = direction === 'ltr' ? ['Left', 'Right'] : ['Right', 'Left'];
  const symbol: TextStyle = {
    ...convertTextStyle(layout.chordStyle),
    paddingVertical: vertical,
    marginVertical: -vertical,
    [`padding${leadingSide}`]: leading,
    [`margin${leadingSide}`]: -leading,
    [`padding${trailingSide}`]: trailing,
    [`margin${trailingSide}`]: layout.chordGap - trailing,
  };
  return StyleSheet.create({
    chord: { ...symbol, color: colors.accent, zIndex: 1 },
    sign: { ...symbol, color: colors.textSecondary },
    lyric: {
      ...convertTextStyle(layout.lyricStyle),
      color: colors.textPrimary,
      writingDirection: direction,
    },
  });
}

/** Returns the same object for each layout of one font size, so that memoized rows are reused. */
export function getChartStyles(layout: ChartLayout, scheme: ColorScheme): ChartStyles {
  const cacheKey = `${scheme} ${layout.fontSize}`;
  const styles = stylesCache.get(cacheKey) ?? {
    leftToRight: createSegmentStyles(layout, scheme, 'ltr'),
    rightToLeft: createSegmentStyles(layout, scheme, 'rtl'),
  };
  stylesCache.set(cacheKey, styles);
  return styles;
}
