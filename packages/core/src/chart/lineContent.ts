import { isKnownChord } from '../chords';
import { isChordLike, type Token, tokenizeChords } from '../chords/tokens';
import { tokenizeChordRow } from './chordRow';
import { isChordToken, parseGrid } from './grid';
import { removeMarkup } from './markup';
import { createChordSegments, mergeChordRow } from './mergeChordRow';
import type { ChartLine, LineContent, Segment } from './model';
import { formatSegments, joinLyrics, parseSegments } from './segments';

const BAR_LINE = /[|‖𝄆𝄇]/u;
const HORIZONTAL_RULE = /^[-=*_~`¬—─]{3,}$/;
const REPEAT_COUNT = /^\(?(?:x\d|\dx)/i;

/** Returns what the reader sees for a line with inline chords: a lyric or a grid. */
export function readLyricLine(sourceSegments: Segment[]): LineContent {
  const text = removeMarkup(formatSegments(sourceSegments)).trim();
  if (text === '' || HORIZONTAL_RULE.test(text)) return { type: 'blank' };
  const segments = parseSegments(text);
  if (BAR_LINE.test(text) && !hasBarredLyric(text, segments)) {
    const grid = parseGrid(text);
    if (grid.bars.length > 0) return { type: 'grid', ...grid };
  }
  return { type: 'lyric', segments: segments.map(readSegment) };
}

/** Tells whether a barred line has words, remarks in parentheses or after the last bar aside. */
function hasBarredLyric(text: string, segments: Segment[]): boolean {
  const lyric = joinLyrics(segments).replace(/\([^()]{0,80}\)/g, '');
  const hasSeveralBarLines = lyric.indexOf('|') < lyric.lastIndexOf('|');
  const endsWithRemark = hasSeveralBarLines && text.lastIndexOf('[') < text.lastIndexOf('|');
  const barredText = endsWithRemark ? lyric.slice(0, lyric.lastIndexOf('|')) : lyric;
  return tokenizeChords(barredText).some(({ kind }) => kind === 'word' || kind === 'chord');
}

/** Shows a bracket that holds words or a repeat count, as in `[Fade out]`, as an annotation. */
function readSegment({ chord, annotation, lyric }: Segment): Segment {
  const symbol = chord?.trim() || null;
  if (symbol && (REPEAT_COUNT.test(symbol) || !(isKnownChord(symbol) || isChordLike(symbol)))) {
    return { chord: null, annotation: symbol, lyric };
  }
  return { chord: symbol, annotation: annotation || null, lyric };
}

/** Returns the text of `line` if it is a lyric without chords, which a chord line can sit above. */
export function getPlainLyric(line: ChartLine | undefined): string | null {
  if (line?.type !== 'lyric') return null;
  const text = formatSegments(line.segments);
  return text.includes('[') ? null : removeMarkup(text);
}

/** Returns what the reader sees for chords without brackets, above `lyric` if there is one. */
export function readChordRow(source: string, lyric: string | null, isGrid: boolean): LineContent {
  const text = removeMarkup(source);
  if (lyric === null && (isGrid || BAR_LINE.test(text)))
    return { type: 'grid', ...parseGrid(text) };

  const tokens = tokenizeChordRow(text).tokens.map((token): Token =>
    isChordToken(token) ? { ...token, kind: 'chord' } : token,
  );
  const segments = lyric === null ? createChordSegments(tokens) : mergeChordRow(tokens, lyric);
  return { type: 'lyric', segments };
}

/** Returns what the reader sees for a `{comment}`; null for one that is empty or only a rule. */
export function readComment(value: string): LineContent | null {
  const text = removeMarkup(value)
    .replace(/\[([^[\]]{1,32})\]/g, (bracket, symbol: string) =>
      isKnownChord(symbol) ? ` ${symbol} ` : bracket,
    )
    .replace(/\s+/g, ' ')
    .trim();
  return text === '' || HORIZONTAL_RULE.test(text) ? null : { type: 'comment', text };
}
