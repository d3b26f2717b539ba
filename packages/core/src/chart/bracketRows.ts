import { tokenizeWithGroups } from './chordRow';
import { getPlainLyric } from './lineContent';
import { mergeChordRow } from './mergeChordRow';
import { hasChords } from './metadata';
import type { ChartLine } from './model';
import { parseSectionLabel } from './sectionLabel';
import { formatSegments, joinLyrics } from './segments';

const MIN_PAIR_COUNT = 2;
const LETTER = /\p{L}/u;

/**
 * Merges each row such as `[G]     [C]` onto the lyric below it. In a song that has any inline chord,
 * such a row is an instrumental passage and stays.
 */
export function mergeBracketRows(lines: ChartLine[]): ChartLine[] {
  if (lines.some(hasInlineChord)) return lines;
  const mergedLines = lines.map((line, index) => mergePair(line, lines[index + 1]));
  if (mergedLines.filter((line) => line !== null).length < MIN_PAIR_COUNT) return lines;
  return lines.flatMap((line, index) =>
    mergedLines[index - 1] ? [] : (mergedLines[index] ?? line),
  );
}

function hasInlineChord(line: ChartLine): boolean {
  if (line.type !== 'lyric') return false;
  return line.segments.some(({ chord, lyric }) => chord !== null && LETTER.test(lyric));
}

function mergePair(upperLine: ChartLine, lowerLine?: ChartLine): ChartLine | null {
  if (upperLine.type !== 'lyric' || !hasChords(upperLine)) return null;
  const lyric = getPlainLyric(lowerLine) ?? '';
  const isSung = LETTER.test(lyric) && parseSectionLabel(lyric) === null;
  if (!isSung || joinLyrics(upperLine.segments).trim() !== '') return null;
  const tokens = tokenizeWithGroups(formatSegments(upperLine.segments));
  return { type: 'lyric', segments: mergeChordRow(tokens, lyric) };
}
