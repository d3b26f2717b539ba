import { median, windowed } from 'es-toolkit';

import { getSectionKind, parseCommentLabel } from '../../chart/sectionLabel';
import { splitColumns } from './columns';
import { removeDiagrams } from './diagrams';
import { type LinePage, removePageMargins } from './pageMargins';
import { classifyText, splitPhrases, type TextKind } from './phrases';
import { createTextLine, groupLines, type TextLine } from './textLines';
import type { PositionedPage } from './types';
import { splitWords } from './words';

export interface DocumentLine extends TextLine {
  kind: TextKind;
  startsPage: boolean;
  startsParagraph: boolean;
  /** The section heading that is printed to the left of this line, or of its lyric. */
  marginLabel?: string;
  /** Whether these are the chords of an intro or a solo, and so belong to no lyric. */
  isInstrumental?: boolean;
}

/** A paragraph starts after a distance of this many times the usual one between baselines. */
const PARAGRAPH_SPACING_RATIO = 1.45;
const MIN_PARAGRAPH_SPACING = 1.7;
const MIN_LABEL_GAP = 0.45;

/** Returns the lines of the songs on `pages`, in the order in which they are played. */
export function listDocumentLines(pages: PositionedPage[]): DocumentLine[] {
  const linePages = pages.map(({ width, height, words }) => ({
    width,
    height,
    lines: groupLines(words.flatMap(splitWords)),
  }));
  return removePageMargins(linePages).flatMap(listPageLines);
}

function listPageLines(page: LinePage): DocumentLine[] {
  const phrases = removeDiagrams(page.lines.flatMap(splitPhrases), page.width);
  const lines = splitColumns(phrases).flatMap((words) => extractMarginLabels(groupLines(words)));
  const spacings = windowed(lines, 2).map(
    ([upperLine, lowerLine]) => (lowerLine?.baseline ?? 0) - (upperLine?.baseline ?? 0),
  );
  const usualSpacing = median(spacings.filter((spacing) => spacing > 0));
  const documentLines = lines.map((line, index) => ({
    ...line,
    kind: classifyText(line.text),
    startsPage: index === 0,
    startsParagraph:
      (spacings[index - 1] ?? 0) >
      Math.max(PARAGRAPH_SPACING_RATIO * usualSpacing, MIN_PARAGRAPH_SPACING * line.fontSize),
  }));
  return documentLines.map(raiseMarginLabel);
}

/** Takes section names that end before the column's lyrics start out of their lines. */
function extractMarginLabels(lines: TextLine[]): (TextLine & Partial<DocumentLine>)[] {
  const unlabeledLines = lines.filter((line) => getSectionKind(line.text) === null);
  const lefts = unlabeledLines.map((line) => line.left).sort((first, second) => first - second);
  // The title is further left, and most chord lines are further right.
  const bodyLeft = lefts[Math.floor(lefts.length / 3)] ?? -Infinity;

  return lines.map((line) => {
    const bodyIndex = line.words.findIndex((word) => word.right > bodyLeft);
    if (bodyIndex < 1) return line;
    const label = createTextLine(line.words.slice(0, bodyIndex));
    const body = createTextLine(line.words.slice(bodyIndex));
    const isSetApart = body.left - label.right >= MIN_LABEL_GAP * line.fontSize;
    const marginLabel = isSetApart ? parseCommentLabel(label.text) : null;
    const isInstrumental =
      ['intro', 'instrumental'].includes(getSectionKind(label.text) ?? '') &&
      classifyText(body.text) === 'chords';
    return marginLabel === null ? line : { ...body, marginLabel, isInstrumental };
  });
}

/** Moves a label from a lyric to the chord line above it. */
function raiseMarginLabel(line: DocumentLine, index: number, lines: DocumentLine[]): DocumentLine {
  const isLabeledPair = (upperLine?: DocumentLine, lowerLine?: DocumentLine): boolean =>
    upperLine?.kind === 'chords' &&
    upperLine.marginLabel === undefined &&
    lowerLine?.marginLabel !== undefined &&
    lowerLine.kind !== 'chords' &&
    !lowerLine.startsParagraph;
  const nextLine = lines[index + 1];
  if (isLabeledPair(line, nextLine)) return { ...line, marginLabel: nextLine?.marginLabel };
  return isLabeledPair(lines[index - 1], line) ? { ...line, marginLabel: undefined } : line;
}
