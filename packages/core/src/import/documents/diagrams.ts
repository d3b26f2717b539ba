import { difference, uniqBy, windowed } from 'es-toolkit';

import type { Phrase } from './phrases';
import { getMedianFontSize, listWords, splitRuns } from './textLines';

/** The least distance between the names of two diagrams, and from a name to the text below. */
const MIN_DIAGRAM_SIZE = 3.2;
const MAX_DIAGRAM_HEIGHT = 5;
const DIAGRAM_HALF_WIDTH = 2.2;
const ALIGNMENT_TOLERANCE = 0.4;
/** The share of the page's width on each side in which a sidebar can be. */
const SIDEBAR_RATIO = 0.2;
const MIN_STRIP_LENGTH = 3;
const MIN_STRIP_COVERAGE = 0.6;

/** Removes the names and finger marks of chord diagrams, which would read as chords of the song. */
export function removeDiagrams(phrases: Phrase[], pageWidth: number): Phrase[] {
  const fontSize = getMedianFontSize(listWords(phrases));
  const names = phrases.filter(({ kind, words }) => kind === 'chords' && words.length === 1);
  const diagramNames = [
    ...findSidebar(names, phrases, pageWidth, fontSize),
    ...findStrip(names, phrases, fontSize),
  ];
  const isInDiagram = (phrase: Phrase, name: Phrase): boolean =>
    Math.abs(getCenter(phrase) - getCenter(name)) <= DIAGRAM_HALF_WIDTH * fontSize &&
    phrase.baseline >= name.baseline &&
    phrase.baseline - name.baseline <
      (phrase.kind === 'other' || isMisreadGrid(phrase, fontSize)
        ? MAX_DIAGRAM_HEIGHT
        : MIN_DIAGRAM_SIZE) *
        fontSize;
  return phrases.filter((phrase) => !diagramNames.some((name) => isInDiagram(phrase, name)));
}

function findSidebar(
  names: Phrase[],
  phrases: Phrase[],
  pageWidth: number,
  fontSize: number,
): Phrase[] {
  const outerNames = names.filter(
    (name) => Math.abs(getCenter(name) / pageWidth - 0.5) > 0.5 - SIDEBAR_RATIO,
  );
  return uniqBy(outerNames, (name) => Math.round(getCenter(name) / fontSize / ALIGNMENT_TOLERANCE))
    .map((name) => outerNames.filter((other) => isAligned(name, other, fontSize)))
    .filter((stack) => isSidebar(stack, phrases, fontSize))
    .flat();
}

/** Tells whether chords that are centered above each other differ and have no text between them. */
function isSidebar(stack: Phrase[], phrases: Phrase[], fontSize: number): boolean {
  const [firstName, lastName] = [stack[0], stack.at(-1)];
  if (!firstName || !lastName || firstName === lastName || !areDistinct(stack)) return false;
  const isLyricInStack = (phrase: Phrase): boolean =>
    phrase.kind === 'prose' &&
    !isMisreadGrid(phrase, fontSize) &&
    phrase.baseline > firstName.baseline &&
    phrase.baseline < lastName.baseline + MIN_DIAGRAM_SIZE * fontSize &&
    phrase.left < firstName.right + fontSize &&
    phrase.right > firstName.left - fontSize;
  const distances = listDistances(stack, (name) => name.baseline);
  return Math.min(...distances) >= MIN_DIAGRAM_SIZE * fontSize && !phrases.some(isLyricInStack);
}

/** Finds rows of evenly spaced names that list the page's chords, before or after all others. */
function findStrip(names: Phrase[], phrases: Phrase[], fontSize: number): Phrase[] {
  const hasRoomBelow = (name: Phrase): boolean =>
    !phrases.some(({ kind, baseline }) => {
      const distance = (baseline - name.baseline) / fontSize;
      return kind === 'prose' && distance > -ALIGNMENT_TOLERANCE && distance < MIN_DIAGRAM_SIZE;
    });
  const rows = splitRuns(
    names,
    (name, previousName) => name.baseline - previousName.baseline > ALIGNMENT_TOLERANCE * fontSize,
  );
  const chordPhrases = phrases.filter(({ kind }) => kind === 'chords');

  return rows.flatMap((row, index) => {
    if (!isEvenlySpaced(row, fontSize) || !row.every(hasRoomBelow)) return [];
    const laterRows = rows.slice(index + 1);
    const endIndex = laterRows.findIndex((laterRow) =>
      laterRow.some(
        (name) => !row.some((other) => isAligned(name, other, fontSize)) || !hasRoomBelow(name),
      ),
    );
    const strip = [...row, ...laterRows.slice(0, endIndex < 0 ? undefined : endIndex).flat()];
    return areDistinct(strip) && listsPageChords(strip, chordPhrases) && isIndented(row, phrases)
      ? strip
      : [];
  });
}

function isEvenlySpaced(row: Phrase[], fontSize: number): boolean {
  const distances = listDistances(row, getCenter).map((distance) => distance / fontSize);
  return (
    row.length >= MIN_STRIP_LENGTH &&
    Math.min(...distances) >= MIN_DIAGRAM_SIZE &&
    Math.max(...distances) - Math.min(...distances) <= ALIGNMENT_TOLERANCE
  );
}

function listsPageChords(strip: Phrase[], chordPhrases: Phrase[]): boolean {
  const isAtEdge = strip.some((name) => name === chordPhrases[0] || name === chordPhrases.at(-1));
  const symbols = new Set(strip.map((name) => name.text));
  const chords = listWords(difference(chordPhrases, strip));
  const listedCount = chords.filter((chord) => symbols.has(chord.text)).length;
  return isAtEdge && chords.length > 0 && listedCount >= MIN_STRIP_COVERAGE * chords.length;
}

/** A name is centered on its diagram, while an intro or an ending starts where the lyrics do. */
function isIndented([firstName]: Phrase[], phrases: Phrase[]): boolean {
  const lyrics = phrases.filter(({ kind }) => kind === 'prose');
  const alignedLyrics = lyrics.filter(
    ({ left, fontSize }) =>
      Math.abs(left - (firstName?.left ?? 0)) < ALIGNMENT_TOLERANCE * fontSize,
  );
  const hasLabel = phrases.some(
    ({ kind, baseline, fontSize }) =>
      kind === 'label' && Math.abs(baseline - (firstName?.baseline ?? 0)) < fontSize / 2,
  );
  return !hasLabel && alignedLyrics.length < lyrics.length / 4;
}

/** OCR can read a diagram's grid as a word in very large type. */
function isMisreadGrid(phrase: Phrase, bodyFontSize: number): boolean {
  return phrase.words.length === 1 && phrase.fontSize > 2 * bodyFontSize;
}

function getCenter({ left, right }: Phrase): number {
  return (left + right) / 2;
}

function isAligned(first: Phrase, second: Phrase, fontSize: number): boolean {
  return Math.abs(getCenter(first) - getCenter(second)) <= ALIGNMENT_TOLERANCE * fontSize;
}

function areDistinct(names: Phrase[]): boolean {
  return uniqBy(names, (name) => name.text).length === names.length;
}

function listDistances(phrases: Phrase[], getPosition: (phrase: Phrase) => number): number[] {
  return windowed(phrases.map(getPosition), 2).map(([first = 0, second = 0]) => second - first);
}
