import { formatCount, formatKey } from '@standlight/core';
import Inbox from 'lucide-react-native/icons/inbox';
import ListMusic from 'lucide-react-native/icons/list-music';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { openAnnotateScreen } from '@/features/annotations/openAnnotateScreen';
import { useBand } from '@/features/band/useBands';
import { spacing } from '@/theme';

import type { SongReading } from './songReading';

interface SongHeadingProps {
  reading: SongReading;
  margin: number;
  orphanCount: number;
}

/** A longer title is set smaller, so that the chart still starts on the first screen. */
const LONG_TITLE_LENGTH = 60;

export function SongHeading({ reading, margin, orphanCount }: SongHeadingProps): ReactNode {
  const { song, entry, display, preference } = reading;
  const band = useBand(song.libraryId);
  const setlistKey = entry?.keyOverride ? display.soundingKey : null;
  return (
    <View style={[styles.heading, { paddingHorizontal: margin }]}>
      <Text
        role="heading"
        variant={song.title.length > LONG_TITLE_LENGTH ? 'heading' : 'subtitle'}
        numberOfLines={4}
      >
        {song.title}
      </Text>
      {song.artist ? (
        <Text color="textSecondary" numberOfLines={2}>
          {song.artist}
        </Text>
      ) : null}
      <View style={styles.chips}>
        {setlistKey !== null && (
          <Chip
            isSelected
            icon={ListMusic}
            label={`Setlist key ${formatKey(setlistKey, song.notation)}`}
          />
        )}
        {display.capoLabel !== null && !preference.lyricsOnly && (
          <Chip isSelected label={display.capoLabel} />
        )}
        {song.tempo !== null && <Chip label={`${song.tempo} bpm`} />}
        <Chip label={song.timeSig} />
        {preference.lyricsOnly && <Chip label="Lyrics only" />}
        {band && <Chip icon={Users} label={band.name} />}
        {orphanCount > 0 && (
          <Chip
            icon={Inbox}
            label={formatCount(orphanCount, 'orphaned mark')}
            onPress={() => openAnnotateScreen(song.id, entry?.id)}
          />
        )}
      </View>
      {entry?.note ? (
        <Text color="textSecondary" style={styles.note}>
          {entry.note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingBottom: spacing.md },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  note: { paddingTop: spacing.xs },
});
