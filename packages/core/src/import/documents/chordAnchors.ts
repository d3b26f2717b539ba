import { sumBy } from 'es-toolkit';

import { getBracketContent } from '../../chart/mergeChordRow';
import type { Token } from '../../chords/tokens';
import type { TextLine } from './textLines';
import type { Word } from './words';

/** A line in which spaces stand for the gaps, with the x coordinate of each character. */
export interface SpacedText {
  text: string;
  positions: number[];
}

/** A chord this close to the start of a word belongs to its first letter. */
const WORD_START_TOLERANCE = 0.4;
/** A chord this close to the end of a word follows it. */
const WORD_END_TOLERANCE = 0.12;
/** The word `I` is narrower than the error in a chord's position. */
const MIN_WORD_WIDTH = 0.4;
const MAX_SPACE_COUNT = 200;

/** Fills the gaps of `line` from `left` on with spaces, exactly if its font is monospaced. */
export function spaceWords(line: TextLine, left = line.left): SpacedText {
  const characterWidth = Math.max(
    line.fontSize / 4,
    sumBy(line.words, (word) => word.right - word.left) /
      sumBy(line.words, (word) => word.text.length),
  );
  let text = '';
  const positions = line.words.flatMap((word, index) => {
    const gap = word.left - (line.words[index - 1]?.right ?? left);
    const spaceCount = Math.max(Math.sign(index), Math.round(gap / characterWidth));
    const spaces = ' '.repeat(Math.min(spaceCount, MAX_SPACE_COUNT));
    text += spaces + word.text;
    const offsets = [...Array.from(spaces, () => 0), ...word.offsets];
    return offsets.map((offset) => word.left + offset);
  });
  return { text, positions };
}

/** Writes `lyric` in ChordPro, with each token before the character that it is printed above. */
export function anchorChords(tokens: Token[], positions: number[], lyric: TextLine): string {
  const text = lyric.text.replaceAll('[', '(').replaceAll(']', ')');
  let result = '';
  let previousIndex = 0;
  for (const token of tokens) {
    const x = positions[token.start] ?? 0;
    const index = Math.max(previousIndex, findCharacterIndex(lyric, x));
    const spaceBefore = index === text.length ? ' ' : '';
    const spaceAfter = x < lyric.left - WORD_START_TOLERANCE * lyric.fontSize ? ' ' : '';
    result += `${text.slice(previousIndex, index)}${spaceBefore}[${getBracketContent(token)}]${spaceAfter}`;
    previousIndex = index;
  }
  return result + text.slice(previousIndex);
}

function findCharacterIndex({ words, fontSize, text }: TextLine, x: number): number {
  let wordIndex = 0;
  for (const word of words) {
    if (x < word.left - WORD_START_TOLERANCE * fontSize) return Math.max(0, wordIndex - 1);
    const width = Math.max(word.right - word.left, MIN_WORD_WIDTH * fontSize);
    if (x < word.left + width - WORD_END_TOLERANCE * fontSize)
      return wordIndex + findLetterIndex(word, x);
    wordIndex += word.text.length + 1;
  }
  return text.length;
}

function findLetterIndex({ left, offsets, fontSize }: Word, x: number): number {
  if (x - left <= WORD_START_TOLERANCE * fontSize) return 0;
  const distances = offsets.map((offset) => Math.abs(left + offset - x));
  return distances.indexOf(Math.min(...distances));
}
