import { type ChordShape, MUTED } from '@standlight/core/diagrams';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { fontFamily, useColors } from '@/theme';

import { buildDiagramPaths, DIAGRAM_SIZE, FRETBOARD } from './diagramPaths';

interface ChordDiagramProps {
  /** Read by screen readers, before the frets. */
  symbol: string;
  shape: ChordShape;
  width?: number;
}

function describeFrets({ frets, baseFret }: ChordShape): string {
  const descriptions = frets.map((fret) => {
    if (fret === MUTED) return 'muted';
    return fret === 0 ? 'open' : fret + baseFret - 1;
  });
  return descriptions.join(', ');
}

export function ChordDiagram({
  symbol,
  shape,
  width = DIAGRAM_SIZE.width,
}: ChordDiagramProps): ReactNode {
  const colors = useColors();
  const paths = buildDiagramPaths(shape);
  return (
    <View accessible role="img" aria-label={`${symbol}: ${describeFrets(shape)}`}>
      <Svg
        width={width}
        height={(width * DIAGRAM_SIZE.height) / DIAGRAM_SIZE.width}
        viewBox={`0 0 ${DIAGRAM_SIZE.width} ${DIAGRAM_SIZE.height}`}
      >
        <Path
          d={paths.fretboard + paths.markers}
          stroke={colors.textTertiary}
          strokeWidth={0.8}
          fill="none"
        />
        {shape.baseFret === 1 ? (
          <Path d={paths.nut} stroke={colors.textSecondary} strokeWidth={3} />
        ) : (
          <SvgText
            x={FRETBOARD.x - 5}
            y={FRETBOARD.y + 9}
            textAnchor="end"
            fontFamily={fontFamily.monoBold}
            fontSize={8}
            fill={colors.textSecondary}
          >
            {shape.baseFret}
          </SvgText>
        )}
        <Path d={paths.fingers} fill={colors.textPrimary} />
      </Svg>
    </View>
  );
}
