import { describe, expect, it } from 'vitest';

import {
  CHART,
  createOnSongBackup,
  createSqliteFile,
  createZip,
  ON_SONG_LIBRARY,
  PDF_CONTENT,
} from '../test/backups';
import { readFiles } from '../test/readFiles';

const SONG = {
  ID: 'a',
  title: 'River Road',
  byline: 'The Lamplighters',
  key: 'G',
  content: `River Road\rThe Lamplighters\rKey: [G]\r\r${CHART}`,
};
const PAGE_SIZE = 4096;
/** Noon on 6 March 2027 in the time zone of the test. */
const UNIX_TIME = new Date(2027, 2, 6, 12).getTime() / 1000;

async function readBackup(...parameters: Parameters<typeof createOnSongBackup>) {
  return readFiles({ 'a.backup': await createOnSongBackup(...parameters) });
}

async function readDatabase(bytes: Uint8Array) {
  return readFiles({ 'a.backup': await createZip({ 'Library/OnSong.Backup.sqlite3': bytes }) });
}

describe('OnSong songs', () => {
  it('moves the header into fields, and keeps the transposition and capo as preferences', async () => {
    const { songs } = await readBackup({ Song: [{ ...SONG, transposedKey: 'A', capo: 2 }] });
    expect(songs).toMatchObject([
      { artist: 'The Lamplighters', originalKey: 'G', transpose: 2, capo: 2, body: CHART },
    ]);
  });

  it.each([
    '<dict><key>stickyNotes</key><array><dict><key>contents</key><string>Drums &amp; bass</string></dict></array><key>tempo</key>\n<integer>96</integer></dict>',
    '{"tempo": 96, "annotations": [{"$class": "OSAnnotationNote", "contents": "Drums & bass"}]}',
  ])('reads the tempo and sticky notes from %s', async (notes) => {
    const { songs } = await readBackup({ Song: [{ ...SONG, notes }] });
    expect(songs).toMatchObject([{ tempo: 96, body: `{comment: Drums & bass}\n${CHART}` }]);
  });

  it.each([
    ['Collection', 'CollectionSong', 'collectionID'],
    ['OSBook', 'OSBookSong', 'bookID'],
  ])('turns a book in %s into a folder', async (bookTable, membershipTable, idColumn) => {
    const { songs } = await readBackup({
      Song: [SONG],
      [bookTable]: [{ ID: 'f', name: 'Folk' }],
      [membershipTable]: [{ [idColumn]: 'f', songID: 'a' }],
    });
    expect(songs).toMatchObject([{ folderPath: ['Folk'] }]);
  });

  it('says that drawings are left behind', async () => {
    const notes = '<key>drawing</key><string>[{"path":[]}]</string>';
    const { errors } = await readBackup({ Song: [{ ...SONG, notes }] });
    expect(errors).toEqual([expect.stringContaining('Pen drawings')]);
  });

  it('finds a file whose member is spelled differently', async () => {
    const { attachments } = await readBackup(
      { Song: [{ ...SONG, usefile: 1, filepath: "Café's Song.PDF" }] },
      { ['café’s  song.pdf'.normalize('NFD')]: PDF_CONTENT },
    );
    expect(attachments).toMatchObject([{ kind: 'pdf', isPreferred: true }]);
  });

  it('keeps a song whose file is in a format that is not read', async () => {
    const result = await readBackup(
      { Song: [{ ...SONG, usefile: 1, filepath: 'a.doc' }] },
      { 'a.doc': Buffer.from('d0cf11e0a1b11ae1', 'hex') },
    );
    expect(result).toMatchObject({
      titles: ['River Road'],
      errors: [expect.stringContaining('The song was imported without it')],
    });
  });
});

describe('OnSong sets', () => {
  it('follows orderIndex', async () => {
    const [setlist] = (await readBackup(ON_SONG_LIBRARY)).setlists;
    expect(setlist?.entries.map((entry) => entry.title)).toEqual([
      'Wayfaring Stranger',
      'River Road',
      'Amazing Grace',
    ]);
  });

  it("keeps an item's key and capo, and drops items of deleted or missing songs", async () => {
    const { setlists } = await readBackup({
      Song: [SONG, { ...SONG, ID: 'deleted', deleted: 1 }],
      SongSet: [{ ID: 's' }],
      SongSetItem: ['deleted', 'missing', 'a'].map((songID) => ({
        setID: 's',
        songID,
        transposedKey: 'Bb',
        capo: 3,
      })),
    });
    expect(setlists[0]?.entries).toMatchObject([{ keyOverride: 'Bb', capo: 3 }]);
  });

  it.each([UNIX_TIME, UNIX_TIME - 978_307_200])(
    'reads the time %i in its epoch',
    async (datetime) => {
      const { setlists } = await readBackup({ Song: [SONG], SongSet: [{ ID: 's', datetime }] });
      expect(setlists[0]?.date).toBe('2027-03-06');
    },
  );
});

describe('the OnSong database', () => {
  it('opens in WAL mode', async () => {
    const bytes = (await createSqliteFile({ Song: [SONG] })).fill(2, 18, 20);
    expect((await readDatabase(bytes)).titles).toEqual(['River Road']);
  });

  it('reads a song whose row is lost from its file', async () => {
    const Song = [...'AB'].map((title) => ({
      title,
      filepath: `${title}.onsong`,
      content: CHART.repeat(40),
    }));
    const bytes = (await createSqliteFile({ Song })).fill(0, -PAGE_SIZE);
    const backup = await createZip({
      'OnSong.sqlite3': bytes,
      'A.onsong': CHART,
      'B.onsong': CHART,
    });
    expect((await readFiles({ 'a.backup': backup })).titles).toEqual(['A', 'B']);
  });

  it('loses only the songs on a damaged page', async () => {
    const Song = [...'ABCDEFGH'].map((title) => ({ ID: title, title, content: CHART.repeat(40) }));
    const bytes = (await createSqliteFile({ Song })).fill(0, 4 * PAGE_SIZE, 5 * PAGE_SIZE);
    expect(await readDatabase(bytes)).toMatchObject({
      titles: [...'ABDEFGH'],
      errors: [expect.stringContaining('a.backup: This file is damaged')],
    });
  });
});
