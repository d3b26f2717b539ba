import { parseISO } from 'date-fns';
import { attempt, sortBy } from 'es-toolkit';
import { z } from 'zod';

import { decodeUtf8 } from '../decodeText';
import { AUDIO_MESSAGE } from '../detectFormat';
import { ImportError } from '../importError';
import type {
  FileContext,
  ImportedEntry,
  ImportedSong,
  ImportResult,
  ImportTask,
} from '../importResult';
import { getKeyOverride } from '../keys';
import { PARTIAL_FILE_MESSAGE } from '../parseJson';
import {
  createImportedSetlist,
  createImportedSong,
  DRAWINGS_FAILURE,
  formatLocalDate,
  getEntryCapo,
  joinNotes,
  mergeLabels,
  type SongRecord,
} from '../records';
import {
  createRecordTasks,
  flagField,
  listField,
  numberField,
  parseRecords,
  textField,
} from '../recordSchemas';
import type { ZipMember } from '../zip/zipMember';
import { createFileFinder, importSongWithFile, type SongResult } from './linkedFile';
import { parseLibraryJson } from './songbookProJson';
import { applyKeyNumber, shiftKey } from './songbookProKeys';

const TEXT_SONG_TYPE = 1;

/** A list that is stored as JSON inside a string. */
const embeddedListField = z
  .preprocess((value) => {
    const [, list] =
      typeof value === 'string' ? attempt((): unknown => JSON.parse(value)) : [null, value];
    return Array.isArray(list) ? list : [];
  }, z.array(textField))
  .default([]);

const songSchema = z
  .object({
    Id: textField,
    name: textField,
    subTitle: textField,
    author: textField,
    type: numberField,
    content: z.string().nullish(),
    key: numberField,
    KeyShift: numberField,
    Capo: numberField,
    TempoInt: textField,
    timeSig: textField,
    Duration: numberField,
    Duration2: numberField,
    Copyright: textField,
    NotesText: textField,
    SectionOrder: textField,
    Url: textField,
    Deleted: flagField,
    _tags: embeddedListField,
    _folders: embeddedListField,
  })
  .refine((row) => row.name !== '' || row.content !== undefined);

const setSchema = z.object({
  details: z.object({ name: textField, date: textField, Deleted: flagField }),
  contents: listField,
});

const setItemSchema = z.object({
  SongId: textField,
  Order: numberField,
  keyOfset: numberField,
  Capo: numberField,
  Content: textField,
  NotesText: textField,
  Deleted: flagField,
});

const folderSchema = z.object({ Id: textField, Name: textField, Deleted: flagField });
const librarySchema = z.object({ songs: listField, sets: listField, folders: listField });

type SongRow = z.infer<typeof songSchema>;
type SongById = Map<string, ImportedSong>;

/** SongbookPro's JSON follows a line with the version of its format. */
export function removeVersionLine(text: string): string {
  return text.replace(/^\d{1,3}\.\d{1,3}\s{0,9}(?=\{)/, '');
}

export async function importSongbookProBackup(
  dataFile: ZipMember,
  members: ZipMember[],
  context: FileContext,
): Promise<ImportResult> {
  const { bytes, damageMessage } = await dataFile.readAvailableBytes();
  const text = removeVersionLine(decodeUtf8(bytes));
  if (damageMessage && !text.startsWith('{')) throw new ImportError(damageMessage);

  const { value, isPartial } = parseLibraryJson(text);
  await context.yieldToEventLoop();
  const tasks = listSongbookProTasks(value, members, context);
  if (tasks.length === 0) throw new ImportError(damageMessage ?? 'It has no songs or sets.');

  const failures = members
    .filter(({ path }) => path.startsWith('audio/'))
    .map(({ name }) => ({ sourceName: name, message: AUDIO_MESSAGE }));
  if (/"drawingPathsBackup":"[^"]{20}/.test(text)) failures.push(DRAWINGS_FAILURE);
  if (isPartial || damageMessage) {
    failures.unshift({ sourceName: dataFile.name, message: PARTIAL_FILE_MESSAGE });
  }
  return { tasks, failures };
}

/** Returns no tasks if `json` is not a SongbookPro library. */
export function listSongbookProTasks(
  json: unknown,
  members: ZipMember[],
  context: FileContext,
): ImportTask[] {
  const library = librarySchema.safeParse(json).data;
  if (!library?.songs.some((song) => songSchema.safeParse(song).success)) return [];

  const folders = parseRecords(folderSchema, library.folders).filter((folder) => !folder.Deleted);
  const folderNameById = new Map(folders.map((folder) => [folder.Id, folder.Name]));
  const findFile = createFileFinder(members);
  const songById: SongById = new Map();

  async function readSong(row: SongRow): Promise<SongResult> {
    const record = buildSongRecord(row, folderNameById);
    const result: SongResult = isFileSong(row)
      ? await importSongWithFile(record, findFile(row.content || row.name), context)
      : { songs: [createImportedSong(record)] };
    applyKeyNumber(result.songs[0], row.key, row.KeyShift);
    if (row.Id !== '') songById.set(row.Id, result.songs[0]);
    return result;
  }

  const songTasks = createRecordTasks('Song', songSchema, library.songs, (row) => {
    const expectedCounts = { songs: 1, attachments: Number(isFileSong(row)) };
    return row.Deleted ? null : { name: row.name, expectedCounts, readResult: () => readSong(row) };
  });
  const setTasks = createRecordTasks('Set', setSchema, library.sets, (row) => {
    const readResult = (): ImportResult => readSet(row, songById);
    return row.details.Deleted
      ? null
      : { name: row.details.name, expectedCounts: { setlists: 1 }, readResult };
  });
  return [...songTasks, ...setTasks];
}

function isFileSong({ type, content }: SongRow): boolean {
  return type !== null && type > TEXT_SONG_TYPE && !content?.includes('\n');
}

function buildSongRecord(row: SongRow, folderNameById: Map<string, string>): SongRecord {
  return {
    title: row.name,
    artist: row.author,
    chartText: isFileSong(row) ? '' : (row.content ?? ''),
    hasSoundingChords: true,
    capo: row.Capo,
    tempo: row.TempoInt,
    timeSignature: row.timeSig,
    duration: String(row.Duration || row.Duration2 || ''),
    tags: row._tags,
    folderNames: row._folders.flatMap((id) => folderNameById.get(id) ?? []),
    notes: row.NotesText,
    directives: {
      subtitle: row.subTitle,
      copyright: row.Copyright,
      flow: row.SectionOrder,
      x_url: row.Url,
    },
  };
}

function readSet(
  { details, contents }: z.infer<typeof setSchema>,
  songById: SongById,
): ImportResult {
  const rows = parseRecords(setItemSchema, contents).filter((row) => !row.Deleted);
  const items = sortBy(rows, [(row) => row.Order ?? Infinity]).map(
    (row): ImportedEntry | string => {
      const song = songById.get(row.SongId);
      const note = joinNotes(row.Content, row.NotesText);
      if (!song) return note ?? '';
      // The item's offset replaces the song's own shift; the two are not added.
      const key = row.keyOfset === null ? null : shiftKey(song.originalKey, row.keyOfset);
      return {
        song,
        keyOverride: getKeyOverride(song, key),
        capo: getEntryCapo(song, row.Capo),
        note,
      };
    },
  );
  // Midnight in UTC stands for a day that was picked, not for an instant.
  const date = formatLocalDate(parseISO(details.date.replace(/T00:00:00[.0]*Z$/, '')));
  return { setlists: [createImportedSetlist(details.name, date, mergeLabels(items))] };
}
