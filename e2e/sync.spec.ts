import type { Page } from '@playwright/test';

import { seedSongs } from '../test/server/seedLibrary';
import { expect, fillField, tapButton, test } from './support/fixtures';
import { expectSyncStatus } from './support/queries';
import { createSong } from './support/songs';

let phone: Page;
let tablet: Page;

function expectChart(page: Page, text: string) {
  return expect(page.getByTestId('chart-page').getByText(text)).toBeVisible();
}

/** Starts and ends in the Library. */
async function editChart(page: Page, body: string) {
  await tapButton(page, /^River Road/);
  await tapButton(page, 'Edit song');
  await page.getByRole('radio', { name: 'ChordPro' }).tap();
  await fillField(page, 'Chords and lyrics', body);
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
}

test.beforeEach(async ({ server, session, openDevice }) => {
  await seedSongs(server, session, [{ title: 'River Road', body: '[G]First verse' }]);
  phone = await openDevice({ session });
  tablet = await openDevice({ session });
  for (const page of [phone, tablet]) {
    await page.goto('/');
    await expectSyncStatus(page, 'Up to date');
  }
});

test('an offline edit appears on a second device when the connection returns', async () => {
  await tapButton(tablet, /^River Road/);
  await phone.context().setOffline(true);
  await editChart(phone, '[G]Offline verse');
  await expectSyncStatus(phone, 'Offline, 1 change waiting');

  await phone.context().setOffline(false);

  await expectChart(tablet, 'Offline verse');
});

test('an edit that lost is restored from History', async () => {
  await phone.context().setOffline(true);
  await editChart(phone, '[G]Phone verse');
  await editChart(tablet, '[G]Tablet verse');
  await expectSyncStatus(tablet, 'Up to date');
  await phone.context().setOffline(false);

  await tapButton(phone, 'View history');
  await tapButton(phone, /Overlapped with another edit/);
  await tapButton(phone, 'Restore this version');

  await tapButton(tablet, /^River Road/);
  await expectChart(tablet, 'Phone verse');
});

test('a new device uploads nothing', async ({ session, openDevice }) => {
  const newDevice = await openDevice({ session });
  const syncMethods = new Set<string>();
  newDevice.on('request', (request) => {
    if (new URL(request.url()).pathname === '/sync') syncMethods.add(request.method());
  });

  await newDevice.goto('/');
  await tapButton(newDevice, /^River Road/);
  await tapButton(newDevice, 'Back');

  await expectSyncStatus(newDevice, 'Up to date');
  expect([...syncMethods]).toEqual(['GET']);
});

test('a stale device revives no deleted song, and keeps a new one of the same title', async () => {
  await tablet.context().setOffline(true);
  await tapButton(phone, /^River Road/);
  await tapButton(phone, 'More');
  await tapButton(phone, 'Delete');
  await tapButton(phone, 'Move to Trash');
  await expect(phone.getByTestId('song-row')).toHaveCount(0);
  await createSong(phone, { title: 'River Road', artist: 'Traditional', body: '[D]New song' });
  await editChart(tablet, '[G]Stale verse');

  await tablet.context().setOffline(false);

  await expectSyncStatus(tablet, 'Up to date');
  await expect(tablet.getByTestId('song-row')).toHaveText([/River Road.*Traditional/]);
});
