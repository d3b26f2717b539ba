import { sum } from 'es-toolkit';

import { type ParsedSong, parseSongs } from '../../../chart';
import { listGlyphWidths } from '../glyphWidths';
import type { DocumentChart, PositionedPage, PositionedWord } from '../types';

const FONT_SIZE = 12;
const LINE_HEIGHT = 14;

export function measureWidth(text: string, fontSize = FONT_SIZE): number {
  return sum(listGlyphWidths(text, 'times')) * fontSize;
}

/** Creates one text item in Times. */
export function createItem(
  text: string,
  x: number,
  baseline: number,
  fontSize = FONT_SIZE,
): PositionedWord {
  return { text, x, y: baseline - fontSize, width: measureWidth(text, fontSize), height: fontSize };
}

/** Typesets ChordPro lines as chords above lyrics, with each lyric as a single item. */
export function typesetLines(lines: string[], x = 100, firstBaseline = 120): PositionedWord[] {
  const removeChords = (text: string): string => text.replace(/\[.*?\]/g, '');
  return lines.flatMap((line, lineIndex) => {
    const baseline = firstBaseline + 2 * LINE_HEIGHT * lineIndex;
    const chords = [...line.matchAll(/\[(.*?)\]/g)].map(({ 1: symbol = '', index }) =>
      createItem(symbol, x + measureWidth(removeChords(line.slice(0, index))), baseline),
    );
    return [...chords, createItem(removeChords(line), x, baseline + LINE_HEIGHT)];
  });
}

export function createPage(...items: (PositionedWord | PositionedWord[])[]): PositionedPage {
  return { width: 595, height: 842, words: items.flat() };
}

export function parseChart({ title, text }: DocumentChart): ParsedSong[] {
  return parseSongs(text, { fallbackTitle: title });
}

/** Returns the ChordPro lines that importing `chart` stores, without the blank ones. */
export function listBodyLines(chart: DocumentChart): string[] {
  return parseChart(chart).flatMap((song) => song.body.split('\n').filter((line) => line !== ''));
}
