import { createTestDevice } from '@test/testDevice';

import type { Database } from './database';
import { createSong, findSong, type SongEdit, updateSong } from './repositories/songs';
import { outbox, type Song } from './schema';

let database: Database;
let song: Song;

const readOutbox = () => database.orm.select().from(outbox).orderBy(outbox.sequence);

async function editSong(edit: SongEdit) {
  await database.runTransaction((transaction) => updateSong(transaction, song, edit));
  return (await readOutbox()).at(-1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ database } = await createTestDevice());
  song = await database.runTransaction(async (transaction) => {
    const id = await createSong(transaction, {
      title: 'River Road',
      originalKey: 'G',
      body: '[G]Row',
    });
    await transaction.orm.delete(outbox);
    return (await findSong(transaction, id))!;
  });
});

it('queues only the fields that an edit changed', async () => {
  const change = await editSong({ title: 'River Road', tempo: 90 });

  expect(change?.fields).toEqual({ tempo: 90 });
});

it('queues the key with an edited body', async () => {
  const change = await editSong({ body: '[G]Row on' });

  expect(change?.fields).toEqual({ body: '[G]Row on', originalKey: 'G', notation: 'letter' });
});

it('stamps an edit later than the value that it replaces when the clock went back', async () => {
  jest.setSystemTime(song.updatedAt - 86_400_000);

  const change = await editSong({ tempo: 90 });

  expect(change?.updatedAt).toBeGreaterThan(song.updatedAt);
});

it('keeps neither row nor outbox change of a failed transaction', async () => {
  const failingWrite = database.runTransaction(async (transaction) => {
    await updateSong(transaction, song, { tempo: 90 });
    throw new Error('database or disk is full');
  });

  await expect(failingWrite).rejects.toThrow('disk is full');
  expect(await findSong(database, song.id)).toEqual(song);
  expect(await readOutbox()).toEqual([]);
});
