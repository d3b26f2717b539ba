import { partition } from 'es-toolkit';

import type { Notation } from '../chords';
import { findCommentChords } from '../chords/tokens';
import { parseContentLine } from './chordPro';
import { type ChordRow, LYRIC_ESCAPE } from './chordRow';
import { createChart } from './chordSymbols';
import {
  type ClassifiedLine,
  classifyLines,
  type LineOverrides,
  listLineChords,
} from './classifyLines';
import { createDirective, isDirective } from './directives';
import { createChordSegments, mergeChordRow } from './mergeChordRow';
import type { Chart, ChartLine } from './model';
import { getSectionKind, parseCommentLabel, parseSectionLabel } from './sectionLabel';
import { parseSegments } from './segments';

export interface ChordsOverLyricsOptions {
  /** Detected unless it is given. */
  notation?: Notation;
  overrides?: LineOverrides;
}

const MIN_DOUBLE_SPACED_RATIO = 0.9;

/** Parses chords over lyrics, and never throws. ChordPro can be mixed in. */
export function parseChordsOverLyrics(text: string, options: ChordsOverLyricsOptions = {}): Chart {
  const [credits, content] = partition(classifyLines(text, options.overrides), isPlainCredit);
  const sourceLines = [...credits, ...removeDoubleSpacing(content)];
  const lines: ChartLine[] = [];
  sourceLines.forEach((line, index) => {
    if (isPair(sourceLines[index - 1], line)) return;
    const nextLine = sourceLines[index + 1];
    if (line.chartLines) lines.push(...line.chartLines);
    else if (line.row)
      appendChordRow(lines, line.row, line.text, isPair(line, nextLine) ? nextLine : undefined);
    else if (line.kind === 'tab') appendToBlock(lines, 'tab', { type: 'tab', text: line.text });
    else if (line.kind === 'label') lines.push(createHeading(parseSectionLabel(line.text) ?? ''));
    else lines.push(createLyricLine(line.text));
  });
  return createChart(lines, options.notation);
}

function isPlainCredit({ text, chartLines }: ClassifiedLine): boolean {
  const line = chartLines?.[0];
  if (!line || text.includes('{')) return false;
  return isDirective(line, 'ccli') || isDirective(line, 'copyright');
}

/** Tells whether the chords of `upperLine` belong above the lyric of `lowerLine`. */
export function isPair(upperLine?: ClassifiedLine, lowerLine?: ClassifiedLine): boolean {
  if (!upperLine?.row || lowerLine?.kind !== 'lyric') return false;
  const kind = getSectionKind(upperLine.row.label ?? '');
  if (kind === 'intro' || kind === 'instrumental' || upperLine.row.tokens.length === 0)
    return false;
  return /[\p{L}\d]/u.test(lowerLine.text) && listLineChords(lowerLine).length === 0;
}

/** Removes the blank line that some sites put after each line, or after each chord line. */
export function removeDoubleSpacing(lines: ClassifiedLine[]): ClassifiedLine[] {
  const isBlank = (index: number): boolean => (lines[index]?.kind ?? 'blank') === 'blank';
  const separatesPair = (index: number): boolean =>
    isBlank(index) && isPair(lines[index - 1], lines[index + 1]);
  const countLines = (predicate: (index: number) => boolean): number =>
    [...lines.keys()].filter(predicate).length;

  const separatedPairCount = countLines(separatesPair);
  const adjacentPairCount = countLines((index) => isPair(lines[index], lines[index + 1]));
  if (separatedPairCount <= adjacentPairCount) return lines;

  const spacedLineCount = countLines((index) => !isBlank(index) && isBlank(index + 1));
  if (spacedLineCount / countLines((index) => !isBlank(index)) >= MIN_DOUBLE_SPACED_RATIO) {
    return lines.filter((_line, index) => !isBlank(index) || isBlank(index - 1));
  }
  return separatedPairCount > 1 ? lines.filter((_line, index) => !separatesPair(index)) : lines;
}

function appendChordRow(
  lines: ChartLine[],
  row: ChordRow,
  text: string,
  lyricLine?: ClassifiedLine,
): void {
  const { label, tokens } = row;
  if (label !== null) lines.push(createHeading(label));
  if (lyricLine) {
    // In ChordPro, a bracket in the lyric would read as a chord.
    const lyric = lyricLine.text.replaceAll('[', '(').replaceAll(']', ')');
    lines.push({ type: 'lyric', segments: mergeChordRow(tokens, lyric) });
  } else if (tokens.some((token) => token.kind === 'bar')) {
    appendToBlock(lines, 'grid', { type: 'chords', text: text.slice(tokens[0]?.start).trimEnd() });
  } else if (tokens.length > 0) {
    lines.push({ type: 'lyric', segments: createChordSegments(tokens) });
  }
}

/** Appends `line` in a block called `name`, continuing the one that `lines` ends with, if any. */
function appendToBlock(lines: ChartLine[], name: 'tab' | 'grid', line: ChartLine): void {
  const lastLine = lines.at(-1);
  if (lastLine && isDirective(lastLine, `end_of_${name}`)) lines.pop();
  else lines.push(createDirective(`start_of_${name}`));
  lines.push(line, createDirective(`end_of_${name}`));
}

/** A comment reads as a heading only if it names a known section; any other stays plain text. */
function createHeading(label: string): ChartLine {
  if (parseCommentLabel(label) === null && findCommentChords(label).length === 0) {
    const heading = [`${label}:`, `[${label}]`].find((text) => parseSectionLabel(text) !== null);
    if (heading) return { type: 'lyric', segments: parseSegments(heading) };
  }
  return createDirective('comment', label);
}

/** Keeps `LYRIC_ESCAPE` on exactly the lyrics that ChordPro would read as chords without it. */
function createLyricLine(source: string): ChartLine {
  const text = source.startsWith(LYRIC_ESCAPE) ? source.slice(LYRIC_ESCAPE.length) : source;
  const line = parseContentLine(text);
  if (line.type === 'chords')
    return { type: 'lyric', segments: parseSegments(LYRIC_ESCAPE + text) };
  return line;
}
