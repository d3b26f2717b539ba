import { dropRightWhile, dropWhile, mapKeys, sumBy, uniq } from 'es-toolkit';

import { type Key, type Notation, parseKey } from '../chords';
import { MAX_ARTIST_LENGTH, MAX_BODY_BYTES, MAX_TITLE_LENGTH } from '../library/limits';
import { mergeBracketRows } from './bracketRows';
import { formatChordProLine, splitInlineDirectives } from './chordPro';
import type { LineOverrides } from './classifyLines';
import { getDirectiveValues, isDirective, parseDirective } from './directives';
import { getTransposePreference } from './displaySong';
import { convertBracedNote, convertSubtitle } from './headerFields';
import {
  countHeaderLines,
  detectSoundingKey,
  hoistKeyDirective,
  parseCapo,
  parseTransposition,
} from './metadata';
import type { Chart, ChartLine } from './model';
import { parseChordsOverLyrics } from './parseChordsOverLyrics';
import { readDuration, readName, readTags, readTempo, readTimeSignature } from './songFields';
import { splitLines } from './sourceLines';
import { findTitleLines } from './titleLines';

/** A song's fields, within the library's limits. */
export interface ParsedSong {
  /** Empty if the text names none and there is no `fallbackTitle`. */
  title: string;
  artist: string | null;
  /** ChordPro, without the metadata that the other fields hold. */
  body: string;
  originalKey: Key | null;
  notation: Notation;
  tempo: number | null;
  timeSig: string;
  durationSeconds: number | null;
  tags: string[];
  /** For the importer's own preference, relative to `originalKey`. */
  transpose: number;
  /** For the importer's own preference; null stands for the capo in `body`. */
  capo: number | null;
}

export interface ParseSongOptions {
  /** A title that is stored outside the text. No plain line is then read as a title. */
  title?: string;
  /** Usually from the file name. */
  fallbackTitle?: string;
  overrides?: LineOverrides;
  /** Whether the chords sound as written even with a capo, as they do in OnSong and SongbookPro. */
  hasSoundingChords?: boolean;
}

export class SongTooLargeError extends Error {
  constructor() {
    super(`This song is larger than ${MAX_BODY_BYTES / 1024} KB. Split it into shorter songs.`);
    this.name = 'SongTooLargeError';
  }
}

