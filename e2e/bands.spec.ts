import type { Page } from '@playwright/test';

import { createSessionClient } from '../test/server/apiClient';
import { seedBand } from '../test/server/seedBand';
import { seedSetlist, seedSongs } from '../test/server/seedLibrary';
import { createSession, generateEmail } from '../test/server/sessions';
import { expect, fillField, tapButton, tapTab, test } from './support/fixtures';
import { dragFingers } from './support/touch';

const SONG = { title: 'River Road', originalKey: 'G', body: '[G]Down the river [C]road' };

const getButton = (page: Page, name: RegExp) => page.getByRole('button', { name });

test('an invite link continues after signing in from a mail in a new tab', async ({
  page,
  openDevice,
  server,
}) => {
  await tapTab(page, 'Band');
  await tapButton(page, 'Create a band');
  await fillField(page, 'Band name', 'Tuesday Trio');
  await tapButton(page, 'Create');
  const code = await page.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();

  const email = generateEmail();
  const inviteTab = await openDevice();
  await inviteTab.goto(`/join/${code.replace(' ', '')}`);
  await tapButton(inviteTab, 'Sign in to join');
  await fillField(inviteTab, 'Email', email);
  await tapButton(inviteTab, 'Email me a sign-in link');
  const mailTab = await inviteTab.context().newPage();
  await mailTab.goto((await server.mailbox.takeMail(email)).link!);
  await tapButton(mailTab, 'Sign in on this device');
  await tapButton(mailTab, 'Join band');

  await expect(mailTab.getByLabel(/\(you\), Member$/)).toBeVisible();
  await expect(getButton(page, /, Member$/)).toBeVisible();
});

test('a shared song reaches a member without its marks', async ({
  page,
  openDevice,
  server,
  session,
}) => {
  const member = await createSession(server);
  await seedBand(server, [session, member]);
  await seedSongs(server, session, [SONG]);
  await tapButton(page, /^River Road/);
  await tapButton(page, 'More');
  await tapButton(page, 'Share with band');
  await page.getByRole('switch', { name: 'Share with Tuesday Trio' }).tap();
  await page.getByRole('switch', { checked: true }).waitFor();
  await page.keyboard.press('Escape');

  await tapButton(page, 'Annotate');
  await expect(page.locator('canvas')).toBeVisible({ timeout: 30_000 });
  const word = page.getByText('road', { exact: true }).filter({ visible: true });
  const { x, y } = (await word.boundingBox())!;
  await dragFingers(
    page,
    [0, 20, 40, 60].map((offset) => ({ x: x + offset, y })),
  );
  await page.getByRole('img', { name: 'Red pen mark' }).waitFor();
  const memberPage = await openDevice({ session: member });
  await memberPage.goto('/');
  await tapButton(memberPage, /^River Road.*band song/);

  await expect(memberPage.getByTestId('chart-page')).toContainText('road');
  await expect(memberPage.getByRole('img', { name: /mark$/ })).toHaveCount(0);
});

test('a removed member keeps only the songs that they added', async ({
  page,
  openDevice,
  server,
  session,
}) => {
  const member = await createSession(server);
  const { id: libraryId } = await seedBand(server, [session, member]);
  await seedSongs(server, session, [{ ...SONG, libraryId }]);
  await seedSongs(server, member, [{ title: 'Shenandoah', libraryId }]);
  const memberPage = await openDevice({ session: member });
  await memberPage.goto('/');
  await getButton(memberPage, /^River Road/).waitFor();

  await tapTab(page, 'Band');
  await tapButton(page, /, Member$/);
  await tapButton(page, 'Remove from band');
  await tapButton(page, 'Remove');

  await expect(memberPage.getByText(/no longer in “Tuesday Trio”/)).toBeVisible();
  await expect(getButton(memberPage, /^Shenandoah$/)).toBeVisible();
  await expect(getButton(memberPage, /band song/)).toHaveCount(0);
});

test('a member takes over the band when the leader deletes their account', async ({
  page,
  server,
  session,
}) => {
  const leader = await createSession(server);
  const { id: libraryId } = await seedBand(server, [leader, session]);
  const songIds = await seedSongs(server, leader, [{ ...SONG, libraryId }]);
  const entries = songIds.map((songId) => ({ songId }));
  await seedSetlist(server, leader, { name: 'Winter fair', libraryId, entries });
  await tapTab(page, 'Band');
  await page.getByLabel(/\(you\), Member$/).waitFor();

  await createSessionClient(server.url, leader).delete('/account');

  await expect(page.getByLabel(/\(you\), Leader$/)).toBeVisible();
  await tapButton(page, /^Setlists\s*1$/);
  await tapButton(page, /^Winter fair/);
  await expect(getButton(page, /^Key for River Road/)).toBeVisible();
});
