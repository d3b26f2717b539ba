import type { Page } from '@playwright/test';

import { closeSheet, expect, tapButton, test } from './support/fixtures';
import { createSong } from './support/songs';

/** Measures the glyphs, without the padding that enlarges a chord's touch target. */
function getTextBounds(page: Page, text: string) {
  const locator = page.getByTestId('chart-page').getByText(text, { exact: true });
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right } = range.getBoundingClientRect();
    return { left, right };
  });
}

test('transposes G C D up two semitones to A D E', async ({ page }) => {
  await createSong(page, { title: 'River Road', key: 'G', body: '[G]Down the [C]river [D]road' });

  await tapButton(page, 'Transpose up');
  await tapButton(page, 'Transpose up');

  await expect(page.getByTestId('chart-page').getByRole('button')).toHaveText(['A', 'D', 'E']);
  await expect(page.getByRole('button', { name: 'Key A', exact: true })).toBeVisible();
});

test('shows G shapes for a song in A with capo 2', async ({ page }) => {
  await createSong(page, { title: 'River Road', key: 'A', body: '[A]Down the [D]river [E]road' });

  await tapButton(page, 'Capo 0');
  await page.getByRole('radio', { name: /^Capo 2,/ }).tap();
  await closeSheet(page);

  await expect(page.getByTestId('chart-page').getByRole('button')).toHaveText(['G', 'C', 'D']);
  await expect(page.getByText('Capo 2 – play in G')).toBeVisible();
});

test('keeps the chosen key and capo after a reload', async ({ page }) => {
  await createSong(page, { title: 'River Road', body: '[G]Down the [C]river [D]road we [G]go' });
  await tapButton(page, 'Transpose up');
  await tapButton(page, 'Transpose up');
  await tapButton(page, 'Capo 0');
  await page.getByRole('radio', { name: 'Capo 2, play in G' }).tap();
  await closeSheet(page);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Key A', exact: true })).toBeVisible();
  await expect(page.getByText('Capo 2 – play in G')).toBeVisible();
});

test('reads a Hebrew line from right to left, with each chord above its word', async ({ page }) => {
  await createSong(page, { title: 'Window Light', body: '[Am]אור [G]בחלון' });

  const firstWord = await getTextBounds(page, 'אור');
  const secondWord = await getTextBounds(page, 'בחלון');

  expect(firstWord.right).toBeCloseTo(page.viewportSize()!.width - 16, 0);
  expect(secondWord.right).toBeLessThanOrEqual(firstWord.left);
  expect((await getTextBounds(page, 'Am')).right).toBeCloseTo(firstWord.right, 0);
  expect((await getTextBounds(page, 'G')).right).toBeCloseTo(secondWord.right, 0);
});
