import { eq } from 'drizzle-orm';
import { isEqual, pick, pickBy } from 'es-toolkit';

import type { Reader, Transaction } from '../database';
import {
  type EntityFields,
  getCorrectedTime,
  insertEntities,
  type NewEntity,
  updateEntities,
} from '../entityWrites';
import { type Song, songs } from '../schema';

export type NewSong = Omit<NewEntity<'song'>, 'createdAt' | 'createdBy'>;
export type SongEdit = Partial<EntityFields<'song'>>;

/** These fields describe one chart, so a change to any of them writes all three. */
const CHART_FIELDS = ['body', 'originalKey', 'notation'] as const;

/** Also finds a song that is in Trash. */
export async function findSong({ orm }: Reader, id: string): Promise<Song | null> {
  return (await orm.select().from(songs).where(eq(songs.id, id)).get()) ?? null;
}

export async function createSongs(
  transaction: Transaction,
  newSongs: NewSong[],
): Promise<string[]> {
  const createdAt = await getCorrectedTime(transaction);
  const entities = newSongs.map((song) => ({
    ...song,
    createdAt,
    createdBy: transaction.account.id,
  }));
  return insertEntities(transaction, 'song', entities);
}

export async function createSong(transaction: Transaction, song: NewSong): Promise<string> {
  const id = song.id ?? transaction.createId();
  await createSongs(transaction, [{ ...song, id }]);
  return id;
}

/** Writes the fields of `edit` that differ from `baseSong`, the version that the user edited. */
export async function updateSong(
  transaction: Transaction,
  baseSong: Song,
  edit: SongEdit,
): Promise<void> {
  const { id, bodyUpdatedAt } = baseSong;
  const fields = pickBy(
    edit,
    (value, name) => value !== undefined && !isEqual(value, baseSong[name]),
  );
  if (CHART_FIELDS.some((name) => name in fields)) {
    const fieldsWithChart = { ...pick(baseSong, CHART_FIELDS), ...fields };
    await updateEntities(transaction, 'song', [
      { id, fields: fieldsWithChart, baseBodyUpdatedAt: bodyUpdatedAt },
    ]);
  } else if (Object.keys(fields).length > 0) {
    await updateEntities(transaction, 'song', [{ id, fields }]);
  }
}
