import {
  CHART,
  createOnSongBackup,
  createSongbookProBackup,
  ON_SONG_LIBRARY,
  PDF_CONTENT,
  SONGBOOK_PRO_LIBRARY,
} from '@standlight/core/import/test/backups';
import { seedSong } from '@test/fixtures';
import { IMPORT_TIMEOUT, importThroughScreen } from '@test/importFiles';
import { createPickedFile } from '@test/memoryFiles';
import { pressButton, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice, syncDevice, type TestDevice } from '@test/testDevice';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { createFolder } from '@/db/repositories/folders';
import { readLibrarySnapshot } from '@/db/repositories/librarySnapshot';

const FULL_LIBRARY = {
  songs: [
    {
      Id: 1,
      name: 'River Road',
      key: 10,
      KeyShift: 2,
      Capo: 2,
      content: CHART,
      _folders: '[1]',
      _tags: '["slow"]',
    },
    { Id: 2, name: 'Shenandoah', type: 2, content: 'sheet.pdf' },
  ],
  sets: [{ details: { name: 'Gig' }, contents: [{ SongId: 1, keyOfset: 3, Capo: 3 }] }],
  folders: [{ Id: 1, Name: 'Folk' }],
};

async function importFullLibrary(device: TestDevice) {
  const backup = await createSongbookProBackup(FULL_LIBRARY, { 'pdf/sheet.pdf': PDF_CONTENT });
  await importThroughScreen(device, { 'library.sbpbackup': backup });
}

async function listTitles({ database }: TestDevice) {
  return (await readLibrarySnapshot(database)).songs.map((song) => song.title);
}

/** Imports 60 songs, then waits on a file until the returned function is called; one more follows. */
async function startBlockedImport(device: TestDevice) {
  const { promise, resolve } = Promise.withResolvers<Uint8Array>();
  const readBytes = jest.fn(() => promise);
  device.services.filePicker.pickFiles.mockResolvedValue([
    createPickedFile('book.cho', Array(60).fill(CHART).join('\n{new_song}\n')),
    { ...createPickedFile('slow.cho', CHART), readBytes },
    createPickedFile('last.cho', CHART),
  ]);
  await renderApp(device, '/import');
  await pressButton('Choose files');
  await waitFor(() => expect(readBytes).toHaveBeenCalled(), IMPORT_TIMEOUT);
  return () => act(async () => resolve(new Uint8Array(Buffer.from(CHART))));
}

// JSZip builds the fixtures on real timers, and rendering the router installs fake ones.
beforeEach(() => jest.useRealTimers());

describe('importing a backup', () => {
  it.each([
    ['SongbookPro', () => createSongbookProBackup(SONGBOOK_PRO_LIBRARY)],
    ['OnSong', () => createOnSongBackup(ON_SONG_LIBRARY)],
  ])('keeps the keys and the setlist order of %s', async (_appName, createBackup) => {
    const device = await createTestDevice();

    await importThroughScreen(device, { 'My library': await createBackup() });

    const { songs, setlists } = await readLibrarySnapshot(device.database);
    expect(songs).toMatchObject([
      { title: 'Amazing Grace', originalKey: 'Bb' },
      { title: 'River Road', originalKey: 'G' },
      { title: 'Wayfaring Stranger', originalKey: 'Am' },
    ]);
    const entries = [2, 1, 0].map((index) => ({ songId: songs[index]!.id }));
    expect(setlists).toMatchObject([{ name: 'Saturday market', entries }]);
  });

  it('stores preferences, folders, tags and files', async () => {
    const device = await createTestDevice();

    await importFullLibrary(device);

    const { songs, setlists, folders } = await readLibrarySnapshot(device.database);
    expect(songs).toMatchObject([
      {
        folderId: folders[0]!.id,
        tags: ['slow'],
        preference: { transpose: 2, transposeBaseKey: 'G', capo: 2 },
      },
      { attachments: [{ fileName: 'sheet.pdf', isPreferred: true }] },
    ]);
    expect(setlists[0]!.entries).toMatchObject([{ keyOverride: 'Bb', capo: 3 }]);
    const bytes = await device.services.fileStorage.readFile(songs[1]!.attachments[0]!.localPath!);
    expect(Buffer.from(bytes).toString()).toBe(PDF_CONTENT);
  });

  it('reaches another device', async () => {
    const device = await createTestDevice();
    const otherDevice = await createTestDevice({ server: device.server });
    await importFullLibrary(device);
    await cleanup();

    await syncDevice(device);
    await syncDevice(otherDevice);

    expect(await readLibrarySnapshot(otherDevice.database)).toMatchObject({
      folders: [{ name: 'Folk' }],
      songs: [{ preference: { capo: 2 } }, { attachments: [{ fileName: 'sheet.pdf' }] }],
      setlists: [{ entries: [{ capo: 3 }] }],
    });
  });

  it('numbers a duplicate title and points the setlist at the new song', async () => {
    const device = await createTestDevice();
    await seedSong(device);

    await importFullLibrary(device);

    const { songs, setlists } = await readLibrarySnapshot(device.database);
    const entrySong = songs.find((song) => song.id === setlists[0]!.entries[0]!.songId);
    expect(entrySong!.title).toBe('River Road (2)');
  });

  it('uses a stored folder of the same name', async () => {
    const device = await createTestDevice();
    const id = await device.database.runTransaction((transaction) =>
      createFolder(transaction, 'folk'),
    );

    await importFullLibrary(device);

    expect(await readLibrarySnapshot(device.database)).toMatchObject({
      folders: [{ id }],
      songs: [{ folderId: id }, {}],
    });
  });
});

