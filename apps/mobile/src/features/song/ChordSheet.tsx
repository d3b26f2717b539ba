import { listChords, type ReadingLine } from '@standlight/core';
import { type ChordShapeOptions, getChordShapes } from '@standlight/core/diagrams';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChordDiagram } from '@/components/chart/ChordDiagram';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { INSTRUMENT_OPTIONS } from './instrumentOptions';
import { useSongDiagrams } from './useSongDiagrams';
import type { SongReader } from './useSongReader';

export interface PressedChord {
  /** As displayed: it can be a Nashville number, or several chords. */
  symbol: string;
  lineIndex: number;
}

interface ChordSheetProps extends PressedChord {
  reader: SongReader;
  onClose: () => void;
}

const DIAGRAM_WIDTH = 132;

function listSymbols(line: ReadingLine | undefined): (string | null)[] {
  if (line?.type === 'lyric') return line.segments.map((segment) => segment.chord);
  return line?.type === 'grid' ? line.bars.flatMap((bar) => bar.cells.map(({ text }) => text)) : [];
}

/** Each way to play a chord that the user pressed in the chart. */
export function ChordSheet({ reader, symbol, lineIndex, onClose }: ChordSheetProps): ReactNode {
  const { letterLines, options } = useSongDiagrams(reader);
  const symbolIndex = listSymbols(reader.display.lines[lineIndex]).indexOf(symbol);
  const chord = listSymbols(letterLines[lineIndex])[symbolIndex] ?? symbol;
  const knownChords = listChords([
    { type: 'lyric', segments: [{ chord, annotation: null, lyric: '' }] },
  ]);
  const chords = knownChords.length > 0 ? knownChords : [chord];

  return (
    <Sheet title={chord} caption={reader.display.capoLabel ?? undefined} onClose={onClose}>
      {chords.map((name) => (
        <Fragment key={name}>
          {chords.length > 1 && <Text variant="music">{name}</Text>}
          <Voicings symbol={name} options={options} />
        </Fragment>
      ))}
      <SegmentedControl
        label="Instrument"
        options={INSTRUMENT_OPTIONS}
        value={options.instrument}
        onChange={(instrument) => reader.updatePreference({ instrument })}
      />
    </Sheet>
  );
}

function Voicings({ symbol, options }: { symbol: string; options: ChordShapeOptions }): ReactNode {
  const shapes = getChordShapes(symbol, options);
  if (shapes.length === 0) {
    return (
      <Text color="textSecondary">
        There is no {options.instrument} diagram for {symbol}.
      </Text>
    );
  }
  return (
    <View style={styles.voicings}>
      {shapes.map((shape, index) => (
        <View key={index} style={styles.voicing}>
          <ChordDiagram symbol={symbol} shape={shape} width={DIAGRAM_WIDTH} />
          <Text variant="metadata" color="textSecondary">
            {shape.baseFret === 1 ? 'First position' : `Fret ${shape.baseFret}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  voicings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacing.md,
    paddingBottom: spacing.xs,
  },
  voicing: { alignItems: 'center' },
});
