import { screen, waitFor } from '@testing-library/react-native';

import type { NewSong } from '@/db/repositories/songs';
import { songs } from '@/db/schema';

import { seedSong } from './fixtures';
import { pressButton, renderApp } from './renderApp';
import { createTestDevice, type TestDevice } from './testDevice';

export const BODY_LABEL = 'Chords and lyrics';

export function findBodyInput() {
  return screen.findByLabelText(BODY_LABEL);
}

export async function openSongEditor(fields: Partial<NewSong> = {}) {
  const device = await createTestDevice();
  const songId = await seedSong(device, fields);
  await renderApp(device, `/songs/${songId}/edit`);
  await findBodyInput();
  return { device, songId };
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText(BODY_LABEL)).not.toBeOnTheScreen());
}

export async function saveAndReadSongs(device: TestDevice) {
  await pressButton('Save');
  await waitForEditorToClose();
  return device.database.orm.select().from(songs);
}
