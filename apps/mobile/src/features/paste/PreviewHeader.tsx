import { displaySong, formatKey, formatSongCount, type ParsedSong } from '@standlight/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme';

/** What was read from the header of the pasted text. */
export function PreviewHeader({ songs }: { songs: ParsedSong[] }): ReactNode {
  const titles = songs.map((song) => song.title || 'Untitled song').join(' · ');
  const singleSong = songs.length === 1 ? songs[0] : undefined;
  const details = singleSong ? describeSong(singleSong) : titles;
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {singleSong ? titles : formatSongCount(songs.length)}
      </Text>
      {details !== '' && (
        <Text variant="metadata" color="textSecondary" numberOfLines={2}>
          {details}
        </Text>
      )}
      <Text variant="metadata" color="textTertiary">
        Chord lines are marked. Tap a line to correct it.
      </Text>
    </View>
  );
}

function describeSong(song: ParsedSong): string {
  const { soundingKey, capoLabel } = displaySong(song, song);
  const keyLabel = soundingKey && `Key ${formatKey(soundingKey, song.notation)}`;
  return compact([song.artist, keyLabel, capoLabel]).join(' · ');
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
