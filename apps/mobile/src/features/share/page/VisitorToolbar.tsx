import { type DisplayedSong, formatKey, type Key, transposeKey } from '@standlight/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { createStyles, radius, spacing } from '@/theme';

export interface LyricsOnlyProps {
  lyricsOnly: boolean;
  onChangeLyricsOnly: (lyricsOnly: boolean) => void;
}

interface VisitorToolbarProps extends LyricsOnlyProps {
  display: DisplayedSong;
  onChangeKey: (key: Key) => void;
}

export function VisitorToolbar({
  display: { soundingKey, chart },
  lyricsOnly,
  onChangeKey,
  onChangeLyricsOnly,
}: VisitorToolbarProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomBar>
      <View style={styles.controls}>
        {soundingKey !== null && (
          <View style={styles.stepper}>
            <IconButton
              icon={Minus}
              label="Transpose down"
              onPress={() => onChangeKey(transposeKey(soundingKey, -1))}
            />
            <Text variant="music" aria-live="polite" testID="visitor-key" style={styles.keyName}>
              {formatKey(soundingKey, chart.notation)}
            </Text>
            <IconButton
              icon={Plus}
              label="Transpose up"
              onPress={() => onChangeKey(transposeKey(soundingKey, 1))}
            />
          </View>
        )}
        <Button
          label={lyricsOnly ? 'Show chords' : 'Hide chords'}
          onPress={() => onChangeLyricsOnly(!lyricsOnly)}
          style={styles.button}
        />
      </View>
    </BottomBar>
  );
}

const useStyles = createStyles((colors) => ({
  controls: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  keyName: { minWidth: spacing.xxl, fontSize: 17, textAlign: 'center' },
  button: { flex: 1, maxWidth: 240 },
}));
