import { screen } from '@testing-library/react-native';

import { createPickedFile } from './memoryFiles';
import { pressButton, renderApp } from './renderApp';
import type { TestDevice } from './testDevice';

/** In fake time, of which each step of inflating a zip takes one polling interval. */
export const IMPORT_TIMEOUT = { timeout: 60_000 };

/** Imports the files through the Import screen and waits for the heading `resultTitle`. */
export async function importThroughScreen(
  device: TestDevice,
  contentByFileName: Record<string, string | Uint8Array>,
  resultTitle = 'Import finished',
) {
  device.services.filePicker.pickFiles.mockResolvedValue(
    Object.entries(contentByFileName).map(([name, content]) => createPickedFile(name, content)),
  );
  await renderApp(device, '/import');
  await pressButton('Choose files');
  await screen.findByRole('heading', { name: resultTitle }, IMPORT_TIMEOUT);
}
