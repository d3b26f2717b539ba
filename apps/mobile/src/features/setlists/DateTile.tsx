import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyles, radius } from '@/theme';

interface DateTileProps {
  date: string | null;
  isHighlighted: boolean;
}

export const DATE_TILE_SIZE = 46;

export function DateTile({ date, isHighlighted }: DateTileProps): ReactNode {
  const styles = useStyles();
  const secondaryColor = isHighlighted ? 'accent' : 'textTertiary';
  return (
    <View style={[styles.tile, isHighlighted && styles.highlighted]}>
      {date === null ? (
        <Icon icon={ListMusic} color={secondaryColor} size={20} />
      ) : (
        <>
          <Text variant="caption" color={secondaryColor} allowFontScaling={false}>
            {format(parseISO(date), 'MMM').toUpperCase()}
          </Text>
          <Text
            variant="heading"
            color={isHighlighted ? 'accent' : 'textPrimary'}
            allowFontScaling={false}
            style={styles.day}
          >
            {format(parseISO(date), 'd')}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: DATE_TILE_SIZE,
    height: DATE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  highlighted: { backgroundColor: colors.accentSoft },
  day: { lineHeight: 20 },
}));
