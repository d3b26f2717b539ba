import { takeWhile } from 'es-toolkit';

import {
  buildReadingLines,
  type ClassifiedLine,
  classifyLines,
  type LineOverrides,
  parseChordsOverLyrics,
  type ParsedSong,
  parseSongs,
  type ReadingLine,
} from '../chart';
import { formatChordProLine } from '../chart/chordPro';
import { listLineChords } from '../chart/classifyLines';
import { isPair, removeDoubleSpacing } from '../chart/parseChordsOverLyrics';
import { splitLines } from '../chart/sourceLines';

/** Applies to each line with the trimmed text `lineText`, so it survives edits of other lines. */
export interface LineCorrection {
  lineText: string;
  kind: 'chords' | 'lyric';
}

/** A chord line with its lyric, a tablature staff, or any other single line. */
export interface PreviewItem {
  /** Only `chords`, `lyric` and `comment` can be corrected. */
  kind: 'chords' | 'lyric' | 'comment' | 'inlineChords' | 'tab' | 'blank' | 'other';
  /** The trimmed source of the item's first line. */
  lineText: string;
  chartText: string;
}

export interface PastePreview {
  songs: ParsedSong[];
  items: PreviewItem[];
}

const OVERRIDES_BY_KIND: Partial<Record<PreviewItem['kind'], LineOverrides>> = {
  chords: { 0: 'chords', 1: 'lyric' },
  lyric: { 0: 'lyric' },
};

/** Reads the songs in `text`, and lists how each line was read. Throws `SongTooLargeError`. */
export function buildPastePreview(
  text: string,
  corrections: LineCorrection[],
  fallbackTitle = '',
): PastePreview {
  const lineTexts = splitLines(text).map((line) => line.trim());
  const overrides = buildOverrides(lineTexts, corrections);
  const songs = parseSongs(text, { overrides, fallbackTitle });

  const classifiedLines = classifyLines(text, overrides);
  const textByLine = new Map(classifiedLines.map((line, index) => [line, lineTexts[index]]));
  const titleLines = findTitleSourceLines(classifiedLines, overrides, songs[0]);
  const lines = removeDoubleSpacing(classifiedLines).filter((line) => !titleLines.has(line));
  const items: PreviewItem[] = [];
  lines.forEach((line, index) => {
    const lastItem = items.at(-1);
    const continuesStaff = line.kind === 'tab' && lastItem?.kind === 'tab';
    if (lastItem && (continuesStaff || isPair(lines[index - 1], line))) {
      lastItem.chartText += `\n${line.text}`;
    } else if (line.kind !== 'blank' || (lastItem && lastItem.kind !== 'blank')) {
      const item = { ...describeLine(line), lineText: textByLine.get(line) ?? '' };
      if (item.kind !== 'other' || buildPreviewLines(item).length > 0) items.push(item);
    }
  });
  return { songs, items };
}

export function buildPreviewLines({
  kind,
  chartText,
}: Pick<PreviewItem, 'kind' | 'chartText'>): ReadingLine[] {
  const chart = parseChordsOverLyrics(chartText, { overrides: OVERRIDES_BY_KIND[kind] });
  // An item is only part of its section, so it does not get the block of a chorus.
  return buildReadingLines(chart).map((line) => ({ ...line, sectionKind: 'other' }));
}

/** Makes a chord line a lyric, and any other line a chord line. */
export function toggleLineKind(
  corrections: LineCorrection[],
  { kind, lineText }: Pick<PreviewItem, 'kind' | 'lineText'>,
): LineCorrection[] {
  return [
    ...corrections.filter((correction) => correction.lineText !== lineText),
    { lineText, kind: kind === 'chords' ? 'lyric' : 'chords' },
  ];
}

function buildOverrides(lineTexts: string[], corrections: LineCorrection[]): LineOverrides {
  const kindByText = new Map(corrections.map(({ lineText, kind }) => [lineText, kind]));
  const overrides: LineOverrides = {};
  lineTexts.forEach((lineText, index) => {
    const kind = kindByText.get(lineText);
    if (kind) overrides[index] = kind;
  });
  return overrides;
}

/** Finds the uncorrected lines above the first chord that became the title or artist of `song`. */
function findTitleSourceLines(
  lines: ClassifiedLine[],
  overrides: LineOverrides,
  song?: ParsedSong,
): Set<ClassifiedLine> {
  const bodyLines = new Set(song?.body.replaceAll('[]', '').split('\n'));
  const header = takeWhile(lines, (line) => !line.row && listLineChords(line).length === 0);
  return new Set(
    header.filter(
      ({ kind, text }, index) => kind === 'lyric' && !overrides[index] && !bodyLines.has(text),
    ),
  );
}

function describeLine(line: ClassifiedLine): Pick<PreviewItem, 'kind' | 'chartText'> {
  const { kind, text, chartLines } = line;
  switch (kind) {
    case 'chords':
    case 'blank':
      return { kind, chartText: text };
    case 'lyric':
      return { kind: listLineChords(line).length > 0 ? 'inlineChords' : kind, chartText: text };
    case 'tab':
      return { kind, chartText: `{start_of_tab}\n${text}` };
    default: {
      const chartText = chartLines?.map(formatChordProLine).join('\n') ?? text;
      // Plain text that names chords is read as a comment, but may be a chord line.
      const isInferredComment = chartText.startsWith('{comment') && !text.includes('{');
      return { kind: isInferredComment ? 'comment' : 'other', chartText };
    }
  }
}
