import { getChartMargin, measureText } from '@standlight/core';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyles, radius, size, spacing, typography } from '@/theme';

/** The set sheet shows the whole of a longer note. */
const MAX_LINE_COUNT = 2;
const { fontSize, lineHeight } = typography.rowTitle;

function countLines(note: string, pageWidth: number): number {
  const textWidth = pageWidth - 2 * getChartMargin(pageWidth) - size.smallIcon - spacing.md;
  const isOneLine = !note.includes('\n') && measureText(note, 'medium') * fontSize <= textWidth;
  return isOneLine ? 1 : MAX_LINE_COUNT;
}

/** Returns the space that `note` takes from each page, without rendering it. */
export function getNoteHeight(note: string | null, pageWidth: number): number {
  return note ? countLines(note, pageWidth) * lineHeight + spacing.lg : 0;
}

interface EntryNoteProps {
  note: string;
  pageWidth: number;
}

export const EntryNote = memo(function EntryNote({ note, pageWidth }: EntryNoteProps): ReactNode {
  const styles = useStyles();
  const frame = {
    height: getNoteHeight(note, pageWidth) - spacing.sm,
    marginHorizontal: getChartMargin(pageWidth) - spacing.xs,
  };
  return (
    <View style={[styles.note, frame]}>
      <Icon icon={StickyNote} size={size.smallIcon} />
      <Text
        variant="rowTitle"
        allowFontScaling={false}
        numberOfLines={countLines(note, pageWidth)}
        style={styles.text}
      >
        {note}
      </Text>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1 },
}));
