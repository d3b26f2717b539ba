import type { Locator, Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { TABLET_VIEWPORT } from './support/browser';
import { expect, tapButton, test } from './support/fixtures';
import { createSong } from './support/songs';
import { dragFingers } from './support/touch';

const BODY = `[G]Row [C]on\n[G]A [C]few [D]lanterns\n${'[G]One more mile\n'.repeat(40)}`;

const getWord = (page: Page) =>
  page.getByText('lanterns', { exact: true }).filter({ visible: true });
const getMark = (page: Page) => page.getByRole('img', { name: 'Red pen mark' });
const createUpwardPath = (x: number) => range(600, 200, -40).map((y) => ({ x, y }));

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function circleWord(page: Page) {
  const { x, y } = await getCenter(getWord(page));
  const angles = range(17).map((index) => (index * Math.PI) / 8);
  await dragFingers(
    page,
    angles.map((angle) => ({ x: x + 45 * Math.cos(angle), y: y + 20 * Math.sin(angle) })),
  );
}

function expectCircledWord(page: Page) {
  return expect(async () => {
    const [word, mark] = [await getCenter(getWord(page)), await getCenter(getMark(page))];
    expect(Math.hypot(word.x - mark.x, word.y - mark.y)).toBeLessThan(4);
  }).toPass();
}

test.beforeEach(async ({ page }) => {
  await createSong(page, { title: 'Lanterns', body: BODY });
  await tapButton(page, 'Annotate');
  await expect(page.locator('canvas')).toBeVisible({ timeout: 30_000 });
});

test('keeps a word circled after transposing and resizing', async ({ page }) => {
  await circleWord(page);
  await expectCircledWord(page);
  await tapButton(page, 'Done');

  await tapButton(page, 'Transpose up');
  await page.setViewportSize(TABLET_VIEWPORT);

  await expectCircledWord(page);
});

test('keeps a word circled in the columns of Play Mode', async ({ page }) => {
  await circleWord(page);
  await tapButton(page, 'Done');

  await page.setViewportSize(TABLET_VIEWPORT);
  await tapButton(page, 'Play');
  await expect(page.getByTestId('play-title')).toBeVisible();

  await expectCircledWord(page);
});

test('scrolls with one finger when no tool is selected', async ({ page }) => {
  await page.getByRole('radio', { name: 'Pen' }).tap();

  await dragFingers(page, createUpwardPath(150));

  await expect(getWord(page)).not.toBeInViewport();
});

test('scrolls with two fingers and draws nothing', async ({ page }) => {
  await dragFingers(page, createUpwardPath(150), createUpwardPath(230));

  await expect(getWord(page)).not.toBeInViewport();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
