import { seedSong } from '@test/fixtures';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '@test/renderApp';
import { saveAndReadSongs } from '@test/songEditor';
import { createTestDevice } from '@test/testDevice';
import { screen, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { songPreferences, songs } from '@/db/schema';

import { definePasteDraft } from './pasteDraft';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const SITE_TEXT = [
  'Tin Roof by The Lamplighters',
  'Capo 2',
  '',
  '[Verse 1]',
  'G            C      D',
  'Carry the lantern beyond',
].join('\n');

async function pasteText(text: string) {
  const device = await createTestDevice();
  await renderApp(device, '/paste');
  jest.mocked(getStringAsync).mockResolvedValue(text);
  await pressButton('Paste from clipboard');
  return device;
}

describe('the preview', () => {
  it('shows each chord above its syllable', async () => {
    await pasteText(SITE_TEXT);
    const line = within(await screen.findByRole('checkbox', { checked: true }));

    expect(line.getByText('G').parent).toHaveTextContent('GCarry the lan');
    expect(line.getByText('C').parent).toHaveTextContent('Ctern be');
    expect(line.getByText('D').parent).toHaveTextContent('Dyond');
  });

  it('corrects a misjudged line on a tap', async () => {
    const device = await pasteText(`${SITE_TEXT}\nA\nlight`);
    await pressControl('checkbox', 'Chord line: A');
    await pressButton('Create song');

    expect(await saveAndReadSongs(device)).toMatchObject([
      { body: expect.stringMatching(/A\nlight$/) },
    ]);
  });

  it('explains an empty clipboard', async () => {
    await pasteText('');

    expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  it('refuses text past the size limit', async () => {
    await pasteText('é'.repeat(110_000));

    expect(await screen.findByText(/larger than 200 KB/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create song' })).toBeDisabled();
  });
});

describe('pasted text', () => {
  it('is restored after a restart', async () => {
    await restartApp(await pasteText(SITE_TEXT), '/paste');

    expect(await screen.findByLabelText('Pasted text')).toHaveTextContent(/Carry the lantern/);
  });

  it('is restored by undoing Clear', async () => {
    await pasteText(SITE_TEXT);
    await pressButton('Clear');
    await pressButton('Undo');

    expect(screen.getByLabelText('Pasted text')).toHaveTextContent(/Carry the lantern/);
  });
});

describe('creating a song', () => {
  it('opens the editor with the chart and its header', async () => {
    const device = await pasteText(SITE_TEXT);
    await pressButton('Create song');

    expect(await saveAndReadSongs(device)).toMatchObject([
      {
        title: 'Tin Roof',
        artist: 'The Lamplighters',
        originalKey: 'A',
        body: '{capo: 2}\n\n{comment: Verse 1}\n[G]Carry the lan[C]tern be[D]yond',
      },
    ]);
  });

  it("stores the header's transposition as the user's preference", async () => {
    const device = await pasteText('{title: Tin Roof}\n{key: G}\n{transpose: 2}\n[G]Row on');
    await pressButton('Create song');
    await saveAndReadSongs(device);

    expect(await device.database.orm.select().from(songPreferences)).toMatchObject([
      { transpose: 2, transposeBaseKey: 'G' },
    ]);
  });

  it('adds each of several songs', async () => {
    const device = await pasteText('{title: Tin Roof}\n[G]Row on\n{new_song}\n[C]Row home');
    await pressButton('Create 2 songs');
    await screen.findByText('Added 2 songs');

    expect(await device.database.orm.select().from(songs)).toMatchObject([
      { title: 'Tin Roof', body: '[G]Row on' },
      { title: 'Untitled song 2', body: '[C]Row home' },
    ]);
  });

  it("does not overwrite the editor's unsaved draft", async () => {
    const device = await createTestDevice();
    await renderApp(device, '/songs/new');
    await fillField('Title', 'Half written');
    await restartApp(device, '/paste');
    await fillField('Pasted text', SITE_TEXT);
    await pressButton('Create song');
    await pressButton(/^Open that draft/);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half written');
  });

  it('adds prefilled text to an existing song', async () => {
    const device = await createTestDevice();
    const songId = await seedSong(device, { body: '' });
    const draft = { text: 'D   A\nRow on', corrections: [], fallbackTitle: 'scan' };
    await device.database.runTransaction((transaction) =>
      definePasteDraft(songId).writeValue(transaction, draft),
    );
    await renderApp(device, `/paste?draftId=${songId}&songId=${songId}`);
    await pressButton('Create song');

    expect(await saveAndReadSongs(device)).toMatchObject([
      { id: songId, title: 'River Road', tempo: 120, originalKey: 'D', body: '[D]Row [A]on' },
    ]);
  });
});
