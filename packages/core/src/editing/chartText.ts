import { uniq } from 'es-toolkit';

import {
  type Chart,
  type ChartFormat,
  findChordRanges,
  formatChordPro,
  formatChordsOverLyrics,
  parseChordPro,
  parseChordsOverLyrics,
} from '../chart';
import type { Notation } from '../chords';
import { replaceBlocksWithHeadings } from './sectionHeadings';

/** A chart in the format in which it was last typed. The other format is always derived from it. */
export interface ChartText {
  text: string;
  format: ChartFormat;
}

export interface TextSpan {
  text: string;
  kind: 'plain' | 'chord' | 'unknownChord';
}

export function convertChartText({ text, format }: ChartText, targetFormat: ChartFormat): string {
  if (format === targetFormat) return text;
  return targetFormat === 'chordpro'
    ? formatChordPro(parseChordsOverLyrics(text))
    : formatChordsOverLyrics(parseChordPro(replaceBlocksWithHeadings(text)));
}

/** A null `notation` is detected from the chords. */
export function parseChartText(chartText: ChartText, notation: Notation | null): Chart {
  return parseChordPro(convertChartText(chartText, 'chordpro'), notation ?? undefined);
}

/** Splits `text` at the chords in its first `maxLength` characters. The spans join to `text`. */
export function splitChordSpans({ text, format }: ChartText, maxLength: number): TextSpan[] {
  const scannedLength = text.length > maxLength ? text.lastIndexOf('\n', maxLength) + 1 : maxLength;
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const { start, end, isKnown } of findChordRanges(text.slice(0, scannedLength), format)) {
    spans.push(
      { text: text.slice(offset, start), kind: 'plain' },
      { text: text.slice(start, end), kind: isKnown ? 'chord' : 'unknownChord' },
    );
    offset = end;
  }
  return [...spans, { text: text.slice(offset), kind: 'plain' }];
}

export function listUnknownChords({ text, format }: ChartText): string[] {
  const unknownRanges = findChordRanges(text, format).filter((range) => !range.isKnown);
  return uniq(unknownRanges.map((range) => range.symbol));
}
