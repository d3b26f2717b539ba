import type { StampType } from '@standlight/core';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { fontFamily } from '@/theme';

import { STAMP_LABELS } from './inkStyles';

/** A stamp is drawn around the origin, within this width and a height of 30. */
export const STAMP_WIDTH = 56;

/** The musical signs are paths, because the app's fonts lack them. */
export function StampShape({ type, color }: { type: StampType; color: string }): ReactNode {
  if (type === 'fermata') {
    return (
      <G fill={color}>
        <Path d="M-16 9C-15 -15 15 -15 16 9H14.5C12 -9 -12 -9 -14.5 9Z" />
        <Circle cy={6} r={3} />
      </G>
    );
  }
  if (type === 'repeat') {
    return (
      <G fill={color}>
        <Path d="M-1 -13h2v26h-2ZM4 -13h5v26h-5Z" />
        <Circle cx={-7} cy={-4.5} r={2.5} />
        <Circle cx={-7} cy={4.5} r={2.5} />
      </G>
    );
  }
  return (
    <>
      <Rect
        x={-26}
        y={-13}
        width={52}
        height={26}
        rx={8}
        fill="none"
        stroke={color}
        strokeWidth={2}
      />
      <Text y={5.5} textAnchor="middle" fontFamily={fontFamily.bold} fontSize={16} fill={color}>
        {STAMP_LABELS[type]}
      </Text>
    </>
  );
}
