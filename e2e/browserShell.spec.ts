import type { Page } from '@playwright/test';

import { seedSongs } from '../test/server/seedLibrary';
import { generateEmail } from '../test/server/sessions';
import { addFiles, expectPageImage, printSheet } from './support/attachments';
import { waitForOfflineShell } from './support/browser';
import { expect, fillField, tapButton, test } from './support/fixtures';

const OTHER_TAB_TITLE = 'Standlight is open in another tab';

function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

async function openSecondTab(page: Page, url = '/') {
  const secondTab = await page.context().newPage();
  await secondTab.goto(url);
  return secondTab;
}

test.describe('offline after one visit', () => {
  let phone: Page;

  test.beforeEach(async ({ server, session, openDevice }) => {
    await seedSongs(server, session, [{ title: 'River Road', body: '[G]First verse' }]);
    phone = await openDevice({ session, serviceWorkers: 'allow' });
    await phone.goto('/');
    await tapButton(phone, /^River Road/);
    await waitForOfflineShell(phone);
    await phone.context().setOffline(true);
    await phone.reload();
  });

  test('a reload shows the open song, and the API is not cached', async () => {
    await expect(phone.getByText('First verse')).toBeVisible();
    await expect(phone.evaluate(() => fetch('/sync'))).rejects.toThrow('Failed to fetch');
  });

  test('the ink canvas loads for the first time', async () => {
    await tapButton(phone, 'Annotate');

    await expect(phone.locator('canvas')).toBeVisible({ timeout: 30_000 });
  });

  test('the PDF reader loads for the first time', async ({ browser }) => {
    await tapButton(phone, 'Attachments');
    await addFiles(phone, { 'lead.pdf': (await printSheet(browser, 1)).pdf });
    await tapButton(phone, /^lead\.pdf/);

    await expectPageImage(phone, 'lead.pdf, page 1');
  });
});

test('a share page comes from the server although the app is cached', async ({ openDevice }) => {
  const page = await openDevice({ serviceWorkers: 'allow' });
  await page.goto('/');
  await waitForOfflineShell(page);

  const response = await page.goto('/s/unknown');

  expect(response?.headers()['x-robots-tag']).toContain('noindex');
});

test.describe('a second tab', () => {
  let secondTab: Page;

  test.beforeEach(async ({ page }) => {
    await expectHeading(page, 'Library');
    secondTab = await openSecondTab(page);
    await expectHeading(secondTab, OTHER_TAB_TITLE);
  });

  test('continues when the first one closes', async ({ page }) => {
    await page.close();

    await expectHeading(secondTab, 'Library');
  });

  test('takes over on request', async ({ page }) => {
    await tapButton(secondTab, 'Use this tab');

    await expectHeading(secondTab, 'Library');
    await expectHeading(page, OTHER_TAB_TITLE);
  });
});

test('a link that is opened in a second tab signs the first in', async ({ server, openDevice }) => {
  const email = generateEmail();
  const firstTab = await openDevice();
  await firstTab.goto('/');
  await fillField(firstTab, 'Email', email);
  await tapButton(firstTab, 'Email me a sign-in link');

  const secondTab = await openSecondTab(firstTab, (await server.mailbox.takeMail(email)).link);
  await tapButton(secondTab, 'Sign in on this device');
  await secondTab.waitForURL('/');
  await secondTab.close();

  await expectHeading(firstTab, 'Library');
});

test('the manifest names icons that load', async ({ server, request }) => {
  const { icons } = await (await request.get(`${server.url}/manifest.webmanifest`)).json();

  expect(icons).toMatchObject([
    { sizes: '192x192' },
    { sizes: '512x512' },
    { purpose: 'maskable' },
  ]);
  for (const { src } of icons) await expect(await request.get(server.url + src)).toBeOK();
});

test('the page is dark before a script runs', async ({ openDevice }) => {
  const page = await openDevice({ colorScheme: 'light' });
  await page.route('**/*.js', (route) => route.abort());

  await page.goto('/');

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(13, 11, 8)');
});
