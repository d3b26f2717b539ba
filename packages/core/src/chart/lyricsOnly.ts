import { normalizeSearchText } from '../library/searchText';
import { parseContentLine } from './chordPro';
import { removeMarkup } from './markup';
import type { Segment } from './model';
import { parseSourceLines, splitLines } from './sourceLines';

/** Marks the position of a chord while a line is cleaned; no line contains it. */
const CHORD_POSITION = '\n';
/** A spaced hyphen next to a chord, or before a syllable that contains one. */
const SYLLABLE_BREAK = /(?<=[^\s-])(?: ?\n ?- | - ?\n ?|- \n| - (?=\S{1,3}\n\S))\n?(?=[^\s-])/g;

/** Returns a line for singers: without chords, their padding and hyphens that only part syllables. */
export function formatLyricsOnly(segments: Segment[]): string {
  let text = segments.map((segment) => segment.lyric).join(CHORD_POSITION);
  if (text.includes('-')) text = text.replace(/\s{2,}/g, collapseGap).replace(SYLLABLE_BREAK, '');
  return text
    .replaceAll(CHORD_POSITION, '')
    .replace(/\s{2,}/g, ' ')
    .trim();
}

function collapseGap(gap: string): string {
  if (!gap.includes(CHORD_POSITION)) return ' ';
  return gap.includes(' ') ? ` ${CHORD_POSITION}` : CHORD_POSITION;
}

/** Returns the lyrics of a ChordPro `body` as plain text, with one line per source line. */
export function extractLyrics(body: string): string {
  const lyrics = parseSourceLines(splitLines(body), parseContentLine).map((line) =>
    line.type === 'lyric' ? formatLyricsOnly(line.segments) : '',
  );
  return removeMarkup(lyrics.join('\n'));
}

/** Returns the lyrics of a ChordPro `body` as `normalizeSearchText` gives them. */
export function extractSearchLyrics(body: string): string {
  return normalizeSearchText(extractLyrics(body));
}
