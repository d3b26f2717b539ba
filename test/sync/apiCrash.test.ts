import { range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';

import { createSongs } from '@/db/repositories/songs';
import { songs } from '@/db/schema';

import { startRealServer } from '../server/realServer';
import { retryUntilSuccess } from '../server/retryUntilSuccess';
import { createSession } from '../server/sessions';
import { createNodeDevice } from './nodeDevice';

const CRASH_COUNT = 3;
const SONGS_PER_PUSH = 20;
const SONGS_BETWEEN_CRASHES = 200;

it('loses no acknowledged change when the API is killed, and a puller skips none', async () => {
  const server = await startRealServer();
  onTestFinished(server.stopServer);
  const survivingApi = await server.addApiProcess();
  const session = await createSession(server);
  const puller = await createNodeDevice(survivingApi.url, session);
  const acknowledgedIds: string[] = [];
  let isRunning = true;

  async function pushContinuously() {
    const device = await createNodeDevice(server.url, session);
    const newSongs = range(SONGS_PER_PUSH).map(() => ({ title: 'River Road', body: '[G]Row' }));
    while (isRunning) {
      const ids = await device.database.runTransaction((transaction) =>
        createSongs(transaction, newSongs),
      );
      await retryUntilSuccess(device.pushChanges);
      acknowledgedIds.push(...ids);
    }
  }

  async function pullContinuously() {
    while (isRunning) await puller.pullChanges();
  }

  const clients = Promise.all([pullContinuously(), ...range(4).map(pushContinuously)]);
  for (let crashIndex = 0; crashIndex < CRASH_COUNT; crashIndex++) {
    const expectedCount = acknowledgedIds.length + SONGS_BETWEEN_CRASHES;
    await expect
      .poll(() => acknowledgedIds.length, { timeout: 60_000 })
      .toBeGreaterThan(expectedCount);
    await server.api.killProcess();
    await server.api.startProcess();
  }
  isRunning = false;
  await clients;
  await puller.pullChanges();

  const pulledSongs = await puller.database.orm.select({ id: songs.id }).from(songs);
  expect(pulledSongs.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
});
