import { seedSong, SONGS } from '@test/fixtures';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '@test/renderApp';
import { BODY_LABEL, findBodyInput, openSongEditor, saveAndReadSongs } from '@test/songEditor';
import { createTestDevice } from '@test/testDevice';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createFolder } from '@/db/repositories/folders';
import { outbox } from '@/db/schema';

const EXACT_TEXT = { normalizer: (text: string) => text };

// React Native's mock of TextInput lacks this native command.
const setSelection = jest.fn();
Object.assign(TextInput.prototype, { setSelection });

async function openNewSong() {
  const device = await createTestDevice();
  await renderApp(device, '/songs/new');
  await fillField('Title', 'River Road');
  return device;
}

async function pickKey(key: string) {
  await pressButton(/^Key: /);
  await pressControl('radio', key);
}

async function moveCaret(offset: number) {
  const nativeEvent = { selection: { start: offset, end: offset } };
  await fireEvent(await findBodyInput(), 'selectionChange', { nativeEvent });
}

describe('a new song', () => {
  it('is in the Library after an offline restart', async () => {
    const device = await createTestDevice();
    await renderApp(device);
    await pressButton('New song');
    await fillField('Title', 'River Road');
    await pickKey('G');
    await fillField(BODY_LABEL, 'G        C\nDown the river road');
    await saveAndReadSongs(device);

    await restartApp(device);

    expect(await screen.findByRole('button', { name: /^River Road.*key G$/ })).toBeVisible();
  });

  it('stores each field', async () => {
    const device = await openNewSong();
    await fillField('Artist', 'The Lamplighters');
    await fillField('Tempo', '96');
    await fillField('Time signature', '6/8');
    await pressButton('More details');
    await fillField('Duration', '3:05');
    await fillField('Scroll, sec per screen', '25');
    await pressButton(/^Notation: /);
    await pressButton(/^German/);
    await fillField(BODY_LABEL, 'F        B     C   F\nDown the river road we go');

    expect(await saveAndReadSongs(device)).toMatchObject([
      {
        artist: 'The Lamplighters',
        tempo: 96,
        timeSig: '6/8',
        durationSeconds: 185,
        scrollSecondsPerScreen: 25,
        notation: 'german',
        originalKey: 'F',
        body: '[F]Down the [B]river [C]road[F] we go',
      },
    ]);
  });

  it('goes into the folder that it was started from', async () => {
    const device = await createTestDevice();
    const folderId = await device.database.runTransaction((transaction) =>
      createFolder(transaction, 'Acoustic', null),
    );
    await renderApp(device, `/songs/new?folderId=${folderId}`);
    await fillField('Title', 'River Road');

    expect(await saveAndReadSongs(device)).toMatchObject([{ folderId }]);
  });

  it('takes its title from a directive in the body', async () => {
    const device = await createTestDevice();
    await renderApp(device, '/songs/new');
    await fillField(BODY_LABEL, '{title: Tin Roof}\n[G]Row on');

    expect(await saveAndReadSongs(device)).toMatchObject([
      { title: 'Tin Roof', body: '[G]Row on' },
    ]);
  });

  it("turns a {transpose} in the header into its writer's own key", async () => {
    const device = await openNewSong();
    await fillField(BODY_LABEL, '{transpose: 2}\n[G]Row on');

    expect(await saveAndReadSongs(device)).toMatchObject([{ body: '[G]Row on', originalKey: 'G' }]);
    expect(await screen.findByRole('button', { name: 'Key A' })).toBeVisible();
  });

  it.each([
    ['Title', ' ', 'Enter a title.'],
    ['Tempo', '400', /from 20 to 300/],
    ['Time signature', 'fast', /like 4\/4/],
    [BODY_LABEL, 'é'.repeat(110_000), /larger than 200 KB/],
  ])('explains an invalid value in %s', async (label, text, expectedMessage) => {
    await openNewSong();
    await fillField(label, text);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('gets its tempo from taps', async () => {
    await openNewSong();
    const tapButton = screen.getByRole('button', { name: 'Tap tempo' });
    const clock = jest.spyOn(performance, 'now');
    for (const time of [1000, 1500, 2000]) {
      clock.mockReturnValue(time);
      await fireEvent.press(tapButton);
    }
    clock.mockRestore();

    expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('120');
  });
});

describe('the chart text', () => {
  it('is unchanged by switching formats', async () => {
    const body = '{C:Intro}  \n[G][C]Row\ton [*softly]  home ';
    const { device } = await openSongEditor({ body });
    await pressControl('radio', 'ChordPro');
    await pressControl('radio', 'Chords over lyrics');

    expect(await saveAndReadSongs(device)).toMatchObject([{ body }]);
    expect(await device.database.orm.select().from(outbox)).toHaveLength(1);
  });

  it('opens in the format that was last used', async () => {
    const device = await createTestDevice();
    const songId = await seedSong(device);
    await renderApp(device, '/songs/new');
    await pressControl('radio', 'ChordPro');

    await restartApp(device, `/songs/${songId}/edit`);

    expect(await findBodyInput()).toHaveTextContent(SONGS.riverRoad.body, EXACT_TEXT);
  });

  it('underlines an unknown chord and still saves', async () => {
    const device = await openNewSong();
    await fillField(BODY_LABEL, 'Am  E7z\nRow on');

    expect(within(await findBodyInput()).getByText('E7z')).toHaveStyle({
      textDecorationLine: 'underline',
    });
    expect(await screen.findByText("E7z isn't a chord we know. You can still save.")).toBeVisible();
    expect(await saveAndReadSongs(device)).toMatchObject([{ body: '[Am]Row [E7z]on' }]);
  });

  it('gets a chord above the caret from a button', async () => {
    await openSongEditor({ body: 'Row on' });
    await moveCaret(4);
    await pressButton('Insert C');

    expect(await findBodyInput()).toHaveTextContent('    C\nRow on', EXACT_TEXT);
    await waitFor(() => expect(setSelection).toHaveBeenLastCalledWith(10, 10));
  });

  it('gets a grid whose bars the chord buttons fill', async () => {
    const { device } = await openSongEditor({ body: '' });
    for (const name of ['Grid', 'Insert G', 'Insert D']) await pressButton(name);

    expect(await saveAndReadSongs(device)).toMatchObject([
      { body: '{start_of_grid}\n| G | D | . | . |\n{end_of_grid}\n' },
    ]);
  });

  it('keeps two spaces that the keyboard replaces with a period', async () => {
    await openNewSong();
    await fillField(BODY_LABEL, 'G ');
    await moveCaret(2);
    await fillField(BODY_LABEL, 'G. ');

    expect(await findBodyInput()).toHaveTextContent('G  ', EXACT_TEXT);
  });
});

describe('changing the key', () => {
  it.each([
    [/^Transpose the chords/, { originalKey: 'A', body: '[A]Row [D]on' }],
    [/^Only correct the label/, { originalKey: 'A', body: '[G]Row [C]on' }],
    ['Close', { originalKey: 'G', body: '[G]Row [C]on' }],
  ])('follows the answer %s', async (answer, expected) => {
    const { device } = await openSongEditor({ body: '[G]Row [C]on' });
    await pickKey('A');
    await pressButton(answer);

    expect(await saveAndReadSongs(device)).toMatchObject([expected]);
  });
});
