import { countBy, uniq } from 'es-toolkit';

import { parseServiceLine } from '../../chart/headerFields';
import { classifyText } from './phrases';
import { getMedianFontSize, listWords, splitLine, splitRuns, type TextLine } from './textLines';

export interface LinePage {
  width: number;
  height: number;
  lines: TextLine[];
}

interface MarginLines {
  header: TextLine[];
  footer: TextLine[];
}

/** The height of the top and bottom margins, as a share of the page's shorter edge. */
const MARGIN_RATIO = 0.11;
const MIN_BODY_DISTANCE = 1.8;
const MAX_SMALL_PRINT_RATIO = 0.85;
const PART_GAP = 2;
const PAGE_NUMBER =
  /^\W*(?:(?:page|seite|p[aá]g(?:ina)?\.?) ?)?\d{1,3}(?: ?(?:\/|of) ?\d{1,3})?\W*$/i;
const PAGE_SUFFIX = / (?:[-–|](?: page)?|page) \d{1,3}(?: ?(?:\/|of) ?\d{1,3})?$/i;
/** The address and the date that a browser prints around a page. */
const PRINT_STAMP = /^(?:https?|file):\/\/|^\d{1,4}[./-]\d{1,2}[./-]\d{1,4},? \d{1,2}:\d\d/;
const CONTENTS_ENTRY = /(?:\. ?){5}\d{1,3}$/;

/** Removes running headers, footers, page numbers and the table of contents. Credits stay. */
export function removePageMargins(pages: LinePage[]): LinePage[] {
  const margins = pages.map(findMarginLines);
  const pageCounts = countBy(
    margins.flatMap(({ header, footer }) => uniq([...header, ...footer].map(getRepetitionKey))),
    (key) => key,
  );
  let seenKeys = new Set<string>();

  return pages.map((page, pageIndex) => {
    const { header = [], footer = [] } = margins[pageIndex] ?? {};
    const bodySize = getMedianFontSize(listWords(page.lines));
    const lines = page.lines.flatMap((line) => {
      if (CONTENTS_ENTRY.test(line.text)) return [];
      if (!header.includes(line) && !footer.includes(line)) return line;
      if (PAGE_NUMBER.test(line.text) || PRINT_STAMP.test(line.text)) return [];

      const key = getRepetitionKey(line);
      const isRepeated = (pageCounts[key] ?? 0) > 1;
      const isSmallPrint = line.fontSize <= MAX_SMALL_PRINT_RATIO * bodySize;
      if (footer.includes(line)) {
        if (!isRepeated && !isSmallPrint) return line;
        if (seenKeys.has(key)) return [];
        seenKeys.add(key);
        return findCredits(line);
      }
      if (seenKeys.has(key) || (isRepeated && isSmallPrint)) return [];
      // A new header can be the title of the next song, which has credits of its own.
      seenKeys = new Set([key]);
      return line;
    });
    return { ...page, lines };
  });
}

/** Finds the paragraphs that lie wholly in a margin and are not part of the chart. */
function findMarginLines({ width, height, lines }: LinePage): MarginLines {
  const margin = MARGIN_RATIO * Math.min(width, height);
  const paragraphs = splitRuns(
    lines,
    (line, previousLine) =>
      line.baseline - previousLine.baseline >
      MIN_BODY_DISTANCE * Math.min(line.fontSize, previousLine.fontSize),
  );
  const isChartLine = (line: TextLine): boolean =>
    ['chords', 'label'].includes(classifyText(line.text));
  const selectLines = (isInMargin: (line: TextLine) => boolean): TextLine[] =>
    paragraphs
      .filter((paragraph) => paragraph.every(isInMargin) && !paragraph.some(isChartLine))
      .flat();
  return {
    // The lines below the first, such as the artist and the key, can be equal in different songs.
    header: selectLines((line) => line.baseline < margin).slice(0, 1),
    footer: selectLines((line) => line.baseline > height - margin),
  };
}

/** Returns the text of `line` without its page number. */
function getRepetitionKey(line: TextLine): string {
  const parts = splitLine(line, PART_GAP).map(({ text }) => text.replace(PAGE_SUFFIX, ''));
  return JSON.stringify(parts.filter((text) => !PAGE_NUMBER.test(text)));
}

function findCredits(line: TextLine): TextLine[] {
  return splitLine(line, PART_GAP).filter((part) => parseServiceLine(part.text));
}
