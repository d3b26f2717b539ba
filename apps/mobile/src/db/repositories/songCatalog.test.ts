import { SONG_ORDERS, sortSongs } from '@standlight/core';
import { seedSong, seedSongs, SONGS } from '@test/fixtures';
import { createTestDevice } from '@test/testDevice';
import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { deleteEntities, insertEntity, updateEntity, upsertEntity } from '../entityWrites';
import { songs } from '../schema';
import { readSongCatalog } from './songCatalog';
import { listFirstSongSummaries } from './songSummaries';

let database: Database;

const readSummary = async (id: string) =>
  (await readSongCatalog(database)).find((song) => song.id === id);

function attachFile(songId: string) {
  const attachment = {
    songId,
    kind: 'pdf',
    fileName: 'score.pdf',
    sizeBytes: 1,
    createdAt: 1,
  } as const;
  return database.runTransaction((transaction) =>
    insertEntity(transaction, 'attachment', attachment),
  );
}

beforeEach(async () => {
  ({ database } = await createTestDevice());
  await seedSongs({ database }, [
    { ...SONGS.riverRoad, id: 'river' },
    { ...SONGS.shenandoah, id: 'shenandoah' },
  ]);
  await readSongCatalog(database);
});

it('gains a created song', async () => {
  const id = await seedSong({ database }, { title: 'Tin Roof' });

  expect(await readSummary(id)).toMatchObject({ title: 'Tin Roof' });
});

it('does not read an unchanged song again', async () => {
  const summary = await readSummary('shenandoah');

  await database.runTransaction((transaction) =>
    updateEntity(transaction, 'song', 'river', { body: 'Row on' }),
  );

  expect(await readSummary('shenandoah')).toBe(summary);
});

it('reflects a write that leaves updatedAt unchanged', async () => {
  await database.runTransaction(({ orm }) =>
    orm.update(songs).set({ title: 'Lane' }).where(eq(songs.id, 'river')),
  );

  expect(await readSummary('river')).toMatchObject({ title: 'Lane' });
});

it('loses a purged song', async () => {
  await database.runTransaction(({ orm }) => orm.delete(songs).where(eq(songs.id, 'river')));

  expect(await readSummary('river')).toBeUndefined();
});

it("follows the reader's transposition", async () => {
  await database.runTransaction((transaction) =>
    upsertEntity(transaction, 'songPreference', 'river', { transpose: 3, transposeBaseKey: 'G' }),
  );

  expect(await readSummary('river')).toMatchObject({ keyName: 'Bb' });
});

it('marks a song that has an attachment', async () => {
  await attachFile('river');

  expect(await readSummary('river')).toMatchObject({ hasAttachments: true });
});

it('ignores a deleted attachment', async () => {
  const id = await attachFile('river');
  await readSongCatalog(database);

  await database.runTransaction((transaction) => deleteEntities(transaction, 'attachment', [id]));

  expect(await readSummary('river')).toMatchObject({ hasAttachments: false });
});

it.each(SONG_ORDERS)('starts with the first page when sorted by %s', async (order) => {
  await seedSongs({ database }, [{ title: 'Psalm 10' }, { title: 'Psalm 9', artist: 'Zoë' }]);
  await seedSongs({ database }, [{ title: 'Été', artist: 'anna' }, { title: 'été' }]);

  const firstPage = await listFirstSongSummaries(database, order, 5);

  expect(sortSongs(await readSongCatalog(database), order).slice(0, 5)).toEqual(firstPage);
});
