import type { GridRow, LayoutRow, LyricRow, TextRow } from '@standlight/core';
import { memo, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { createStyles } from '@/theme';

import { ChartBox, ChartText } from './chartElements';
import type { ChordPressHandler } from './chartElementTypes';
import { type ChartStyles, CHORD_HIT_SLOP, convertTextStyle } from './chartStyles';

interface RowProps<Row> {
  row: Row;
  chartStyles: ChartStyles;
  onPressChord?: ChordPressHandler;
}

/** Lets text that is wider than its estimate overflow the row, where it would otherwise wrap. */
const OVERFLOW_WIDTH = 1000;

export const ChartRow = memo(function ChartRow({ row, ...props }: RowProps<LayoutRow>): ReactNode {
  if (row.kind === 'lyric') return <LyricRowView row={row} {...props} />;
  if (row.kind === 'grid') return <GridRowView row={row} {...props} />;
  return <TextRowView row={row} />;
});

function getRowFrame({ x, y, width, height, isRightToLeft }: LayoutRow): TextStyle {
  const left = isRightToLeft ? x - OVERFLOW_WIDTH : x;
  return { left, top: y, width: width + OVERFLOW_WIDTH, height };
}

function LyricRowView({ row, chartStyles, onPressChord }: RowProps<LyricRow>): ReactNode {
  const styles = useStyles();
  const { lineIndex, isRightToLeft } = row;
  const textStyles = isRightToLeft ? chartStyles.rightToLeft : chartStyles.leftToRight;
  const hasLyric = row.lyricHeight > 0;
  const rowStyle = isRightToLeft ? styles.reversedRow : styles.row;
  return (
    <ChartBox style={[rowStyle, hasLyric && styles.bottomAligned, getRowFrame(row)]}>
      {row.segments.map(({ symbol, text }, index) => {
        const lyric = (hasLyric || text !== '') && (
          <ChartText
            key={index}
            text={text || ' '}
            lineIndex={lineIndex}
            style={textStyles.lyric}
          />
        );
        if (!symbol) return lyric;
        return (
          <ChartBox key={index} style={isRightToLeft ? styles.reversedSegment : styles.segment}>
            <ChartText
              text={symbol.text}
              lineIndex={lineIndex}
              style={symbol.isChord ? textStyles.chord : textStyles.sign}
              onPress={symbol.isChord ? onPressChord : undefined}
            />
            {lyric}
          </ChartBox>
        );
      })}
    </ChartBox>
  );
}

function GridRowView({ row, onPressChord }: RowProps<GridRow>): ReactNode {
  const styles = useStyles();
  const textStyle = convertTextStyle(row.style);
  return (
    <ChartBox style={[styles.positioned, getRowFrame(row)]}>
      {row.shapes.map(({ x, y, width, height, radius }, index) => (
        <ChartBox
          key={index}
          style={[styles.barLine, { left: x, top: y, width, height, borderRadius: radius }]}
        />
      ))}
      {row.cells.map(({ x, text, isChord }, index) => (
        <ChartText
          key={index}
          text={text}
          lineIndex={row.lineIndex}
          style={[styles.cell, isChord && styles.chordCell, textStyle, { left: x }]}
          onPress={isChord ? onPressChord : undefined}
        />
      ))}
    </ChartBox>
  );
}

function TextRowView({ row }: { row: TextRow }): ReactNode {
  const styles = useStyles();
  return (
    <ChartText
      text={row.text}
      lineIndex={row.lineIndex}
      style={[
        styles.positioned,
        styles[row.kind],
        row.isRightToLeft && styles.rightToLeftText,
        { ...convertTextStyle(row.style), ...getRowFrame(row) },
      ]}
    />
  );
}

// Rows and segments have only layout styles, so React Native creates no native view for them.
const useStyles = createStyles((colors) => ({
  positioned: { position: 'absolute' },
  row: { position: 'absolute', flexDirection: 'row' },
  reversedRow: { position: 'absolute', flexDirection: 'row-reverse' },
  bottomAligned: { alignItems: 'flex-end' },
  segment: { alignItems: 'flex-start' },
  reversedSegment: { alignItems: 'flex-end' },
  barLine: { position: 'absolute', backgroundColor: colors.textTertiary },
  cell: {
    position: 'absolute',
    paddingRight: CHORD_HIT_SLOP.trailing,
    color: colors.textSecondary,
  },
  chordCell: { color: colors.accent },
  label: { color: colors.textTertiary },
  comment: { color: colors.textSecondary },
  tab: { color: colors.textPrimary },
  rightToLeftText: { textAlign: 'right', writingDirection: 'rtl' },
}));
