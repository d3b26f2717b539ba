import { seedSetlist, seedSong, seedSongs, SONGS } from '@test/fixtures';
import { expectListedTitles, selectSongs } from '@test/library';
import { pressButton, renderApp } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { deleteEntities } from '@/db/entityWrites';
import { findSetlist, findSetlistWithEntries } from '@/db/repositories/setlists';

let device: TestDevice;

async function requestDeletion(title: string) {
  await renderApp(device);
  await selectSongs(title);
  await pressButton('Delete');
}

async function deleteSong(title: string) {
  await requestDeletion(title);
  await pressButton('Move to Trash');
}

beforeEach(async () => {
  device = await createTestDevice();
});

describe('deleting a song', () => {
  it('names the setlists that use it', async () => {
    const songId = await seedSong(device);
    await seedSetlist(device, { name: 'Wedding', entries: [{ songId }, { songId }] });
    await seedSetlist(device, { name: 'Market', entries: [{ songId }] });
    await seedSetlist(device, { name: 'Church', entries: [SONGS.amazingGrace] });

    await requestDeletion('River Road');

    expect(await screen.findByText(/out of the setlists “Market”, “Wedding”\./)).toBeOnTheScreen();
  });

  it('is reversed by Undo', async () => {
    await seedSongs(device, [SONGS.riverRoad, SONGS.shenandoah]);
    await deleteSong('River Road');
    await expectListedTitles(['Shenandoah']);

    await pressButton('Undo');

    await expectListedTitles(['River Road', 'Shenandoah']);
  });
});

describe('Trash', () => {
  it('restores a song with its setlist entries', async () => {
    const { setlistId, entryIds } = await seedSetlist(device);
    await deleteSong('River Road');
    await pressButton('Folders');
    await pressButton('Trash');

    await pressButton('Restore River Road');

    await screen.findByText('Trash is empty');
    const setlist = await findSetlistWithEntries(device.database, setlistId);
    expect(setlist?.entries.map(({ id }) => id)).toEqual(entryIds);
  });

  it('restores a setlist while the Library is empty', async () => {
    const { setlistId } = await seedSetlist(device, { entries: [] });
    await device.database.runTransaction((transaction) =>
      deleteEntities(transaction, 'setlist', [setlistId]),
    );
    await renderApp(device);
    await pressButton('Trash');

    await pressButton('Restore Saturday market');

    expect(await findSetlist(device.database, setlistId)).toMatchObject({ deletedAt: null });
  });

  it('shows the days that are left', async () => {
    await seedSong(device, { deletedAt: Date.now() - 29.5 * millisecondsInDay });
    await renderApp(device, '/trash');

    expect(await screen.findByText('Song · 1 day left')).toBeVisible();
  });

  it('omits a song that was deleted over 30 days ago', async () => {
    await seedSong(device, { deletedAt: Date.now() - 31 * millisecondsInDay });
    await renderApp(device, '/trash');

    expect(await screen.findByText('Trash is empty')).toBeVisible();
  });
});
