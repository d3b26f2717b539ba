import { seedSetlist, seedSong, SONGS } from '@test/fixtures';
import { pressButton, pressControl, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { type Settings, updateSettings } from '@/db/repositories/settings';
import type { NewSong } from '@/db/repositories/songs';
import { replaceLibraries } from '@/db/repositories/syncState';

const BODY_IN_G = '[G]Down the river [C]road we [D]go';
const BODY_IN_A = '[A]Down the river [D]road we [E]go';

const getChart = () => within(screen.getByTestId('chart-page'));

function expectChords(expected: string) {
  const listChords = () =>
    getChart()
      .queryAllByRole('button')
      .map((chord) => chord.children[0]);
  return waitFor(() => expect(listChords().join(' ')).toBe(expected));
}

async function openSong(fields: Partial<NewSong> = {}, settings: Partial<Settings> = {}) {
  const device = await createTestDevice();
  await device.database.runTransaction((transaction) => updateSettings(transaction, settings));
  const url = `/songs/${await seedSong(device, { body: BODY_IN_G, ...fields })}`;
  await renderApp(device, url);
  return { device, url };
}

async function openEntry(keyOverride: string | null, role?: 'leader' | 'member') {
  const device = await createTestDevice();
  const libraryId = role ? 'band-library' : device.account.libraryId;
  await device.database.runTransaction((transaction) =>
    replaceLibraries(transaction, [{ id: libraryId, role: role ?? 'owner' }]),
  );
  const entries = [{ ...SONGS.riverRoad, body: BODY_IN_G, keyOverride }];
  const { songIds, entryIds } = await seedSetlist(device, { libraryId, entries });
  const songUrl = `/songs/${songIds[0]}`;
  const entryUrl = `${songUrl}?entryId=${entryIds[0]}`;
  await renderApp(device, entryUrl);
  return { device, songUrl, entryUrl };
}

async function chooseOption(role: string, name: string | RegExp) {
  await pressButton('Your view');
  await pressControl(role, name);
  await pressButton('Close');
}

describe('key and capo', () => {
  it('transposes G C D up two semitones to A D E', async () => {
    await openSong();
    await pressButton('Transpose up');
    await pressButton('Transpose up');

    await expectChords('A D E');
    expect(screen.getByRole('button', { name: 'Key A' })).toHaveTextContent('A');
  });

  it('reaches any key with one press', async () => {
    await openSong();
    await chooseOption('radio', 'Eb');

    await expectChords('Eb Ab Bb');
  });

  it('shows G shapes for a song in A with capo 2', async () => {
    await openSong({ originalKey: 'A', body: BODY_IN_A });
    await chooseOption('radio', 'Capo 2, play in G');

    await expectChords('G C D');
    expect(screen.getByText('Capo 2 – play in G')).toBeVisible();
  });

  it('lets the reader remove the capo that the chart was written for', async () => {
    await openSong({ originalKey: 'A', body: `{capo: 2}\n${BODY_IN_G}` });
    await expectChords('G C D');
    await chooseOption('radio', 'No capo, play in A');

    await expectChords('A D E');
  });

  it('returns to the stored key if the choice cannot be saved', async () => {
    const { device } = await openSong();
    await device.database.orm.run(
      "CREATE TRIGGER refuse_write BEFORE INSERT ON song_preferences BEGIN SELECT RAISE(ABORT, 'I/O error'); END",
    );
    await pressButton('Transpose up');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    await expectChords('G C D');
  });

  it('keeps the choices after a restart', async () => {
    const { device, url } = await openSong();
    await chooseOption('radio', 'E');
    await chooseOption('radio', /^Capo 4/);
    await restartApp(device, url);

    await expectChords('C F G');
  });
});

describe('a song opened from a setlist', () => {
  it('is in the setlist key there, and in its own key elsewhere', async () => {
    const { device, songUrl } = await openEntry('Bb');
    await expectChords('Bb Eb F');
    expect(screen.getByText('Setlist key Bb')).toBeVisible();

    await restartApp(device, songUrl);
    await expectChords('G C D');
  });

  it('changes only the setlist key when it is transposed', async () => {
    const { device, songUrl, entryUrl } = await openEntry('Bb');
    await pressButton('Transpose down');

    await restartApp(device, entryUrl);
    await expectChords('A D E');
    await restartApp(device, songUrl);
    await expectChords('G C D');
  });

  it('stores a capo chosen under the setlist key for that entry alone', async () => {
    const { device, songUrl, entryUrl } = await openEntry('Bb');
    await chooseOption('radio', 'Capo 1, play in A');

    await restartApp(device, entryUrl);
    await expectChords('A D E');
    await restartApp(device, songUrl);
    await expectChords('G C D');
  });

  it('stores the capo for the song if the setlist sets no key', async () => {
    const { device, songUrl } = await openEntry(null);
    await chooseOption('radio', 'Capo 5, play in D');
    await restartApp(device, songUrl);

    await expectChords('D G A');
  });

  it('lets the leader change the key of a band setlist', async () => {
    await openEntry('Bb', 'leader');
    await chooseOption('radio', 'A');

    await expectChords('A D E');
  });

  it('does not let a member change the key of a band setlist', async () => {
    await openEntry('Bb', 'member');
    await pressButton('Key Bb, set by the setlist');

    expect(await screen.findByText(/Only the band leader can change the key/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'A' })).toBeNull();
  });
});

