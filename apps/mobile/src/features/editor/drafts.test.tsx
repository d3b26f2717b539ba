import { fillField, pressButton, restartApp } from '@test/renderApp';
import {
  BODY_LABEL,
  findBodyInput,
  openSongEditor,
  saveAndReadSongs,
  waitForEditorToClose,
} from '@test/songEditor';
import type { TestDevice } from '@test/testDevice';
import { act, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { router } from 'expo-router';

import { updateEntity } from '@/db/entityWrites';
import { findSong, type SongEdit } from '@/db/repositories/songs';
import { outbox, songs } from '@/db/schema';

const EDITED_BODY = 'A new verse';

async function startEditing() {
  const editor = await openSongEditor();
  await fillField(BODY_LABEL, EDITED_BODY);
  return { ...editor, editorUrl: `/songs/${editor.songId}/edit` };
}

function applyConcurrentEdit({ database }: TestDevice, songId: string, fields: SongEdit) {
  return database.runTransaction((transaction) =>
    updateEntity(transaction, 'song', songId, fields),
  );
}

describe('a draft', () => {
  it('is restored after a restart', async () => {
    const { device, editorUrl } = await startEditing();
    await restartApp(device, editorUrl);

    expect(await findBodyInput()).toHaveTextContent(EDITED_BODY);
    expect(screen.getByText('Your unsaved draft was restored.')).toBeVisible();
  });

  it('is offered in the Library even if its song was removed', async () => {
    const { device } = await startEditing();
    await device.database.orm.delete(songs);
    await restartApp(device);
    await pressButton('Continue');

    expect(await findBodyInput()).toHaveTextContent(EDITED_BODY);
  });

  it('can be discarded for the saved song', async () => {
    const { device, editorUrl } = await startEditing();
    await restartApp(device, editorUrl);
    await pressButton('Discard');
    await pressButton('Discard changes');

    expect(await findBodyInput()).toHaveTextContent(/Down the river/);
  });

  it('is deleted by saving', async () => {
    const { device, editorUrl } = await startEditing();
    await saveAndReadSongs(device);
    await restartApp(device, editorUrl);
    await findBodyInput();

    expect(screen.queryByText('Your unsaved draft was restored.')).not.toBeOnTheScreen();
  });

  it('remains after a failed save', async () => {
    const { device, editorUrl } = await startEditing();
    await device.database.orm.run(
      sql`create trigger fail_write before update on songs begin select raise(abort, 'disk is full'); end`,
    );
    await pressButton('Save');
    expect(await screen.findByText(/this device is full/)).toBeOnTheScreen();

    await restartApp(device, editorUrl);

    expect(await findBodyInput()).toHaveTextContent(EDITED_BODY);
  });
});

describe('leaving the editor', () => {
  it('asks nothing without changes', async () => {
    await openSongEditor();
    await pressButton('Cancel');

    expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
  });

  it('can be canceled after a back navigation', async () => {
    await startEditing();
    await act(() => router.back());
    await pressButton('Keep editing');

    expect(await findBodyInput()).toHaveTextContent(EDITED_BODY);
  });

  it('deletes the draft once confirmed', async () => {
    const { device, editorUrl } = await startEditing();
    await pressButton('Cancel');
    await pressButton('Discard changes');
    await waitForEditorToClose();
    await restartApp(device, editorUrl);

    expect(await findBodyInput()).toHaveTextContent(/Down the river/);
  });
});

describe('a song that changes during the edit', () => {
  it('keeps a concurrent change to another field', async () => {
    const { device, songId } = await startEditing();
    await applyConcurrentEdit(device, songId, { tempo: 80 });

    expect(await saveAndReadSongs(device)).toMatchObject([{ tempo: 80, body: EDITED_BODY }]);
  });

  it('is saved against the version that the draft started from', async () => {
    const { device, songId, editorUrl } = await startEditing();
    const baseSong = await findSong(device.database, songId);
    await applyConcurrentEdit(device, songId, { body: 'Another verse' });
    await restartApp(device, editorUrl);
    await saveAndReadSongs(device);

    const changes = await device.database.orm.select().from(outbox);
    expect(changes.at(-1)).toMatchObject({ baseBodyUpdatedAt: baseSong!.bodyUpdatedAt });
    expect(screen.getByText(/That version is in History/)).toBeOnTheScreen();
  });

  it('becomes a new song if it was removed', async () => {
    const { device } = await startEditing();
    await device.database.orm.delete(songs);

    expect(await saveAndReadSongs(device)).toMatchObject([
      { title: 'River Road', body: EDITED_BODY },
    ]);
  });
});
