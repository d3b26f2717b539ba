import { expect, type Page, test as baseTest } from '@playwright/test';

import type { Session } from '@/api/types';

import { type RealServer, startRealServer } from '../../test/server/realServer';
import { createSession } from '../../test/server/sessions';
import { type DeviceOptions, openDevicePage, WEB_DIRECTORY } from './browser';

interface TestFixtures {
  /** A session of a new account. */
  session: Session;
  openDevice: (options?: DeviceOptions) => Promise<Page>;
}

/** Chromium itself logs each refused or failed request, also one that the app handles. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

export const test = baseTest.extend<TestFixtures, { server: RealServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const server = await startRealServer({ WEB_DIRECTORY });
      await provideFixture(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],

  session: async ({ server }, provideFixture) => provideFixture(await createSession(server)),

  openDevice: async ({ browser, server }, provideFixture) => {
    const pages: Page[] = [];
    const errors: string[] = [];
    await provideFixture(async (options) => {
      const page = await openDevicePage(browser, server.url, options);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          errors.push(message.text());
      });
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },

  /** A phone that is signed in with `session` and shows the Library. */
  page: async ({ openDevice, session }, provideFixture) => {
    const page = await openDevice({ session });
    await page.goto('/');
    await provideFixture(page);
  },
});

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

export function tapTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).tap();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function closeSheet(page: Page) {
  await page
    .getByRole('button', { name: 'Close', exact: true })
    .tap({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

export { expect };
