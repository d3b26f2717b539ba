import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import type { Session } from '@/api/types';

import { seedBand } from '../test/server/seedBand';
import { buildChange, seedChanges, seedSetlist, seedSongs } from '../test/server/seedLibrary';
import { createSession } from '../test/server/sessions';
import { expect, tapButton, test } from './support/fixtures';

const LONG_BODY = range(1, 61)
  .map((number) => `[G]Mile ${number} of the [C]long road home`)
  .join('\n');
const TWO_COLUMN_VIEWPORT = { width: 1024, height: 768 };
const SONGS = [
  { title: 'Long Road', originalKey: 'G', body: LONG_BODY },
  { title: 'River Road', originalKey: 'G', body: '[G]Down the river [C]road we go' },
  { title: 'Harbor Light', originalKey: 'D', body: '[D]Leave the harbor [G]light on' },
];

let leader: Page;
let singer: Session;
let guitarist: Session;

function getPageText(page: Page, text: string | RegExp) {
  return page.getByTestId('current-page').getByText(text);
}

function expectStatus(page: Page, text: string) {
  const status = page.getByTestId('follow-status').filter({ visible: true });
  return expect(status).toHaveText(text, { timeout: 30_000 });
}

function expectSong(page: Page, title: string) {
  return expect(page.getByTestId('play-title')).toHaveText(title);
}

async function joinSession(page: Page) {
  await page.goto('/');
  await tapButton(page, 'Join');
  await expectStatus(page, 'Following the leader');
  return page;
}

async function openSong(title: string) {
  await tapButton(leader, /^Song \d of 3/);
  await leader.getByRole('dialog').getByRole('button', { name: title }).tap();
}

/** Returns the number of the first line that is at least half inside the page. */
function readTopLineNumber(page: Page) {
  return getPageText(page, /^Mile \d+/).evaluateAll((lines) => {
    const pageTop = lines[0]!.closest('[data-testid="current-page"]')!.getBoundingClientRect().top;
    const topLine = lines.find((line) => line.getBoundingClientRect().top >= pageTop)!;
    return Number(/\d+/.exec(topLine.textContent)![0]);
  });
}

/** Retries as a whole, because the leader's top line can move. */
function expectLeaderTopLine(followers: Page[]) {
  return expect(async () => {
    const pattern = new RegExp(`^Mile ${await readTopLineNumber(leader)}\\b`);
    for (const page of followers)
      await expect(getPageText(page, pattern)).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass({ timeout: 30_000 });
}

async function turnLeaderPage(pageNumber: number) {
  await leader.keyboard.press('ArrowRight');
  await expect(leader.getByTestId('play-page-number')).toContainText(`Page ${pageNumber} of`);
}

test.beforeEach(async ({ server, session, openDevice }) => {
  [singer, guitarist] = await Promise.all([createSession(server), createSession(server)]);
  const { id: libraryId } = await seedBand(server, [session, singer, guitarist]);
  const songIds = await seedSongs(
    server,
    session,
    SONGS.map((song) => ({ ...song, libraryId })),
  );
  const entries = songIds.map((songId, index) => ({
    songId,
    keyOverride: index === 1 ? 'A' : undefined,
  }));
  await seedSetlist(server, session, { name: 'Saturday market', libraryId, entries });
  await seedChanges(server, singer, [
    buildChange(
      singer.account,
      'userSettings',
      { lyricsOnly: true, fontScale: 2 },
      { entityId: singer.account.id },
    ),
  ]);
  await seedChanges(server, guitarist, [
    buildChange(guitarist.account, 'songPreference', { capo: 2 }, { entityId: songIds[1] }),
    buildChange(
      guitarist.account,
      'songPreference',
      { transpose: 2, transposeBaseKey: 'D' },
      { entityId: songIds[2] },
    ),
  ]);

  leader = await openDevice({ session });
  await leader.goto('/band');
  await tapButton(leader, 'Start session');
  await tapButton(leader, /Saturday market/);
  await expectSong(leader, 'Long Road');
});

test("a member gets the leader's song in their own key, and the set's key with their capo", async ({
  openDevice,
}) => {
  const member = await joinSession(await openDevice({ session: guitarist }));
  await expectStatus(leader, 'Leading · 1 following');

  await openSong('Harbor Light');
  await expectSong(member, 'Harbor Light');
  await expect(member.getByTestId('play-key')).toHaveText('E');

  await openSong('River Road');
  await expect(member.getByTestId('play-key')).toHaveText('A · Capo 2 – play in G');
  await tapButton(leader, /Show controls$/);
  await tapButton(leader, 'View options');
  await leader.getByRole('radio', { name: 'B', exact: true }).tap();
  await expect(member.getByTestId('play-key')).toHaveText('B · Capo 2 – play in A');
});

test("a large-type phone and a two-column tablet show the leader's top line", async ({
  openDevice,
  server,
}) => {
  test.slow();
  await turnLeaderPage(2);
  const phone = await joinSession(await openDevice({ session: singer }));
  const tablet = await joinSession(
    await openDevice({ session: guitarist, viewport: TWO_COLUMN_VIEWPORT }),
  );

  await test.step('after joining late', async () => {
    await expectLeaderTopLine([phone, tablet]);
    await expect(getPageText(phone, /^G$/)).toHaveCount(0);
    const columnCount = await getPageText(tablet, /^Mile/).evaluateAll(
      (lines) => new Set(lines.map((line) => line.getBoundingClientRect().left)).size,
    );
    expect(columnCount).toBe(2);
  });

  await test.step('after a page turn', async () => {
    await turnLeaderPage(3);
    await expectLeaderTopLine([phone, tablet]);
  });

  await test.step('after the API restarts', async () => {
    await server.api.killProcess();
    await expectStatus(phone, 'Disconnected');
    await turnLeaderPage(4);
    await server.api.startProcess();
    await expectStatus(leader, 'Leading · 2 following');
    await expectLeaderTopLine([phone, tablet]);
  });

  await test.step('during auto-scroll', async () => {
    const startLineNumber = await readTopLineNumber(leader);
    await tapButton(leader, /Show controls$/);
    await tapButton(leader, 'Start auto-scroll');
    for (const page of [phone, tablet])
      await expect.poll(() => readTopLineNumber(page)).toBeGreaterThan(startLineNumber + 1);
    await expectLeaderTopLine([phone, tablet]);
  });
});

test('a follower who reconnects opens no dialog and moves nobody else', async ({ openDevice }) => {
  const phone = await joinSession(await openDevice({ session: singer }));
  const otherPhone = await joinSession(await openDevice({ session: guitarist }));
  await expectSong(otherPhone, 'Long Road');
  for (let count = 0; count < 2; count++) await otherPhone.keyboard.press('ArrowRight');

  await phone.context().setOffline(true);
  await expectStatus(phone, 'Disconnected');
  await expectSong(phone, 'Long Road');
  await turnLeaderPage(2);
  await phone.context().setOffline(false);

  await expectStatus(phone, 'Following the leader');
  await expectLeaderTopLine([phone]);
  await expect(otherPhone.getByTestId('play-page-number')).toContainText('Page 3 of');
  await expect(leader.getByTestId('play-page-number')).toContainText('Page 2 of');
  for (const page of [leader, phone, otherPhone])
    await expect(page.getByRole('dialog')).toHaveCount(0);
});
