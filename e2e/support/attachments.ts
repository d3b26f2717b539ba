import type { Browser, Page } from '@playwright/test';

import { expect, tapButton } from './fixtures';

const SHEET_TEXT = `Amazing Grace

G                 C         G
Amazing grace how sweet the sound
     Em              D
That saved a wretch like me
G                 C      G
I once was lost but now am found`;

/** Prints a chord sheet, and returns it as a PDF of `pageCount` pages and as a photo. */
export async function printSheet(browser: Browser, pageCount = 1) {
  const page = await browser.newPage({ viewport: { width: 900, height: 1200 } });
  const sheet = `<pre style="margin: 0; padding: 60px; font: 28px/1.5 monospace; break-before: page">${SHEET_TEXT}</pre>`;
  await page.setContent(sheet.repeat(pageCount));
  const pdf = await page.pdf({ format: 'A4' });
  const photo = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return { pdf, photo };
}

/** Starts and ends on the Attachments screen. */
export async function addFiles(page: Page, bufferByName: Record<string, Buffer>) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add a PDF or photo');
  await tapButton(page, 'Choose a file');
  const files = Object.entries(bufferByName).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  }));
  await (await fileChooser).setFiles(files);
}

/** Waits until the image `name` is decoded and on screen. */
export async function expectPageImage(page: Page, name: string) {
  const image = page.getByRole('img', { name, exact: true }).and(page.locator('img'));
  await expect(image).toBeInViewport({ ratio: 0.9 });
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  return image;
}
