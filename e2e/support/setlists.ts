import type { Page } from '@playwright/test';

import { expect, fillField, tapButton } from './fixtures';

interface SetlistInput {
  name: string;
  /** `yyyy-MM-dd`. */
  date?: string;
  /** Songs of the library, in playing order. */
  titles: string[];
}

/** Creates a setlist, which leaves `page` on its detail screen. */
export async function createSetlist(page: Page, { name, date, titles }: SetlistInput) {
  await page.goto('/setlists');
  await tapButton(page, 'New setlist');
  await fillField(page, 'Name', name);
  if (date) await page.getByLabel('Date', { exact: true }).fill(date);
  await tapButton(page, 'Create');
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await addSongsToSetlist(page, titles);
}

export async function addSongsToSetlist(page: Page, titles: string[]) {
  const rows = page.getByTestId('entry-row');
  const expectedCount = (await rows.count()) + titles.length;
  await tapButton(page, 'Add songs');
  for (const title of titles) await page.getByRole('checkbox', { name: title }).tap();
  await tapButton(page, /^Add \d+ songs?$/);
  await expect(rows).toHaveCount(expectedCount);
}
