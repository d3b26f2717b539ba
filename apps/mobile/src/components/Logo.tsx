import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { COLORS_BY_SCHEME, useColors } from '@/theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { textPrimary } = useColors();
  // The lit sheet is amber in both themes.
  const { accent, onAccent } = COLORS_BY_SCHEME.dark;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" fill="none" aria-hidden>
      <Rect x={22} y={3} width={20} height={5} rx={2.5} fill={textPrimary} />
      <G strokeLinecap="round" strokeLinejoin="round">
        <Path d="M19 14h26l7 24H12z" fill={accent} stroke={accent} strokeWidth={5} />
        <Path d="M23 20h18M21 26h22M19 32h16" stroke={onAccent} strokeWidth={2.6} />
        <Path d="M32 45v8m0 0l-9 7m9-7l9 7" stroke={textPrimary} strokeWidth={3.5} />
      </G>
    </Svg>
  );
}
