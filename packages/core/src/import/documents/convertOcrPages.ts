import { tokenizeChordRow } from '../../chart/chordRow';
import { repairChord } from './chordRepair';
import { convertPagesToChart } from './convertPages';
import { splitRuns } from './textLines';
import type { DocumentChart, PositionedPage, PositionedWord } from './types';

const MIN_WORD_GAP = 0.2;
const MAX_WORD_GAP = 1.5;
const MIN_CHORD_RATIO = 0.6;
/** Wider than a capital letter, and narrower than one with a space after it. */
const MAX_CAPITAL_WIDTH = 0.74;

/** Converts the pages of an OCR response, whose words are in reading order within each line. */
export function convertOcrPagesToChart(pages: PositionedPage[]): DocumentChart {
  return convertPagesToChart(pages.map((page) => ({ ...page, words: repairWords(page.words) })));
}

function repairWords(words: PositionedWord[]): PositionedWord[] {
  const phrases = splitRuns(
    words,
    (word, { x, y, width, height }) =>
      word.x < x || word.x - x - width > MAX_WORD_GAP * height || Math.abs(word.y - y) > height / 2,
  );
  return phrases.flatMap((phrase) => repairPhrase(phrase.map(separateFromNextWord)));
}

/** Tesseract's boxes can overlap, which would join two words into one. */
function separateFromNextWord(
  word: PositionedWord,
  index: number,
  words: PositionedWord[],
): PositionedWord {
  const maxWidth = (words[index + 1]?.x ?? Infinity) - word.x - MIN_WORD_GAP * word.height;
  return { ...word, width: Math.max(0, Math.min(word.width, maxWidth)) };
}

/** Repairs the words of `phrase` only if that makes most of them chords. */
function repairPhrase(phrase: PositionedWord[]): PositionedWord[] {
  const repairs = phrase.map((word) =>
    isUppercaseWord(word) ? '' : repairChord(word.text).join(' '),
  );
  const chordCount = repairs.filter((text) => text !== '').length;
  const wordCount = phrase.filter(
    ({ text }, index) =>
      repairs[index] === '' && tokenizeChordRow(text).tokens.some(({ kind }) => kind === 'word'),
  ).length;
  if (chordCount < MIN_CHORD_RATIO * (chordCount + wordCount)) return phrase.map(repairLyricWord);
  return phrase.map((word, index) => ({ ...word, text: repairs[index] || word.text }));
}

/** Tells `FADE` from the chords `F A D E` whose spaces were missed. */
function isUppercaseWord({ text, width, height }: PositionedWord): boolean {
  return /^[A-G]{3,}$/.test(text) && width < MAX_CAPITAL_WIDTH * height * text.length;
}

/** Without serifs, the word `I` is read as a bar line or a lowercase L. */
function repairLyricWord(word: PositionedWord): PositionedWord {
  return { ...word, text: word.text.replace(/^[|l](?=$|['’](?:m|ll|ve|d)\b)/, 'I') };
}
