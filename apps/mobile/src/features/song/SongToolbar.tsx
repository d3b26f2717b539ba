import { formatKey, transposeKey } from '@standlight/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useCallback, useState } from 'react';
import { Pressable, View } from 'react-native';

import { BottomBar } from '@/components/BottomBar';
import { DeferredMount } from '@/components/DeferredMount';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { createStyles, PRESSED_OPACITY, radius, size, spacing } from '@/theme';

import { PlayButton } from './PlayButton';
import type { SongReader } from './useSongReader';
import { ViewOptionsSheet } from './ViewOptionsSheet';

interface ControlProps {
  reader: SongReader;
  onOpenOptions: () => void;
}

const MAX_FONT_MULTIPLIER = 1.15;

export function SongToolbar({ reader }: { reader: SongReader }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openOptions = useCallback(() => setIsSheetOpen(true), []);

  return (
    <BottomBar>
      <DeferredMount placeholder={<View style={{ height: size.control }} />}>
        <KeyStepper reader={reader} onOpenOptions={openOptions} />
        <CapoButton reader={reader} onOpenOptions={openOptions} />
        <IconButton
          icon={SlidersHorizontal}
          label="Your view"
          variant="tonal"
          onPress={openOptions}
        />
        <PlayButton song={reader.song} entry={reader.entry} />
      </DeferredMount>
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
      {canChangeKey && (
        <IconButton
          icon={Minus}
          label="Transpose down"
          onPress={() => setKey(transposeKey(soundingKey, -1))}
        />
      )}
      <Pressable
        role="button"
        aria-label={entry?.keyOverride ? `Key ${keyName}, set by the setlist` : `Key ${keyName}`}
        aria-live="polite"
        onPress={onOpenOptions}
        style={({ pressed }) => [
          styles.key,
          !canChangeKey && styles.fixedKey,
          pressed && styles.pressed,
        ]}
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
      {canChangeKey && (
        <IconButton
          icon={Plus}
          label="Transpose up"
          onPress={() => setKey(transposeKey(soundingKey, 1))}
        />
      )}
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
  fixedKey: { minWidth: size.control },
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
}));
