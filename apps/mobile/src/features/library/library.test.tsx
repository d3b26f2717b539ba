import { seedSong, seedSongs, SONGS } from '@test/fixtures';
import { expectListedTitles, getListedTitles } from '@test/library';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { setWindowSize, TABLET_SIZE } from '@test/windowSize';
import { screen } from '@testing-library/react-native';

let device: TestDevice;

const searchLibrary = (text: string) => fillField('Search titles, artists, lyrics', text);

async function openLibrary() {
  await seedSongs(device, [
    { ...SONGS.riverRoad, tags: ['folk'] },
    { ...SONGS.shenandoah, artist: 'Anonymous', tags: ['Folk', 'slow'] },
    { ...SONGS.amazingGrace, tags: ['slow'] },
  ]);
  await renderApp(device);
  await screen.findByText('All 3');
}

beforeEach(async () => {
  device = await createTestDevice();
});

describe('the list', () => {
  it('offers three ways to add the first song', async () => {
    await renderApp(device);

    for (const name of ['Import', 'Paste', 'New song']) {
      expect(await screen.findByRole('button', { name })).toBeVisible();
    }
  });

  it('is in title order', async () => {
    await openLibrary();

    expect(getListedTitles()).toEqual(['Amazing Grace', 'River Road', 'Shenandoah']);
  });

  it('keeps the chosen order after a restart', async () => {
    await openLibrary();
    await pressButton('Sort songs');
    await pressButton('Artist');

    await restartApp(device);
    await screen.findByText('All 3');

    expect(getListedTitles()).toEqual(['Shenandoah', 'Amazing Grace', 'River Road']);
  });

  it("shows a key in the song's notation", async () => {
    await seedSong(device, { originalKey: 'Bm', notation: 'german' });
    await renderApp(device);

    expect(await screen.findByRole('button', { name: /^River Road.*key Hm/ })).toBeVisible();
  });

  it('stays beside the open song on a tablet', async () => {
    setWindowSize(TABLET_SIZE);
    await openLibrary();

    await pressButton(/^River Road/);

    expect(await screen.findByRole('heading', { name: 'River Road' })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Shenandoah/ })).toBeVisible();
  });
});

describe('searching', () => {
  it('finds a lyric typed without its punctuation and shows the line', async () => {
    await seedSongs(device, [
      SONGS.riverRoad,
      { title: 'Tin Roof', body: '[G]Don’t close the ca[C]fé, friend' },
    ]);
    await renderApp(device);

    await searchLibrary('dont close the cafe friend');

    expect(await screen.findByText('Don’t close the café, friend')).toBeVisible();
    expect(getListedTitles()).toEqual(['Tin Roof']);
  });

  it('finds a song beyond the first page', async () => {
    await seedSongs(
      device,
      Array.from({ length: 250 }, (_, index) => ({ title: `Hymn ${index + 1}` })),
    );
    await renderApp(device);

    await searchLibrary('hymn 250');

    await expectListedTitles(['Hymn 250']);
  });

  it('offers to drop a filter that hides the matches', async () => {
    await openLibrary();
    await pressControl('checkbox', 'slow');
    await searchLibrary('lamplighters');

    await pressButton('Search all songs');

    await expectListedTitles(['River Road']);
  });
});

describe('filtering by tag', () => {
  it('ignores the case of the tag', async () => {
    await openLibrary();

    await pressControl('checkbox', /^folk$/i);

    await expectListedTitles(['River Road', 'Shenandoah']);
  });

  it('requires every selected tag', async () => {
    await openLibrary();

    await pressControl('checkbox', /^folk$/i);
    await pressControl('checkbox', 'slow');

    await expectListedTitles(['Shenandoah']);
  });
});
