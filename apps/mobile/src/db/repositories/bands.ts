import { and, eq, isNull } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { Reader, Transaction } from '../database';
import { type Band, bands, setlists, songs } from '../schema';

export interface LibraryCounts {
  songCount: number;
  setlistCount: number;
}

export async function listBands({ orm }: Reader): Promise<Band[]> {
  return sortBy(await orm.select().from(bands), [(band) => band.name.toLowerCase(), 'id']);
}

export async function replaceBands({ orm }: Transaction, nextBands: Band[]): Promise<void> {
  await orm.delete(bands);
  if (nextBands.length > 0) await orm.insert(bands).values(nextBands);
}

export async function countLibraryItems(
  { orm }: Reader,
  libraryId: string,
): Promise<LibraryCounts> {
  const countRows = async (table: typeof songs | typeof setlists): Promise<number> =>
    orm.$count(table, and(eq(table.libraryId, libraryId), isNull(table.deletedAt)));
  return { songCount: await countRows(songs), setlistCount: await countRows(setlists) };
}
