import { detectNotation, type Notation } from '../chords';
import { splitChord } from '../chords/chord';
import { findBracketChords } from '../chords/tokens';
import { findRowChords } from './chordRow';
import type { Chart, ChartLine, ReadingLine } from './model';

/** Returns every chord of `lines` in playing order, without `N.C.` and unknown symbols. */
export function collectChords(lines: (ChartLine | ReadingLine)[]): string[] {
  const symbols: string[] = [];
  const addChords = (content: string): void => {
    if (splitChord(content)) symbols.push(content);
    else for (const token of findBracketChords(content)) symbols.push(token.text);
  };
  for (const line of lines) {
    if (line.type === 'lyric') {
      for (const { chord } of line.segments) if (chord !== null) addChords(chord);
    } else if (line.type === 'chords') {
      for (const token of findRowChords(line.text)) symbols.push(token.text);
    } else if (line.type === 'grid') {
      for (const cell of line.bars.flatMap((bar) => bar.cells)) {
        if (cell.isChord) addChords(cell.text);
      }
    }
  }
  return symbols;
}

/** Returns the distinct chords of `lines` in order of appearance, without enclosing parentheses. */
export function listChords(lines: (ChartLine | ReadingLine)[]): string[] {
  const spellings = [...new Set(collectChords(lines))].flatMap((text) => splitChord(text) ?? []);
  const symbols = spellings.map(
    ({ root, suffix, slash, bass, closing }) =>
      root + suffix + slash.trim() + bass + closing.replaceAll(')', ''),
  );
  return [...new Set(symbols)];
}

/** Creates a chart from parsed lines, detecting the notation unless it is given. */
export function createChart(lines: ChartLine[], notation?: Notation): Chart {
  return { lines, notation: notation ?? detectNotation(collectChords(lines)) };
}
