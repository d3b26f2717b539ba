import { partition, sortBy, uniqBy } from 'es-toolkit';

import { getSectionKind } from '../../chart/sectionLabel';
import type { Phrase } from './phrases';
import { getMedianFontSize, listWords } from './textLines';
import { shiftWord, type Word } from './words';

interface ColumnSplit {
  above: Phrase[];
  left: Phrase[];
  right: Phrase[];
  below: Phrase[];
}

const MIN_COLUMN_WIDTH = 9;
/** How far a chord can start before its column's text. */
const MAX_OVERHANG = 0.5;
const MAX_INDENT = 2;
const CHORD_LINE_HEIGHT = 2;
const MIN_COLUMN_LINE_COUNT = 2;
/** Columns that hold less than half of a page need a gutter that no gap in a lyric resembles. */
const WIDE_GUTTER = 4;

/** Returns the words of each column in reading order, shifted to the first column's left edge. */
export function splitColumns(phrases: Phrase[]): Word[][] {
  const split = findColumnSplit(phrases);
  if (!split) return [listWords(phrases)];
  const shift = getLeftEdge(split.left) - getLeftEdge(split.right);
  return [
    ...splitColumns(split.above),
    ...splitColumns(split.left),
    ...splitColumns(split.right).map((words) => words.map((word) => shiftWord(word, shift))),
    ...splitColumns(split.below),
  ];
}

function findColumnSplit(phrases: Phrase[]): ColumnSplit | null {
  const texts = phrases.filter(({ kind }) => kind === 'prose' || kind === 'label');
  const fontSize = getMedianFontSize(texts);
  const minLeft = getLeftEdge(texts) + MIN_COLUMN_WIDTH * fontSize;
  const candidates = uniqBy(
    texts.filter(({ left }) => left >= minLeft),
    ({ left }) => Math.round((2 * left) / fontSize),
  );
  for (const candidate of sortBy(candidates, ['left'])) {
    const split = splitBefore(candidate, phrases, fontSize);
    if (split && isColumnSplit(split, fontSize)) return split;
  }
  return null;
}

/** Splits `phrases` along the left edge of `start`, as far up and down as no text crosses it. */
function splitBefore(start: Phrase, phrases: Phrase[], fontSize: number): ColumnSplit | null {
  const gutter = start.left - MAX_OVERHANG * fontSize;
  const crossings = phrases
    .filter(({ kind, left, right }) => kind === 'prose' && left < gutter && right > start.left)
    .map(({ baseline }) => baseline);
  const minBaseline = Math.max(...crossings.filter((y) => y <= start.baseline)) + fontSize / 2;
  const maxBaseline = Math.min(...crossings.filter((y) => y > start.baseline)) - fontSize / 2;
  const isBelow = ({ kind, baseline }: Phrase): boolean =>
    baseline > maxBaseline - (kind === 'chords' ? fontSize : 0);

  const alignedPhrases = phrases.filter(
    (phrase) =>
      phrase.left >= gutter &&
      phrase.left <= start.left + MAX_INDENT * fontSize &&
      phrase.baseline > minBaseline &&
      !isBelow(phrase),
  );
  const alignedTexts = alignedPhrases.filter(({ kind }) => kind === 'prose' || kind === 'label');
  if (alignedTexts.length < MIN_COLUMN_LINE_COUNT) return null;

  // The right column starts with its first aligned line, so that a page header stays in one piece.
  const firstBaseline = Math.min(...alignedPhrases.map(({ baseline }) => baseline));
  const top = Math.max(minBaseline, firstBaseline - CHORD_LINE_HEIGHT * fontSize);
  const [above, remainder] = partition(phrases, ({ baseline }) => baseline <= top);
  const [below, columns] = partition(remainder, isBelow);
  const [left, right] = partition(columns, (phrase) => phrase.left < gutter);
  return { above, left, right, below };
}

/** Tells columns from margin labels, and from equal gaps in a few repeated lyrics. */
function isColumnSplit({ above, left, right, below }: ColumnSplit, fontSize: number): boolean {
  const lyrics = left.filter(({ kind, text }) => kind === 'prose' && getSectionKind(text) === null);
  if (lyrics.length < MIN_COLUMN_LINE_COUNT) return false;
  const gutterWidth = getLeftEdge(right) - Math.max(...lyrics.map((phrase) => phrase.right));
  return (
    left.length + right.length > above.length + below.length ||
    gutterWidth >= WIDE_GUTTER * fontSize
  );
}

function getLeftEdge(phrases: Phrase[]): number {
  return phrases.reduce((edge, { left }) => Math.min(edge, left), Infinity);
}
