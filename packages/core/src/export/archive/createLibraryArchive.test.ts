import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';

import { CHART, PDF_CONTENT } from '../../import/test/backups';
import { readFiles } from '../../import/test/readFiles';
import { createLibraryArchive } from './createLibraryArchive';
import type { SnapshotSong } from './snapshot';

const SONG: SnapshotSong = {
  id: 'a',
  title: 'River Road',
  artist: 'The Lamplighters',
  body: CHART,
  originalKey: 'G',
  notation: 'letter',
  tempo: 96,
  timeSig: '3/4',
  durationSeconds: 200,
  scrollSecondsPerScreen: null,
  folderId: null,
  tags: ['folk'],
  createdAt: 1,
  preference: null,
  annotations: [],
  attachments: [],
};
const ATTACHMENT = {
  fileName: 'a.pdf',
  localPath: 'a',
  sizeBytes: 14,
  createdAt: 1,
  isPreferred: false,
};

function createArchive(...songs: Partial<SnapshotSong>[]) {
  return createLibraryArchive(
    { songs: songs.map((song) => ({ ...SONG, ...song })), folders: [], setlists: [], settings: {} },
    {
      exportTime: new Date(0),
      readFile: async () => Buffer.from(PDF_CONTENT),
      yieldToEventLoop: () => Promise.resolve(),
    },
  );
}

async function readWithManifest(editManifest: (text: string) => string) {
  const zip = await JSZip.loadAsync((await createArchive({}, { id: 'b', title: 'Second' })).bytes);
  zip.file('standlight.json', editManifest(await zip.file('standlight.json')!.async('string')));
  return readFiles({ 'a.zip': await zip.generateAsync({ type: 'uint8array' }) });
}

describe('createLibraryArchive', () => {
  it('names each chart after its song, safely and with its accents', async () => {
    const titles = ['Blå sjö', 'BLÅ SJÖ', '../AC/DC: <Live>?', '..'];
    const { bytes } = await createArchive(...titles.map((title) => ({ title })));
    expect((await JSZip.loadAsync(bytes)).file(/\.cho$/).map((file) => file.name)).toEqual([
      'songs/Blå sjö.cho',
      'songs/BLÅ SJÖ (2).cho',
      'songs/AC DC Live.cho',
      'songs/Untitled.cho',
    ]);
  });

  it.each([
    ['an empty body', ''],
    ['unusual whitespace', '\ufeff\n\n[G]Row  \r\n\t\n'],
    ['metadata directives', '{title: Other}\n{key: D}\n{new_song}\nG   C\nRow row'],
    ['surrogate pairs at even offsets', '🎸'.repeat(20_000)],
    ['surrogate pairs at odd offsets', ` ${'🎸'.repeat(20_000)}`],
  ])('restores %s exactly', async (_description, body) => {
    const { bytes } = await createArchive({ body, title: '<script>{a} & b' });
    expect((await readFiles({ 'a.zip': bytes })).songs).toMatchObject([
      { body, title: '<script>{a} & b' },
    ]);
  });

  it('counts an attachment that is not on the device', async () => {
    const archive = await createArchive({
      attachments: [ATTACHMENT, { ...ATTACHMENT, localPath: null }],
    });
    expect(archive.missingFileCount).toBe(1);
    expect((await readFiles({ 'a.zip': archive.bytes })).attachments).toHaveLength(1);
  });

  it('counts an attachment that would take the archive past the limit of Import', async () => {
    const archive = await createArchive({ attachments: [{ ...ATTACHMENT, sizeBytes: 2 ** 29 }] });
    expect(archive.excessFileCount).toBe(1);
  });
});

describe('restoring a library archive', () => {
  it('reads the songs from their own headers if the manifest is unreadable', async () => {
    const { title, artist, body, originalKey, tempo, timeSig, durationSeconds, tags } = SONG;
    const { songs, errors } = await readWithManifest((text) => text.slice(0, 40));
    expect(songs[0]).toMatchObject({
      title,
      artist,
      body,
      originalKey,
      tempo,
      timeSig,
      durationSeconds,
      tags,
    });
    expect(errors).toHaveLength(1);
  });

  it('skips only a damaged record', async () => {
    expect(await readWithManifest((text) => text.replace('"letter"', '7'))).toMatchObject({
      titles: ['Second'],
      errors: [expect.stringContaining('Song 1')],
    });
  });

  it('refuses a newer version', async () => {
    expect(
      await readWithManifest((text) => text.replace('"version":1', '"version":2')),
    ).toMatchObject({ songs: [], errors: [expect.stringContaining('Update the app')] });
  });
});
