import { maxBy, partition, takeWhile } from 'es-toolkit';

import { splitKeySuffix } from './keySuffix';
import { classifyText } from './phrases';
import type { DocumentLine } from './readingOrder';
import { getMedianFontSize, listWords, splitLine } from './textLines';

export interface SongHeader {
  title: string;
  /** The title, the credits and fields such as `Key: G`, in the order that the parser expects. */
  rows: string[];
  /** How many of the song's lines `rows` replaces. */
  lineCount: number;
}

export const MIN_TITLE_SIZE_RATIO = 1.1;
const MAX_HEADER_LINE_COUNT = 5;
const HEADER_PART_GAP = 3;
const TEMPO_AND_TIME = /^(?:\(?(\d{2,3}) ?bpm\)?)?,? ?(\d{1,2}\/(?:2|4|8|16))?$/i;

/** Reads the top of a song, or returns null if no line there stands out as its title. */
export function readSongHeader(lines: DocumentLine[]): SongHeader | null {
  const topLines = takeWhile(
    lines.slice(0, MAX_HEADER_LINE_COUNT),
    ({ kind, marginLabel }) => kind !== 'chords' && kind !== 'label' && marginLabel === undefined,
  );
  const minTitleSize = MIN_TITLE_SIZE_RATIO * getMedianFontSize(listWords(lines));
  const parts = topLines.flatMap((line, lineIndex) =>
    splitLine(line, HEADER_PART_GAP).map((part) => ({ ...part, lineIndex })),
  );
  const candidates = parts.filter(
    ({ text, fontSize, isHeading, lineIndex }) =>
      formatFields(text).length === 0 &&
      /[\p{L}\d]{2}/u.test(text) &&
      (isHeading ||
        fontSize >= minTitleSize ||
        (lineIndex === 0 && splitKeySuffix(text).fields.length > 0)),
  );
  const titlePart = maxBy(candidates, ({ fontSize }) => fontSize);
  if (!titlePart) return null;

  const lineCount = countHeaderLines(topLines, titlePart.lineIndex);
  const [fieldParts, textParts] = partition(
    parts.filter((part) => part !== titlePart && part.lineIndex < lineCount),
    ({ text }) => formatFields(text).length > 0,
  );
  const [credits, notes] = partition(textParts, (part) => part.lineIndex >= titlePart.lineIndex);
  const { title, fields } = splitKeySuffix(titlePart.text);
  const rows = [
    title,
    ...credits.map(({ text }) => text),
    ...fields,
    ...fieldParts.flatMap(({ text }) => formatFields(text)),
    ...notes.map(({ text }) => text),
  ];
  return { title, rows, lineCount };
}

/** The header ends with the title's paragraph, unless that runs on into a verse. */
function countHeaderLines(topLines: DocumentLine[], titleIndex: number): number {
  const endIndex = topLines.findIndex((line, index) => index > titleIndex && line.startsParagraph);
  if (endIndex >= 0) return endIndex;
  return topLines.length < MAX_HEADER_LINE_COUNT ? topLines.length : titleIndex + 1;
}

function formatFields(text: string): string[] {
  if (classifyText(text) === 'field') return [text];
  const [, tempo, time] = TEMPO_AND_TIME.exec(text) ?? [];
  return [...(tempo ? [`Tempo: ${tempo}`] : []), ...(time ? [`Time: ${time}`] : [])];
}
