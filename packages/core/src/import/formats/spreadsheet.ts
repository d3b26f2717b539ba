import { parse as parseDate } from 'date-fns';
import { omit, sortBy, uniq } from 'es-toolkit';

import { parseCapo } from '../../chart/metadata';
import { parseKey } from '../../chords';
import { normalizeSearchText } from '../../library/searchText';
import { getFileTitle } from '../fileNames';
import { ImportError } from '../importError';
import type { ImportedEntry, ImportedSong, ImportResult, ImportTask } from '../importResult';
import { createImportedSetlist, createImportedSong, formatLocalDate, joinNotes } from '../records';
import { groupRecords } from '../recordSchemas';
import type { Table, TableRow } from './spreadsheetTable';

/** Applied after each separator is replaced with a space. */
const DATE_PATTERNS = [
  'yyyy M d',
  'd M yyyy',
  'M d yyyy',
  'd M yy',
  'M d yy',
  'd MMMM yyyy',
  'MMMM d yyyy',
  'd MMMM yy',
];
/** Two-digit years are read as the nearest to this date. */
const REFERENCE_DATE = new Date(2020, 0, 1);
/** A rule between two sets, or the fence that a chat app puts around a table. */
const SEPARATOR_ROW = /^[-–—_=*~`]{3,}$/;

/** A table with charts and no running order is a song catalog. Any other is one or more setlists. */
export function importSpreadsheet(fileName: string, table: Table): ImportResult {
  const { columnNames, isSetlistHelper } = table;
  const rows = table.rows
    .filter((row) => row.title && !SEPARATOR_ROW.test(row.title))
    .map((row) => (isSetlistHelper ? restoreLineBreaks(row) : row));
  if (rows.length === 0) throw new ImportError('This spreadsheet has no songs under its headings.');

  const failures = table.misquotedLineNumbers.map((lineNumber) => ({
    sourceName: `${fileName}, line ${lineNumber}`,
    message:
      'This row has an unmatched quotation mark and was read without quotes. Check its song.',
  }));
  const isCatalog =
    columnNames.has('chart') && !columnNames.has('position') && !columnNames.has('setlist');
  return {
    failures,
    tasks: isCatalog ? rows.map(createSongTask) : listSetlistTasks(fileName, rows),
  };
}

/** Setlist Helper writes each line break of a chart as two spaces. */
function restoreLineBreaks(row: TableRow): TableRow {
  return row.chart?.includes('\n') ? row : { ...row, chart: row.chart?.replaceAll('  ', '\n') };
}

function readSong(row: TableRow, notes?: string): ImportedSong {
  return createImportedSong({
    title: row.title ?? '',
    artist: row.artist,
    chartText: row.chart,
    key: parseKey(row.key ?? ''),
    capo: parseCapo(row.capo ?? ''),
    tempo: row.tempo,
    timeSignature: row.timeSignature,
    duration: row.duration,
    tags: [row.tags ?? ''],
    notes,
  });
}

function createSongTask(row: TableRow): ImportTask {
  return {
    name: row.title ?? '',
    expectedCounts: { songs: 1 },
    readResult: () => ({ songs: [readSong(row, row.notes)] }),
  };
}

function listSetlistTasks(fileName: string, rows: TableRow[]): ImportTask[] {
  return groupSetlistRows(rows).map((groupRows) => {
    const name = groupRows[0]?.setlist || getFileTitle(fileName);
    return {
      name,
      expectedCounts: { setlists: 1 },
      isDeferred: true,
      readResult: () => readSetlist(name, groupRows),
    };
  });
}

function groupSetlistRows(rows: TableRow[]): TableRow[][] {
  const groups = groupRecords(fillDownSetlists(rows), ({ setlist, date }) =>
    normalizeSearchText(`${setlist} ${date}`.normalize('NFKC')),
  );
  // Dates that most rows do not share describe the songs, such as when each was learned.
  const hasSongDates =
    groups.size > Math.max(1, rows.length / 2) && !rows.some((row) => row.setlist);
  return hasSongDates ? [rows.map((row) => omit(row, ['date']))] : [...groups.values()];
}

/** People often write a setlist's name and date in its first row only. */
function fillDownSetlists(rows: TableRow[]): TableRow[] {
  let previous: TableRow = {};
  return rows.map((row) => {
    const setlist = row.setlist || previous.setlist;
    const date = row.date || (setlist === previous.setlist ? previous.date : undefined);
    previous = { ...row, setlist, date };
    return previous;
  });
}

function readSetlist(name: string, rows: TableRow[]): ImportResult {
  const dateText = rows[0]?.date ?? '';
  const dates = listPossibleDates(dateText);
  const date = dates.length === 1 ? (dates[0] ?? null) : null;
  const entries = sortRows(rows).map((row, index, sortedRows) =>
    readEntry(row, sortedRows[index - 1]),
  );
  const message = `The date "${dateText}" is unclear, so the setlist has none. Set it in the setlist, or write it as year-month-day.`;
  return {
    setlists: [createImportedSetlist(name, date, entries)],
    failures: dateText && !date ? [{ sourceName: name, message }] : [],
  };
}

/** Positions that repeat, as when each set counts from 1, leave the rows in the file's order. */
function sortRows(rows: TableRow[]): TableRow[] {
  const getPosition = (row: TableRow): number => Number.parseFloat(row.position ?? '');
  const positions = uniq(rows.map(getPosition).filter(Number.isFinite));
  return positions.length === rows.length ? sortBy(rows, [getPosition]) : rows;
}

function readEntry(row: TableRow, previousRow: TableRow | undefined): ImportedEntry {
  const setLabel = row.set === previousRow?.set ? null : row.set?.replace(/^\d+$/, 'Set $&');
  return {
    song: readSong(row),
    capo: parseCapo(row.capo ?? ''),
    note: joinNotes(setLabel, row.notes),
  };
}

/** Returns two dates for text such as `01/02/2027`, which has the day or the month first. */
function listPossibleDates(text: string): string[] {
  const words = text
    .replace(/[ T]\d\d?:\d\d.*/, '')
    .replace(/(?<=\d)(?:st|nd|rd|th)/, '')
    .replace(/[-/., ]+/g, ' ')
    .trim();
  return uniq(
    DATE_PATTERNS.flatMap(
      (pattern) => formatLocalDate(parseDate(words, pattern, REFERENCE_DATE)) ?? [],
    ),
  );
}
