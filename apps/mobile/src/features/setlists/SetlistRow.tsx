import { formatSetlistTotals } from '@standlight/core';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { SetlistSummary } from '@/db/repositories/setlists';
import { useAccount } from '@/features/auth/AccountContext';
import { BandMark } from '@/features/band/BandMark';
import { createStyles, PRESSED_OPACITY, spacing } from '@/theme';

import { DateTile } from './DateTile';
import { describeSetlist } from './describeSetlist';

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
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Pressable
        role="button"
        aria-label={`${name}, ${describeSetlist(date, setlist)}${isBandSetlist ? ', band setlist' : ''}`}
        onPress={() => onPress(setlist)}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <DateTile date={date} isHighlighted={isSelected} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="metadata" color="textSecondary" numberOfLines={1}>
            {formatDetails(setlist)}
          </Text>
        </View>
        {isBandSetlist && <BandMark />}
      </Pressable>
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
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: PRESSED_OPACITY },
  texts: { flex: 1, gap: 2 },
}));
