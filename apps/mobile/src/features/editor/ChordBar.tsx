import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { InlineError } from '@/components/InlineError';
import { Text } from '@/components/Text';
import { useIsHeightConstrained } from '@/components/useIsHeightConstrained';
import { createStyles, radius, size, spacing } from '@/theme';

interface ChordBarProps {
  message: string | null;
  symbols: string[];
  onPressChord: (symbol: string) => void;
  onPressGrid: () => void;
  onHeightChange: (height: number) => void;
}

/** The body's message and the insert buttons, which stay above the keyboard. */
export function ChordBar({
  message,
  symbols,
  onPressChord,
  onPressGrid,
  onHeightChange,
}: ChordBarProps): ReactNode {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasMessageSpace = !useIsHeightConstrained();
  return (
    <KeyboardStickyView
      // The keyboard covers the bar's padding for the home indicator.
      offset={{ opened: useSafeAreaInsets().bottom }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={styles.bar}
    >
      {message !== null && hasMessageSpace && (
        <View style={styles.message}>
          <InlineError message={message} />
        </View>
      )}
      <BottomBar>
        <View style={styles.buttons}>
          <Button icon={Grid3x3} label="Grid" onPress={onPressGrid} />
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.chords}
          >
            {symbols.map((symbol) => (
              <Pressable
                key={symbol}
                role="button"
                aria-label={`Insert ${symbol}`}
                onPress={() => onPressChord(symbol)}
                style={({ pressed }) => [styles.chord, pressed && styles.pressed]}
              >
                <Text variant="music">{symbol}</Text>
              </Pressable>
            ))}
          </ScrollView>
          {isKeyboardVisible && (
            <IconButton icon={KeyboardOff} label="Hide keyboard" onPress={Keyboard.dismiss} />
          )}
        </View>
      </BottomBar>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.background },
  message: {
    width: '100%',
    maxWidth: size.maxFormWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  buttons: {
    flex: 1,
    maxWidth: size.maxFormWidth - 2 * spacing.md,
    marginHorizontal: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  chords: { gap: spacing.xs },
  chord: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}));
