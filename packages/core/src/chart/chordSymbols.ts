import { detectNotation, type Notation } from '../chords';
import { splitChord } from '../chords/chord';
import { findBracketChords } from '../chords/tokens';
import { findRowChords } from './chordRow';
import type { Chart, ChartLine, ReadingLine } from './model';

/** Returns every chord of `lines` in playing order, without `N.C.` and unknown symbols. */
export function collectChords(lines: (ChartLine | ReadingLine)[]): string[] {
  const contents: string[] = [];
  lines.forEach((line) => {
    if (line.type === 'lyric') {
      line.segments.forEach(({ chord }) => chord !== null && contents.push(chord));
    } else if (line.type === 'chords') {
      findRowChords(line.text).forEach((token) => contents.push(token.text));
    } else if (line.type === 'grid') {
      const cells = line.bars.flatMap((bar) => bar.cells);
      cells.forEach((cell) => cell.isChord && contents.push(cell.text));
    }
  });
  // Checking each distinct bracket once spares most songs from splitting any.
  if ([...new Set(contents)].every(splitChord)) return contents;
  return contents.flatMap((content) =>
    splitChord(content) ? content : findBracketChords(content).map((token) => token.text),
  );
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
