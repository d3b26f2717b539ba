import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { closeSheet, expect, tapButton, test } from './support/fixtures';
import { createSetlist } from './support/setlists';
import { createSong } from './support/songs';
import { dragFingers } from './support/touch';

const LONG_BODY = range(1, 31)
  .map((number) => `[G]Mile ${number} of the long road home`)
  .join('\n');
const ZONE_X = { left: 40, center: 195, right: 350 };

function tapZone(page: Page, zone: keyof typeof ZONE_X) {
  return page.touchscreen.tap(ZONE_X[zone], 300);
}

function swipePage(page: Page, direction: 'forward' | 'back') {
  const path = range(40, 351, 31).map((x) => ({ x, y: 300 }));
  return dragFingers(page, direction === 'back' ? path : path.reverse());
}

function getPageText(page: Page, text: string) {
  return page.getByTestId('current-page').getByText(text);
}

async function expectPage(page: Page, pageLabel: string, text: string) {
  await expect(page.getByTestId('play-page-number')).toHaveText(pageLabel);
  await expect(getPageText(page, text)).toBeInViewport({ ratio: 1 });
}

test.beforeEach(async ({ page }) => {
  await createSong(page, { title: 'Long Road', body: LONG_BODY, tempo: 120 });
  await createSong(page, { title: 'Harbor Light', body: '[D]Leave the harbor light on' });
  await createSetlist(page, { name: 'Open mic', titles: ['Long Road', 'Harbor Light'] });
  await tapButton(page, 'Play');
  await expectPage(page, 'Page 1 of 3', 'Mile 1 of');
});

test('a set is played to its end by pedal keys, offline', async ({ page }) => {
  await page.context().setOffline(true);
  await page.keyboard.press('ArrowRight');
  await expectPage(page, 'Page 2 of 3', 'Mile 15 of');

  for (const key of ['PageDown', 'Space', 'ArrowDown']) await page.keyboard.press(key);
  await expectPage(page, 'Page 1 of 1', 'Leave the harbor light on');

  await page.keyboard.press('PageUp');
  await expectPage(page, 'Page 3 of 3', 'Mile 30 of');
});

test('taps and swipes turn pages and songs', async ({ page }) => {
  await tapZone(page, 'right');
  await expectPage(page, 'Page 2 of 3', 'Mile 15 of');
  await swipePage(page, 'forward');
  await expectPage(page, 'Page 3 of 3', 'Mile 30 of');
  await swipePage(page, 'forward');
  await expectPage(page, 'Page 1 of 1', 'Leave the harbor light on');
  await swipePage(page, 'back');
  await expectPage(page, 'Page 3 of 3', 'Mile 30 of');
  await tapZone(page, 'left');
  await expectPage(page, 'Page 2 of 3', 'Mile 15 of');
});

test('Space turns the page and does not press the focused button', async ({ page }) => {
  await tapZone(page, 'center');
  await page.getByRole('button', { name: 'Start metronome' }).click();
  await page.keyboard.press('Space');
  await expectPage(page, 'Page 2 of 3', 'Mile 15 of');

  await tapZone(page, 'center');
  await expect(page.getByRole('button', { name: 'Stop metronome' })).toBeVisible();
});

test('auto-scroll moves the chart, and the pedal still advances', async ({ page }) => {
  await tapZone(page, 'center');
  await tapButton(page, 'Start auto-scroll');
  await expect(getPageText(page, 'Mile 1 of')).not.toBeInViewport();

  for (let count = 0; count < 4; count++) await page.keyboard.press('PageDown');
  await expectPage(page, 'Page 1 of 1', 'Leave the harbor light on');
});

test('lyrics-only hides every chord and diagram', async ({ page }) => {
  await tapZone(page, 'center');
  await tapButton(page, 'View options');
  await page.getByRole('switch', { name: 'Lyrics only' }).tap();
  await closeSheet(page);

  await expect(getPageText(page, 'Mile 1 of')).toBeVisible();
  await expect(page.getByTestId('current-page')).not.toContainText('G');
  await expect(page.getByRole('group', { name: 'Chord diagrams' })).toHaveCount(0);
});
