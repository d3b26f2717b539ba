import { seedSong, seedSongs, SONGS } from '@test/fixtures';
import { expectListedTitles, selectSongs } from '@test/library';
import { fillField, findButton, pressButton, pressControl, renderApp } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { setWindowSize, TABLET_SIZE } from '@test/windowSize';
import { screen } from '@testing-library/react-native';

import { insertEntities } from '@/db/entityWrites';
import { listFolders, moveFolder } from '@/db/repositories/folders';
import { findSong } from '@/db/repositories/songs';

let device: TestDevice;

async function chooseFolderAction(folderName: string, action: string) {
  await renderApp(device);
  await pressButton('Folders');
  await pressButton(`Options for ${folderName}`);
  await pressButton(action);
}

beforeEach(async () => {
  device = await createTestDevice();
  await device.database.runTransaction((transaction) =>
    insertEntities(transaction, 'folder', [
      { id: 'acoustic', name: 'Acoustic' },
      { id: 'ballads', name: 'Ballads', parentId: 'acoustic' },
      { id: 'sea', name: 'Sea', parentId: 'ballads' },
      { id: 'church', name: 'Church' },
    ]),
  );
  await seedSongs(device, [
    { ...SONGS.riverRoad, folderId: 'acoustic' },
    { ...SONGS.shenandoah, id: 'shenandoah', folderId: 'ballads' },
    { ...SONGS.amazingGrace, folderId: 'missing' },
  ]);
});

describe('filtering by folder', () => {
  it('lists a song whose folder is missing', async () => {
    await renderApp(device);

    await expectListedTitles(['Amazing Grace', 'River Road', 'Shenandoah']);
  });

  it('includes the songs of subfolders', async () => {
    await renderApp(device);
    await pressButton('Folders');

    await pressButton('Acoustic, 2 songs');

    await expectListedTitles(['River Road', 'Shenandoah']);
  });

  it('opens the Library from a sidebar folder on another tab', async () => {
    setWindowSize(TABLET_SIZE);
    await renderApp(device);
    await pressControl('tab', 'Setlists');

    await pressButton('Ballads, 1 song');

    await expectListedTitles(['Shenandoah']);
  });

  it('lists all songs once the filtered folder is deleted', async () => {
    await renderApp(device);
    await pressButton('Folders');
    await pressButton('Church, 0 songs');
    await pressButton('Folder: Church');

    await pressButton('Options for Church');
    await pressButton('Delete');
    await pressButton('Delete folder');
    await pressButton('Close');

    await expectListedTitles(['Amazing Grace', 'River Road', 'Shenandoah']);
  });
});

describe('editing the tree', () => {
  it('creates a folder inside another', async () => {
    await chooseFolderAction('Church', 'New folder inside');
    await fillField('Folder name', ' Advent ');
    await pressButton('Create folder');

    await findButton('Advent, 0 songs');
    expect((await listFolders(device.database)).at(-1)).toMatchObject({
      name: 'Advent',
      parentId: 'church',
    });
  });

  it('renames a folder', async () => {
    await chooseFolderAction('Acoustic', 'Rename');
    await fillField('Folder name', 'Unplugged');
    await pressButton('Save');

    expect(await findButton('Unplugged, 2 songs')).toBeOnTheScreen();
  });

  it('moves a folder with its songs', async () => {
    await chooseFolderAction('Ballads', 'Move');
    await pressButton('Church');

    expect(await findButton('Church, 1 song')).toBeOnTheScreen();
  });

  it('does not offer a descendant as the destination', async () => {
    await chooseFolderAction('Acoustic', 'Move');

    await findButton('Church');
    expect(screen.queryByRole('button', { name: 'Sea' })).toBeNull();
  });

  it('refuses a move that would create a cycle', async () => {
    const move = device.database.runTransaction((transaction) =>
      moveFolder(transaction, 'acoustic', 'sea'),
    );

    await expect(move).rejects.toThrow('in its subtree');
  });

  it('moves the contents of a deleted folder to its parent', async () => {
    await chooseFolderAction('Ballads', 'Delete');
    await pressButton('Delete folder');

    expect(await findSong(device.database, 'shenandoah')).toMatchObject({ folderId: 'acoustic' });
    expect(await listFolders(device.database)).toMatchObject([
      { id: 'acoustic' },
      { id: 'sea', parentId: 'acoustic' },
      { id: 'church' },
    ]);
  });
});

describe('moving songs', () => {
  async function moveToChurch(...titles: string[]) {
    await renderApp(device);
    await selectSongs(...titles);
    await pressButton('Move');
    await pressButton('Church');
  }

  it('puts the selected songs in the chosen folder', async () => {
    await moveToChurch('Amazing Grace', 'Shenandoah');
    await pressButton('Folders');

    expect(await findButton('Church, 2 songs')).toBeOnTheScreen();
  });

  it('returns a song to its folder on Undo', async () => {
    await moveToChurch('Shenandoah');
    await pressButton('Undo');

    expect(await findSong(device.database, 'shenandoah')).toMatchObject({ folderId: 'ballads' });
  });

  it('leaves a band song out and says why', async () => {
    const id = await seedSong(device, { title: 'Harbor Lights', libraryId: 'band-library' });
    await moveToChurch('Harbor Lights', 'Shenandoah');

    expect(await screen.findByText(/Band songs can't go in your folders/)).toBeVisible();
    expect(await findSong(device.database, id)).toMatchObject({ folderId: null });
  });
});
