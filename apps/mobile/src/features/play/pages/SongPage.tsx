import type { ChartLayout } from '@standlight/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChartPage } from '@/components/chart/ChartPage';
import type { RenderRange } from '@/components/chart/useRenderRange';
import type { Song } from '@/db/schema';
import { AnnotationOverlay } from '@/features/annotations/AnnotationOverlay';
import { useMatchedAnnotations } from '@/features/annotations/useMatchedAnnotations';

interface SongPageProps {
  song: Song;
  layout: ChartLayout;
  pageIndex: number;
  range?: RenderRange;
}

/** One page of a chart, with the reader's marks. */
export const SongPage = memo(function SongPage({ song, ...pageProps }: SongPageProps): ReactNode {
  const annotations = useMatchedAnnotations(song).matched;
  return (
    <View>
      <ChartPage {...pageProps} />
      <AnnotationOverlay annotations={annotations} {...pageProps} />
    </View>
  );
});
