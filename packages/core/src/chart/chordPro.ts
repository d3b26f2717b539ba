import type { Notation } from '../chords';
import { parseChordRow } from './chordRow';
import { createChart } from './chordSymbols';
import { parseDirective } from './directives';
import type { Chart, ChartLine, Segment } from './model';
import { parseSectionLabel } from './sectionLabel';
import { formatSegments, parseSegments } from './segments';
import { parseSourceLines, splitLines } from './sourceLines';
import { isTabLine } from './tablature';

const INLINE_DIRECTIVE =
  /(\{(?:[a-z_]{1,20}:[^{}]{0,200}|[se]o[cvb]|(?:start|end)_of_[a-z]{1,20}|chorus)\})/i;

/** Parses ChordPro, and never throws. The notation is detected unless it is given. */
export function parseChordPro(source: string, notation?: Notation): Chart {
  return createChart(parseSourceLines(splitLines(source), parseContentLine), notation);
}

/** Parses a ChordPro line that is neither a directive nor inside a tab or grid block. */
export function parseContentLine(text: string): ChartLine {
  if (isTabLine(text)) return { type: 'tab', text };
  const segments = parseSegments(text);
  const mayHaveBareChords = !text.includes('[') || (text.includes('|') && hasCapital(segments));
  const isChordRow =
    mayHaveBareChords && parseChordRow(text)?.isAmbiguous === false && !parseSectionLabel(text);
  return isChordRow ? { type: 'chords', text } : { type: 'lyric', segments };
}

function hasCapital(segments: Segment[]): boolean {
  return segments.some(({ lyric }) => lyric !== lyric.toLowerCase());
}

export function formatChordProLine(line: ChartLine): string {
  return line.type === 'lyric' ? formatSegments(line.segments) : line.text;
}

/** Writes ChordPro that keeps every line, comment and unknown directive. */
export function formatChordPro(chart: Chart): string {
  return chart.lines.map(formatChordProLine).join('\n');
}

/** Gives each directive inside a lyric line, as in `{soc}[G]Row on`, a line of its own. */
export function splitInlineDirectives(line: ChartLine): ChartLine[] {
  if (line.type !== 'lyric' || !line.segments.some(({ lyric }) => lyric.includes('{'))) {
    return [line];
  }
  return formatSegments(line.segments)
    .split(INLINE_DIRECTIVE)
    .filter((text) => text.trim() !== '')
    .map((text) => parseDirective(text) ?? parseContentLine(text));
}
