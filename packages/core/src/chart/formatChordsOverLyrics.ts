import { formatChordProLine } from './chordPro';
import { LYRIC_ESCAPE, parseChordRow, tokenizeChordRow } from './chordRow';
import { collectChords } from './chordSymbols';
import { type ClassifiedLine, classifyLines } from './classifyLines';
import { getBracketContent, splitColumns, WORD_PADDING } from './mergeChordRow';
import type { Chart, ChartLine, Segment } from './model';
import { parseCommentLabel, parseSectionLabel } from './sectionLabel';
import { formatBracket, joinLyrics } from './segments';

/** A lyric line as a row of chords and, unless it has no words, a row of lyrics. */
interface StackedLine {
  rows: string[];
  symbols: string[];
}

/**
 * Writes chords over lyrics, such that `parseChordsOverLyrics` restores the chart. Directives stay
 * as they are, and a line that would be misread in two rows keeps its inline chords.
 */
export function formatChordsOverLyrics({ lines }: Chart): string {
  const stackedLines = lines.map((line, index) =>
    line.type === 'lyric' && canStack(line.segments, lines, index)
      ? stackLine(line.segments)
      : null,
  );
  const draft = lines.flatMap((line, index) => stackedLines[index]?.rows ?? formatSingleRow(line));
  const classifiedRows = classifyLines(draft.join('\n'));

  let rowIndex = 0;
  const rows = lines.flatMap((line, index) => {
    const stackedLine = stackedLines[index];
    const startIndex = rowIndex;
    rowIndex += stackedLine?.rows.length ?? 1;
    return stackedLine && isReadBack(stackedLine, classifiedRows.slice(startIndex, rowIndex))
      ? stackedLine.rows
      : formatSingleRow(line);
  });
  return rows.join('\n');
}

function formatSingleRow(line: ChartLine): string {
  if (line.type === 'directive' && line.text === `{comment: ${line.value}}`) {
    const heading = `[${line.value}]`;
    if (parseCommentLabel(line.value) && parseSectionLabel(heading) === line.value) return heading;
  }
  const text = formatChordProLine(line);
  const looksLikeChords = line.type === 'lyric' && parseChordRow(text)?.isAmbiguous === false;
  return looksLikeChords && !parseSectionLabel(text) ? LYRIC_ESCAPE + text : text;
}

function canStack(segments: Segment[], lines: ChartLine[], index: number): boolean {
  if (segments.every((segment) => formatBracket(segment) === '')) return false;
  const lyric = joinLyrics(segments);
  if (lyric.trim() !== '') return /[\p{L}\d]/u.test(lyric) && !/[[\]]/.test(lyric);

  // A row of chords alone would attach to a following lyric that has no chords of its own.
  let nextIndex = index + 1;
  while (lines[nextIndex]?.type === 'blank') nextIndex += 1;
  const nextLine = lines[nextIndex];
  if (nextLine?.type === 'hidden') return !/^#\d/.test(nextLine.text);
  return nextLine?.type !== 'lyric' || collectChords([nextLine]).length > 0;
}

function stackLine(segments: Segment[]): StackedLine {
  const symbols = segments.map(formatSymbol);
  const lastWordIndex = segments.findLastIndex(({ lyric }) => lyric.trim() !== '');
  let chordRow = '';
  let lyricRow = '';
  let isInWord = false;
  segments.forEach((segment, index) => {
    const symbol = symbols[index] ?? '';
    const lyric = segment.lyric.normalize('NFC').replaceAll('\t', ' ');
    const lyricWidth = splitColumns(lyric).length;
    const width = Math.max(lyricWidth, symbol ? symbol.length + 1 : 0);
    if (lyric) isInWord = !lyric.endsWith(' ');
    const padding = isInWord && index < lastWordIndex ? WORD_PADDING : ' ';
    chordRow += symbol.padEnd(width);
    lyricRow += lyric + padding.repeat(width - lyricWidth);
  });
  return {
    rows: [chordRow.trimEnd(), lyricRow.trimEnd()].filter((row) => row !== ''),
    symbols: symbols.filter((symbol) => symbol !== ''),
  };
}

/** Writes a chord or annotation without its brackets if a chord row gives it the same meaning. */
function formatSymbol(segment: Segment): string {
  const bracket = formatBracket(segment);
  const text = segment.chord ?? segment.annotation ?? '';
  const [token] = tokenizeChordRow(text).tokens;
  const isBare = token && token.kind !== 'word' && `[${getBracketContent(token)}]` === bracket;
  return isBare ? text : bracket;
}

function isReadBack({ symbols }: StackedLine, [chordRow, lyricRow]: ClassifiedLine[]): boolean {
  const tokens = chordRow?.row?.tokens ?? [];
  return (
    (!lyricRow || lyricRow.kind === 'lyric') &&
    tokens.length === symbols.length &&
    tokens.every((token, index) => token.text === symbols[index])
  );
}
