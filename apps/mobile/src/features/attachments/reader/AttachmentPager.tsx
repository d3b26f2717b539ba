import { getTurnDirection, type Size, type Spread, type TurnDirection } from '@standlight/core';
import { clamp } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import type { Attachment } from '@/db/schema';
import { configureSwipe, SNAP_ANIMATION, useZoneTap } from '@/features/play/pages/pageGestures';
import { usePedal } from '@/features/play/pedal/usePedal';

import { AttachmentSpread } from './AttachmentSpread';

interface AttachmentPagerProps extends Size {
  files: Attachment[];
  spreads: Spread[];
  spreadIndex: number;
  onChange: (spreadIndex: number) => void;
}

/** The current spread and those next to it. */
const RENDER_WINDOW_SIZE = 3;

/** Turns pages as Play Mode does. Give it a `key` of its width and its number of spreads. */
export function AttachmentPager(props: AttachmentPagerProps): ReactNode {
  const { files, spreads, spreadIndex, onChange, ...size } = props;
  const carouselRef = useRef<CarouselRef>(null);
  const isFocused = useIsFocused();

  function turnPage(direction: TurnDirection): void {
    const index = clamp(spreadIndex + direction, 0, spreads.length - 1);
    carouselRef.current?.scrollTo({ index, animated: false });
    onChange(index);
  }

  return (
    <GestureDetector gesture={useZoneTap(size.width, turnPage)}>
      <View collapsable={false}>
        <Carousel
          ref={carouselRef}
          loop={false}
          data={spreads}
          defaultIndex={spreadIndex}
          itemSize={size.width}
          renderWindowSize={RENDER_WINDOW_SIZE}
          animation={SNAP_ANIMATION}
          onConfigurePanGesture={configureSwipe}
          onSnapToItem={onChange}
          renderItem={({ item, index }) => (
            <AttachmentSpread
              {...size}
              files={files}
              spread={item}
              isCurrent={index === spreadIndex}
            />
          )}
          style={size}
        />
        {isFocused && <PedalListener onTurn={turnPage} />}
      </View>
    </GestureDetector>
  );
}

function PedalListener({ onTurn }: { onTurn: (direction: TurnDirection) => void }): null {
  usePedal((keyCode) => {
    const direction = getTurnDirection(keyCode);
    if (direction) onTurn(direction);
  });
  return null;
}
