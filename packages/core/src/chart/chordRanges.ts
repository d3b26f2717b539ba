import { isKnownChord } from '../chords';
import { parseChordPro } from './chordPro';
import { tokenizeChordRow } from './chordRow';
import { classifyLines } from './classifyLines';
import { getBracketContent } from './mergeChordRow';
import { parseLeadingLabel } from './sectionLabel';
import { splitLines } from './sourceLines';

export type ChartFormat = 'chordpro' | 'chordsOverLyrics';

/** The offsets of a chord in an editor's text, without its brackets; `end` is exclusive. */
export interface ChordRange {
  start: number;
  end: number;
  symbol: string;
  isKnown: boolean;
}

const BRACKETED_CHORD = /\[([^[\]*][^[\]]{0,79})\]/g;

/** Returns the known and unknown chords in `text`, in order. */
export function findChordRanges(text: string, format: ChartFormat): ChordRange[] {
  const kinds =
    format === 'chordpro'
      ? parseChordPro(text, 'letter').lines.map((line) => line.type)
      : classifyLines(text).map((line) => line.kind);

  let offset = 0;
  return splitLines(text).flatMap((line, index) => {
    const lineStart = offset;
    offset += line.length + (text.startsWith('\r\n', lineStart + line.length) ? 2 : 1);
    if (kinds[index] === 'chords') return findRowRanges(line, lineStart);
    return kinds[index] === 'lyric' ? findInlineRanges(line, lineStart) : [];
  });
}

function createRange(symbol: string, start: number): ChordRange {
  return { start, end: start + symbol.length, symbol, isKnown: isKnownChord(symbol) };
}

function findRowRanges(line: string, lineStart: number): ChordRange[] {
  return tokenizeChordRow(line).tokens.flatMap((token) => {
    const symbol = getBracketContent(token);
    if (/^(?:\*|\/?(?:ch|tab)$|$)/.test(symbol)) return [];
    return createRange(symbol, lineStart + token.start + token.text.indexOf(symbol));
  });
}

function findInlineRanges(line: string, lineStart: number): ChordRange[] {
  const headingEnd = parseLeadingLabel(line)?.end ?? 0;
  return [...line.matchAll(BRACKETED_CHORD)]
    .filter((match) => match.index >= headingEnd)
    .map((match) => createRange(match[1] ?? '', lineStart + match.index + 1));
}