describe('view options', () => {
  it('hides chords and grids under lyrics-only', async () => {
    await openSong({ body: `| G | C |\n${BODY_IN_G}` });
    await chooseOption('switch', 'Lyrics only');

    await expectChords('');
    expect(getChart().getByText('Down the river road we go')).toBeVisible();
  });

  it('takes the default for lyrics-only from Settings', async () => {
    await openSong({}, { lyricsOnly: true });

    expect(await screen.findByText('Down the river road we go')).toBeVisible();
  });

  it('shows Nashville numbers', async () => {
    await openSong();
    await chooseOption('switch', 'Nashville numbers');

    await expectChords('1 4 5');
  });

  it('applies the font scale from Settings', async () => {
    await openSong({}, { fontScale: 2 });

    expect(await screen.findByText('go')).toHaveStyle({ fontSize: 36 });
  });
});

describe('chord diagrams', () => {
  const findDiagram = (name: string) => screen.findByRole('img', { name });

  it('offers several voicings of a pressed chord', async () => {
    await openSong();
    await pressButton('C');

    expect(await findDiagram('C: muted, 3, 2, open, 1, open')).toBeOnTheScreen();
    expect(screen.getAllByRole('img', { name: /^C: / }).length).toBeGreaterThan(1);
  });

  it('follows the chosen instrument', async () => {
    await openSong();
    await pressButton('Your view');
    await pressControl('radio', 'Ukulele');

    expect(await findDiagram('C: open, open, open, 3')).toBeOnTheScreen();
  });

  it('mirrors diagrams for a left-handed player', async () => {
    await openSong({}, { leftHanded: true });
    await pressButton('C');

    expect(await findDiagram('C: open, 1, open, 2, 3, muted')).toBeOnTheScreen();
  });

  it('resolves a Nashville number in the key of its line', async () => {
    await openSong({ body: '[G]First mile\n{key: C}\n[C]Second mile' });
    await chooseOption('switch', 'Nashville numbers');
    await userEvent.press(getChart().getAllByRole('button', { name: '1' })[1]!);

    expect(await findDiagram('C: muted, 3, 2, open, 1, open')).toBeOnTheScreen();
  });

  it('shows a lowercase solfège chord as minor in a song that marks minor by case', async () => {
    await openSong({ body: '[DO]Row [la]on [SOL]home', originalKey: 'C', notation: 'solfege' });
    await pressButton('la');

    expect(await findDiagram('la: muted, open, 2, 2, 1, open')).toBeOnTheScreen();
  });

  it('says when a chord has no diagram', async () => {
    await openSong({ body: '[G]Row [E7z]on' });
    await pressButton('E7z');

    expect(await screen.findByText('There is no guitar diagram for E7z.')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  it('is followed by its copyright and CCLI number', async () => {
    await openSong({ body: `{copyright: 2020 Lamp Music}\n{ccli: 1234567}\n${BODY_IN_G}` });

    expect(await screen.findByText('© 2020 Lamp Music CCLI Song # 1234567')).toBeVisible();
  });

  it('mounts only the rows near the viewport of a very long song', async () => {
    await openSong({ body: `First mile\n${`${BODY_IN_G}\n`.repeat(5000)}` });
    await screen.findByText('First mile');
    const nativeEvent = { contentOffset: { y: 100_000 } };
    await fireEvent.scroll(screen.getByTestId('song-scroll-view'), { nativeEvent });

    expect(screen.queryByText('First mile')).toBeNull();
    expect(screen.getAllByText('go').length).toBeLessThan(100);
  });
});

describe('a song that cannot be read', () => {
  it('offers the editor if it has no chart', async () => {
    await openSong({ body: '' });

    expect(await screen.findByRole('button', { name: 'Write the chart' })).toBeVisible();
  });

  it('can be restored from Trash', async () => {
    await openSong({ deletedAt: Date.now() });
    await pressButton('Restore');

    await expectChords('G C D');
  });

  it('leads to the Library if it is missing', async () => {
    await renderApp(await createTestDevice(), '/songs/unknown');
    await pressButton('Go to Library');

    expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
  });
});

it('returns to the Library after deleting the song', async () => {
  await openSong();
  await pressButton('More');
  await pressButton('Delete');
  await pressButton('Move to Trash');

  expect(await screen.findByText('Add your first song')).toBeVisible();
});
