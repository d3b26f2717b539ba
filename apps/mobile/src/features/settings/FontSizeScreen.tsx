import { buildReadingLines, FONT_SCALE_RANGE, parseChordPro } from '@standlight/core';
import { clamp, round } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { ChartPreview } from '@/components/chart/ChartPreview';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { size, spacing } from '@/theme';

import { formatFontScale } from './formatFontScale';
import { useSettings } from './SettingsProvider';
import { useUpdateSettings } from './useUpdateSettings';

const FONT_SCALE_STEP = 0.1;

const PREVIEW_LINES = buildReadingLines(
  parseChordPro(`{start_of_verse: Verse 1}
A[G]mazing grace, how [C]sweet the [G]sound
That saved a [Em]wretch like [D]me
I [G]once was [G7]lost, but [C]now am [G]found
Was [Em]blind, but [D]now I [G]see
{end_of_verse}`),
);

export function FontSizeScreen(): ReactNode {
  const { fontScale } = useSettings();
  const updateSettings = useUpdateSettings();
  const [draggedScale, setDraggedScale] = useState<number | null>(null);
  const previewScale = draggedScale ?? fontScale;

  function saveScale(scale: number): void {
    const { min, max } = FONT_SCALE_RANGE;
    updateSettings({ fontScale: clamp(round(scale, 1), min, max) });
    setDraggedScale(null);
  }

  return (
    <Screen>
      <BackHeader title="Font size" />
      <View style={styles.content}>
        <View style={styles.controls}>
          <Text variant="subtitle">{formatFontScale(previewScale)}</Text>
          <View style={styles.sliderRow}>
            <IconButton
              icon={Minus}
              label="Smaller"
              variant="tonal"
              isDisabled={fontScale <= FONT_SCALE_RANGE.min}
              onPress={() => saveScale(fontScale - FONT_SCALE_STEP)}
            />
            <Slider
              label="Font size"
              range={FONT_SCALE_RANGE}
              step={FONT_SCALE_STEP}
              value={fontScale}
              onChange={setDraggedScale}
              onCommit={saveScale}
            />
            <IconButton
              icon={Plus}
              label="Larger"
              variant="tonal"
              isDisabled={fontScale >= FONT_SCALE_RANGE.max}
              onPress={() => saveScale(fontScale + FONT_SCALE_STEP)}
            />
          </View>
          <Text variant="metadata" color="textSecondary">
            Applies to every chart. Play Mode is larger still.
          </Text>
        </View>
        <ChartPreview lines={PREVIEW_LINES} fontScale={previewScale} margin={spacing.md} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, width: '100%', maxWidth: size.maxFormWidth, alignSelf: 'center' },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
