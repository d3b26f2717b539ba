import type { Locator, Page } from '@playwright/test';

import { waitForOfflineShell } from './support/browser';
import { expect, fillField, tapButton, test } from './support/fixtures';
import { createSong } from './support/songs';

const getBodyInput = (page: Page) => page.getByRole('textbox', { name: 'Chords and lyrics' });

/** Returns the box of the glyphs, without the padding that enlarges a touch target. */
function getTextBox(locator: Locator) {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { x, y } = range.getBoundingClientRect();
    return { x, y };
  });
}

test('a new song is in the Library after an offline restart', async ({ openDevice, session }) => {
  const page = await openDevice({ session, serviceWorkers: 'allow' });
  await createSong(page, { title: 'River Road', key: 'G', body: '[G]Down the [C]river road' });
  await waitForOfflineShell(page);

  await page.context().setOffline(true);
  await page.goto('/');

  await expect(page.getByRole('button', { name: /^River Road.*key G$/ })).toBeVisible();
});

test('typing continues at the caret after a chord button', async ({ page }) => {
  await tapButton(page, 'New song');
  await getBodyInput(page).fill('Down the road');
  for (let count = 0; count < 'road'.length; count += 1) await page.keyboard.press('ArrowLeft');
  await tapButton(page, 'Insert F');
  await page.keyboard.type('river ');

  await expect(getBodyInput(page)).toHaveValue('         F\nDown the river road');
});

test('a long line of chords over lyrics does not wrap', async ({ page }) => {
  await tapButton(page, 'New song');
  await getBodyInput(page).fill(`Gsus4${' '.repeat(70)}Cadd9\n${'row on '.repeat(12)}`);

  const firstChord = await page.getByText('Gsus4', { exact: true }).first().boundingBox();
  const lastChord = await page.getByText('Cadd9', { exact: true }).first().boundingBox();
  expect(lastChord!.y).toBe(firstChord!.y);
});

test("the browser's Back asks before discarding", async ({ page }) => {
  await tapButton(page, 'New song');
  await fillField(page, 'Title', 'Half written');
  await page.evaluate(() => history.back());
  await tapButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half written');
});

test('a pasted chart becomes a song with its chords above their syllables', async ({ page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await tapButton(page, 'Paste');
  const text = 'Tin Roof by The Lamplighters\n\nG            C\nCarry the lantern';
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await tapButton(page, 'Paste from clipboard');

  const preview = page.getByTestId('paste-preview');
  const chord = await getTextBox(preview.getByText('C', { exact: true }));
  const syllable = await getTextBox(preview.getByText('tern', { exact: true }));
  expect(chord.x).toBe(syllable.x);
  expect(chord.y).toBeLessThan(syllable.y);

  await tapButton(page, 'Create song');
  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Tin Roof' })).toBeVisible();
});
