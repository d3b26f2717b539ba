import type { Page } from '@playwright/test';

import { TABLET_VIEWPORT } from './support/browser';
import { expect, fillField, tapButton, test } from './support/fixtures';
import { createSong } from './support/songs';

const getRows = (page: Page) => page.getByTestId('song-row');

async function selectSong(page: Page, title: string) {
  await tapButton(page, 'Select songs');
  await page.getByRole('checkbox', { name: title }).tap();
}

test.beforeEach(async ({ page }) => {
  await createSong(page, { title: 'Ferry Home', body: '[G]Don’t close the ca[C]fé, [G]friend' });
  await createSong(page, { title: 'The Corner Café', body: '[D]Two chairs [A]by the [D]door' });
  await page.goto('/');
});

test('search ranks a title above a lyric and shows the matching line', async ({ page }) => {
  await page.getByRole('searchbox').fill('cafe');

  const lyricRow = getRows(page).filter({ hasText: 'Don’t close the café, friend' });
  const titleRow = getRows(page).filter({ hasText: 'The Corner Café' });
  await expect(lyricRow).toBeVisible();
  expect((await titleRow.boundingBox())!.y).toBeLessThan((await lyricRow.boundingBox())!.y);
});

test('a song moved to a new folder is there after a reload', async ({ page }) => {
  await selectSong(page, 'Ferry Home');
  await tapButton(page, 'Move');
  await tapButton(page, 'New folder');
  await fillField(page, 'Folder name', 'Acoustic');
  await tapButton(page, 'Create folder');
  await expect(page.getByText('Moved “Ferry Home”')).toBeVisible();

  await page.reload();
  await tapButton(page, 'Folders');
  await tapButton(page, 'Acoustic, 1 song');

  await expect(getRows(page)).toHaveText([/Ferry Home/]);
});

test('a deleted song returns from Trash', async ({ page }) => {
  await selectSong(page, 'Ferry Home');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Move to Trash');
  await expect(getRows(page)).toHaveCount(1);

  await tapButton(page, 'Folders');
  await tapButton(page, 'Trash');
  await tapButton(page, 'Restore Ferry Home');
  await tapButton(page, 'Go to Library');

  await expect(getRows(page)).toHaveCount(2);
});

test('on a tablet, transposing the open song updates its row', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await tapButton(page, 'Ferry Home key G');

  await tapButton(page, 'Transpose up');

  await expect(page.getByRole('button', { name: 'Ferry Home key Ab' })).toBeVisible();
});
