import {
  type Annotation,
  type ChartLayout,
  getMarkBounds,
  layoutAnnotations,
  type Mark,
} from '@standlight/core';
import { capitalize, isEqual } from 'es-toolkit';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { UNMIRRORED_STYLE } from '@/components/chart/chartStyles';
import { isInRange, type RenderRange } from '@/components/chart/useRenderRange';

import { STAMP_LABELS } from './inkStyles';
import { MarkShape } from './MarkShape';

interface AnnotationOverlayProps {
  /** Matched to the lines of `layout`. */
  annotations: Annotation[];
  layout: ChartLayout;
  pageIndex?: number;
  range?: RenderRange;
}

/** Draws the marks of one page. Mount it after the ChartPage, in a parent with the same origin. */
export const AnnotationOverlay = memo(function AnnotationOverlay({
  annotations,
  layout,
  pageIndex = 0,
  range,
}: AnnotationOverlayProps): ReactNode {
  const { fontSize } = layout;
  const marks = useMemo(
    () => layoutAnnotations(annotations, layout, pageIndex),
    [annotations, layout, pageIndex],
  );
  if (marks.length === 0) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {marks
        .filter((mark) => isInRange(getMarkBounds(mark, fontSize), range))
        .map((mark) => (
          <MarkView key={mark.id} mark={mark} fontSize={fontSize} />
        ))}
    </View>
  );
});

function describeMark({ kind, color, stampType }: Mark): string {
  return stampType ? `${STAMP_LABELS[stampType]} stamp` : `${capitalize(color)} ${kind} mark`;
}

/** Each mark has its own Svg: Android backs one with a bitmap, too large for a whole chart. */
const MarkView = memo(function MarkView(props: { mark: Mark; fontSize: number }): ReactNode {
  const { x, y, width, height } = getMarkBounds(props.mark, props.fontSize);
  return (
    <View
      accessible
      role="img"
      aria-label={describeMark(props.mark)}
      style={[styles.mark, { left: x, top: y, width, height }]}
    >
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        <MarkShape {...props} />
      </Svg>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  overlay: { ...UNMIRRORED_STYLE, pointerEvents: 'none' },
  mark: { position: 'absolute' },
});
