import { formatKey, transposeKey } from '@standlight/core';
import { router } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { createStyles, PRESSED_OPACITY, radius, size, spacing } from '@/theme';

import type { SongReader } from './useSongReader';
import { ViewOptionsSheet } from './ViewOptionsSheet';

interface ControlProps {
  reader: SongReader;
  onOpenOptions: () => void;
}

/** Below this window width, in points at font scale 1, Play has no room for its label. */
const PLAY_LABEL_MIN_WIDTH = 375;
const MAX_FONT_MULTIPLIER = 1.15;

export function SongToolbar({ reader }: { reader: SongReader }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { song, entry } = reader;
  const openOptions = (): void => setIsSheetOpen(true);
  const openPlayMode = (): void =>
    router.push({
      pathname: '/play',
      params: entry ? { setlistId: entry.setlistId, entryId: entry.id } : { songId: song.id },
    });

  return (
    <BottomBar>
      <KeyStepper reader={reader} onOpenOptions={openOptions} />
      <CapoButton reader={reader} onOpenOptions={openOptions} />
      <IconButton
        icon={SlidersHorizontal}
        label="Your view"
        variant="tonal"
        onPress={openOptions}
      />
      <View style={styles.playArea}>
        {width / fontScale < PLAY_LABEL_MIN_WIDTH ? (
          <IconButton icon={Play} label="Play" variant="primary" onPress={openPlayMode} />
        ) : (
          <Button
            icon={Play}
            label="Play"
            variant="primary"
            onPress={openPlayMode}
            style={styles.play}
          />
        )}
      </View>
      {isSheetOpen && <ViewOptionsSheet reader={reader} onClose={() => setIsSheetOpen(false)} />}
    </BottomBar>
  );
}

function KeyStepper({ reader, onOpenOptions }: ControlProps): ReactNode {
  const styles = useStyles();
  const { song, entry, display, canChangeKey, setKey } = reader;
  const { soundingKey } = display;
  if (!soundingKey) return null;

  const keyName = formatKey(soundingKey, song.notation);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label="Transpose down"
        isDisabled={!canChangeKey}
        onPress={() => setKey(transposeKey(soundingKey, -1))}
      />
      <Pressable
        role="button"
        aria-label={entry?.keyOverride ? `Key ${keyName}, set by the setlist` : `Key ${keyName}`}
        aria-live="polite"
        onPress={onOpenOptions}
        style={({ pressed }) => [styles.key, pressed && styles.pressed]}
      >
        <Text
          variant="music"
          color={entry?.keyOverride ? 'accent' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
          style={styles.keyName}
        >
          {keyName}
        </Text>
      </Pressable>
      <IconButton
        icon={Plus}
        label="Transpose up"
        isDisabled={!canChangeKey}
        onPress={() => setKey(transposeKey(soundingKey, 1))}
      />
    </View>
  );
}

function CapoButton({ reader: { display }, onOpenOptions }: ControlProps): ReactNode {
  const styles = useStyles();
  if (!display.soundingKey) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Capo ${display.capo}`}
      onPress={onOpenOptions}
      style={({ pressed }) => [styles.capo, pressed && styles.pressed]}
    >
      <Text variant="button" maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
        Capo
      </Text>
      <Text variant="music" maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
        {display.capo}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  key: {
    minWidth: spacing.xl,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  keyName: { fontSize: 17 },
  // On a narrow screen the button shrinks, and the fret wraps under the word.
  capo: {
    flexShrink: 1,
    minWidth: size.control,
    height: size.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    flexBasis: 76,
    columnGap: 6,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { opacity: PRESSED_OPACITY },
  playArea: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  play: { flexGrow: 1, maxWidth: 160, paddingHorizontal: spacing.xs },
}));
