import { uniq } from 'es-toolkit';

import { splitKeySuffix } from './keySuffix';
import type { DocumentLine } from './readingOrder';
import { MIN_TITLE_SIZE_RATIO } from './songHeader';
import { getMedianFontSize, listWords, splitRuns } from './textLines';

type TitleStyle = (line: DocumentLine) => boolean;

const MIN_SONG_LINE_COUNT = 5;
const FONT_SIZE_TOLERANCE = 0.03;

/** Splits a songbook at its titles. A cover or preface without chords is left out. */
export function splitSongLines(lines: DocumentLine[]): DocumentLine[][] {
  for (const hasStyle of listTitleStyles(lines)) {
    // A style that section headings share does not mark titles.
    if (lines.some((line) => line.kind === 'label' && hasStyle(line))) continue;
    const isTitle = (line?: DocumentLine): boolean => line?.kind === 'prose' && hasStyle(line);
    const parts = splitRuns(
      lines,
      (line, previousLine, part) =>
        isTitle(line) &&
        isSetApart(line, previousLine) &&
        (part.length >= MIN_SONG_LINE_COUNT || !isTitle(part[0])),
    );
    if (parts.filter((part) => isTitle(part[0])).length > 1) {
      return parts.filter((part) => isTitle(part[0]) || part.some(({ kind }) => kind === 'chords'));
    }
  }
  return lines.length > 0 ? [lines] : [];
}

/** Lists the ways in which a document can mark its titles, the most reliable first. */
function listTitleStyles(lines: DocumentLine[]): TitleStyle[] {
  const minTitleSize = MIN_TITLE_SIZE_RATIO * getMedianFontSize(listWords(lines));
  const largeSizes = uniq(lines.map((line) => line.fontSize))
    .filter((fontSize) => fontSize >= minTitleSize)
    .sort((first, second) => second - first);
  const createSizeStyle =
    (fontSize: number): TitleStyle =>
    (line) =>
      Math.abs(line.fontSize / fontSize - 1) <= FONT_SIZE_TOLERANCE;
  return [
    (line) => line.isHeading,
    ...largeSizes.map(createSizeStyle),
    (line) => splitKeySuffix(line.text).fields.length > 0 && !/[([].*[([]|\]$/.test(line.text),
  ];
}

function isSetApart(line: DocumentLine, previousLine: DocumentLine): boolean {
  if (line.startsParagraph || line.fontSize > previousLine.fontSize * MIN_TITLE_SIZE_RATIO ** 2) {
    return true;
  }
  return line.isHeading || line.startsPage;
}
