import { meanBy, partition, sortBy, uniqBy } from 'es-toolkit';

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
/** With this much more lowercase at their start, the phrases on the right continue the left. */
const CONTINUATION_RATIO = 0.6;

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
  const texts = phrases.filter(isText);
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
  const hasChords = phrases.some((phrase) => isChordAbove(phrase, start, fontSize));
  if (alignedPhrases.filter(isText).length < (hasChords ? 1 : MIN_COLUMN_LINE_COUNT)) return null;

  // The right column starts with its first aligned line, so that a page header stays in one piece.
  const firstBaseline = Math.min(...alignedPhrases.map(({ baseline }) => baseline));
  const top = Math.max(minBaseline, firstBaseline - CHORD_LINE_HEIGHT * fontSize);
  const [above, remainder] = partition(phrases, ({ baseline }) => baseline <= top);
  const [below, columns] = partition(remainder, isBelow);
  const [left, right] = partition(columns, (phrase) => phrase.left < gutter);
  return { above, left, right, below };
}

/** Tells columns from margin labels, and from lyrics whose gaps happen to be aligned. */
function isColumnSplit({ above, left, right, below }: ColumnSplit, fontSize: number): boolean {
  const leftLyrics = left.filter(
    ({ kind, text }) => kind === 'prose' && getSectionKind(text) === null,
  );
  const rightTexts = right.filter(isText);
  if (leftLyrics.length < MIN_COLUMN_LINE_COUNT) return false;
  if (getLowercaseRatio(rightTexts) - getLowercaseRatio(leftLyrics) > CONTINUATION_RATIO)
    return false;

  const gutterWidth = getLeftEdge(right) - Math.max(...leftLyrics.map((phrase) => phrase.right));
  const fillsPage = left.length + right.length > above.length + below.length;
  return (
    gutterWidth >= WIDE_GUTTER * fontSize ||
    (fillsPage && rightTexts.length >= MIN_COLUMN_LINE_COUNT)
  );
}

function isChordAbove({ kind, left, baseline }: Phrase, lyric: Phrase, fontSize: number): boolean {
  const rise = (lyric.baseline - baseline) / fontSize;
  return kind === 'chords' && left >= lyric.left && rise > 0 && rise < CHORD_LINE_HEIGHT;
}

function isText({ kind }: Phrase): boolean {
  return kind === 'prose' || kind === 'label';
}

function getLowercaseRatio(phrases: Phrase[]): number {
  return meanBy(phrases, ({ text }) => Number(/^\p{Ll}/u.test(text)));
}

function getLeftEdge(phrases: Phrase[]): number {
  return phrases.reduce((edge, { left }) => Math.min(edge, left), Infinity);
}
