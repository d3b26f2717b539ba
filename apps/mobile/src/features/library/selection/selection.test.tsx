import { MAX_TAG_COUNT } from '@standlight/core';
import { seedSetlist, seedSong, seedSongs, SONGS } from '@test/fixtures';
import { selectSongs } from '@test/library';
import { fillField, pressButton, pressControl, renderApp } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { screen, userEvent } from '@testing-library/react-native';

import { findSetlistWithEntries } from '@/db/repositories/setlists';
import { findSong } from '@/db/repositories/songs';

let device: TestDevice;

const readTags = async (id: string) => (await findSong(device.database, id))?.tags;

async function openTagSheet(...titles: string[]) {
  await renderApp(device);
  await selectSongs(...titles);
  await pressButton('Tag');
}

beforeEach(async () => {
  device = await createTestDevice();
  await seedSongs(device, [
    { ...SONGS.riverRoad, id: 'river', tags: ['folk'] },
    { ...SONGS.shenandoah, id: 'shenandoah', tags: ['folk', 'slow'] },
    { ...SONGS.amazingGrace, tags: ['Hymn'] },
  ]);
});

describe('selecting', () => {
  it('starts with a long press', async () => {
    await renderApp(device);

    await userEvent.longPress(await screen.findByRole('button', { name: /^River Road/ }));

    expect(await screen.findByRole('checkbox', { name: /^River Road/ })).toBeChecked();
  });

  it('limits Select all to the listed songs', async () => {
    await renderApp(device);
    await pressControl('checkbox', 'folk');
    await pressButton('Select songs');

    await pressButton('Select all');

    expect(await screen.findByText('2 selected')).toBeVisible();
  });

  it('adds songs to a setlist in the order of selection', async () => {
    const { setlistId } = await seedSetlist(device, { entries: [] });
    await renderApp(device);
    await selectSongs('Shenandoah', 'Amazing Grace', 'River Road');

    await pressButton('Add to setlist');
    await pressButton(/Saturday market/);

    const setlist = await findSetlistWithEntries(device.database, setlistId);
    expect(setlist?.entries.map(({ song }) => song.title)).toEqual([
      'Shenandoah',
      'Amazing Grace',
      'River Road',
    ]);
  });
});

describe('tagging', () => {
  it('adds the typed tag and keeps the tags that only some songs have', async () => {
    await openTagSheet('River Road', 'Shenandoah');
    await fillField('Find or add a tag', 'encore');
    await pressButton('Done');

    expect(await readTags('river')).toEqual(['folk', 'encore']);
    expect(await readTags('shenandoah')).toEqual(['folk', 'slow', 'encore']);
  });

  it('removes a deselected tag from each song', async () => {
    await openTagSheet('River Road', 'Shenandoah');
    await pressControl('checkbox', 'folk');
    await pressButton('Done');

    expect(await readTags('river')).toEqual([]);
    expect(await readTags('shenandoah')).toEqual(['slow']);
  });

  it('reuses the spelling of an existing tag', async () => {
    await openTagSheet('River Road');
    await fillField('Find or add a tag', 'hymn');
    await pressButton('Done');

    expect(await readTags('river')).toEqual(['folk', 'Hymn']);
  });

  it('changes nothing if a song would exceed the tag limit', async () => {
    const tags = Array.from({ length: MAX_TAG_COUNT }, (_, index) => `tag ${index}`);
    await seedSong(device, { title: 'Tin Roof', tags });
    await openTagSheet('River Road', 'Tin Roof');
    await fillField('Find or add a tag', 'encore');
    await pressButton('Done');

    expect(await screen.findByText(/“Tin Roof” would have more than 50/)).toBeVisible();
    expect(await readTags('river')).toEqual(['folk']);
  });
});
