import JSZip from 'jszip';
import initSqlJs, { type SqlValue } from 'sql.js';

type ContentByPath = Record<string, string | Uint8Array>;
type RowsByTable = Record<string, Record<string, SqlValue>[]>;

export const CHART = '[G]Down the river [C]road we [D]go\n[G]Where the evening [C]lanterns [G]glow';
/** Enough of a PDF to be recognized as one. */
export const PDF_CONTENT = '%PDF-1.7\n%%EOF';

const VERSE = [
  '[G]Down the river [C]road we go, where the [G]evening lanterns [D]glow',
  '[Em]Slow as water [C]runs the night, and the [G]far shore [D]holds the [G]light',
  '[G]Every mile we [C]leave behind is a [G]song we hope to [D]find',
  '[Em]Carry on and [C]carry true, all the [G]way from [D7]me to [G]you',
].join('\n');

export function createZip(
  contentByPath: ContentByPath,
  options: Pick<JSZip.JSZipGeneratorOptions, 'compression' | 'streamFiles'> = {},
) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentByPath)) {
    zip.file(path, content, { createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', ...options });
}

export function createSongbookProBackup(library: object, files: ContentByPath = {}) {
  return createZip({ 'dataFile.txt': `1.0\r\n${JSON.stringify(library)}`, ...files });
}

/** Creates each table with the columns that its rows use. */
export async function createSqliteFile(rowsByTable: RowsByTable) {
  const database = new (await initSqlJs()).Database();
  const formatColumns = (names: Iterable<string>) => [...names].map((name) => `"${name}"`).join();
  for (const [table, rows] of Object.entries(rowsByTable)) {
    database.run(`CREATE TABLE ${table} (${formatColumns(new Set(rows.flatMap(Object.keys)))})`);
    for (const row of rows) {
      const names = Object.keys(row);
      const sql = `INSERT INTO ${table} (${formatColumns(names)}) VALUES (${names.map(() => '?')})`;
      database.run(sql, Object.values(row));
    }
  }
  const bytes = database.export();
  database.close();
  return bytes;
}

export async function createOnSongBackup(rowsByTable: RowsByTable, files: ContentByPath = {}) {
  return createZip({ 'OnSong.sqlite3': await createSqliteFile(rowsByTable), ...files });
}

/** River Road (G), Amazing Grace (Bb), Wayfaring Stranger (Am); a set of the third, first, second. */
export const SONGBOOK_PRO_LIBRARY = {
  songs: [
    { Id: 1, name: 'River Road', key: 10, content: CHART },
    { Id: 2, name: 'Amazing Grace', key: 1, content: 'A[Bb]mazing grace, how [Eb]sweet' },
    { Id: 3, name: 'Wayfaring Stranger', key: 15, content: 'I am a [Am]poor wayfaring stranger' },
  ],
  sets: [
    {
      details: { name: 'Saturday market', date: '2027-03-06T00:00:00.000' },
      contents: [
        { SongId: 1, Order: 1, keyOfset: 0 },
        { SongId: 2, Order: 4, keyOfset: 0 },
        { SongId: 3, Order: 0, keyOfset: 0 },
      ],
    },
  ],
};

/** The same songs and set as SONGBOOK_PRO_LIBRARY. */
export const ON_SONG_LIBRARY = {
  Song: [
    { ID: 'a', title: 'River Road', key: 'G', content: `River Road\nKey: [G]\n\n${CHART}` },
    { ID: 'b', title: 'Amazing Grace', key: 'Bb', content: 'Amazing Grace\n\nA[Bb]mazing grace' },
    { ID: 'c', title: 'Wayfaring Stranger', key: 'Am', content: 'I am a [Am]poor stranger' },
  ],
  SongSet: [{ ID: 's', title: 'Saturday market' }],
  SongSetItem: [
    { setID: 's', songID: 'a', orderIndex: 1 },
    { setID: 's', songID: 'b', orderIndex: 2 },
    { setID: 's', songID: 'c', orderIndex: 0 },
  ],
};

/** A SongbookPro backup of 2 KB songs, a third of them transposed, with a set of 12 per 25 songs. */
export function createLargeBackup(songCount: number) {
  const labels = ['Verse 1', 'Chorus', 'Verse 2', 'Chorus', 'Bridge', 'Verse 3', 'Chorus'];
  const content = labels.map((label) => `{c: ${label}}\n${VERSE}`).join('\n\n');
  const songs = Array.from({ length: songCount }, (_, index) => ({
    Id: index,
    name: `River Road ${index + 1}`,
    author: 'The Lamplighters',
    key: 10,
    KeyShift: index % 3 === 0 ? 2 : 0,
    content: `${content}\nMile ${index + 1}`,
  }));
  const sets = Array.from({ length: Math.floor(songCount / 25) }, (_, setIndex) => ({
    details: { name: `Gig ${setIndex + 1}` },
    contents: Array.from({ length: 12 }, (_, index) => ({
      SongId: setIndex * 25 + index,
      Order: index,
      keyOfset: index,
    })),
  }));
  return createSongbookProBackup({ songs, sets });
}
