import type { Size, Spread } from '@standlight/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Attachment } from '@/db/schema';
import { spacing } from '@/theme';

import { AttachmentPage } from './AttachmentPage';
import { useZoomGesture } from './useZoomGesture';

interface AttachmentSpreadProps extends Size {
  /** The result of `selectAttachments`: one PDF, or one photo for each page. */
  files: Attachment[];
  spread: Spread;
  /** False for a spread that is mounted off screen. */
  isCurrent: boolean;
}

const GUTTER = spacing.xxs;
/** Two pages meet at the gutter, as in a book. */
const TWO_UP_ALIGNMENTS = ['right', 'left'] as const;

/** One page, or two side by side, which a pinch zooms together. */
export function AttachmentSpread(props: AttachmentSpreadProps): ReactNode {
  const { files, spread, width, height, isCurrent } = props;
  const { gesture, contentStyle, isZoomed } = useZoomGesture({ width, height }, isCurrent);
  const pageIndexes = range(spread.firstPageIndex, spread.lastPageIndex + 1);
  const isTwoUp = pageIndexes.length === 2;
  const pageSize = { width: isTwoUp ? (width - GUTTER) / 2 : width, height };
  const pdf = files.find(({ kind }) => kind === 'pdf');

  const pages = pageIndexes.map((pageIndex, columnIndex) => {
    const attachment = pdf ?? files[pageIndex];
    return (
      attachment && (
        <View key={`${attachment.id}/${pageIndex}`} style={pageSize}>
          <AttachmentPage
            {...pageSize}
            attachment={attachment}
            pageIndex={pdf ? pageIndex : 0}
            alignment={(isTwoUp && TWO_UP_ALIGNMENTS[columnIndex]) || 'center'}
            isZoomed={isZoomed}
          />
        </View>
      )
    );
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.viewport, { width, height }]}>
        <Animated.View style={[styles.pages, contentStyle]}>{pages}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  pages: { flexDirection: 'row', gap: GUTTER },
});
