import { getRemainingTrashDays } from '@standlight/core';
import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { chunk, orderBy, uniqBy } from 'es-toolkit';

import type { Reader } from '../database';
import { MAX_ROWS_PER_STATEMENT } from '../entityWrites';
import { setlistEntries, setlists, songs } from '../schema';
import { getSyncState } from './syncState';

export interface TrashItem {
  entityType: 'song' | 'setlist';
  id: string;
  libraryId: string;
  /** `null` for a setlist. */
  createdBy: string | null;
  name: string;
  deletedAt: number;
  remainingDays: number;
}

const TRASH_SOURCES = [
  { entityType: 'song', table: songs, nameColumn: songs.title, createdBy: songs.createdBy },
  { entityType: 'setlist', table: setlists, nameColumn: setlists.name, createdBy: sql<null>`null` },
] as const;

/** Returns the songs and setlists that can still be restored, the last deleted first. */
export async function listTrashItems(reader: Reader, deviceTime: number): Promise<TrashItem[]> {
  const serverTime = deviceTime + (await getSyncState(reader)).clockOffsetMs;
  const items: TrashItem[] = [];
  for (const { entityType, table, nameColumn, createdBy } of TRASH_SOURCES) {
    const rows = await reader.orm
      .select({
        id: table.id,
        libraryId: table.libraryId,
        createdBy,
        name: nameColumn,
        deletedAt: table.deletedAt,
      })
      .from(table)
      // Unlike IS NOT NULL, a range condition makes SQLite use an index.
      .where(gt(table.deletedAt, 0));
    for (const row of rows) {
      const deletedAt = Number(row.deletedAt);
      const remainingDays = getRemainingTrashDays(deletedAt, serverTime);
      if (remainingDays > 0) items.push({ ...row, entityType, deletedAt, remainingDays });
    }
  }
  return orderBy(items, ['deletedAt', 'name'], ['desc', 'asc']);
}

/** Returns the names of the setlists, outside Trash, that have an entry for one of `songIds`. */
export async function listAffectedSetlistNames(
  { orm }: Reader,
  songIds: string[],
): Promise<string[]> {
  const rows = [];
  for (const batch of chunk(songIds, MAX_ROWS_PER_STATEMENT)) {
    const batchRows = await orm
      .selectDistinct({ id: setlists.id, name: setlists.name })
      .from(setlistEntries)
      .innerJoin(setlists, eq(setlists.id, setlistEntries.setlistId))
      .where(
        and(
          inArray(setlistEntries.songId, batch),
          isNull(setlistEntries.deletedAt),
          isNull(setlists.deletedAt),
        ),
      );
    rows.push(...batchRows);
  }
  return uniqBy(rows, ({ id }) => id)
    .map(({ name }) => name)
    .sort();
}
