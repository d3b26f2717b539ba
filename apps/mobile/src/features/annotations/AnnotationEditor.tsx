import { type Annotation, identifyLines, type Point, reattachAnnotations } from '@standlight/core';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { useContinuousLayout } from '@/components/chart/useContinuousLayout';
import { useMeasuredSize } from '@/components/chart/useMeasuredSize';
import { Text } from '@/components/Text';
import { useSettings } from '@/features/settings/SettingsProvider';
import type { SongReading } from '@/features/song/songReading';
import { useServices } from '@/services/ServicesContext';

import { AnnotateHeader } from './AnnotateHeader';
import { DrawingArea } from './DrawingArea';
import { InkToolbar } from './InkToolbar';
import { useInkToolStore } from './inkToolStore';
import { OrphanTraySheet } from './OrphanTraySheet';
import { buildStrokeChange } from './strokeChange';
import { useAnnotationHistory } from './useAnnotationHistory';
import { useMatchedAnnotations } from './useMatchedAnnotations';

export function AnnotationEditor({ reading }: { reading: SongReading }): ReactNode {
  const { song, display, preference } = reading;
  const { createId } = useServices();
  const { width, height, onLayout } = useMeasuredSize();
  const layout = useContinuousLayout(display.lines, {
    width,
    fontScale: useSettings().fontScale,
    lyricsOnly: preference.lyricsOnly,
  });
  const lines = useMemo(() => identifyLines(song), [song]);
  const { matched, orphaned } = useMatchedAnnotations(song);
  const history = useAnnotationHistory(song.id);
  const selection = useInkToolStore();
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  const [orphansToAttach, setOrphansToAttach] = useState<Annotation[] | null>(null);

  function handleStroke(points: Point[]): Promise<void> {
    const surface = { layout, lines };
    const endPoint = points.at(-1);
    if (orphansToAttach && endPoint) {
      setOrphansToAttach(null);
      const added = reattachAnnotations(orphansToAttach, endPoint, surface);
      return history.applyChange({ added, removed: orphansToAttach });
    }
    const stroke = { ...selection, id: createId(), points };
    return history.applyChange(buildStrokeChange(stroke, matched, surface));
  }

  function startAttaching(annotations: Annotation[]): void {
    setIsTrayOpen(false);
    setOrphansToAttach(annotations);
  }

  function deleteOrphans(removed: Annotation[]): void {
    setIsTrayOpen(removed.length < orphaned.length);
    void history.applyChange({ added: [], removed });
  }

  return (
    <>
      <AnnotateHeader history={history} />
      <View onLayout={onLayout} style={styles.fill}>
        <DrawingArea
          layout={layout}
          annotations={matched}
          viewportHeight={height}
          tool={orphansToAttach ? 'stamp' : selection.tool}
          onStroke={handleStroke}
        />
      </View>
      <BottomBar>
        {orphansToAttach ? (
          <>
            <Text role="alert" style={styles.fill}>
              Tap the word to attach to.
            </Text>
            <Button label="Cancel" onPress={() => setOrphansToAttach(null)} />
          </>
        ) : (
          <InkToolbar orphanCount={orphaned.length} onOpenTray={() => setIsTrayOpen(true)} />
        )}
      </BottomBar>
      {isTrayOpen && (
        <OrphanTraySheet
          orphans={orphaned}
          onAttach={startAttaching}
          onDelete={deleteOrphans}
          onClose={() => setIsTrayOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
