import { parseISO } from 'date-fns';
import { decodeHTMLStrict } from 'entities';
import { isPlainObject, uniq } from 'es-toolkit';
import { z } from 'zod';

import { parseKey } from '../../chords';
import type { ImportedEntry, ImportedSetlist, ImportedSong, ImportTask } from '../importResult';
import {
  createImportedSetlist,
  createImportedSong,
  formatLocalDate,
  mergeLabels,
} from '../records';
import { createRecordTasks, numberField, textField } from '../recordSchemas';

/** Records by id. An empty table is exported as an array. */
const tableField = z.record(z.string(), z.unknown()).catch({});

const exportSchema = z.object({
  song: tableField,
  set_list: tableField,
  set_list_set_name: tableField,
  set_list_pause_name: tableField,
  tag: tableField,
  event: tableField,
});

const songSchema = z.object({
  id: z.string(),
  name: textField.refine((name) => name.trim() !== ''),
  artist: textField,
  key: textField,
  personal_transpose: numberField,
  tempo: textField,
  time_signature: textField,
  duration: textField,
  tags: textField,
  lyrics: textField,
  chords: textField,
  notes: textField,
  personal_lyrics: textField,
  personal_chords: textField,
  personal_notes: textField,
});

const setListSchema = z.object({ name: textField, songs: textField, events: textField });

type Tables = z.infer<typeof exportSchema>;
type Table = z.infer<typeof tableField>;

/** Returns no tasks if `json` is not a BandHelper export. Its contacts are never read. */
export function listBandHelperTasks(json: unknown): ImportTask[] {
  const tables = exportSchema.safeParse(json).data;
  if (!tables || Object.keys(tables.song).length === 0) return [];

  const songById = new Map<string, ImportedSong>();
  const songTasks = createRecordTasks('Song', songSchema, listRecords(tables.song), (row) => ({
    name: row.name,
    expectedCounts: { songs: 1 },
    readResult: () => {
      const song = readSong(row, tables);
      songById.set(row.id, song);
      return { songs: [song] };
    },
  }));
  const setListTasks = createRecordTasks(
    'Set list',
    setListSchema,
    listRecords(tables.set_list),
    (row) => ({
      name: row.name,
      expectedCounts: { setlists: 1 },
      readResult: () => ({ setlists: [readSetList(row, tables, songById)] }),
    }),
  );
  return [...songTasks, ...setListTasks];
}

function listRecords(table: Table): unknown[] {
  return Object.entries(table).map(([id, record]) =>
    isPlainObject(record) ? { ...record, id } : record,
  );
}

function getText(table: Table, id: string, fieldName: string): string {
  const record = table[id.trim()];
  return isPlainObject(record) ? textField.parse(record[fieldName]) : '';
}

function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<br ?\/?>\r?\n?|<\/div>\r?\n?/gi, '\n')
    .replace(/<\/p>\r?\n?/gi, '\n\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '');
  return decodeHTMLStrict(text).replaceAll('\u00a0', ' ').trimEnd();
}

function joinHtmlFields(fields: string[]): string {
  return uniq(fields.map(convertHtmlToText)).filter(Boolean).join('\n\n');
}

function readSong(row: z.infer<typeof songSchema>, tables: Tables): ImportedSong {
  const chartText = joinHtmlFields([
    row.lyrics,
    row.chords,
    row.personal_lyrics,
    row.personal_chords,
  ]);
  const song = createImportedSong({
    title: row.name,
    artist: row.artist,
    chartText,
    key: parseKey(row.key),
    tempo: row.tempo,
    timeSignature: row.time_signature,
    duration: row.duration,
    tags: row.tags.split(',').map((id) => getText(tables.tag, id, 'name')),
    notes: joinHtmlFields([row.notes, row.personal_notes]),
  });
  return { ...song, transpose: Math.trunc(row.personal_transpose ?? 0) % 12 || song.transpose };
}

function readSetList(
  row: z.infer<typeof setListSchema>,
  tables: Tables,
  songById: Map<string, ImportedSong>,
): ImportedSetlist {
  const items = row.songs.split(',').map((token, index): ImportedEntry | string => {
    const song = songById.get(token.trim());
    if (song) return { song };
    if (token.startsWith('~'))
      return getText(tables.set_list_pause_name, token.slice(1), 'name') || 'Pause';
    if (!token.startsWith('-')) return '';
    return (
      getText(tables.set_list_set_name, token.slice(1), 'name') || (index > 0 ? 'Next set' : '')
    );
  });
  const [eventId = ''] = row.events.split(',');
  const date = formatLocalDate(parseISO(getText(tables.event, eventId, 'date_start')));
  return createImportedSetlist(row.name, date, mergeLabels(items));
}