describe('the result', () => {
  it('counts what was imported and lists each failure', async () => {
    await importThroughScreen(await createTestDevice(), {
      'a.cho': CHART,
      'b.rtf': '{\\rtf1 Row}',
    });

    expect(screen.getByTestId('imported-songs')).toHaveTextContent('1');
    expect(await screen.findByText("Couldn't import (1)")).toBeOnTheScreen();
    expect(await screen.findByText(/Save it as .docx or plain text/)).toBeOnTheScreen();
  });

  it('leads to the Library', async () => {
    await importThroughScreen(await createTestDevice(), { 'River Road.cho': CHART });

    await pressButton('Go to Library');

    expect(await screen.findByRole('button', { name: /^River Road/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
  });

  it('offers other files if nothing could be read', async () => {
    await importThroughScreen(await createTestDevice(), { 'a.txt': '' }, 'Nothing imported');

    expect(screen.getByRole('button', { name: 'Choose files' })).toBeOnTheScreen();
  });

  it('undoes the import and nothing else', async () => {
    const device = await createTestDevice();
    await seedSong(device);
    const originalLibrary = await readLibrarySnapshot(device.database);
    await importThroughScreen(device, {
      'library.sbp': await createSongbookProBackup(FULL_LIBRARY),
      'gig.csv': 'Title\nRiver Road\nNew Song',
    });

    await pressButton('Undo import');
    await pressButton('Move to Trash');

    expect(await screen.findByText('Import undone')).toBeOnTheScreen();
    expect(await readLibrarySnapshot(device.database)).toEqual(originalLibrary);
  });
});

describe('an import that ends early', () => {
  it('keeps what was read when it is stopped', async () => {
    const device = await createTestDevice();
    const unblockImport = await startBlockedImport(device);

    await pressButton("Stop and keep what's imported");
    await unblockImport();

    await screen.findByRole('heading', { name: 'Import stopped' });
    expect(await listTitles(device)).toHaveLength(60);
  });

  it('is reported after a restart, and can still be undone', async () => {
    const device = await createTestDevice();
    await startBlockedImport(device);

    await restartApp(device);

    expect(await screen.findByText('Import interrupted: 50 songs')).toBeOnTheScreen();
    await pressButton('Review');
    await pressButton('Undo import');
    await pressButton('Move to Trash');
    await screen.findByText('Import undone');
    expect(await listTitles(device)).toEqual([]);
  });

  it('keeps the library and the finished batches when the database fills the disk', async () => {
    const device = await createTestDevice();
    await seedSong(device);
    await device.database.orm.run(
      sql`create trigger fail_write before insert on songs when (select count(*) from songs) > 55
          begin select raise(abort, 'disk is full'); end`,
    );
    const book = Buffer.from(Array(60).fill(CHART).join('\n{new_song}\n'));

    await importThroughScreen(device, { 'book.cho': book }, 'Import interrupted');

    expect(screen.getByText(/this device is full/)).toBeOnTheScreen();
    expect(await listTitles(device)).toHaveLength(1 + 50);
  });

  it('says that the device is full, and stores no song without its file', async () => {
    const device = await createTestDevice();
    device.services.fileStorage.writeFile = () =>
      Promise.reject(new Error('No space left on device'));

    await importThroughScreen(
      device,
      { 'sheet.png': Buffer.from('89504e47', 'hex') },
      'Import interrupted',
    );

    expect(screen.getByText(/this device is full/)).toBeOnTheScreen();
    expect(await listTitles(device)).toEqual([]);
  });
});

it('continues an import while its screen is closed', async () => {
  const unblockImport = await startBlockedImport(await createTestDevice());

  await pressButton('Close');
  await screen.findByText('Importing: 50 songs');
  await unblockImport();

  expect(await screen.findByText('Import finished: 62 songs')).toBeOnTheScreen();
});
