import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { MeasuredSize } from '@/components/chart/useMeasuredSize';

import { toggleControls, turnPage } from '../playStore';
import { PageCarousel } from './PageCarousel';
import { useZoneTap } from './pageGestures';

/** The pages. A tap on either side turns, and one in the center shows or hides the controls. */
export const TapZones = memo(function TapZones({
  width,
  height,
  onLayout,
}: MeasuredSize): ReactNode {
  const tapGesture = useZoneTap(width, turnPage, toggleControls);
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
