import { type ChordShapeOptions, getChordShapes } from '@standlight/core/diagrams';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCROLL_TAB_INDEX } from '../scrollTabIndex';
import { Text } from '../Text';
import { ChordDiagram } from './ChordDiagram';

export interface DiagramStripProps {
  /** Chord symbols in letters, never Nashville numbers. */
  chords: readonly string[];
  options: ChordShapeOptions;
}

/** The usual shape of each chord in a scrolling row. A chord without a shape is left out. */
export const DiagramStrip = memo(function DiagramStrip({
  chords,
  options,
}: DiagramStripProps): ReactNode {
  if (chords.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Chord diagrams"
      tabIndex={SCROLL_TAB_INDEX}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      {chords.map((symbol) => {
        const [shape] = getChordShapes(symbol, options);
        return (
          shape && (
            <View key={symbol} style={styles.item}>
              <Text aria-hidden variant="music" maxFontSizeMultiplier={1.3} style={styles.symbol}>
                {symbol}
              </Text>
              <ChordDiagram symbol={symbol} shape={shape} />
            </View>
          )
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  item: { alignItems: 'center' },
  symbol: { fontSize: 13, lineHeight: 18 },
});
