import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import JSZip from 'jszip';

import { seedSetlist, seedSongs } from '../test/server/seedLibrary';
import { expect, tapButton, tapTab, test as baseTest } from './support/fixtures';

const TITLE = 'Blå sjö <script>alert(1)</script> & co';

/** The owner's phone, on a setlist that plays a song in G in Bb. */
const test = baseTest.extend({
  page: async ({ server, session, openDevice }, provideFixture) => {
    const [songId] = await seedSongs(server, session, [
      { title: TITLE, body: '[G]Down the [C]river', originalKey: 'G' },
    ]);
    const { setlistId } = await seedSetlist(server, session, {
      name: 'Vårfest',
      entries: [{ songId: songId!, keyOverride: 'Bb' }],
    });
    const page = await openDevice({ session, permissions: ['clipboard-read', 'clipboard-write'] });
    await page.goto(`/setlists/${setlistId}`);
    await provideFixture(page);
  },
});

async function createLink(page: Page) {
  await tapButton(page, 'Share and export');
  await tapButton(page, /^Share a link/);
  await tapButton(page, 'Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a signed-out visitor reads a setlist in its keys without loading the app', async ({
  page,
  openDevice,
}) => {
  const visitor = await openDevice();
  const paths: string[] = [];
  visitor.on('request', (request) => paths.push(new URL(request.url()).pathname));

  await visitor.goto(await createLink(page));
  await visitor.getByRole('button', { name: TITLE }).tap();

  await expect(visitor.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(visitor.getByTestId('chart-page')).toHaveText('BbDown the Ebriver');
  expect(paths.filter((path) => !path.startsWith('/s/'))).toEqual(['/shared-content']);
});

test('a song that is shared from a setlist opens in the setlist key', async ({
  page,
  openDevice,
}) => {
  await page.getByText(TITLE).tap();
  await expect(page.getByText('Setlist key Bb')).toBeVisible();
  const visitor = await openDevice();

  await visitor.goto(await createLink(page));

  await expect(visitor.getByTestId('chart-page')).toHaveText('BbDown the Ebriver');
});

test('a revoked link stops working', async ({ page, openDevice }) => {
  const visitor = await openDevice();
  await visitor.goto(await createLink(page));
  await expect(visitor.getByRole('heading', { name: 'Vårfest' })).toBeVisible();

  await tapButton(page, 'Revoke link');
  await tapButton(page, 'Revoke');
  await expect(page.getByText('Link revoked')).toBeVisible();
  await visitor.reload();

  await expect(visitor.getByText('This link no longer works')).toBeVisible();
});

test('a setlist prints in its keys, and the Library keeps the written key', async ({ page }) => {
  await tapButton(page, 'Share and export');
  await tapButton(page, 'Print');

  const printedPage = page.frameLocator('#print-frame');
  await expect(printedPage.locator('h1')).toHaveText(TITLE);
  await expect(printedPage.locator('.chord')).toHaveText(['Bb', 'Eb']);
  await tapTab(page, 'Library');
  await expect(page.getByTestId('song-row')).toHaveAccessibleName(/key G$/);
});

test('a setlist downloads as a Word file in its keys', async ({ page }) => {
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, 'Share and export');
  await tapButton(page, 'Word');

  const download = await downloadEvent;
  const zip = await JSZip.loadAsync(await readFile(await download.path()));

  expect(download.suggestedFilename()).toBe('Vårfest.docx');
  expect(await zip.file('word/document.xml')?.async('string')).toMatch(/Blå sjö.*Key: Bb.*>Eb/);
});

baseTest('the script of the share page stays small', async ({ openDevice }) => {
  const visitor = await openDevice();
  const scriptResponse = visitor.waitForResponse(/\.js$/);

  await visitor.goto(`/s/${'0'.repeat(32)}`);

  const script = await (await scriptResponse).body();
  expect(script.length).toBeLessThan(1_100_000);
});
