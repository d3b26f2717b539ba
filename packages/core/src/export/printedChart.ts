/** The rows of a chart on paper, which the HTML and Word writers share. */
import { sumBy } from 'es-toolkit';

import type { ReadingLine } from '../chart';
import { splitRuns } from '../import/documents/textLines';
import { type ChartLayout, layoutChart, type LayoutRow, type LyricRow, type Size } from '../layout';
import { formatGrid, getBarLength } from './gridText';
import { getContentSize } from './pageSize';
import type { ExportSong } from './types';

export interface PrintedTextRow {
  kind: 'label' | 'comment' | 'tab' | 'grid';
  text: string;
  /** In points. */
  fontSize: number;
  isRightToLeft: boolean;
}

export type PrintedRow = LyricRow | PrintedTextRow;

export interface PrintedParagraph {
  rows: PrintedRow[];
  isChorus: boolean;
}

export type PrintedColumn = PrintedParagraph[];

export interface PrintedChart {
  /** The size of lyrics and chords, in points. */
  fontSize: number;
  columnCount: number;
  pages: PrintedColumn[][];
}

const FONT_SIZES = [14, 13, 12, 11, 10];
const LABEL_SCALE = 0.85;
/** Room for the title, the details and the credits, in points. */
const RESERVED_HEIGHT = 100;
/** Room for a chorus's indent and for a font that is wider than the app's, in points. */
const RESERVED_WIDTH = 12;

/**
 * Wraps the chart in the largest type that needs the fewest pages. In `continuous` mode the
 * result is one long column, for a program that breaks pages itself.
 */
export function layOutPrintedChart(
  { display: { lines }, lyricsOnly }: ExportSong,
  pageSize: Size,
  mode: 'continuous' | 'paged',
): PrintedChart {
  const { width, height } = getContentSize(pageSize);
  const viewport = { width: width - RESERVED_WIDTH, height: height - RESERVED_HEIGHT };
  const countPages = ({ pages }: ChartLayout): number =>
    Math.ceil(sumBy(pages, (page) => page.height) / viewport.height);
  const { fontSize, columnCount, pages } = FONT_SIZES.map((size) =>
    layoutChart(lines, { viewport, mode, lyricsOnly, fontSize: size, margin: 0 }),
  ).reduce((best, layout) => {
    const costDifference =
      countPages(layout) - countPages(best) || countColumnWraps(layout) - countColumnWraps(best);
    return costDifference < 0 ? layout : best;
  });

  const convertColumn = (columnRows: LayoutRow[]): PrintedColumn =>
    splitParagraphs(columnRows, lines).map((rows) => ({
      rows: convertRows(rows, lines, fontSize),
      isChorus: rows.some((row) => lines[row.lineIndex]?.sectionKind === 'chorus'),
    }));
  return {
    fontSize,
    columnCount,
    pages: pages.map(({ rows }) =>
      splitRuns(rows, (row, previousRow) => row.y <= previousRow.y).map(convertColumn),
    ),
  };
}

/** Counts the rows that continue a line in a layout with several columns. */
function countColumnWraps({ columnCount, pages }: ChartLayout): number {
  const lineIndexes = pages.flatMap(({ rows }) => rows.map((row) => row.lineIndex));
  return columnCount > 1 ? lineIndexes.length - new Set(lineIndexes).size : 0;
}

/** Splits at each section boundary and blank line, and where wrapped tablature starts over. */
function splitParagraphs(rows: LayoutRow[], lines: ReadingLine[]): LayoutRow[][] {
  return splitRuns(
    rows,
    ({ lineIndex }, { lineIndex: previousIndex }) =>
      lineIndex < previousIndex ||
      lines[previousIndex]?.sectionIndex !== lines[lineIndex]?.sectionIndex ||
      lines.slice(previousIndex, lineIndex).some(isBlank),
  );
}

function isBlank(line: ReadingLine): boolean {
  return line.type === 'blank' || (line.type === 'tab' && line.text.trim() === '');
}

/** A grid becomes one row of text, so that its bar lines survive copying and Import. */
function convertRows(rows: LayoutRow[], lines: ReadingLine[], fontSize: number): PrintedRow[] {
  const rowLines = rows.map((row) => lines[row.lineIndex]);
  const barLength = getBarLength([...new Set(rowLines)].filter((line) => line?.type === 'grid'));
  return rows.flatMap((row, index): PrintedRow[] => {
    if (row.kind === 'lyric') return [row];
    const { kind, isRightToLeft } = row;
    if (row.kind !== 'grid') {
      const size = kind === 'label' ? LABEL_SCALE * fontSize : row.style.fontSize;
      return [{ kind, isRightToLeft, text: row.text, fontSize: size }];
    }
    const line = rowLines[index];
    if (line?.type !== 'grid' || line === rowLines[index - 1]) return [];
    return [{ kind, isRightToLeft, text: formatGrid(line, barLength), fontSize }];
  });
}
