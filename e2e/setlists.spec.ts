import type { Locator, Page } from '@playwright/test';

import { SMALL_PHONE_VIEWPORT } from './support/browser';
import { expect, fillField, tapButton, test } from './support/fixtures';
import { addSongsToSetlist, createSetlist } from './support/setlists';
import { createSong } from './support/songs';

const TITLES = ['River Road', 'Amazing Grace', 'Wayfaring Stranger', 'Shenandoah'];
const TOUCH_STEP_COUNT = 10;

async function createFourSongSetlist(page: Page) {
  for (const title of TITLES)
    await createSong(page, { title, body: '[G]Down the [C]river [D]road' });
  await createSetlist(page, { name: 'Saturday market', titles: TITLES });
}

async function createOverflowingSetlist(page: Page) {
  await createFourSongSetlist(page);
  await addSongsToSetlist(page, TITLES);
  await addSongsToSetlist(page, TITLES);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.reload();
}

/** Puts a finger on `target`. Playwright's own touchscreen can only tap. */
async function startTouch(target: Locator) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const client = await target.page().context().newCDPSession(target.page());
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  return {
    moveToY: async (y: number) => {
      const stepDistance = (y - point.y) / TOUCH_STEP_COUNT;
      for (let step = 0; step < TOUCH_STEP_COUNT; step++) {
        point.y += stepDistance;
        await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    endTouch: () => client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

async function getRowY(page: Page, index: number) {
  return (await page.getByTestId('entry-row').nth(index).boundingBox())!.y;
}

/** Holds the last row at the top edge until it is above the first row, and drops it. */
async function dragLastRowToTop(page: Page) {
  const touch = await startTouch(page.getByTestId('drag-handle').last());
  await touch.moveToY(10);
  await expect
    .poll(async () => (await getRowY(page, 0)) - (await getRowY(page, -1)))
    .toBeGreaterThan(100);
  await touch.endTouch();
}

/** Reads queue behind writes, so a chart appears only after the pending reorder is stored. */
async function reloadAfterSave(page: Page) {
  // Chromium takes the first tap after a fast release for the end of a fling, and sends no click.
  await page.getByTestId('entry-row').first().click();
  await expect(page.getByTestId('chart-page')).toBeVisible();
  await page.goBack();
  await page.reload();
}

test('a song that is dragged to the top is still there after a reload', async ({ page }) => {
  const expectedTitles = ['Shenandoah', 'River Road', 'Amazing Grace', 'Wayfaring Stranger'];
  await createFourSongSetlist(page);

  await dragLastRowToTop(page);
  await expect(page.getByTestId('entry-title')).toHaveText(expectedTitles);
  await reloadAfterSave(page);

  await expect(page.getByTestId('entry-title')).toHaveText(expectedTitles);
});

test('a long setlist scrolls by touch, and scrolls itself under a dragged song', async ({
  page,
}) => {
  await createOverflowingSetlist(page);

  const touch = await startTouch(page.getByTestId('entry-row').nth(3));
  await touch.moveToY(100);
  await touch.endTouch();
  await expect(page.getByRole('heading', { name: 'Saturday market' })).not.toBeInViewport();
  await dragLastRowToTop(page);

  const expectedTitles = ['Shenandoah', ...TITLES, ...TITLES, ...TITLES.slice(0, 3)];
  await expect(page.getByTestId('entry-title')).toHaveText(expectedTitles);
});

test('a drag in a scrolled setlist moves the song only as far as the finger', async ({ page }) => {
  await createOverflowingSetlist(page);
  const handle = page.getByTestId('drag-handle').nth(4);
  await handle.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const targetY = await getRowY(page, 6);

  const touch = await startTouch(handle);
  await touch.moveToY(targetY - 10);
  await expect.poll(async () => (await getRowY(page, 5)) < (await getRowY(page, 4))).toBe(true);
  await touch.endTouch();

  const swappedTitles = ['Amazing Grace', 'River Road', 'Wayfaring Stranger', 'Shenandoah'];
  await expect(page.getByTestId('entry-title')).toHaveText([
    ...TITLES,
    ...swappedTitles,
    ...TITLES,
  ]);
});

test('a date stays on its day west of Greenwich', async ({ openDevice, session }) => {
  const page = await openDevice({ session, timezoneId: 'Pacific/Honolulu' });
  await createSong(page, { title: 'River Road', body: '[G]Down the river road' });

  await createSetlist(page, { name: 'New Year', date: '2020-01-01', titles: ['River Road'] });

  await expect(page.getByText('Wed 1 Jan 2020 · 1 song')).toBeVisible();
});

test('a year of two digits is refused', async ({ page }) => {
  await page.goto('/setlists');
  await tapButton(page, 'New setlist');
  await fillField(page, 'Name', 'Open mic');
  await page.getByLabel('Date', { exact: true }).fill('0027-03-06');

  await tapButton(page, 'Create');

  await expect(page.getByText('Type the year with four digits.')).toBeVisible();
});
