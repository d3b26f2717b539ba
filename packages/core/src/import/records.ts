import { format, isValid, parseISO } from 'date-fns';
import { dropWhile, uniq } from 'es-toolkit';

import {
  createDirective,
  getSourceCapo,
  getTransposePreference,
  parseChordPro,
  type ParsedSong,
  parseSong,
} from '../chart';
import { resolveWrittenKey } from '../chart/metadata';
import { countUtf8Bytes } from '../chart/parseSongs';
import {
  readDuration,
  readName,
  readTags,
  readTempo,
  readTimeSignature,
} from '../chart/songFields';
import { splitLines } from '../chart/sourceLines';
import { type Key, transposeKey } from '../chords';
import * as limits from '../library/limits';
import { normalizeSearchText } from '../library/searchText';
import type { ImportedEntry, ImportedSetlist, ImportedSong, ImportFailure } from './importResult';
import { alignKeyMode } from './keys';

export const DRAWINGS_FAILURE: ImportFailure = {
  sourceName: 'Pen drawings',
  message:
    "Drawings made in the other app don't carry over. Their songs were imported without them.",
};

/** A song as another app stores it. A field that is set takes precedence over the chart's header. */
export interface SongRecord {
  title: string;
  artist?: string;
  chartText?: string;
  hasSoundingChords?: boolean;
  key?: Key | null;
  /** The key that the user plays in. */
  transposedKey?: Key | null;
  capo?: number | null;
  tempo?: string;
  timeSignature?: string;
  duration?: string;
  tags?: string[];
  /** The first becomes the song's folder, and the others become tags. */
  folderNames?: string[];
  /** Shown as comments above the chart. */
  notes?: string;
  /** Values by directive name, each added unless the chart has that directive. */
  directives?: Record<string, string>;
}

/** Converts `record` to a song within the library's limits. Throws only `SongTooLargeError`. */
export function createImportedSong(record: SongRecord): ImportedSong {
  const { chartText = '', hasSoundingChords, transposedKey, tags = [], folderNames = [] } = record;
  const title = readName(record.title, limits.MAX_TITLE_LENGTH) ?? undefined;
  const song = parseSong(chartText, { title, fallbackTitle: 'Untitled', hasSoundingChords });
  const recordKey = record.key && resolveSoundingKey(song, record.key);
  const originalKey = recordKey ?? song.originalKey ?? transposedKey ?? null;
  const folders = uniq(folderNames).flatMap((name) => readName(name, limits.MAX_NAME_LENGTH) ?? []);
  const { transpose } =
    originalKey && transposedKey
      ? getTransposePreference(originalKey, alignKeyMode(transposedKey, originalKey))
      : song;
  return {
    ...song,
    artist: readName(record.artist ?? '', limits.MAX_ARTIST_LENGTH) ?? song.artist,
    body: addHeader(song.body, record),
    originalKey,
    transpose,
    capo: readCapo(record.capo) || song.capo,
    tempo: readTempo(record.tempo ?? '') ?? song.tempo,
    timeSig: readTimeSignature(record.timeSignature?.trim() ?? '') ?? song.timeSig,
    durationSeconds: readDuration(record.duration?.trim() ?? '') ?? song.durationSeconds,
    tags: readTags([...tags, ...song.tags, ...folders.slice(1)]),
    folderPath: folders.slice(0, 1),
  };
}

/** Reads a record's `key` as a `{key}` in the chart would be: under a capo it can name the shapes. */
function resolveSoundingKey({ body, notation }: ParsedSong, key: Key): Key {
  if (!/capo/i.test(body)) return key;
  const chart = parseChordPro(body, notation);
  return transposeKey(resolveWrittenKey(chart, key), getSourceCapo(chart));
}

/** Removes the plain lines at the top of `chartText` that repeat the record's title and artist. */
export function removeNameLines(chartText: string, { title, artist = '' }: SongRecord): string {
  const lines = dropWhile(splitLines(chartText), (line) => line.trim() === '');
  for (const name of [title, artist].map(normalizeSearchText)) {
    if (name !== '' && normalizeSearchText(lines[0] ?? '') === name) lines.shift();
  }
  return lines.join('\n');
}

function addHeader(body: string, { notes = '', directives = {} }: SongRecord): string {
  const fields = Object.entries(directives).filter(
    ([name]) => !body.includes(`{${name}:`) && !body.includes(`{meta: ${name} `),
  );
  const comments = splitLines(notes).map((line) => ['comment', line] as const);
  const header = [...fields, ...comments]
    .filter(([, value]) => value.trim() !== '')
    .map(([name, value]) => createDirective(name, value.replace(/\s+/g, ' ').trim()).text);
  if (header.length === 0) return body;
  const text = [...header, body].join('\n').trimEnd();
  return countUtf8Bytes(text) > limits.MAX_BODY_BYTES ? body : text;
}

function readCapo(fret: number | null = null): number | null {
  const { min, max } = limits.CAPO_RANGE;
  return fret !== null && Number.isInteger(fret) && fret >= min && fret <= max ? fret : null;
}

/** Returns the capo to store for an entry played at `fret`; null if the song's capo applies. */
export function getEntryCapo(song: ImportedSong, fret: number | null): number | null {
  return fret === (song.capo ?? 0) ? null : readCapo(fret);
}

export function joinNotes(...notes: (string | null | undefined)[]): string | null {
  return readName(notes.filter((note) => note?.trim()).join(' · '), limits.MAX_ENTRY_NOTE_LENGTH);
}

/** A setlist has only songs, so each label in `items`, such as "Set 2", becomes a note on the next. */
export function mergeLabels(items: (ImportedEntry | string)[]): ImportedEntry[] {
  const entries: ImportedEntry[] = [];
  let label: string | null = null;
  for (const item of items) {
    if (typeof item === 'string') {
      label = joinNotes(label, item);
    } else {
      entries.push({ ...item, note: joinNotes(label, item.note) });
      label = null;
    }
  }
  return entries;
}

/** Returns the calendar date of `time` in the device's time zone; null if it is implausible. */
export function formatLocalDate(time: Date): string | null {
  const isPlausible = isValid(time) && time.getFullYear() > 1900 && time.getFullYear() < 3000;
  return isPlausible ? format(time, 'yyyy-MM-dd') : null;
}

/** A setlist without a name is named after its date. */
export function createImportedSetlist(
  name: string,
  date: string | null,
  entries: ImportedEntry[],
): ImportedSetlist {
  const defaultName = date ? format(parseISO(date), 'MMMM d, yyyy') : 'Untitled setlist';
  return { name: readName(name, limits.MAX_NAME_LENGTH) ?? defaultName, date, entries };
}
