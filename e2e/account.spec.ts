import type { Page } from '@playwright/test';

import { createSessionClient } from '../test/server/apiClient';
import type { RealServer } from '../test/server/realServer';
import { createSession, generateEmail } from '../test/server/sessions';
import { expect, fillField, tapButton, tapTab, test } from './support/fixtures';
import { expectSyncStatus } from './support/queries';
import { createSong } from './support/songs';

async function signIn(page: Page, server: RealServer, email: string) {
  await fillField(page, 'Email', email);
  await tapButton(page, 'Email me a sign-in link');
  await fillField(page, 'Code', (await server.mailbox.takeMail(email)).code!);
  await tapButton(page, 'Sign in');
  await expectSyncStatus(page, 'Up to date');
}

async function openAccountScreen(page: Page) {
  await tapTab(page, 'Settings');
  await tapButton(page, /^Account/);
}

async function createUnsentSong(page: Page) {
  await page.getByRole('button', { name: 'Sync status: Up to date' }).waitFor();
  await page.route('**/sync*', (route) => route.abort());
  await createSong(page, { title: 'River Road', body: '[G]First verse' });
}

test('an ended session leaves Play Mode open, and its changes sync after signing in', async ({
  page,
  server,
  session,
}) => {
  const { email } = session.account;
  await createUnsentSong(page);
  await tapButton(page, 'Play');
  const readSession = () => page.evaluate(() => JSON.parse(localStorage.session));
  const body = { refreshToken: (await readSession()).refreshToken };
  await createSessionClient(server.url, session).post('/auth/sign-out', { body });
  await page.unrouteAll();
  await expect.poll(readSession, { timeout: 60_000 }).toMatchObject({ isExpired: true });
  await expect(page.getByTestId('play-title')).toBeVisible();

  await page.goBack();
  await tapButton(page, 'Back');
  await signIn(page, server, email);

  const api = createSessionClient(server.url, await createSession(server, email));
  expect((await api.get('/sync')).records.song).toMatchObject([{ title: 'River Road' }]);
});

test.describe('signing out with an unsent song', () => {
  test.beforeEach(async ({ page }) => {
    await createUnsentSong(page);
    await tapButton(page, 'Back');
    await openAccountScreen(page);
    await tapButton(page, 'Sign out');
  });

  test('hides it from another account, and keeps it for its own', async ({
    page,
    server,
    session,
  }) => {
    const confirmButton = page.getByRole('dialog').getByRole('button', { name: 'Sign out' });
    await confirmButton.tap();
    await page.unrouteAll();
    await signIn(page, server, generateEmail());
    await expect(page.getByTestId('song-row')).toHaveCount(0);

    await openAccountScreen(page);
    await tapButton(page, 'Sign out');
    await confirmButton.tap();
    await signIn(page, server, session.account.email);

    await expect(page.getByTestId('song-row')).toHaveText([/River Road/]);
  });

  test('removes it from the device on request', async ({ page, server, session }) => {
    await page.getByRole('switch', { name: 'Remove my library from this device' }).tap();
    await tapButton(page, 'Sign out and remove');
    await page.unrouteAll();

    await signIn(page, server, session.account.email);

    await expect(page.getByTestId('song-row')).toHaveCount(0);
  });
});

test('a deleted account is exported first, and its address starts anew', async ({
  page,
  server,
  session,
}) => {
  await createSong(page, { title: 'River Road', body: '[G]First verse' });
  await tapButton(page, 'Back');
  await openAccountScreen(page);
  await tapButton(page, 'Delete account');
  await Promise.all([page.waitForEvent('download'), tapButton(page, 'Export all first')]);

  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete for good');
  await signIn(page, server, session.account.email);

  await expect(page.getByTestId('song-row')).toHaveCount(0);
});
