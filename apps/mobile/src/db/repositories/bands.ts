import { and, eq, isNull } from 'drizzle-orm';
import { isEqual, sortBy } from 'es-toolkit';

import type { Reader, Transaction } from '../database';
import { type Band, bands, setlists, songs } from '../schema';

export interface LibraryCounts {
  songCount: number;
  setlistCount: number;
}

export async function listBands({ orm }: Reader): Promise<Band[]> {
  return sortBy(await orm.select().from(bands), [(band) => band.name.toLowerCase(), 'id']);
}

/** Writes only if something changed, so that a routine pull renders nothing. */
export async function replaceBands(transaction: Transaction, nextBands: Band[]): Promise<void> {
  if (isEqual(sortBy(await listBands(transaction), ['id']), sortBy(nextBands, ['id']))) return;
  await transaction.orm.delete(bands);
  if (nextBands.length > 0) await transaction.orm.insert(bands).values(nextBands);
}

export async function countLibraryItems(
  { orm }: Reader,
  libraryId: string,
): Promise<LibraryCounts> {
  const countRows = async (table: typeof songs | typeof setlists): Promise<number> =>
    orm.$count(table, and(eq(table.libraryId, libraryId), isNull(table.deletedAt)));
  return { songCount: await countRows(songs), setlistCount: await countRows(setlists) };
}
