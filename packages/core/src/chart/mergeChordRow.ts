import { isChordLike, type Token } from '../chords/tokens';
import type { Segment } from './model';
import { createSegment, createTextSegment } from './segments';

/** Fills a word where the chord above it is wider than its syllable, so that it can be removed. */
export const WORD_PADDING = '·';

const WIDE_CHARACTER = /[\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\uff00-\uff60]/;

/** Returns the text of each monospace column. A CJK character fills two; the second is empty. */
export function splitColumns(text: string): string[] {
  if (!WIDE_CHARACTER.test(text)) return [...text];
  return [...text].flatMap((character) =>
    WIDE_CHARACTER.test(character) ? [character, ''] : character,
  );
}

/** Returns what a token of a chord line becomes between ChordPro's brackets. */
export function getBracketContent({ kind, text }: Token): string {
  if (text.startsWith('[')) return text.slice(1, -1);
  return kind === 'chord' || kind === 'noChord' || isChordLike(text) ? text : `*${text}`;
}

/** Creates the segments of a chord line that has no lyric. */
export function createChordSegments(tokens: Token[]): Segment[] {
  return tokens.map((token, index) =>
    createSegment(getBracketContent(token), index < tokens.length - 1 ? ' ' : ''),
  );
}

/** Anchors each token to the character of `lyricLine` in its column, or past the lyric's end. */
export function mergeChordRow(tokens: Token[], lyricLine: string): Segment[] {
  const characters = splitColumns(lyricLine.trimEnd());
  const sliceLyric = (start: number, end?: number): string => characters.slice(start, end).join('');

  // In ChordPro, a line that starts with `#` would read as a comment.
  const leadingLyric = sliceLyric(0, tokens[0]?.start).replace(/^#/, ' #');
  const segments = leadingLyric.trim() ? [createTextSegment(leadingLyric)] : [];
  tokens.forEach((token, index) => {
    const previousSegment = segments.at(-1);
    if (previousSegment && token.start > characters.length) previousSegment.lyric += ' ';

    const end = tokens[index + 1]?.start;
    const lyric = sliceLyric(token.start, end);
    const isPadded = end === token.start + token.text.length + 1;
    segments.push(createSegment(getBracketContent(token), isPadded ? removePadding(lyric) : lyric));
  });
  return segments;
}

/** Removes what only made room for the chord above `lyric`. */
function removePadding(lyric: string): string {
  if (lyric.endsWith(' ')) return `${lyric.trimEnd()} `;
  let end = lyric.length;
  while (lyric[end - 1] === WORD_PADDING) end -= 1;
  return lyric.slice(0, end);
}
