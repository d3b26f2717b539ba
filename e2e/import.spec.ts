import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import {
  createOnSongBackup,
  createSongbookProBackup,
  ON_SONG_LIBRARY,
  SONGBOOK_PRO_LIBRARY,
} from '@standlight/core/import/test/backups';

import { createSession } from '../test/server/sessions';
import { expect, tapButton, tapTab, test } from './support/fixtures';

async function importFile(page: Page, name: string, bytes: Uint8Array) {
  await tapButton(page, 'Import');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose files');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
  await page.getByRole('heading', { name: 'Import finished' }).waitFor();
}

async function expectSaturdaySetlist(page: Page) {
  await tapButton(page, 'Go to Library');
  await tapTab(page, 'Setlists');
  await tapButton(page, /^Saturday market/);
  await expect(page.getByRole('button', { name: /^Key for/ })).toHaveText(['Am', 'G', 'Bb']);
}

test('imports an OnSong backup with its keys and setlist order', async ({ page }) => {
  await importFile(page, 'library.backup', await createOnSongBackup(ON_SONG_LIBRARY));

  await expectSaturdaySetlist(page);
});

test('converts a PDF to a chart and attaches it', async ({ page }) => {
  const sheet = await page.context().newPage();
  await sheet.setContent(
    '<h1>River Road</h1><pre>G              C       D\nDown the river road we go</pre>',
  );
  const pdf = await sheet.pdf();
  await sheet.close();

  await importFile(page, 'sheet.pdf', pdf);

  await expect(page.getByTestId('imported-attachments')).toHaveText('1');
  await tapButton(page, 'Go to Library');
  await expect(page.getByRole('button', { name: /^River Road.*key G/ })).toBeVisible();
});

test('moves a library to another account with Export all', async ({ page, openDevice, server }) => {
  await importFile(page, 'library.sbpbackup', await createSongbookProBackup(SONGBOOK_PRO_LIBRARY));
  await tapButton(page, 'Go to Library');
  await tapTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await tapButton(page, /^Export all/);
  const archive = await readFile(await (await download).path());

  const otherPage = await openDevice({ session: await createSession(server) });
  await otherPage.goto('/');
  await importFile(otherPage, 'backup.zip', archive);

  await expectSaturdaySetlist(otherPage);
});
