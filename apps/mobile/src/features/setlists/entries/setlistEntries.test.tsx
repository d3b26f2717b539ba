import { seedSetlist, seedSongs, SONGS } from '@test/fixtures';
import {
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

const SEEDED_TITLES = ['River Road', 'Amazing Grace', 'Wayfaring Stranger', 'Shenandoah'];
const DRAGGED_TITLES = ['Shenandoah', 'River Road', 'Amazing Grace', 'Wayfaring Stranger'];

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

const getTitles = () => screen.getAllByTestId('entry-title').flatMap((text) => text.children);
const expectTitles = (expected: string[]) => waitFor(() => expect(getTitles()).toEqual(expected));

/** Returns the URL of the setlist. */
async function openSetlist(seed?: Parameters<typeof seedSetlist>[1]) {
  const { setlistId } = await seedSetlist(device, seed);
  const url = `/setlists/${setlistId}`;
  await renderApp(device, url);
  return url;
}

async function chooseEntryOption(title: string, label: string) {
  await pressButton(`Options for ${title}`);
  await pressButton(label);
}

/** Jest has no layout to drag through, so this sends the event that ends a drag. */
async function dropLastSongAtTop() {
  await fireEvent(await screen.findByTestId('setlist-entries'), 'dragEnd', { from: 3, to: 0 });
}

/** Makes the app's updates of entries wait. Returns the function that lets them run. */
function blockEntryUpdates() {
  const { promise, resolve } = Promise.withResolvers();
  const { databaseFiles } = device.services;
  const { openConnection } = databaseFiles;
  databaseFiles.openConnection = async (fileName) => {
    const connection = await openConnection(fileName);
    return {
      ...connection,
      executeStatement: async (statement, parameters) => {
        if (statement.startsWith('update "setlist_entries"')) await promise;
        return connection.executeStatement(statement, parameters);
      },
    };
  };
  return () => act(async () => resolve(undefined));
}

describe('reordering', () => {
  it('keeps song 4 at the top after a restart', async () => {
    const url = await openSetlist();
    await dropLastSongAtTop();
    await expectTitles(DRAGGED_TITLES);

    await restartApp(device, url);

    await expectTitles(DRAGGED_TITLES);
  });

  it('shows the new order before it is stored', async () => {
    const unblockUpdates = blockEntryUpdates();
    await openSetlist();

    await dropLastSongAtTop();

    expect(getTitles()).toEqual(DRAGGED_TITLES);
    await unblockUpdates();
  });

  it('returns to the stored order and says so if the write fails', async () => {
    await openSetlist();
    await device.database.orm.run(
      sql`CREATE TRIGGER refuse_update BEFORE UPDATE ON setlist_entries
          BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
    );

    await dropLastSongAtTop();

    expect(await screen.findByText(/this device is full/)).toBeVisible();
    await expectTitles(SEEDED_TITLES);
  });

  it("moves a song down from the row's menu", async () => {
    await openSetlist();

    await chooseEntryOption('River Road', 'Move down');

    expect(await findButton(/^2\. River Road/)).toBeVisible();
  });

  it('moves a song up by an accessibility action', async () => {
    await openSetlist();

    await fireEvent(await findButton(/^4\. Shenandoah/), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    expect(await findButton(/^3\. Shenandoah/)).toBeVisible();
  });

  it.each([
    ['River Road', 'Move down'],
    ['Shenandoah', 'Move up'],
  ])('offers %s, at one end of the set, only %s', async (title, label) => {
    await openSetlist();

    await pressButton(`Options for ${title}`);

    expect(await findButton(/^Move /)).toHaveTextContent(label);
  });
});

describe('adding songs', () => {
  it('adds songs in tap order, across searches', async () => {
    await seedSongs(device);
    await openSetlist({ entries: [] });
    await pressButton('Add songs');

    await pressControl('checkbox', /^Wayfaring Stranger/);
    await pressControl('checkbox', /^Amazing Grace/);
    await fillField('Search songs', 'shenan');
    await pressControl('checkbox', /^Shenandoah/);
    await pressButton('Add 3 songs');

    await expectTitles(['Wayfaring Stranger', 'Amazing Grace', 'Shenandoah']);
  });

  it('unpicks a song on a second tap', async () => {
    await openSetlist();
    await pressButton('Add songs');

    await pressControl('checkbox', /^River Road/);
    await pressControl('checkbox', /^River Road/);

    expect(await findButton('Add')).toBeDisabled();
  });

  it('adds a song that is already in the set', async () => {
    await openSetlist();
    await pressButton('Add songs');

    await pressControl('checkbox', /^River Road/);
    await pressButton('Add 1 song');

    await expectTitles([...SEEDED_TITLES, 'River Road']);
  });
});

describe('an entry', () => {
  it('is removed, and returns to its index with Undo', async () => {
    await openSetlist();
    await chooseEntryOption('Amazing Grace', 'Remove from setlist');
    await expectTitles(['River Road', 'Wayfaring Stranger', 'Shenandoah']);

    await pressButton('Undo');

    await expectTitles(SEEDED_TITLES);
  });

  it('opens its menu clear of an earlier Undo', async () => {
    await openSetlist();
    await chooseEntryOption('Amazing Grace', 'Remove from setlist');
    await findButton('Undo');

    await pressButton('Options for River Road');

    expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
  });

  it('takes a key of its own', async () => {
    await openSetlist();

    await pressButton('Key for River Road: G');
    await pressControl('radio', 'Bb');

    expect(await findButton('Key for River Road: Bb')).toBeVisible();
    expect(screen.getByText(/Set key, written in G/)).toBeVisible();
  });

  it("returns to the song's key when its own is cleared", async () => {
    await openSetlist({ entries: [{ ...SONGS.riverRoad, keyOverride: 'Bb' }] });

    await chooseEntryOption('River Road', 'Set key');
    await pressButton('Clear set key');

    expect(await findButton('Key for River Road: G')).toBeVisible();
  });

  it('takes a note', async () => {
    await openSetlist();

    await chooseEntryOption('River Road', 'Add a note');
    await fillField('Note for this setlist', 'count in, 2 bars');
    await pressButton('Save');

    expect(await screen.findByText('120 bpm · count in, 2 bars')).toBeVisible();
  });

  it("opens Song View in the setlist's key", async () => {
    await openSetlist({ entries: [{ ...SONGS.riverRoad, body: '[C]Down', keyOverride: 'Bb' }] });

    await pressButton(/^1\. River Road/);

    expect(await screen.findByTestId('chart-page')).toHaveTextContent(/Eb/);
  });
});

describe('playing', () => {
  it('starts at the first song', async () => {
    await openSetlist();

    await pressButton('Play');

    expect(await screen.findByText('1 / 4')).toBeVisible();
  });

  it("starts at any song from the row's menu", async () => {
    await openSetlist();

    await chooseEntryOption('Wayfaring Stranger', 'Play from here');

    expect(await screen.findByText('3 / 4')).toBeVisible();
  });
});
