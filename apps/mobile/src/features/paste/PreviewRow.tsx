import { buildPreviewLines, type PreviewItem } from '@standlight/core/editing';
import Music from 'lucide-react-native/icons/music';
import { type ReactNode, useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { ChartPage } from '@/components/chart/ChartPage';
import { useContinuousLayout } from '@/components/chart/useContinuousLayout';
import { Icon } from '@/components/Icon';
import { createStyles, radius, size, spacing } from '@/theme';

interface PreviewRowProps {
  item: PreviewItem;
  width: number;
  onPress: (item: PreviewItem) => void;
}

const CORRECTABLE_KINDS: PreviewItem['kind'][] = ['chords', 'lyric', 'comment'];
const PREVIEW_FONT_SCALE = 0.9;
/** The row's margins and padding, and the marker of a chord line. */
const RESERVED_WIDTH = 2 * spacing.md + size.icon;

export function PreviewRow({ item, width, onPress }: PreviewRowProps): ReactNode {
  const styles = useStyles();
  const { kind, chartText, lineText } = item;
  const lines = useMemo(() => buildPreviewLines({ kind, chartText }), [kind, chartText]);
  const layout = useContinuousLayout(lines, {
    width: width - RESERVED_WIDTH,
    fontScale: PREVIEW_FONT_SCALE,
    margin: 0,
  });

  if (!CORRECTABLE_KINDS.includes(kind)) {
    return (
      <View style={styles.row}>
        <ChartPage layout={layout} />
      </View>
    );
  }
  const isChordLine = kind === 'chords';
  return (
    <Pressable
      role="checkbox"
      aria-label={`Chord line: ${lineText.replace(/\s+/g, ' ')}`}
      aria-checked={isChordLine}
      onPress={() => onPress(item)}
      style={({ pressed }) => [
        styles.row,
        styles.correctable,
        isChordLine && styles.chordLine,
        pressed && styles.pressed,
      ]}
    >
      <ChartPage layout={layout} />
      {isChordLine && <Icon icon={Music} color="accent" size={size.smallIcon} />}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.xs,
    marginBottom: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.sm,
  },
  correctable: { minHeight: size.touchTarget },
  chordLine: { backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfacePressed },
}));
