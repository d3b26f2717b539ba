import { getMarkBounds, getStrokeWidth, type Mark } from '@standlight/core';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useColors } from '@/theme';

import { buildStrokePath, COLOR_NAME_BY_INK, HIGHLIGHTER_OPACITY } from './inkStyles';
import { STAMP_WIDTH, StampShape } from './StampShape';

/** Draws a saved mark inside an Svg. */
export function MarkShape({ mark, fontSize }: { mark: Mark; fontSize: number }): ReactNode {
  const color = useColors()[COLOR_NAME_BY_INK[mark.color]];
  if (mark.stampType) {
    const { x, y, width, height } = getMarkBounds(mark, fontSize);
    return (
      <G transform={`translate(${x + width / 2} ${y + height / 2}) scale(${width / STAMP_WIDTH})`}>
        <StampShape type={mark.stampType} color={color} />
      </G>
    );
  }
  return (
    <Path
      d={buildStrokePath(mark.points)}
      fill="none"
      stroke={color}
      strokeOpacity={mark.kind === 'highlighter' ? HIGHLIGHTER_OPACITY : 1}
      strokeWidth={getStrokeWidth(mark.kind, fontSize)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
