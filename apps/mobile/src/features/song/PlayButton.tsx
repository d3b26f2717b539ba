import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme';

import type { SongReading } from './songReading';

/** Below this window width, in points at font scale 1, Play has no room for its label. */
const PLAY_LABEL_MIN_WIDTH = 375;

/** Takes the end of a toolbar. */
export const PlayButton = memo(function PlayButton({
  song,
  entry,
}: Pick<SongReading, 'song' | 'entry'>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const openPlayMode = (): void =>
    router.push({
      pathname: '/play',
      params: entry ? { setlistId: entry.setlistId, entryId: entry.id } : { songId: song.id },
    });
  const props = { icon: Play, label: 'Play', variant: 'primary', onPress: openPlayMode } as const;
  return (
    <View style={styles.area}>
      {width / fontScale < PLAY_LABEL_MIN_WIDTH ? (
        <IconButton {...props} />
      ) : (
        <Button {...props} style={styles.button} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  button: { flexGrow: 1, maxWidth: 160, paddingHorizontal: spacing.xs },
});
