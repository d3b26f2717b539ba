import { Canvas, Path } from '@shopify/react-native-skia';
import type { Point } from '@standlight/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { buildStrokePath } from './inkStyles';

export interface InkCanvasProps {
  /** In the coordinates of the scrolled content. */
  points: SharedValue<Point[]>;
  scrollY: SharedValue<number>;
  color: string;
  strokeWidth: number;
  opacity: number;
}

const EMPTY_PATH = 'M0 0';

/** Draws the stroke in progress on the UI thread, without a React render. */
export default function InkCanvas({ points, scrollY, ...paint }: InkCanvasProps): ReactNode {
  const path = useDerivedValue(() => buildStrokePath(points.value) || EMPTY_PATH);
  const transform = useDerivedValue(() => [{ translateY: -scrollY.value }]);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Path
        path={path}
        transform={transform}
        style="stroke"
        strokeCap="round"
        strokeJoin="round"
        {...paint}
      />
    </Canvas>
  );
}
