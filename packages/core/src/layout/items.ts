import { partition } from 'es-toolkit';

import { formatLyricsOnly, type ReadingLine, type Segment } from '../chart';
import type { MeasureText } from './measureText';
import {
  createLabelMeasurer,
  createLyricMeasurer,
  createTokenizedLine,
  type Token,
  type TokenizedLine,
  tokenizeSegments,
  tokenizeText,
  type TokenMeasurer,
} from './tokens';

export type GridLine = Extract<ReadingLine, { type: 'grid' }>;
export type TabLine = Extract<ReadingLine, { type: 'tab' }>;

/** Consecutive grid lines share their bar width, and consecutive tab lines wrap together. */
type ItemContent =
  | { type: 'lyric' | 'label' | 'comment'; line: TokenizedLine }
  | { type: 'grid'; lines: GridLine[] }
  | { type: 'tab'; lines: TabLine[] };

/** One or more visible lines that are turned into rows together. */
export interface LayoutItem {
  content: ItemContent;
  /** Whether a blank line or a section boundary precedes the item. */
  startsParagraph: boolean;
  /** The `sectionIndex` of a chorus; null in any other section. */
  chorusIndex: number | null;
}

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER_PATTERN = /\p{L}/u;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
const REPEAT_COUNT_PATTERN = /[x×] ?\d\d?|\d\d? ?[x×]/gi;

/** Returns whether the first letter of `text` belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  if (!RIGHT_TO_LEFT_PATTERN.test(text)) return false;
  return RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? '');
}

/** Returns whether the line has chords and, between them, only signs such as `-`, `/` or `x2`. */
export function isChordOnly(segments: Segment[]): boolean {
  return (
    segments.some(({ chord, annotation }) => chord || annotation) &&
    !segments.some(({ lyric }) =>
      ALPHANUMERIC_PATTERN.test(lyric.replace(REPEAT_COUNT_PATTERN, '')),
    )
  );
}

/** Moves the signs of a chord-only line up among its chords, so that it needs no lyric row. */
function convertSignsToAnnotations(segments: Segment[]): Segment[] {
  return segments.flatMap((segment) => {
    const signs = segment.lyric.match(/\S+/g);
    if (!signs) return segment;
    const annotations = signs.map((annotation) => ({ chord: null, annotation, lyric: '' }));
    return [{ ...segment, lyric: '' }, ...annotations];
  });
}

function isInstrumental(line: ReadingLine): boolean {
  if (line.type === 'lyric') return isChordOnly(line.segments) || !formatLyricsOnly(line.segments);
  return line.type === 'grid' || line.type === 'tab';
}

/**
 * Removes instrumental lines, and the labels of sections that had nothing else. A label that never
 * had content stays, because it tells a singer to repeat a section.
 */
export function removeInstrumentalLines(lines: readonly ReadingLine[]): ReadingLine[] {
  const [removedLines, keptLines] = partition(lines, isInstrumental);
  const emptySections = new Set(removedLines.map((line) => line.sectionIndex));
  for (const line of keptLines) {
    if (line.type === 'lyric' || line.type === 'comment') emptySections.delete(line.sectionIndex);
  }
  return keptLines.filter((line) => line.type !== 'label' || !emptySections.has(line.sectionIndex));
}

function tokenizeLyric(segments: Segment[], lyricsOnly: boolean, measurer: TokenMeasurer): Token[] {
  if (lyricsOnly) return tokenizeText(formatLyricsOnly(segments), measurer);
  const displayedSegments = isChordOnly(segments) ? convertSignsToAnnotations(segments) : segments;
  return tokenizeSegments(displayedSegments, measurer);
}

/** Returns null for a line with nothing to show. */
function createContent(
  line: ReadingLine,
  lyricsOnly: boolean,
  measurer: TokenMeasurer,
): ItemContent | null {
  if (line.type === 'blank') return null;
  if (line.type === 'grid') return { type: 'grid', lines: [line] };
  if (line.type === 'tab') return line.text.trim() ? { type: 'tab', lines: [line] } : null;

  const text = line.type === 'lyric' ? line.segments.map(({ lyric }) => lyric).join('') : line.text;
  const tokens =
    line.type === 'lyric'
      ? tokenizeLyric(line.segments, lyricsOnly, measurer)
      : tokenizeText(line.type === 'label' ? text.toUpperCase() : text, measurer);
  if (tokens.length === 0) return null;
  const { type, lineIndex } = line;
  return { type, line: createTokenizedLine(lineIndex, tokens, measurer, isRightToLeft(text)) };
}

/** Adds a grid or tab line to `content` if that holds lines of its type; returns whether it did. */
function appendLine(content: ItemContent | undefined, line: ReadingLine): boolean {
  if (content?.type === 'grid' && line.type === 'grid') content.lines.push(line);
  else if (content?.type === 'tab' && line.type === 'tab') content.lines.push(line);
  else return false;
  return true;
}

/** Selects and measures the visible lines. The result is independent of viewport and font size. */
export function createItems(
  lines: readonly ReadingLine[],
  lyricsOnly: boolean,
  measureText: MeasureText,
): LayoutItem[] {
  const lyricMeasurer = createLyricMeasurer(measureText);
  const labelMeasurer = createLabelMeasurer(measureText);
  const items: LayoutItem[] = [];
  let paragraphSectionIndex: number | null = null;
  for (const line of lyricsOnly ? removeInstrumentalLines(lines) : lines) {
    const measurer = line.type === 'label' ? labelMeasurer : lyricMeasurer;
    const content = createContent(line, lyricsOnly, measurer);
    const startsParagraph = line.sectionIndex !== paragraphSectionIndex;
    paragraphSectionIndex = content ? line.sectionIndex : null;
    if (!content) continue;
    if (!startsParagraph && appendLine(items.at(-1)?.content, line)) continue;

    const chorusIndex = line.sectionKind === 'chorus' ? line.sectionIndex : null;
    items.push({ content, startsParagraph, chorusIndex });
  }
  return items;
}
