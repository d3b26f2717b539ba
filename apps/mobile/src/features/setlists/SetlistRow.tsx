import { formatSetlistTotals } from '@standlight/core';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatCalendarDate } from '@/components/calendarDate';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { SetlistSummary } from '@/db/repositories/setlists';
import { useAccount } from '@/features/auth/AccountContext';
import { BandMark } from '@/features/band/BandMark';
import { createStyles, PRESSED_OPACITY, spacing } from '@/theme';

import { DATE_TILE_SIZE, DateTile } from './DateTile';

export interface SetlistRowProps {
  setlist: SetlistSummary;
  isSelected: boolean;
  onPress: (setlist: SetlistSummary) => void;
  /** Without it, the row has no play button. */
  onPlay?: (setlistId: string) => void;
}

export const SetlistRow = memo(function SetlistRow({
  setlist,
  isSelected,
  onPress,
  onPlay,
}: SetlistRowProps): ReactNode {
  const styles = useStyles();
  const { id, name, date, songCount } = setlist;
  const isBandSetlist = setlist.libraryId !== useAccount().libraryId;
  const labelParts = [
    name,
    formatDetails(setlist),
    date && formatCalendarDate(date),
    isBandSetlist && 'band setlist',
  ];
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(setlist)}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="metadata" color="textSecondary" numberOfLines={1}>
            {formatDetails(setlist)}
          </Text>
        </View>
        {isBandSetlist && <BandMark label="band setlist" />}
      </Pressable>
      {/* The button's label has the full date, so the tile is not part of its text. */}
      <View aria-hidden style={styles.tile}>
        <DateTile date={date} isHighlighted={isSelected} />
      </View>
      {onPlay && songCount > 0 && (
        <IconButton
          icon={Play}
          label={`Play ${name}`}
          color="textSecondary"
          onPress={() => onPlay(id)}
        />
      )}
    </View>
  );
});

/** The tile has no room for a year, so another year than the current one precedes the totals. */
function formatDetails(setlist: SetlistSummary): string {
  const date = setlist.date === null ? null : parseISO(setlist.date);
  const totals = formatSetlistTotals(setlist);
  return date && !isThisYear(date) ? `${date.getFullYear()} · ${totals}` : totals;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  selected: { backgroundColor: colors.surface },
  summary: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md + DATE_TILE_SIZE + spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: PRESSED_OPACITY },
  tile: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  texts: { flex: 1, gap: 2 },
}));
