import { fromUnixTime } from 'date-fns';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { parseKey } from '../../chords';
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
  mergeLabels,
  removeNameLines,
  type SongRecord,
} from '../records';
import { flagField, groupRecords, numberField, parseRecords, textField } from '../recordSchemas';
import type { ZipMember } from '../zip/zipMember';
import {
  createFileFinder,
  importSongWithFile,
  type LinkedFile,
  type SongResult,
} from './linkedFile';
import { hasDrawing, parseOnSongNotes } from './onSongNotes';
import { readSqliteTables } from './sqliteTables';

// Columns differ between OnSong's versions, so each is optional.
const songSchema = z.object({
  ID: textField,
  title: textField,
  byline: textField,
  content: textField,
  key: textField,
  transposedKey: textField,
  capo: numberField,
  tempo: textField,
  timeSignature: textField,
  duration: textField,
  copyright: textField,
  ccli: textField,
  flow: textField,
  keywords: textField,
  notes: textField,
  usefile: flagField,
  filename: textField,
  filepath: textField,
  deleted: flagField,
});
const setSchema = z.object({
  ID: textField,
  title: textField,
  datetime: numberField,
  deleted: flagField,
});
const setItemSchema = z.object({
  setID: textField,
  songID: textField,
  orderIndex: numberField,
  transposedKey: textField,
  capo: numberField,
  divider: textField,
});
const bookSchema = z.object({ ID: textField, name: textField, deleted: flagField });
const membershipSchema = z.object({
  songID: textField,
  bookID: textField,
  collectionID: textField,
});

type SongRow = z.infer<typeof songSchema>;
type SongById = Map<string, ImportedSong>;
type ListRows = <Row>(schema: z.ZodType<Row>, ...tableNames: string[]) => Row[];

const TABLE_NAMES = [
  'Song',
  'SongSet',
  'SongSetItem',
  'Collection',
  'CollectionSong',
  'OSBook',
  'OSBookSong',
];
const ATTACHMENT_EXTENSION = /\.(?:pdf|jpe?g|png)$/i;
const INTERNAL_FILE = /^OnSong\.|\.inverted\.pdf$/;
/** OnSong is newer than this Unix time, so a smaller value counts from Apple's epoch of 2001. */
const MIN_UNIX_TIME = 1_200_000_000;
const APPLE_EPOCH_UNIX_TIME = 978_307_200;

export async function importOnSongBackup(
  databaseFile: ZipMember,
  members: ZipMember[],
  context: FileContext,
  createMemberTask: (member: ZipMember) => ImportTask,
): Promise<ImportResult> {
  const { bytes, damageMessage } = await databaseFile.readAvailableBytes();
  // SQLite refuses a file that is cut short, but reads the intact pages of one of full length.
  const paddedBytes = new Uint8Array(databaseFile.sizeBytes);
  paddedBytes.set(bytes);
  const { rowsByTable, isDamaged } = await readSqliteTables(
    paddedBytes,
    TABLE_NAMES,
    context.openSqlite,
  );
  const listRows: ListRows = (schema, ...tableNames) =>
    tableNames.flatMap((name) => parseRecords(schema, rowsByTable.get(name) ?? []));

  const songById: SongById = new Map();
  const songTasks = listSongTasks(listRows, songById, members, context);
  if (songTasks.length === 0) throw new ImportError(damageMessage ?? 'It has no songs.');
  const tasks = [...songTasks, ...listSetTasks(listRows, songById)];
  const hasDrawings = rowsByTable.get('Song')?.some((row) => hasDrawing(String(row.notes)));
  const failures = hasDrawings ? [DRAWINGS_FAILURE] : [];
  if (!isDamaged && !damageMessage) return { tasks, failures };
  return {
    tasks: [...tasks, ...listUnlistedFiles(listRows, members).map(createMemberTask)],
    failures: [{ sourceName: databaseFile.name, message: PARTIAL_FILE_MESSAGE }, ...failures],
  };
}

/** OnSong keeps a file for most songs, which stands in for a row that was lost. */
function listUnlistedFiles(listRows: ListRows, members: ZipMember[]): ZipMember[] {
  const findFile = createFileFinder(members);
  const paths = listRows(songSchema, 'Song').flatMap((row) => [row.filename, row.filepath]);
  const listedMembers = new Set(paths.map((path) => findFile(path).member));
  return members.filter((member) => !listedMembers.has(member) && !INTERNAL_FILE.test(member.name));
}

