import { PDF_CONTENT } from '@standlight/core/import/test/backups';
import { seedSetlist, seedSong, SONGS } from '@test/fixtures';
import { IMPORT_TIMEOUT, importThroughScreen } from '@test/importFiles';
import { pressButton, renderApp } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { cleanup, screen, waitFor } from '@testing-library/react-native';

import { deleteEntities, insertEntity } from '@/db/entityWrites';
import { saveAnnotations } from '@/db/repositories/annotations';
import { createFolder } from '@/db/repositories/folders';
import { readLibrarySnapshot } from '@/db/repositories/librarySnapshot';
import { updateEntryCapo, updateSongPreference } from '@/db/repositories/preferences';
import { getSettings, updateSettings } from '@/db/repositories/settings';

const UUID = /[\da-f]{8}-[\da-f-]{27}/g;
const ATTACHMENT = {
  kind: 'pdf',
  fileName: 'Blå sjö.pdf',
  sizeBytes: PDF_CONTENT.length,
  createdAt: 5,
} as const;

async function seedFullLibrary(device: TestDevice) {
  const { database, services } = device;
  const folderId = await database.runTransaction(async (transaction) => {
    await createFolder(transaction, 'Empty');
    return createFolder(transaction, 'Slow', await createFolder(transaction, 'Folk'));
  });
  const body = '# Kept as typed\n{capo: 2}\n\n[G]Blå  sjö \n';
  const songId = await seedSong(device, {
    body,
    folderId,
    tags: ['a, b'],
    scrollSecondsPerScreen: 30,
  });
  const { entryIds } = await seedSetlist(device, {
    date: '2027-03-06',
    entries: [
      SONGS.shenandoah,
      { songId, keyOverride: 'Bb', note: 'Count in' },
      SONGS.riverRoad,
      { songId },
    ],
  });
  await services.fileStorage.writeFile('sheet', new Uint8Array(Buffer.from(PDF_CONTENT)));
  await database.runTransaction(async (transaction) => {
    const attachmentId = await insertEntity(transaction, 'attachment', {
      ...ATTACHMENT,
      songId,
      localPath: 'sheet',
    });
    await updateSongPreference(transaction, songId, {
      transpose: 2,
      transposeBaseKey: 'F',
      capo: 0,
      instrument: 'banjo',
      attachmentId,
    });
    await updateEntryCapo(transaction, entryIds[1]!, 3);
    await updateSettings(transaction, { fontScale: 1.5, leftHanded: true });
    await saveAnnotations(transaction, songId, [
      {
        id: transaction.createId(),
        kind: 'stamp',
        stampType: 'rit',
        color: 'red',
        points: [{ x: 0.25, y: 0.5 }],
        lineBox: { x: -1, y: -1, width: 9, height: 2 },
        lineIndex: 0,
        lineHash: 'hash',
        lineText: 'Blå sjö',
        occurrenceIndex: 0,
        occurrenceCount: 1,
        characterOffset: 2,
      },
    ]);
  });
}

async function waitForArchive({ services }: TestDevice): Promise<Uint8Array> {
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled(), IMPORT_TIMEOUT);
  await cleanup();
  return services.sharing.shareFile.mock.lastCall[0].bytes;
}

async function pressExportAll(device: TestDevice) {
  await renderApp(device, '/settings');
  await pressButton(/^Export all/);
}

async function copyLibrary(source: TestDevice, target: TestDevice) {
  await pressExportAll(source);
  await importThroughScreen(target, { 'backup.zip': await waitForArchive(source) });
}

/** Returns the library with each file's content for its path, and ids numbered by first use. */
async function readComparableLibrary({ database, services }: TestDevice) {
  const text = JSON.stringify(await readLibrarySnapshot(database), (key, value) =>
    key === 'localPath'
      ? Buffer.from(services.fileStorage.bytesByPath.get(value)!).toString()
      : value,
  );
  const ids: string[] = [...new Set(text.match(UUID))];
  return JSON.parse(text.replace(UUID, (id) => String(ids.indexOf(id))));
}

describe('Export all', () => {
  it('gives an equal library when imported into an empty account', async () => {
    const [source, target] = [await createTestDevice(), await createTestDevice()];
    await seedFullLibrary(source);

    await copyLibrary(source, target);

    const library = await readComparableLibrary(target);
    expect(library).toEqual(await readComparableLibrary(source));
    expect(library.songs[0]).toMatchObject({
      preference: { instrument: 'banjo' },
      annotations: [{ stampType: 'rit' }],
      attachments: [{ localPath: PDF_CONTENT, isPreferred: true }],
    });
  });

  it('leaves the settings that the importing user has chosen', async () => {
    const [source, target] = [await createTestDevice(), await createTestDevice()];
    await seedFullLibrary(source);
    await target.database.runTransaction((transaction) =>
      updateSettings(transaction, { fontScale: 2 }),
    );

    await copyLibrary(source, target);

    expect(await getSettings(target.database)).toMatchObject({ fontScale: 2, leftHanded: true });
  });

  it('leaves out Trash', async () => {
    const [source, target] = [await createTestDevice(), await createTestDevice()];
    const { songIds } = await seedSetlist(source);
    await source.database.runTransaction((transaction) =>
      deleteEntities(transaction, 'song', songIds.slice(1)),
    );

    await copyLibrary(source, target);

    expect(await readLibrarySnapshot(target.database)).toMatchObject({
      songs: [{ title: 'River Road' }],
      setlists: [{ entries: [{}] }],
    });
  });

  it('asks before leaving out a file that is not on the device', async () => {
    const device = await createTestDevice();
    const songId = await seedSong(device);
    await device.database.runTransaction((transaction) =>
      insertEntity(transaction, 'attachment', { ...ATTACHMENT, songId }),
    );

    await pressExportAll(device);

    await screen.findByText(/hasn't downloaded 1 attached file/, {}, IMPORT_TIMEOUT);
    expect(device.services.sharing.shareFile).not.toHaveBeenCalled();
    await pressButton('Export the rest');
    expect((await waitForArchive(device)).length).toBeGreaterThan(0);
  });

  it('shows a failure', async () => {
    const device = await createTestDevice();
    device.services.sharing.shareFile.mockRejectedValue(new Error('No activity found'));

    await pressExportAll(device);

    expect(
      await screen.findByText(/Couldn't export your library/, {}, IMPORT_TIMEOUT),
    ).toBeOnTheScreen();
  });
});
