import { range, sum } from 'es-toolkit';

import { type FlowLine, getRightEdge, layOutParagraph, shiftLine } from './paragraphs';
import type { StyleSheet } from './styles';
import { findChild, findDescendants, getValue, parseTwips, type XmlElement } from './xml';

/** A taller cell holds a section or a column of the song, not a chord and its syllable. */
const MAX_INLINE_CELL_LINE_COUNT = 2;
const DEFAULT_CELL_MARGIN = 5.4;

/** Returns the lines of a document body, a table cell or a text box, in reading order. */
export function layOutBlocks(
  container: XmlElement,
  styleSheet: StyleSheet,
  width: number,
): FlowLine[] {
  // A text box is held back until the next blank line, so that it parts no chord from its lyric.
  const textBoxes: XmlElement[] = [];
  const flushTextBoxes = (): FlowLine[] =>
    textBoxes.splice(0).flatMap((box) => separateLines(layOutBlocks(box, styleSheet, width)));

  const lines = findDescendants(container, 'p', 'tbl').flatMap((block) => {
    if (block.name === 'tbl') return layOutTable(block, styleSheet);
    const format = styleSheet.getParagraphFormat(block);
    const paragraphLines = format.isContentsEntry ? [] : layOutParagraph(block, format, width);
    textBoxes.push(...findDescendants(block, 'txbxContent'));
    const isBlank = paragraphLines.every(({ words }) => words.length === 0);
    if (isBlank && findChild(block, 'pPr', 'rPr', 'vanish')) return [];
    return isBlank ? [...flushTextBoxes(), ...paragraphLines] : paragraphLines;
  });
  return [...lines, ...flushTextBoxes()];
}

function layOutTable(table: XmlElement, styleSheet: StyleSheet): FlowLine[] {
  const columnWidths = findDescendants(findChild(table, 'tblGrid'), 'gridCol').map((column) =>
    parseTwips(column.attributes.w),
  );
  return findDescendants(table, 'tr').flatMap((row) => {
    let columnIndex = 0;
    const cells = findDescendants(row, 'tc').map((cell) => {
      const left = sum(columnWidths.slice(0, columnIndex));
      columnIndex += Number(getValue(cell, 'tcPr', 'gridSpan')) || 1;
      const width = sum(columnWidths.slice(0, columnIndex)) - left;
      return { left, lines: layOutBlocks(cell, styleSheet, width) };
    });
    return cells.some(({ lines }) => lines.length > MAX_INLINE_CELL_LINE_COUNT)
      ? cells.flatMap(({ lines }) => separateLines(lines))
      : joinCells(cells, getCellMargin(table, 'left') + getCellMargin(table, 'right'));
  });
}

function getCellMargin(table: XmlElement, side: 'left' | 'right'): number {
  const margin = findChild(table, 'tblPr', 'tblCellMar', side);
  return margin ? parseTwips(margin.attributes.w) : DEFAULT_CELL_MARGIN;
}

/** Sets cells side by side. One that is wider than its column displaces the next. */
function joinCells(cells: { left: number; lines: FlowLine[] }[], padding: number): FlowLine[] {
  let minLeft = 0;
  const shiftedCells = cells.map(({ left, lines }) => {
    const shiftedLines = lines.map((line) => shiftLine(line, Math.max(left, minLeft)));
    minLeft = Math.max(minLeft, ...shiftedLines.map(getRightEdge)) + padding;
    return shiftedLines;
  });
  return range(Math.max(0, ...cells.map(({ lines }) => lines.length))).map((index) => ({
    ...createBlankLine(),
    words: shiftedCells.flatMap((lines) => lines[index]?.words ?? []),
  }));
}

function separateLines(lines: FlowLine[]): FlowLine[] {
  return [createBlankLine(), ...lines, createBlankLine()];
}

function createBlankLine(): FlowLine {
  return { words: [], x: 0, startsPage: false, spaceBefore: 0 };
}
