import type { Page } from '@playwright/test';

import { seedSongs } from '../test/server/seedLibrary';
import { expect, tapButton, test } from './support/fixtures';

const SAMPLE_INTERVAL_MS = 250;
/** Within the 100 ms of a flash. */
const FIRST_SAMPLE_MS = 60;

let phone: Page;
let soundCount: number;

async function startMetronome(mode: 'Click' | 'Flash') {
  await phone.getByRole('radio', { name: mode }).tap();
  await expect(phone.getByRole('radio', { name: mode })).toBeChecked();
  await phone.clock.pauseAt(Date.now() + 60_000);
  await tapButton(phone, 'Start metronome, 120 bpm');
  await expect(phone.getByRole('button', { name: 'Stop metronome' })).toBeVisible();
}

function readIsFlashLit() {
  const flash = phone.getByTestId('metronome-flash');
  return flash.evaluate((element) => getComputedStyle(element).opacity !== '0');
}

test.beforeEach(async ({ server, session, openDevice }) => {
  const song = { title: 'River Road', body: '[G]Down the river road', tempo: 120 };
  const [songId] = await seedSongs(server, session, [song]);
  soundCount = 0;
  phone = await openDevice({ session });
  await phone.exposeFunction('countSound', () => (soundCount += 1));
  await phone.addInitScript('AudioBufferSourceNode.prototype.start = () => countSound()');
  await phone.clock.install();
  await phone.goto(`/play?songId=${songId}`);
  await tapButton(phone, 'Controls');
});

test('flash mode flashes every 500 ms at 120 bpm, without sound', async () => {
  await startMetronome('Flash');

  const samples = [];
  for (let index = 0; index < 7; index++) {
    await phone.clock.runFor(index === 0 ? FIRST_SAMPLE_MS : SAMPLE_INTERVAL_MS);
    samples.push(await readIsFlashLit());
  }

  expect(samples).toEqual([true, false, true, false, true, false, true]);
  expect(soundCount).toBe(0);
});

test('click mode plays a sound and does not flash', async () => {
  await startMetronome('Click');

  await expect.poll(() => soundCount).toBe(1);
  await expect(phone.getByTestId('metronome-flash')).toHaveCount(0);
});
