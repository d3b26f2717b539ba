import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { seedSetlist, seedSongs } from '../test/server/seedLibrary';
import { addFiles, expectPageImage, printSheet } from './support/attachments';
import { TABLET_VIEWPORT, waitForOfflineShell } from './support/browser';
import { expect, tapButton, test } from './support/fixtures';
import { dragFingers } from './support/touch';

let phone: Page;
let songId: string;

function buildHorizontalPath(startX: number, endX: number) {
  return range(11).map((step) => ({ x: startX + ((endX - startX) * step) / 10, y: 300 }));
}

test.beforeEach(async ({ server, session, openDevice }) => {
  songId = (await seedSongs(server, session, [{ title: 'Amazing Grace', body: '' }]))[0]!;
  phone = await openDevice({ session });
  await phone.goto(`/songs/${songId}`);
  await tapButton(phone, 'Attachments');
});

test('a PDF attached offline is read offline on a device that never opened it', async ({
  browser,
  server,
  session,
  openDevice,
}) => {
  await seedSetlist(server, session, { name: 'Gig', entries: [{ songId }] });
  const tablet = await openDevice({ session, viewport: TABLET_VIEWPORT, serviceWorkers: 'allow' });
  await tablet.goto('/setlists');
  await tapButton(tablet, /^Gig/);
  await waitForOfflineShell(tablet);
  await phone.context().setOffline(true);
  await addFiles(phone, { 'lead.pdf': (await printSheet(browser, 3)).pdf });
  await expect(phone.getByText('Waiting to upload')).toBeVisible();

  await phone.context().setOffline(false);
  await expect(tablet.getByText(/^Ready offline: .*1 file$/)).toBeVisible();
  await tablet.context().setOffline(true);
  await tapButton(tablet, 'Play');

  await expectPageImage(tablet, 'lead.pdf, page 1');
  await expectPageImage(tablet, 'lead.pdf, page 2');
  await tablet.keyboard.press('PageDown');
  await expectPageImage(tablet, 'lead.pdf, page 3');
});

for (const screenName of ['Song View', 'Play Mode']) {
  test(`${screenName} turns and zooms the pages of a PDF`, async ({ browser }) => {
    await addFiles(phone, { 'lead.pdf': (await printSheet(browser, 3)).pdf });
    await tapButton(phone, /^lead\.pdf/);
    if (screenName === 'Play Mode') {
      await tapButton(phone, 'Play');
      await expect(phone.getByTestId('play-page-number')).toHaveText('Page 1 of 3');
    }
    await expectPageImage(phone, 'lead.pdf, page 1');

    await dragFingers(phone, buildHorizontalPath(350, 40));
    const image = await expectPageImage(phone, 'lead.pdf, page 2');
    await expect(phone.getByText('Page 2 of 3')).toBeVisible();

    await dragFingers(phone, buildHorizontalPath(160, 40), buildHorizontalPath(230, 350));
    const getResolution = () => image.evaluate((element: HTMLImageElement) => element.naturalWidth);
    await expect.poll(getResolution).toBeGreaterThan(1000);
    const getLeftEdge = async () => (await image.boundingBox())!.x;
    const zoomedLeftEdge = await getLeftEdge();
    await dragFingers(phone, buildHorizontalPath(350, 40));
    await expect.poll(getLeftEdge).toBeLessThan(zoomedLeftEdge);

    await phone.touchscreen.tap(20, 300);
    await expectPageImage(phone, 'lead.pdf, page 1');
  });
}

for (const [fileName, format] of [
  ['lead.pdf', 'pdf'],
  ['lead.jpg', 'photo'],
] as const) {
  test(`${fileName} converts to a chart`, async ({ browser }) => {
    await addFiles(phone, { [fileName]: (await printSheet(browser))[format] });

    await tapButton(phone, `Options for ${fileName}`);
    await tapButton(phone, 'Convert to chart');

    await phone.waitForURL(/\/paste/);
    await expect(phone.getByRole('textbox').first()).toHaveValue(/Em +D\nThat saved a wretch/);
  });
}

test('a truncated download is not kept, and is repeated', async ({
  browser,
  session,
  openDevice,
}) => {
  const { pdf } = await printSheet(browser);
  await addFiles(phone, { 'lead.pdf': pdf });
  const tablet = await openDevice({ session });
  let responseBody = pdf.subarray(0, 100);
  await tablet.context().route('**/files/*', (route) => route.fulfill({ body: responseBody }));
  await tablet.goto(`/songs/${songId}`);
  await expect(tablet.getByText(/isn't on this device\.\s+Download failed/)).toBeVisible();

  responseBody = pdf;

  await expectPageImage(tablet, 'lead.pdf, page 1');
});
