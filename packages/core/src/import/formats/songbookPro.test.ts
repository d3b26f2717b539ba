import { describe, expect, it } from 'vitest';

import {
  CHART,
  createLargeBackup,
  createSongbookProBackup,
  createZip,
  PDF_CONTENT,
  SONGBOOK_PRO_LIBRARY,
} from '../test/backups';
import { readFiles } from '../test/readFiles';

const SONG = { Id: 1, name: 'River Road', type: 1, key: 10, content: CHART };

async function readBackup(library: object, files = {}) {
  return readFiles({ 'a.sbpbackup': await createSongbookProBackup(library, files) });
}

async function readSong(fields: object) {
  return (await readBackup({ songs: [{ ...SONG, ...fields }] })).songs[0];
}

async function readEntries(songFields: object, contents: object[]) {
  const library = { songs: [{ ...SONG, ...songFields }], sets: [{ details: {}, contents }] };
  return (await readBackup(library)).setlists[0]?.entries;
}

describe('SongbookPro songs', () => {
  it('keeps the shift and capo as preferences and the chords as written', async () => {
    expect(await readSong({ KeyShift: 9, Capo: 2 })).toMatchObject({
      originalKey: 'G',
      transpose: -3,
      capo: 2,
      body: CHART,
    });
  });

  it.each([
    ['[D]Down the [F#m]river [E]road', 'A'],
    [CHART, 'G'],
    ['Welcome, everyone', null],
  ])('reads key number 0 of %j as %s', async (content, originalKey) => {
    expect(await readSong({ key: 0, content })).toMatchObject({ originalKey });
  });

  it('keeps a first line that could pass for a title', async () => {
    const content = `Slow And Steady\n\n${CHART}`;
    expect(await readSong({ content })).toMatchObject({ title: 'River Road', body: content });
  });

  it('keeps a song whose fields are out of range', async () => {
    expect(
      await readSong({ name: 'a'.repeat(300), TempoInt: 999, Capo: 14, key: 77 }),
    ).toMatchObject({ title: 'a'.repeat(200), tempo: null, capo: null, originalKey: 'G' });
  });

  it('keeps a song that has no content field', async () => {
    expect(await readSong({ content: undefined })).toMatchObject({ title: 'River Road', body: '' });
  });

  it('keeps the copyright and notes in the chart', async () => {
    const song = await readSong({ Copyright: 'Public domain', NotesText: 'Count in' });
    expect(song?.body).toBe(`{copyright: Public domain}\n{comment: Count in}\n${CHART}`);
  });

  it('files a song in its first folder and tags it with the others', async () => {
    const { songs } = await readBackup({
      songs: [{ ...SONG, _folders: '[7,8]', _tags: '["slow"]' }],
      folders: [
        { Id: 7, Name: 'Folk' },
        { Id: 8, Name: 'Weddings' },
      ],
    });
    expect(songs).toMatchObject([{ folderPath: ['Folk'], tags: ['slow', 'Weddings'] }]);
  });

  it('attaches the file of a PDF song, and keeps a song whose file is missing', async () => {
    const songs = ['a.pdf', 'b.pdf'].map((content) => ({
      name: content,
      type: 2,
      key: -1,
      content,
    }));
    expect(await readBackup({ songs }, { 'pdf/a.pdf': PDF_CONTENT })).toMatchObject({
      songs: [{ body: '' }, { body: '' }],
      attachments: [{ songId: 'song-1', fileName: 'a.pdf' }],
      errors: [expect.stringContaining('b.pdf: This file is missing from the backup')],
    });
  });

  it('leaves out deleted songs and reports damaged ones', async () => {
    const songs = [{ ...SONG, name: 'Old', Deleted: true }, null, SONG];
    expect(await readBackup({ songs })).toMatchObject({
      titles: ['River Road'],
      errors: ['Song 2: This entry is damaged and was skipped.'],
    });
  });
});

describe('SongbookPro sets', () => {
  it('keeps the name, date and order', async () => {
    const [setlist] = (await readBackup(SONGBOOK_PRO_LIBRARY)).setlists;
    expect(setlist).toMatchObject({
      name: 'Saturday market',
      date: '2027-03-06',
      entries: [
        { title: 'Wayfaring Stranger' },
        { title: 'River Road' },
        { title: 'Amazing Grace' },
      ],
    });
  });

  it("replaces the song's shift with the item's offset", async () => {
    const entries = await readEntries({ KeyShift: 9 }, [
      { SongId: 1, keyOfset: 9 },
      { SongId: 1, keyOfset: 0 },
    ]);
    expect(entries).toMatchObject([{ keyOverride: 'E' }, { keyOverride: 'G' }]);
  });

  it("stores an item's capo only where it differs from the song's", async () => {
    const entries = await readEntries(
      { Capo: 2 },
      [2, 0, -1].map((Capo) => ({ SongId: 1, Capo })),
    );
    expect(entries?.map((entry) => entry.capo)).toEqual([null, 0, null]);
  });

  it('names an unnamed set after its date', async () => {
    const sets = [{ details: { name: '', date: '2027-03-06T00:00:00.000Z' }, contents: [] }];
    expect((await readBackup({ songs: [SONG], sets })).setlists[0]?.name).toBe('March 6, 2027');
  });
});

describe('a damaged SongbookPro backup', () => {
  it('keeps the whole songs before a cut', async () => {
    const backup = await createLargeBackup(200);
    const { songs, errors } = await readFiles({
      'a.sbpbackup': backup.subarray(0, backup.length / 2),
    });
    expect(songs.length).toBeGreaterThan(50);
    expect(songs.at(-1)?.body).toContain(`Mile ${songs.length}`);
    expect(errors[0]).toContain('damaged or cut short');
  });

  it.each([0, 2])(
    'loses only a record with a syntax error, at indentation %i',
    async (indentation) => {
      const json = JSON.stringify(SONGBOOK_PRO_LIBRARY, null, indentation).replace('how ', 'how "');
      const backup = await createZip({ 'dataFile.txt': `1.0\r\n${json}` });
      expect(await readFiles({ 'a.sbpbackup': backup })).toMatchObject({
        titles: ['River Road', 'Wayfaring Stranger'],
        setlists: [{ entries: [{ title: 'Wayfaring Stranger' }, { title: 'River Road' }] }],
        errors: expect.arrayContaining(['Song 2: This entry is damaged and was skipped.']),
      });
    },
  );

  it('keeps the files if the song list is unreadable', async () => {
    const backup = await createZip({ 'dataFile.txt': '???', 'pdf/River Road.pdf': PDF_CONTENT });
    expect(await readFiles({ 'a.sbpbackup': backup })).toMatchObject({
      titles: ['River Road'],
      errors: [expect.stringContaining('The song list in this backup is unusable')],
    });
  });
});
