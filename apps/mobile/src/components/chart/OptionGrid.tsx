import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles, PRESSED_OPACITY, radius, size } from '@/theme';

import { Text } from '../Text';

export interface GridOption {
  label: string;
  caption?: string;
  accessibilityLabel: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface OptionGridProps {
  /** Read by screen readers. */
  label: string;
  options: GridOption[];
}

const COLUMN_COUNT = 6;
const CELL_GAP = 6;
const MAX_FONT_MULTIPLIER = 1.2;

/** A single choice among keys or frets, each one tap away. */
export function OptionGrid({ label, options }: OptionGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(options, COLUMN_COUNT).map((rowOptions, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowOptions.map((option, index) => (
            <OptionCell key={index} {...option} />
          ))}
        </View>
      ))}
    </View>
  );
}

function OptionCell({
  label,
  caption,
  accessibilityLabel,
  isSelected,
  onSelect,
}: GridOption): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={({ pressed }) => [
        styles.cell,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text
        variant="music"
        color={isSelected ? 'onAccent' : 'textPrimary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
      >
        {label}
      </Text>
      {caption !== undefined && (
        <Text
          variant="mono"
          color={isSelected ? 'onAccent' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
  cell: {
    flex: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
  caption: { fontSize: 11, lineHeight: 13, letterSpacing: -0.5 },
}));
