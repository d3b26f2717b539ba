import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import type { MeasuredSize } from '@/components/chart/useMeasuredSize';

import { DRAG_THRESHOLD } from '../metrics';
import { toggleControls, turnPage } from '../playStore';
import { PageCarousel } from './PageCarousel';

/** The share of the width that each side zone takes. */
const SIDE_ZONE_RATIO = 0.3;

/** The pages. A tap on either side turns, and one in the center shows or hides the controls. */
export const TapZones = memo(function TapZones({
  width,
  height,
  onLayout,
}: MeasuredSize): ReactNode {
  const tapGesture = useTapGesture({
    testID: 'page-tap',
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x }) => {
      if (x < width * SIDE_ZONE_RATIO) turnPage(-1);
      else if (x > width * (1 - SIDE_ZONE_RATIO)) turnPage(1);
      else toggleControls();
    },
  });
  return (
    <View onLayout={onLayout} style={styles.area}>
      <GestureDetector gesture={tapGesture}>
        <View collapsable={false} style={styles.area}>
          <PageCarousel key={width} width={width} height={height} />
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
});
