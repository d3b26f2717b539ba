/** The app's sync code against the real server, when songs leave a device's reach. */
import { randomUUID } from 'node:crypto';

import type { Annotation } from '@standlight/core';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { listAnnotations, saveAnnotations } from '@/db/repositories/annotations';
import { findSong, updateSong } from '@/db/repositories/songs';
import { songs } from '@/db/schema';

import { createSessionClient } from '../server/apiClient';
import { type RealServer, startRealServer } from '../server/realServer';
import { seedBand } from '../server/seedBand';
import { seedSetlist, seedSongs } from '../server/seedLibrary';
import { createSession } from '../server/sessions';
import { createNodeDevice, type NodeDevice } from './nodeDevice';

const STAMP: Omit<Annotation, 'id'> = {
  kind: 'stamp',
  stampType: 'stop',
  color: 'red',
  points: [{ x: 0.5, y: 0.5 }],
  lineBox: { x: 0, y: 0, width: 1, height: 1 },
  lineIndex: 0,
  characterOffset: 0,
  lineHash: 'hash',
  lineText: 'Row',
  occurrenceIndex: 0,
  occurrenceCount: 1,
};

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stopServer());

/** The member created the band's one song, and both devices have a stamp on it. */
async function createAnnotatedBand() {
  const [leader, member] = await Promise.all([createSession(server), createSession(server)]);
  const { id: libraryId } = await seedBand(server, [leader, member]);
  const songIds = await seedSongs(server, member, [
    { title: 'River Road', body: 'Row', libraryId },
  ]);
  const songId = songIds[0]!;
  const leaderDevice = await createNodeDevice(server.url, leader);
  const memberDevice = await createNodeDevice(server.url, member);
  for (const { database, pullChanges } of [leaderDevice, memberDevice]) {
    await pullChanges();
    await database.runTransaction((transaction) =>
      saveAnnotations(transaction, songId, [{ ...STAMP, id: randomUUID() }]),
    );
  }

  const api = createSessionClient(server.url, leader);
  const path = { band_id: libraryId, user_id: member.account.id, song_id: songId };
  return {
    leaderDevice,
    memberDevice,
    songId,
    addToSetlist: () =>
      seedSetlist(server, leader, { name: 'Fair', libraryId, entries: [{ songId }] }),
    removeMember: () => api.delete('/bands/{band_id}/members/{user_id}', { path }),
    deleteBand: () => api.delete('/bands/{band_id}', { path }),
    unshareSong: () => api.delete('/bands/{band_id}/songs/{song_id}', { path }),
  };
}

async function syncAndListSongs({ database, pushChanges, pullChanges }: NodeDevice) {
  await pushChanges();
  await pullChanges();
  const rows = await database.orm.select().from(songs);
  return Promise.all(
    rows.map(async ({ id, body, libraryId }) => ({
      body,
      isPersonal: libraryId === database.account.libraryId,
      annotationCount: (await listAnnotations(database, id)).length,
    })),
  );
}

it.each(['removeMember', 'deleteBand', 'unshareSong'] as const)(
  'keeps the annotations on the song of its creator after %s',
  async (actionName) => {
    const band = await createAnnotatedBand();

    await band[actionName]();

    expect(await syncAndListSongs(band.memberDevice)).toEqual([
      { body: 'Row', isPersonal: true, annotationCount: 1 },
    ]);
  },
);

it("moves annotations to the band's copy of an unshared song", async () => {
  const band = await createAnnotatedBand();
  await band.addToSetlist();

  await band.unshareSong();

  expect(await syncAndListSongs(band.leaderDevice)).toEqual([
    { body: 'Row', isPersonal: false, annotationCount: 1 },
  ]);
});

it('keeps the offline edit of a removed member as a personal song', async () => {
  const { memberDevice, songId, removeMember } = await createAnnotatedBand();
  await memberDevice.database.runTransaction(async (transaction) =>
    updateSong(transaction, (await findSong(transaction, songId))!, { body: 'New verse' }),
  );

  await removeMember();

  expect(await syncAndListSongs(memberDevice)).toContainEqual({
    body: 'New verse',
    isPersonal: true,
    annotationCount: 1,
  });
});
