import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { Session } from '@/api/types';

import type { RealServer } from '../test/server/realServer';
import { seedBand } from '../test/server/seedBand';
import { seedSetlist, seedSongs } from '../test/server/seedLibrary';
import { closeSheet, expect, tapButton, test } from './support/fixtures';

type ButtonName = string | RegExp;

interface ScreenCase {
  /** `:song` and `:setlist` stand for the seeded ids. */
  path: string;
  /** Is visible once the screen has loaded. */
  expectedText: string;
  /** Each opens a sheet. */
  sheetButtons?: ButtonName[];
}

const BLOCKING_IMPACTS = ['serious', 'critical'];
const SONG = {
  title: 'River Road',
  artist: 'The Lamplighters',
  originalKey: 'G',
  tempo: 120,
  tags: ['folk'],
  body: `{start_of_chorus}\n${'[G]Down the [C]river [D]road [Em]we [Am]go [B7]on\n'.repeat(20)}`,
};

const SCREEN_CASES: ScreenCase[] = [
  {
    path: '/',
    expectedText: 'River Road',
    sheetButtons: ['Add a song', 'Sort songs', 'Folders', /^Sync status/],
  },
  {
    path: '/songs/:song',
    expectedText: '120 bpm',
    sheetButtons: ['Your view', 'Share and export', 'More'],
  },
  {
    path: '/songs/new',
    expectedText: 'Chords over lyrics',
    sheetButtons: ['Key: Auto', 'Folder: none', 'Add a tag'],
  },
  { path: '/songs/:song/annotate', expectedText: 'Fermata' },
  {
    path: '/songs/:song/attachments',
    expectedText: 'No attachments yet',
    sheetButtons: ['Add a PDF or photo'],
  },
  { path: '/songs/:song/history', expectedText: 'No earlier versions' },
  { path: '/paste', expectedText: 'The chart appears here' },
  { path: '/import', expectedText: 'A whole library' },
  { path: '/trash', expectedText: 'Trash is empty' },
  { path: '/setlists', expectedText: 'Open mic', sheetButtons: ['New setlist'] },
  {
    path: '/setlists/:setlist',
    expectedText: 'Ready offline',
    sheetButtons: ['Add songs', /^Key for/, /^Options for/, 'Setlist options'],
  },
  {
    path: '/band',
    expectedText: 'Shared library',
    sheetButtons: ['Start session', 'Show QR code', 'Switch band'],
  },
  { path: '/settings', expectedText: 'On stage', sheetButtons: [/^Auto-scroll/] },
  { path: '/settings/font-size', expectedText: 'Applies to every chart' },
  { path: '/settings/pedal', expectedText: 'Press your pedal' },
  {
    path: '/settings/account',
    expectedText: 'Set or change password',
    sheetButtons: [/^Name/, 'Sign out', 'Delete account'],
  },
];

/** Returns `path` with the ids of the seeded song and setlist. */
async function seedAccount(server: RealServer, session: Session, path: string) {
  await seedBand(server, [session]);
  const songId = (await seedSongs(server, session, [SONG]))[0]!;
  const entries = [{ songId, keyOverride: 'A', note: 'Count in two bars' }];
  const { setlistId } = await seedSetlist(server, session, {
    name: 'Open mic',
    date: '2099-01-17',
    entries,
  });
  return path.replace(':song', songId).replace(':setlist', setlistId);
}

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectNoViolations(page: Page, stateName: ButtonName) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    expect.soft(await listViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
  }
}

async function checkScreenAndSheets(page: Page, sheetButtons: ButtonName[] = []) {
  await expectNoViolations(page, 'screen');
  for (const buttonName of sheetButtons) {
    await tapButton(page, buttonName);
    await page.getByRole('dialog').getByRole('heading').first().tap({ trial: true });
    await expectNoViolations(page, buttonName);
    await closeSheet(page);
  }
}

for (const { path, expectedText, sheetButtons } of SCREEN_CASES) {
  test(`${path} has no serious violation`, async ({ server, session, openDevice }) => {
    const page = await openDevice({ session, reducedMotion: 'reduce' });
    await page.goto(await seedAccount(server, session, path));
    await page.getByText(expectedText).filter({ visible: true }).waitFor();

    await checkScreenAndSheets(page, sheetButtons);
  });
}

test('Play Mode has no serious violation', async ({ server, session, openDevice }) => {
  const page = await openDevice({ session, reducedMotion: 'reduce' });
  await page.goto(await seedAccount(server, session, '/play?setlistId=:setlist'));
  await tapButton(page, /Show controls$/);

  await checkScreenAndSheets(page, ['Songs in this set', 'View options']);
});

for (const path of ['/sign-in', '/sign-in/password']) {
  test(`${path} has no serious violation`, async ({ openDevice }) => {
    const page = await openDevice();
    await page.goto(path);
    await page.getByRole('textbox', { name: 'Email' }).waitFor();

    await checkScreenAndSheets(page);
  });
}