function listSongTasks(
  listRows: ListRows,
  songById: SongById,
  members: ZipMember[],
  context: FileContext,
): ImportTask[] {
  const findFile = createFileFinder(members);
  const listBookNames = createBookLookup(listRows);

  async function readSong(row: SongRow, file: LinkedFile | null): Promise<SongResult> {
    const record = buildSongRecord(row, listBookNames(row.ID));
    const result: SongResult = file
      ? await importSongWithFile(record, { ...file, isPreferred: row.usefile }, context)
      : { songs: [createImportedSong(record)] };
    if (row.ID !== '') songById.set(row.ID, result.songs[0]);
    return result;
  }

  const rows = listRows(songSchema, 'Song').filter((row) => !row.deleted);
  return rows.map((row) => {
    const file = selectFile(row, [row.filename, row.filepath].filter(Boolean).map(findFile));
    const hasAttachment = ATTACHMENT_EXTENSION.test(file?.member?.name ?? '');
    return {
      name: row.title,
      expectedCounts: { songs: 1, attachments: Number(hasAttachment) },
      readResult: () => readSong(row, file),
    };
  });
}

/** Without `usefile`, a text file only repeats `content`, but a PDF or image is worth keeping. */
function selectFile({ usefile }: SongRow, files: LinkedFile[]): LinkedFile | null {
  if (usefile) return files.find(({ member }) => member) ?? files[0] ?? null;
  return files.find(({ member }) => member && ATTACHMENT_EXTENSION.test(member.name)) ?? null;
}

function createBookLookup(listRows: ListRows): (songId: string) => string[] {
  const books = listRows(bookSchema, 'Collection', 'OSBook').filter((book) => !book.deleted);
  const nameById = new Map(books.map((book) => [book.ID, book.name]));
  const memberships = listRows(membershipSchema, 'OSBookSong', 'CollectionSong');
  const membershipsBySongId = groupRecords(memberships, (row) => row.songID);
  return (songId) =>
    (membershipsBySongId.get(songId) ?? []).flatMap(
      (row) => nameById.get(row.bookID || row.collectionID) ?? [],
    );
}

function buildSongRecord(row: SongRow, folderNames: string[]): SongRecord {
  const notes = parseOnSongNotes(row.notes);
  const names = { title: row.title, artist: isChartLine(row.byline) ? '' : row.byline };
  return {
    ...names,
    chartText: removeNameLines(row.content, names),
    hasSoundingChords: true,
    key: parseKey(row.key),
    transposedKey: parseKey(row.transposedKey),
    capo: row.capo,
    tempo: notes.tempo || row.tempo,
    timeSignature: notes.timeSignature || row.timeSignature,
    duration: row.duration,
    tags: [row.keywords],
    folderNames,
    notes: notes.stickyNotes.join('\n'),
    directives: {
      copyright: notes.copyright || row.copyright,
      ccli: row.ccli === '0' ? '' : row.ccli,
      flow: row.flow,
    },
  };
}

/** OnSong takes a chart's second line as the artist, even if it is `Verse 1:` or has chords. */
function isChartLine(byline: string): boolean {
  return /:\s*$|\[[A-G]/.test(byline);
}

function listSetTasks(listRows: ListRows, songById: SongById): ImportTask[] {
  const items = sortBy(listRows(setItemSchema, 'SongSetItem'), [
    (row) => row.orderIndex ?? Infinity,
  ]);
  const itemsBySetId = groupRecords(items, (row) => row.setID);
  const sets = listRows(setSchema, 'SongSet').filter((row) => !row.deleted);
  return sets.map(({ ID, title, datetime }) => ({
    name: title,
    expectedCounts: { setlists: 1 },
    readResult: () => {
      const entries = mergeLabels(
        (itemsBySetId.get(ID) ?? []).map((row) => readItem(row, songById)),
      );
      return { setlists: [createImportedSetlist(title, readDate(datetime), entries)] };
    },
  }));
}

/** Returns a label for a set break, and an empty one for an item whose song was deleted. */
function readItem(row: z.infer<typeof setItemSchema>, songById: SongById): ImportedEntry | string {
  const song = songById.get(row.songID);
  if (!song) return row.divider === '1' ? 'Break' : row.divider.replace(/^0$/, '');
  const keyOverride = getKeyOverride(song, parseKey(row.transposedKey));
  return { song, keyOverride, capo: getEntryCapo(song, row.capo) };
}

function readDate(seconds: number | null): string | null {
  if (!seconds) return null;
  const unixTime = seconds < MIN_UNIX_TIME ? seconds + APPLE_EPOCH_UNIX_TIME : seconds;
  return formatLocalDate(fromUnixTime(unixTime));
}
