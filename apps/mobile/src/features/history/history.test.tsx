import { pressButton, renderApp, setAppOnline } from '@test/renderApp';
import { createDevicePair, editSong } from '@test/syncedDevices';
import { syncDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { findSong } from '@/db/repositories/songs';

async function openHistoryOfEditedSong({ isOnline = true } = {}) {
  const { phone, songId } = await createDevicePair();
  await editSong(phone, songId, { body: '[A]Second verse', originalKey: 'A' });
  await syncDevice(phone);
  phone.setOnline(isOnline);
  await renderApp(phone, `/songs/${songId}`);
  await pressButton('More');
  await pressButton('History');
  return { phone, songId };
}

it('restores the text and key of a version, and returns to the song', async () => {
  const { phone, songId } = await openHistoryOfEditedSong();

  await pressButton(/Demo Leader · 1 line differs/);
  await pressButton('Restore this version');

  expect(await screen.findByRole('button', { name: 'Play' })).toBeVisible();
  expect(await findSong(phone.database, songId)).toMatchObject({
    body: '[G]First verse',
    originalKey: 'G',
  });
});

it('undoes a restore', async () => {
  await openHistoryOfEditedSong();
  await pressButton(/1 line differs/);
  await pressButton('Restore this version');

  await pressButton('Undo');

  expect(await screen.findByText('Second verse')).toBeVisible();
});

it('says that a song has no earlier versions', async () => {
  const { phone, songId } = await createDevicePair();
  phone.setOnline(true);

  await renderApp(phone, `/songs/${songId}/history`);

  expect(await screen.findByText('No earlier versions')).toBeVisible();
});

it('loads by itself when the connection returns', async () => {
  const { phone } = await openHistoryOfEditedSong({ isOnline: false });
  await screen.findByText(/Can't reach Standlight/);

  await setAppOnline(phone, true);

  expect(await screen.findByText(/1 line differs/)).toBeVisible();
});
