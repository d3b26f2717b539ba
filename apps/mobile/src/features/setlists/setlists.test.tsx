import { seedSetlist, SONGS } from '@test/fixtures';
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  renderApp,
  restartApp,
} from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { setWindowSize, TABLET_SIZE } from '@test/windowSize';
import { screen } from '@testing-library/react-native';

import { outbox } from '@/db/schema';

async function openList() {
  const device = await createTestDevice();
  await seedSetlist(device, {
    name: 'Winter fair',
    date: '2020-12-12',
    entries: [SONGS.shenandoah],
  });
  await seedSetlist(device, { name: 'Rehearsal', entries: [] });
  await seedSetlist(device, { name: 'Saturday market', date: '2099-01-17' });
  await renderApp(device, '/setlists');
  return device;
}

async function chooseSetlistOption(label: string) {
  await pressButton(/^Saturday market,/);
  await pressButton('Setlist options');
  await pressButton(label);
}

describe('the list of setlists', () => {
  it('groups setlists by date', async () => {
    await openList();

    const texts = await screen.findAllByText(
      /^(Upcoming|No date|Past|Winter fair|Rehearsal|Saturday market)$/,
    );

    expect(texts.flatMap((text) => text.children)).toEqual([
      'Upcoming',
      'Saturday market',
      'No date',
      'Rehearsal',
      'Past',
      'Winter fair',
    ]);
  });

  it('gives the date, song count and length of a setlist', async () => {
    await openList();

    expect(
      await findButton('Saturday market, 2099 · 4 songs · 15 min, Sat 17 Jan 2099'),
    ).toBeVisible();
  });

  it('offers Play only for a setlist that has songs', async () => {
    await openList();

    expect(await findButton('Play Saturday market')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Play Rehearsal' })).toBeNull();
  });

  it('filters by name', async () => {
    await openList();

    await fillField('Search setlists', 'FAIR');

    expect(screen.getByText('Winter fair')).toBeVisible();
    expect(screen.queryByText('Saturday market')).toBeNull();
  });

  it('leads back from a search without results', async () => {
    await openList();
    await fillField('Search setlists', 'wedding');

    await pressButton('Show all setlists');

    expect(await screen.findByText('Saturday market')).toBeVisible();
  });
});

describe('creating a setlist', () => {
  async function openForm() {
    const device = await createTestDevice();
    await renderApp(device, '/setlists');
    await pressButton('New setlist');
    return device;
  }

  it('opens the setlist, and keeps it after a restart', async () => {
    const device = await openForm();
    await fillField('Name', '  Open mic ');
    await pressButton('Create');
    await findHeading('Open mic');

    await restartApp(device, '/setlists');

    expect(await findButton('Open mic, 0 songs')).toBeVisible();
  });

  it.each(['', '  '])('refuses the blank name %j', async (name) => {
    await openForm();
    await fillField('Name', name);

    await pressButton('Create');

    expect(await screen.findByText('Give the setlist a name.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed name', async () => {
    await openForm();
    await fillField('Name', 'Open mic');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Open mic');
  });
});

describe("a setlist's menu", () => {
  it('renames the setlist without writing its date', async () => {
    const { database } = await openList();
    await chooseSetlistOption('Edit name and date');

    await fillField('Name', 'Sunday market');
    await pressButton('Save');

    expect(await findHeading('Sunday market')).toBeVisible();
    expect((await database.orm.select().from(outbox)).at(-1)?.fields).toEqual({
      name: 'Sunday market',
    });
  });

  it('clears the date', async () => {
    await openList();
    await chooseSetlistOption('Edit name and date');

    await pressButton('Clear date');
    await pressButton('Save');

    expect(await screen.findByText('4 songs · 15 min')).toBeVisible();
  });

  it('opens a duplicate', async () => {
    await openList();

    await chooseSetlistOption('Duplicate');

    expect(await findHeading('Saturday market copy')).toBeVisible();
    expect(screen.getAllByTestId('entry-row')).toHaveLength(4);
  });

  it('deletes the setlist and returns to the list', async () => {
    await openList();

    await chooseSetlistOption('Delete');

    expect(await screen.findByText('Winter fair')).toBeVisible();
    expect(screen.queryByText('Saturday market')).toBeNull();
  });

  it('restores a deleted setlist with Undo', async () => {
    await openList();
    await chooseSetlistOption('Delete');

    await pressButton('Undo');

    expect(await findButton(/^Saturday market,.*4 songs/)).toBeVisible();
  });
});

describe('in a wide window', () => {
  beforeEach(() => setWindowSize(TABLET_SIZE));

  it('starts with the next setlist beside the list', async () => {
    await openList();

    expect(await findHeading('Saturday market')).toBeVisible();
    expect(await findHeading('Setlists')).toBeVisible();
  });

  it('shows the tapped setlist beside the list', async () => {
    await openList();

    await pressButton(/^Winter fair,/);

    expect(await findHeading('Winter fair')).toBeVisible();
    expect(await findHeading('Setlists')).toBeVisible();
  });

  it('shows another setlist after a deletion', async () => {
    await openList();

    await chooseSetlistOption('Delete');

    expect(await findHeading('Rehearsal')).toBeVisible();
  });

  it('shows a setlist that was just created', async () => {
    await openList();

    await chooseSetlistOption('Duplicate');

    expect(await findHeading('Saturday market copy')).toBeVisible();
  });
});

it('leads from a link to an unknown setlist to the list', async () => {
  await renderApp(await createTestDevice(), '/setlists/unknown');

  await pressButton('Show all setlists');

  expect(await findHeading('Setlists')).toBeVisible();
});
