import { median } from 'es-toolkit';

import { tokenizeChordRow } from '../../chart/chordRow';
import { repairChord } from './chordRepair';
import { convertPagesToChart } from './convertPages';
import { splitRuns } from './textLines';
import type { DocumentChart, PositionedPage, PositionedWord } from './types';

const MIN_WORD_GAP = 0.2;
const MAX_WORD_GAP = 1.5;
const MAX_STROKE_WIDTH = 0.45;
const MIN_CHORD_RATIO = 0.6;
/** Wider than a capital letter, and narrower than one with a space after it. */
const MAX_CAPITAL_WIDTH = 0.74;

/** Converts the pages of an OCR response, whose words are in reading order within each line. */
export function convertOcrPagesToChart(pages: PositionedPage[]): DocumentChart {
  return convertPagesToChart(
    pages.map((page) => ({ ...page, words: repairWords(removePageEdges(page.words)) })),
  );
}

/** The edge of a photographed page is read as thin signs beside the text. */
function removePageEdges(words: PositionedWord[]): PositionedWord[] {
  const texts = words.filter(({ text }) => /\p{L}{3}|^[A-G]/u.test(text));
  const fontSize = median(texts.map(({ height }) => height));
  const left = Math.min(...texts.map(({ x }) => x)) - MAX_WORD_GAP * fontSize;
  const right = Math.max(...texts.map(({ x, width }) => x + width)) + MAX_WORD_GAP * fontSize;
  return words.filter(
    ({ x, width }) => width > MAX_STROKE_WIDTH * fontSize || (x > left && x < right),
  );
}

function repairWords(words: PositionedWord[]): PositionedWord[] {
  const phrases = splitRuns(
    words,
    (word, { x, y, width, height }) =>
      word.x < x || word.x - x - width > MAX_WORD_GAP * height || Math.abs(word.y - y) > height / 2,
  );
  return phrases.flatMap((phrase) =>
    repairPhrase(joinSlashChords(phrase).map(separateFromNextWord)),
  );
}

/** Tesseract can report `D/F#` as three words although their boxes touch. */
function joinSlashChords(phrase: PositionedWord[]): PositionedWord[] {
  const startsWord = (word: PositionedWord, { text, x, width }: PositionedWord): boolean =>
    !(text.endsWith('/') || word.text.startsWith('/')) ||
    word.x - x - width > MIN_WORD_GAP * word.height;
  return splitRuns(phrase, startsWord).map((parts) =>
    parts.reduce((word, part) => ({
      ...word,
      text: word.text + part.text,
      width: part.x + part.width - word.x,
    })),
  );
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
  const repairs = phrase.map((word) => (isUppercaseWord(word) ? '' : repairChords(word.text)));
  const chordCount = repairs.filter((text) => text !== '').length;
  const wordCount = phrase.filter(
    ({ text }, index) =>
      repairs[index] === '' && tokenizeChordRow(text).tokens.some(({ kind }) => kind === 'word'),
  ).length;
  if (chordCount < MIN_CHORD_RATIO * (chordCount + wordCount)) return phrase.map(repairLyricWord);
  return phrase.map((word, index) => ({ ...word, text: repairs[index] || word.text }));
}

/** Repairs a word such as `|Em|Cc` between its bar lines; returns '' if it is not chords. */
function repairChords(text: string): string {
  const parts = text.match(/\||[^|]+/g) ?? [];
  const repairs = parts.map((part) => (part === '|' ? part : repairChord(part).join(' ')));
  return repairs.includes('') || parts.every((part) => part === '|') ? '' : repairs.join(' ');
}

/** Tells `FADE` from the chords `F A D E` whose spaces were missed. */
function isUppercaseWord({ text, width, height }: PositionedWord): boolean {
  return /^[A-G]{3,}$/.test(text) && width < MAX_CAPITAL_WIDTH * height * text.length;
}

/** Without serifs, the word `I` is read as a bar line or a lowercase L. */
function repairLyricWord(word: PositionedWord): PositionedWord {
  return { ...word, text: word.text.replace(/^[|l](?=$|['’](?:m|ll|ve|d)\b)/, 'I') };
}
