import { median, partition, sortBy } from 'es-toolkit';

import { joinWords, restoreLigatures, type TextBox, type Word } from './words';

/** Words on one baseline, from left to right. `text` has one space between them. */
export interface TextLine extends TextBox {
  words: Word[];
}

const BASELINE_TOLERANCE = 0.3;
const MAX_SUPERSCRIPT_RISE = 0.65;
const MAX_SUPERSCRIPT_SIZE = 0.9;
/** Less than the narrowest space, and more than kerning. */
const MAX_LETTER_GAP = 0.12;

export function createTextLine(words: Word[]): TextLine {
  return {
    words,
    text: words.map((word) => word.text).join(' '),
    left: words[0]?.left ?? 0,
    right: words.at(-1)?.right ?? 0,
    baseline: median(words.map((word) => word.baseline)),
    fontSize: getMedianFontSize(words),
    isHeading: words.every((word) => word.isHeading),
  };
}

export function getMedianFontSize(boxes: TextBox[]): number {
  return median(boxes.map((box) => box.fontSize));
}

export function listWords(lines: TextLine[]): Word[] {
  return lines.flatMap((line) => line.words);
}

/** Splits `items` into runs, each starting at an item for which `startsRun` holds. */
export function splitRuns<Item>(
  items: Item[],
  startsRun: (item: Item, previousItem: Item, run: Item[]) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1) ?? [];
    const previousItem = run.at(-1);
    if (previousItem === undefined || startsRun(item, previousItem, run)) runs.push([item]);
    else run.push(item);
  }
  return runs;
}

/** Groups `words` by baseline from top to bottom, and joins the parts of each word. */
export function groupLines(words: Word[]): TextLine[] {
  const rows = splitRuns(
    [...words].sort((first, second) => first.baseline - second.baseline),
    (word, _previousWord, [firstWord = word]) =>
      word.baseline - firstWord.baseline >
      BASELINE_TOLERANCE * Math.min(word.fontSize, firstWord.fontSize),
  );
  return lowerSuperscripts(rows)
    .map((row) => joinAdjacentWords(sortBy(row, ['left'])))
    .filter((row) => row.length > 0)
    .map(createTextLine);
}

/** Splits `line` at each gap of more than `maxGap` em. */
export function splitLine(line: TextLine, maxGap: number): TextLine[] {
  return splitRuns(
    line.words,
    (word, previousWord) => word.left - previousWord.right > maxGap * word.fontSize,
  ).map(createTextLine);
}

function lowerSuperscripts(rows: Word[][]): Word[][] {
  let loweredWords: Word[] = [];
  return rows.map((row, index) => {
    const [superscripts, otherWords] = partition(row, (word) =>
      (rows[index + 1] ?? []).some((base) => isSuperscript(word, base)),
    );
    const words = [...otherWords, ...loweredWords];
    loweredWords = superscripts;
    return words;
  });
}

function isSuperscript(word: Word, base: Word): boolean {
  return (
    word.fontSize <= MAX_SUPERSCRIPT_SIZE * base.fontSize &&
    base.baseline > word.baseline &&
    base.baseline - word.baseline <= MAX_SUPERSCRIPT_RISE * base.fontSize &&
    Math.abs(word.left - base.right) <= 1.5 * MAX_LETTER_GAP * base.fontSize
  );
}

function joinAdjacentWords(row: Word[]): Word[] {
  const words = row.filter((word, index) => !isOverprint(word, row[index - 1]));
  return splitRuns(
    words,
    (word, previousWord) =>
      word.left - previousWord.right > MAX_LETTER_GAP * word.fontSize &&
      !isSuperscript(word, previousWord),
  )
    .map((parts) => restoreLigatures(parts.reduce(joinWords)))
    .filter((word) => word.text !== '');
}

/** Some programs imitate bold type by drawing a word twice. */
function isOverprint(word: Word, previousWord?: Word): boolean {
  return (
    word.text === previousWord?.text &&
    word.left - previousWord.left < MAX_LETTER_GAP * word.fontSize
  );
}
