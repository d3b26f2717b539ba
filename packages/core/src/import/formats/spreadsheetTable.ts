import { decodeHTMLStrict } from 'entities';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { splitLines } from '../../chart/sourceLines';
import { normalizeSearchText } from '../../library/searchText';

/** Headings without case, accents, spaces or punctuation. An earlier one is preferred. */
const HEADINGS_BY_COLUMN = {
  title:
    'title songtitle songname song songs tracktitle trackname tune piece titel titre titulo titolo lied cancion chanson name track',
  artist:
    'artist artistname artists artistnames originalartist performer interpret artista artiste band author composer by',
  key: 'key songkey ourkey originalkey tonart tono tom tonalidad tonalite',
  capo: 'capo',
  tempo: 'bpm tempo tempobpm',
  timeSignature: 'timesignature timesig meter takt time',
  duration: 'duration songlength length runtime dauer lange duree duracion time',
  tags: 'tags tag genre genrename genres style',
  notes: 'notes note comments comment remarks notizen',
  chart: 'lyrics chordpro chart lyricsandchords chordsandlyrics chords',
  position: 'sequencenumber sequence seq order position pos # no nr number',
  set: 'set setnumber setname',
  setlist: 'setlist setlistname gig event',
  date: 'date gigdate eventdate datum fecha',
};

type ColumnName = keyof typeof HEADINGS_BY_COLUMN;
export type TableRow = Partial<Record<ColumnName, string>>;

export interface Table {
  columnNames: Set<ColumnName>;
  rows: TableRow[];
  isSetlistHelper: boolean;
  /** The 1-based numbers of the lines whose quotation marks do not pair up. */
  misquotedLineNumbers: number[];
}

interface Header {
  lineIndex: number;
  delimiter: string;
  headings: string[];
  indexByColumn: Map<ColumnName, number>;
}

const COLUMN_NAMES = Object.keys(HEADINGS_BY_COLUMN) as ColumnName[];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_INDEX = 20;
const MAX_HEADER_LENGTH = 5000;
const MAX_QUOTE_REPAIRS = 20;

/** Reads delimited text that has a title column. Returns null for any other text. */
export function parseTable(fileName: string, text: string): Table | null {
  const lines = splitLines(text);
  // A chart can have the line "Title" too, so one known column is enough only in a CSV file.
  const header = findHeader(lines, /\.[ct]sv$/i.test(fileName) ? 1 : 2);
  if (!header) return null;

  const { records, misquotedLineNumbers } = parseBody(lines, header);
  const titleHeading = header.headings[header.indexByColumn.get('title') ?? 0];
  const isRepeatedHeader = (cells: string[]): boolean =>
    header.headings.every((heading, index) => normalizeHeading(cells[index] ?? '') === heading);
  return {
    columnNames: new Set(header.indexByColumn.keys()),
    rows: records
      .filter((cells) => !isRepeatedHeader(cells))
      .map((cells) => readRow(cells, header)),
    isSetlistHelper: titleHeading === 'name' && header.headings.includes('artistname'),
    misquotedLineNumbers,
  };
}

/** The header is the line, split by the delimiter, that names the most columns. */
function findHeader(lines: string[], minColumnCount: number): Header | undefined {
  const candidates = lines.slice(0, MAX_HEADER_LINE_INDEX).flatMap((line, lineIndex) =>
    DELIMITERS.filter((delimiter) => minColumnCount === 1 || line.includes(delimiter))
      .map((delimiter) => readHeader(line, lineIndex, delimiter))
      .filter((header) => header !== null)
      .filter(({ indexByColumn }) => indexByColumn.size >= minColumnCount),
  );
  return maxBy(
    candidates,
    ({ indexByColumn, headings }) => indexByColumn.size + Number(headings.length > 1),
  );
}

function readHeader(line: string, lineIndex: number, delimiter: string): Header | null {
  if (line.length > MAX_HEADER_LENGTH) return null;
  const [cells = []] = Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data;
  const headings = cells.map(normalizeHeading);
  if (findColumnIndex(headings, 'title') === undefined) return null;

  const indexByColumn = new Map<ColumnName, number>();
  for (const name of COLUMN_NAMES) {
    const index = findColumnIndex(headings, name);
    if (index !== undefined) indexByColumn.set(name, index);
  }
  return { lineIndex, delimiter, headings, indexByColumn };
}

function findColumnIndex(headings: string[], name: ColumnName): number | undefined {
  return HEADINGS_BY_COLUMN[name]
    .split(' ')
    .map((heading) => headings.indexOf(heading))
    .find((index) => index >= 0);
}

/** Reduces `Song title` to `songtitle`, and `Length (m:ss)` to `length`. */
function normalizeHeading(cell: string): string {
  const [name = ''] = cell.split(/[([]/);
  return normalizeSearchText(name).replaceAll(' ', '') || name.trim();
}

/** An unpaired quotation mark would swallow the rows after it, so its line loses its quotes. */
function parseBody(
  lines: string[],
  { lineIndex, delimiter }: Header,
): { records: string[][]; misquotedLineNumbers: number[] } {
  const bodyLines = lines
    .slice(lineIndex + 1)
    .map((line) => line.replaceAll(`${delimiter} "`, `${delimiter}"`));
  const misquotedLineNumbers: number[] = [];
  for (;;) {
    const text = bodyLines.join('\n');
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    const offset = errors.find((error) => error.type === 'Quotes')?.index;
    if (offset === undefined || misquotedLineNumbers.length === MAX_QUOTE_REPAIRS) {
      return { records: data, misquotedLineNumbers };
    }
    const index = text.slice(0, offset).split('\n').length - 1;
    bodyLines[index] = bodyLines[index]?.replaceAll('"', '') ?? '';
    misquotedLineNumbers.push(lineIndex + index + 2);
  }
}

function readRow(cells: string[], { indexByColumn }: Header): TableRow {
  const row: TableRow = {};
  for (const [name, index] of indexByColumn) {
    const text = decodeHTMLStrict(cells[index] ?? '');
    // A chart's leading spaces position its first chord.
    row[name] = name === 'chart' ? text.trimEnd() : text.trim();
  }
  return row;
}
