import { getScrollLevel, getScrollSeconds, SCROLL_LEVEL_RANGE } from '@standlight/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { MAX_BAR_FONT_SCALE } from '../metrics';

interface ScrollSpeedSliderProps {
  secondsPerScreen: number;
  onCommit: (secondsPerScreen: number) => void;
}

/** Runs from slow to fast, and shows the seconds per screen. */
export function ScrollSpeedSlider({
  secondsPerScreen,
  onCommit,
}: ScrollSpeedSliderProps): ReactNode {
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const seconds = draggedSeconds ?? secondsPerScreen;
  return (
    <View style={styles.row}>
      <Slider
        label="Scroll speed"
        range={SCROLL_LEVEL_RANGE}
        step={1}
        value={getScrollLevel(secondsPerScreen)}
        onChange={(level) => setDraggedSeconds(getScrollSeconds(level))}
        onCommit={(level) => {
          onCommit(getScrollSeconds(level));
          setDraggedSeconds(null);
        }}
      />
      <Text
        variant="mono"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.value}
      >
        {seconds} s
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  value: { minWidth: 42, textAlign: 'right' },
});
