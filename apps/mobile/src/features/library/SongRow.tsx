import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CheckMark } from '@/components/CheckMark';
import { Icon } from '@/components/Icon';
import { KeyBadge } from '@/components/KeyBadge';
import { Text } from '@/components/Text';
import type { SongSummary } from '@/db/repositories/songSummaries';
import { useAccount } from '@/features/auth/AccountContext';
import { BandMark } from '@/features/band/BandMark';
import { createStyles, size, spacing } from '@/theme';

import { LyricExcerpt } from './LyricExcerpt';

interface SongRowProps {
  song: SongSummary;
  /** The search text, if it matched the lyrics. The matching line replaces the artist and tags. */
  lyricQuery?: string;
  /** If set, the row is a checkbox. */
  isChecked?: boolean;
  /** Marks the song that is open beside the list. */
  isOpen?: boolean;
  accessory?: ReactNode;
  onPress: (song: SongSummary) => void;
  onLongPress?: (song: SongSummary) => void;
  onTouchStart?: (song: SongSummary) => void;
}

export const SongRow = memo(function SongRow({
  song,
  lyricQuery,
  isChecked,
  isOpen = false,
  accessory,
  onPress,
  onLongPress,
  onTouchStart,
}: SongRowProps): ReactNode {
  const styles = useStyles();
  const { title, artist, tags, keyName, hasAttachments } = song;
  const details = [artist, tags.join(', ')].filter(Boolean).join(' · ');
  const isBandSong = song.libraryId !== useAccount().libraryId;
  // Screen readers speak the content in tree order, so the badge is last and the row is reversed.
  return (
    <Pressable
      testID="song-row"
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress(song)}
      onLongPress={onLongPress && (() => onLongPress(song))}
      onTouchStart={() => onTouchStart?.(song)}
      style={({ pressed }) => [styles.row, isOpen && styles.open, pressed && styles.pressed]}
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text testID="song-row-title" variant="rowTitle" numberOfLines={1}>
            {title}
          </Text>
          {lyricQuery !== undefined && <LyricExcerpt songId={song.id} query={lyricQuery} />}
          {lyricQuery === undefined && details !== '' && (
            <Text variant="metadata" color="textSecondary" numberOfLines={1}>
              {details}
            </Text>
          )}
        </View>
        {hasAttachments && (
          <View role="img" aria-label="has files">
            <Icon icon={Paperclip} color="textTertiary" size={size.smallIcon} />
          </View>
        )}
        {isBandSong && <BandMark label="band song" />}
        {accessory}
        {isChecked !== undefined && <CheckMark state={isChecked} />}
      </View>
      <KeyBadge keyName={keyName} isHighlighted={isOpen || isChecked} />
    </Pressable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 66,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  open: { backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfacePressed },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
}));