export const TAG_DIRECTIVES = ['tag', 'tags', 'x_tag', 'topic', 'keywords'];
const CHORDPRO_HEADER = /\{(?:\w{1,30}:|title )/i;
const CREDIT_PREFIX = /^(?:(?:words|music|lyrics|and|&) ){0,3}by:? /i;

/** Reads each song in chart text of either format. Throws `SongTooLargeError`. */
export function parseSongs(text: string, options: ParseSongOptions = {}): ParsedSong[] {
  return splitSongs(text).map(({ songText, firstLineIndex }) => {
    const overrides = mapKeys(
      options.overrides ?? {},
      (_kind, index) => Number(index) - firstLineIndex,
    );
    return parseSong(songText, { ...options, overrides });
  });
}

/** Splits `text` at each `{new_song}`, and leaves out the parts that have no content. */
export function splitSongs(text: string): { songText: string; firstLineIndex: number }[] {
  const songs = [{ lines: [] as string[], firstLineIndex: 0 }];
  splitLines(text).forEach((line, index) => {
    if (parseDirective(line)?.name !== 'new_song') songs.at(-1)?.lines.push(line);
    else songs.push({ lines: [], firstLineIndex: index + 1 });
  });
  return songs
    .filter(({ lines }) => lines.some((line) => line.trim() !== '' && !line.startsWith('#')))
    .map(({ lines, firstLineIndex }) => ({ songText: lines.join('\n'), firstLineIndex }));
}

/** Reads one song from chart text of either format. Throws `SongTooLargeError`. */
export function parseSong(text: string, options: ParseSongOptions = {}): ParsedSong {
  assertBodySize(text);
  const { lines, notation } = parseChordsOverLyrics(text, { overrides: options.overrides });
  const chart = hoistKeyDirective({
    lines: mergeBracketRows(lines.flatMap(splitInlineDirectives).flatMap(convertSubtitle)),
    notation,
  });
  if (!CHORDPRO_HEADER.test(text)) chart.lines = chart.lines.map(convertBracedNote);

  const fields = {
    ...extractNames(chart, options),
    ...extractKeySettings(chart, options.hasSoundingChords || hasOnSongKey(chart)),
    tempo: extractFirstValue(chart, 'tempo', readTempo),
    timeSig: extractFirstValue(chart, 'time', readTimeSignature) ?? '4/4',
    durationSeconds: extractFirstValue(chart, 'duration', readDuration),
    tags: readTags(TAG_DIRECTIVES.flatMap((name) => extractValues(chart, name))),
  };
  const body = trimBlankLines(chart.lines)
    .map((line) => formatChordProLine(line).trimEnd())
    .join('\n');
  assertBodySize(body);
  return { ...fields, body, notation };
}

function assertBodySize(text: string): void {
  if (text.length > MAX_BODY_BYTES || countUtf8Bytes(text) > MAX_BODY_BYTES) {
    throw new SongTooLargeError();
  }
}

export function countUtf8Bytes(text: string): number {
  const multiByteCount = text.match(/[\u0080-\uffff]/g)?.length ?? 0;
  const threeByteCount = text.match(/[\u0800-\ud7ff\ue000-\uffff]/g)?.length ?? 0;
  return text.length + multiByteCount + threeByteCount;
}

/** Only OnSong writes its key in brackets. */
function hasOnSongKey(chart: Chart): boolean {
  return getDirectiveValues(chart.lines, 'key').some((value) => value.startsWith('['));
}

function trimBlankLines(lines: ChartLine[]): ChartLine[] {
  const isBlank = (line: ChartLine): boolean => line.type === 'blank';
  return dropRightWhile(dropWhile(lines, isBlank), isBlank);
}

/** Removes the directives called `name` from the first `lineCount` lines; returns their values. */
function extractValues(chart: Chart, name: string, lineCount = chart.lines.length): string[] {
  const values = getDirectiveValues(chart.lines.slice(0, lineCount), name);
  chart.lines = chart.lines.filter((line, index) => index >= lineCount || !isDirective(line, name));
  return values;
}

/** Removes the first directive called `name`, unless `readValue` cannot read it. */
function extractFirstValue<Value>(
  chart: Chart,
  name: string,
  readValue: (text: string) => Value | null,
): Value | null {
  const index = chart.lines.findIndex((line) => isDirective(line, name));
  const line = chart.lines[index];
  const value = line?.type === 'directive' ? readValue(line.value) : null;
  if (value !== null) chart.lines.splice(index, 1);
  return value;
}

function extractNames(
  chart: Chart,
  { title, fallbackTitle = '' }: ParseSongOptions,
): Pick<ParsedSong, 'title' | 'artist'> {
  const readArtist = (text: string): string | null => readName(text, MAX_ARTIST_LENGTH);
  const readTitle = (text: string): string | null => readName(text, MAX_TITLE_LENGTH);

  const directiveTitle = extractFirstValue(chart, 'title', readTitle);
  const declaredTitle = title ?? directiveTitle;
  const titleLines = declaredTitle ? null : findTitleLines(chart.lines, fallbackTitle);
  if (titleLines) chart.lines = chart.lines.filter((line) => !titleLines.lines.includes(line));

  const artists = extractValues(chart, 'artist').map((name) => name.replace(CREDIT_PREFIX, ''));
  return {
    title: declaredTitle ?? readTitle(titleLines?.title ?? fallbackTitle) ?? '',
    artist:
      readArtist(uniq(artists).join(', ')) ??
      titleLines?.artist ??
      extractFirstValue(chart, 'subtitle', (text) => readArtist(text.replace(CREDIT_PREFIX, ''))) ??
      extractFirstValue(chart, 'author', readArtist),
  };
}

/** Removes the `{transpose}` directives above the first chord, and returns their semitones. */
export function extractHeaderTransposition(chart: Chart): number {
  const values = extractValues(chart, 'transpose', countHeaderLines(chart.lines));
  return sumBy(values, parseTransposition) % 12;
}

function extractKeySettings(
  chart: Chart,
  hasSoundingChords: boolean,
): Pick<ParsedSong, 'originalKey' | 'transpose' | 'capo'> {
  const extractHeaderValues = (name: string): string[] =>
    extractValues(chart, name, countHeaderLines(chart.lines));

  const [capoText = ''] = hasSoundingChords ? extractValues(chart, 'capo') : [];
  const originalKey = detectSoundingKey(chart);
  extractHeaderValues('key');
  const targetKey = parseKey(extractHeaderValues('transposed_key')[0] ?? '', chart.notation);
  const semitones = extractHeaderTransposition(chart);
  const transpose =
    originalKey && targetKey ? getTransposePreference(originalKey, targetKey).transpose : semitones;
  return { originalKey, transpose, capo: parseCapo(capoText) || null };
}
