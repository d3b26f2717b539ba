import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { seedSongs } from '../test/server/seedLibrary';
import { expect, tapButton, test } from './support/fixtures';

const getRow = (page: Page, title: string) => page.getByRole('button', { name: title });

function scrollToRow(page: Page, title: string) {
  return expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 400);
    await expect(getRow(page, title)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ page, server, session }) => {
  const songs = range(10, 70).map((number) => ({ title: `Mile ${number}`, body: '[G]Row on' }));
  await seedSongs(server, session, songs);
  await expect(page.getByLabel('All 60')).toBeVisible();
});

test('the list keeps its position while a song is open', async ({ page }) => {
  await scrollToRow(page, 'Mile 69');
  await getRow(page, 'Mile 69').tap();

  await tapButton(page, 'Back');

  await expect(getRow(page, 'Mile 62')).toBeInViewport();
  await expect(getRow(page, 'Mile 69')).toBeInViewport();
});

test('scrolling reaches the last of many search results', async ({ page }) => {
  await page.getByRole('searchbox').fill('row on');

  await scrollToRow(page, 'Mile 69');

  await expect(getRow(page, 'Mile 69')).toContainText('Row on');
});
