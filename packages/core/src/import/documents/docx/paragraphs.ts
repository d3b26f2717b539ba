import { sum } from 'es-toolkit';

import { listGlyphWidths } from '../glyphWidths';
import type { PositionedWord } from '../types';
import type { ParagraphFormat, RunFormat } from './styles';
import { findDescendants, type XmlElement } from './xml';

/** A line whose words have a horizontal position. Long lines are not wrapped. */
export interface FlowLine {
  words: (Omit<PositionedWord, 'y'> & { isBold: boolean })[];
  /** Where the next character goes. */
  x: number;
  startsPage: boolean;
  spaceBefore: number;
}

/** Keeps text that ends on a tab stop, but for rounding, from stopping there again. */
const TAB_TOLERANCE = 0.01;

export function layOutParagraph(
  paragraph: XmlElement,
  format: ParagraphFormat,
  width: number,
): FlowLine[] {
  const { indent, firstLineIndent, hasPageBreakBefore: startsPage, spaceBefore } = format;
  let line: FlowLine = { words: [], x: indent + firstLineIndent, startsPage, spaceBefore };
  const lines = [line];
  for (const run of findDescendants(paragraph, 'r')) {
    const runFormat = format.getRunFormat(run);
    for (const child of runFormat.isHidden ? [] : run.children) {
      if (child.name === 'br' || child.name === 'cr') {
        line = {
          words: [],
          x: indent,
          startsPage: child.attributes.type === 'page',
          spaceBefore: 0,
        };
        lines.push(line);
      } else {
        appendText(line, getText(child), runFormat, format);
      }
    }
  }
  if (!format.isCentered) return lines;
  return lines.map((leftAlignedLine) => centerLine(leftAlignedLine, width));
}

export function shiftLine(line: FlowLine, distance: number): FlowLine {
  return { ...line, words: line.words.map((word) => ({ ...word, x: word.x + distance })) };
}

export function getRightEdge({ words }: FlowLine): number {
  const lastWord = words.at(-1);
  return lastWord ? lastWord.x + lastWord.width : 0;
}

function getText({ name, text }: XmlElement): string {
  if (name === 'tab') return '\t';
  if (name === 'noBreakHyphen') return '-';
  return name === 't' ? text.normalize('NFC') : '';
}

function appendText(line: FlowLine, text: string, run: RunFormat, format: ParagraphFormat): void {
  for (const part of text.match(/\t|[^\S\t]+|\S+/g) ?? []) {
    const { x } = line;
    const width = sum(listGlyphWidths(part, run.font, run.isBold)) * run.fontSize * run.scale;
    line.x = part === '\t' ? format.findNextTabStop(x + TAB_TOLERANCE) : x + width;
    if (part.trim() === '') continue;
    line.words.push({
      text: part,
      x,
      width,
      height: run.fontSize,
      isMonospace: run.font === 'monospace',
      isHeading: format.isHeading,
      isBold: run.isBold,
    });
  }
}

function centerLine(line: FlowLine, width: number): FlowLine {
  return shiftLine(line, (width - getRightEdge(line)) / 2);
}
