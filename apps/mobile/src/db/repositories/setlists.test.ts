import { MAX_NAME_LENGTH } from '@standlight/core';
import { seedSetlist, SONGS } from '@test/fixtures';
import { createTestDevice } from '@test/testDevice';

import type { Database } from '../database';
import { deleteEntities, insertEntity, restoreEntities } from '../entityWrites';
import { outbox } from '../schema';
import { appendEntries, listEntries, reorderEntries } from './setlistEntries';
import { duplicateSetlist, findSetlist, findSetlistWithEntries, listSetlists } from './setlists';

async function createSeededDatabase(seed?: Parameters<typeof seedSetlist>[1]) {
  const device = await createTestDevice();
  return { database: device.database, ...(await seedSetlist(device, seed)) };
}

async function listEntryIds(database: Database, setlistId: string) {
  return (await listEntries(database, setlistId)).map((entry) => entry.id);
}

async function createCopy(database: Database, setlistId: string) {
  const source = await findSetlist(database, setlistId);
  const copyId = await database.runTransaction((transaction) =>
    duplicateSetlist(transaction, source!),
  );
  return findSetlistWithEntries(database, copyId);
}

describe('listEntries', () => {
  it('hides an entry whose song is not on the device', async () => {
    const { database, setlistId, entryIds } = await createSeededDatabase({
      entries: [{ songId: 'missing' }, SONGS.riverRoad],
    });

    expect(await listEntryIds(database, setlistId)).toEqual([entryIds[1]]);
  });

  it('hides an entry whose song is in Trash', async () => {
    const { database, setlistId, entryIds, songIds } = await createSeededDatabase();

    await database.runTransaction((transaction) =>
      deleteEntities(transaction, 'song', songIds.slice(0, 1)),
    );

    expect(await listEntryIds(database, setlistId)).toEqual(entryIds.slice(1));
  });

  it('returns a restored song to its index, even after a reorder', async () => {
    const { database, setlistId, entryIds, songIds } = await createSeededDatabase();
    const [first, hidden, third, fourth] = entryIds;

    await database.runTransaction(async (transaction) => {
      await deleteEntities(transaction, 'song', [songIds[1]!]);
      await reorderEntries(transaction, setlistId, [fourth!, third!, first!]);
      await restoreEntities(transaction, 'song', [songIds[1]!]);
    });

    expect(await listEntryIds(database, setlistId)).toEqual([fourth, hidden, third, first]);
  });
});

describe('appendEntries', () => {
  it("stores entries in their setlist's library", async () => {
    const { database, setlistId } = await createSeededDatabase({
      libraryId: 'band-library',
      entries: [SONGS.riverRoad],
    });

    expect(await listEntries(database, setlistId)).toMatchObject([{ libraryId: 'band-library' }]);
  });

  it('does not reuse the position of a removed entry', async () => {
    const { database, setlistId, entryIds, songIds } = await createSeededDatabase({
      entries: [SONGS.riverRoad],
    });

    await database.runTransaction(async (transaction) => {
      await deleteEntities(transaction, 'setlistEntry', entryIds);
      await appendEntries(transaction, setlistId, [{ songId: songIds[0]! }]);
    });

    expect(await listEntries(database, setlistId)).toMatchObject([{ position: 1 }]);
  });
});

describe('reorderEntries', () => {
  it('queues every position with one timestamp, also those that did not change', async () => {
    const { database, setlistId, entryIds } = await createSeededDatabase();
    const orderedIds = [entryIds[1]!, entryIds[0]!, ...entryIds.slice(2)];
    await database.orm.delete(outbox);

    await database.runTransaction((transaction) =>
      reorderEntries(transaction, setlistId, orderedIds),
    );

    const changes = await database.orm.select().from(outbox);
    const updatedAt = changes[0]!.updatedAt;
    expect(changes).toMatchObject(
      orderedIds.map((entityId, position) => ({ entityId, fields: { position }, updatedAt })),
    );
  });
});

describe('listSetlists', () => {
  it('totals only the visible entries', async () => {
    const { database, entryIds, songIds } = await createSeededDatabase();

    await database.runTransaction(async (transaction) => {
      await deleteEntities(transaction, 'song', [songIds[2]!]);
      await deleteEntities(transaction, 'setlistEntry', [entryIds[3]!]);
    });

    expect(await listSetlists(database)).toMatchObject([
      { songCount: 2, durationSeconds: 420, hasUntimedSongs: false },
    ]);
  });

  it('reports that a song has no duration', async () => {
    const { database } = await createSeededDatabase({
      entries: [SONGS.riverRoad, { title: 'Untimed' }],
    });

    expect(await listSetlists(database)).toMatchObject([
      { songCount: 2, durationSeconds: 180, hasUntimedSongs: true },
    ]);
  });
});

describe('duplicateSetlist', () => {
  it('copies the key, note and capo of each entry', async () => {
    const edit = { keyOverride: 'Bb', note: 'Slow' };
    const { database, setlistId, entryIds, songIds } = await createSeededDatabase({
      entries: [{ ...SONGS.riverRoad, ...edit }],
    });
    await database.runTransaction((transaction) =>
      insertEntity(transaction, 'entryPreference', { id: entryIds[0], capo: 3 }),
    );

    const copy = await createCopy(database, setlistId);

    expect(copy?.entries).toMatchObject([{ ...edit, songId: songIds[0], entryCapo: 3 }]);
  });

  it("makes an undated, personal copy of a band's setlist", async () => {
    const { database, setlistId } = await createSeededDatabase({
      libraryId: 'band-library',
      date: '2020-01-01',
    });

    expect(await createCopy(database, setlistId)).toMatchObject({
      libraryId: database.account.libraryId,
      date: null,
    });
  });

  it('keeps the name within the limit', async () => {
    const { database, setlistId } = await createSeededDatabase({
      name: 'x'.repeat(MAX_NAME_LENGTH),
    });

    expect((await createCopy(database, setlistId))?.name).toBe(`${'x'.repeat(95)} copy`);
  });
});
