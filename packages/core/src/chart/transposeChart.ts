import {
  formatKey,
  formatNashvilleNumber,
  type Key,
  marksMinorByLowercase,
  normalizeSemitones,
  type Notation,
  parseKey,
  transposeChord,
  transposeKey,
} from '../chords';
import { splitChord } from '../chords/chord';
import { findBracketChords, findCommentChords, replaceTokens } from '../chords/tokens';
import { findRowChords } from './chordRow';
import { listChords } from './chordSymbols';
import { createDirective, getStartedBlock } from './directives';
import { countHeaderLines, detectWrittenKey } from './metadata';
import type { Chart, ChartLine, DirectiveLine, Segment } from './model';

type ChordConverter = (symbol: string) => string;
export type LineConverter = (line: ChartLine) => ChartLine;

/**
 * Moves every chord and `{key}` by `semitones`; tablature and `{define}` stay as they are.
 * `writtenKey`, the key of the chords as written, decides the spelling and is detected by default.
 */
export function transposeChart(chart: Chart, semitones: number, writtenKey?: Key | null): Chart {
  if (normalizeSemitones(semitones) === 0) return chart;
  return convertChart(chart, writtenKey, (key) =>
    createLineTransposer(key, semitones, chart.notation),
  );
}

/** Replaces every chord by its Nashville number in the key that is in force on its line. */
export function convertToNashville(chart: Chart, writtenKey?: Key | null): Chart {
  const isCaseSignificant = marksMinorByLowercase(listChords(chart.lines));
  return convertChart(chart, writtenKey, (key) =>
    createLineConverter((symbol) =>
      formatNashvilleNumber(symbol, key, chart.notation, isCaseSignificant),
    ),
  );
}

function convertChart(
  chart: Chart,
  writtenKey: Key | null | undefined,
  createConverter: (key: Key) => LineConverter,
): Chart {
  const headerLineCount = countHeaderLines(chart.lines);
  let convertLine = createConverter(writtenKey ?? detectWrittenKey(chart) ?? 'C');
  const lines = chart.lines.map((line, index) => {
    if (line.type === 'directive' && line.name === 'key' && index >= headerLineCount) {
      const key = parseKey(line.value, chart.notation);
      if (key) convertLine = createConverter(key);
    }
    return convertLine(line);
  });
  return { lines, notation: chart.notation };
}

export function createLineTransposer(
  key: Key,
  semitones: number,
  notation: Notation,
): LineConverter {
  const targetKey = transposeKey(key, semitones);
  const convertLine = createLineConverter((symbol) =>
    transposeChord(symbol, key, targetKey, notation),
  );
  return (line) => {
    if (line.type !== 'directive' || line.name !== 'key') return convertLine(line);
    const declaredKey = parseKey(line.value, notation);
    if (!declaredKey) return line;
    return createDirective('key', formatKey(transposeKey(declaredKey, semitones), notation));
  };
}

function createLineConverter(convertChord: ChordConverter): LineConverter {
  const convertedBrackets = new Map<string, string>();
  const convertSegment = (segment: Segment): Segment => {
    const { chord, annotation, lyric } = segment;
    if (annotation) return { chord, annotation: convertComment(annotation, convertChord), lyric };
    if (chord === null) return segment;
    let convertedChord = convertedBrackets.get(chord);
    if (convertedChord === undefined) {
      convertedChord = splitChord(chord)
        ? convertChord(chord)
        : replaceTokens(chord, findBracketChords(chord), convertChord);
      convertedBrackets.set(chord, convertedChord);
    }
    return { chord: convertedChord, annotation, lyric };
  };
  return (line) => {
    switch (line.type) {
      case 'lyric':
        return { type: 'lyric', segments: line.segments.map(convertSegment) };
      case 'chords':
        return { type: 'chords', text: convertRow(line.text, convertChord) };
      case 'directive':
        return convertDirective(line, convertChord);
      default:
        return line;
    }
  };
}

function convertComment(comment: string, convertChord: ChordConverter): string {
  return replaceTokens(comment, findCommentChords(comment), convertChord);
}

function convertDirective(line: DirectiveLine, convertChord: ChordConverter): DirectiveLine {
  if (!line.value || (line.name !== 'comment' && getStartedBlock(line) === null)) return line;
  const value = convertComment(line.value, convertChord);
  if (value === line.value) return line;
  const start = line.text.lastIndexOf(line.value);
  const text = line.text.slice(0, start) + value + line.text.slice(start + line.value.length);
  return { ...line, value, text };
}

/** Converts the chords of a line, keeping each in its column where the gap before it is wide. */
function convertRow(text: string, convertChord: ChordConverter): string {
  let result = '';
  let offset = 0;
  for (const token of findRowChords(text)) {
    const gap = text.slice(offset, token.start);
    const symbol = convertChord(token.text);
    if (gap.endsWith('  ')) result = `${result}${gap.trimEnd()} `.padEnd(token.start);
    // A number directly after a bar line would read as a first or second ending.
    else result += gap.endsWith('|') && /^\d/.test(symbol) ? `${gap} ` : gap;
    result += symbol;
    offset = token.start + token.text.length;
  }
  return result + text.slice(offset);
}
