import type { Page } from '@playwright/test';

import { generateEmail } from '../test/server/sessions';
import { waitForOfflineShell } from './support/browser';
import { closeSheet, expect, fillField, tapButton, tapTab, test } from './support/fixtures';
import { addSongsToSetlist } from './support/setlists';

const CHORDPRO_BY_FILE_NAME = {
  'river-road.cho': '{title: River Road}\n{key: G}\n[G]Down the river [C]road we go',
  'harbor-light.chopro': '{t:Harbor Light}\r\n{c:Verse}\r\n[D]Leave the harbor [G]light on',
};
const PASTED_TEXT = `Tin Roof by The Lamplighters

[Verse 1]
G         C       D     G
Carry the lantern under cover`;

async function importCharts(page: Page) {
  const files = Object.entries(CHORDPRO_BY_FILE_NAME).map(([name, text]) => ({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  }));
  await tapButton(page, 'Import');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose files');
  await (await fileChooser).setFiles(files);
  await tapButton(page, 'Go to Library');
}

test('a new user builds a setlist and plays it after an offline restart', async ({
  openDevice,
  server,
}) => {
  const email = generateEmail();
  const page = await openDevice({ serviceWorkers: 'allow' });

  await test.step('sign in with a mailed link', async () => {
    await page.goto('/');
    await fillField(page, 'Email', email);
    await tapButton(page, 'Email me a sign-in link');
    await page.goto((await server.mailbox.takeMail(email)).link!);
    await tapButton(page, 'Sign in on this device');
  });

  await test.step('import ChordPro files', async () => {
    await importCharts(page);
    await expect(page.getByTestId('song-row')).toHaveCount(2);
  });

  await test.step('paste a chart', async () => {
    await tapButton(page, 'Add a song');
    await tapButton(page, /^Paste/);
    await fillField(page, 'Pasted text', PASTED_TEXT);
    await tapButton(page, 'Create song');
    await tapButton(page, 'Save');
  });

  await test.step('transpose and set a capo', async () => {
    await tapButton(page, 'Your view');
    await page.getByRole('radio', { name: 'B', exact: true }).tap();
    await page.getByRole('radio', { name: /^Capo 2,/ }).tap();
    await closeSheet(page);
    await tapButton(page, 'Back');
  });

  await test.step('order a setlist', async () => {
    await tapTab(page, 'Setlists');
    await tapButton(page, 'New setlist');
    await fillField(page, 'Name', 'Open mic');
    await tapButton(page, 'Create');
    await addSongsToSetlist(page, ['River Road', 'Tin Roof', 'Harbor Light']);
    await tapButton(page, 'Options for Tin Roof');
    await tapButton(page, 'Move up');
    await tapTab(page, 'Library');
    await expect(page.getByRole('button', { name: 'Sync status: Up to date' })).toBeVisible();
  });

  await test.step('restart with the API unreachable', async () => {
    await waitForOfflineShell(page);
    await page.context().setOffline(true);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Sync status: Offline' })).toBeVisible();
  });

  await test.step('page through the setlist', async () => {
    const currentPage = page.getByTestId('current-page');
    await tapTab(page, 'Setlists');
    await tapButton(page, 'Play Open mic');
    await expect(page.getByTestId('play-key')).toHaveText('B · Capo 2 – play in A');
    await expect(currentPage).toContainText('ACarry the Dlantern Eunder Acover');
    await page.keyboard.press('ArrowRight');
    await expect(currentPage).toContainText('GDown the river Croad we go');
    await page.keyboard.press('ArrowRight');
    await expect(currentPage).toContainText('DLeave the harbor Glight on');
  });
});
