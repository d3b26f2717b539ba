import { Mutex } from 'async-mutex';
import { getTableName, gt, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { uniq } from 'es-toolkit';

import type { Reader } from '../database';
import {
  listAllSongSummaries,
  listSongSummaries,
  SONG_SUMMARY_SOURCES,
  type SongSummary,
} from './songSummaries';

interface Catalog {
  mutex: Mutex;
  summaries: SongSummary[];
  /** The last change that `summaries` reflects, or `null` before the first read. */
  sequence: number | null;
}

/** A temporary table: it belongs to the connection, so no migration creates it. */
const songChanges = sqliteTable('song_changes', {
  sequence: integer().primaryKey(),
  songId: text().notNull(),
});

const catalogByDatabase = new WeakMap<Reader, Catalog>();

/**
 * Returns every song outside Trash, unordered, for searching in memory (SQLite has no full-text
 * search in a browser). Only the first call reads all rows; later ones read the songs that changed.
 */
export function readSongCatalog(database: Reader): Promise<SongSummary[]> {
  const catalog = catalogByDatabase.get(database) ?? {
    mutex: new Mutex(),
    summaries: [],
    sequence: null,
  };
  catalogByDatabase.set(database, catalog);
  return catalog.mutex.runExclusive(async () => {
    if (catalog.sequence === null) {
      await createChangeLog(database);
      catalog.summaries = await listAllSongSummaries(database);
      catalog.sequence = 0;
    }
    const changes = await database.orm
      .select()
      .from(songChanges)
      .where(gt(songChanges.sequence, catalog.sequence))
      .orderBy(songChanges.sequence);
    const changedIds = uniq(changes.map(({ songId }) => songId));
    catalog.summaries = await reloadSummaries(database, catalog.summaries, changedIds);
    catalog.sequence = changes.at(-1)?.sequence ?? catalog.sequence;
    return catalog.summaries;
  });
}

async function reloadSummaries(
  database: Reader,
  summaries: SongSummary[],
  ids: string[],
): Promise<SongSummary[]> {
  if (ids.length === 0) return summaries;
  const staleIds = new Set(ids);
  const unchangedSummaries = summaries.filter(({ id }) => !staleIds.has(id));
  return [...unchangedSummaries, ...(await listSongSummaries(database, ids))];
}

/**
 * Logs each write with triggers. `updatedAt` cannot tell which rows changed, because a pull or a
 * reverted edit can change a field without advancing it.
 */
async function createChangeLog({ orm }: Reader): Promise<void> {
  await orm.run(sql`pragma temp_store = memory`);
  await orm.run(
    sql`create temp table if not exists song_changes (sequence integer primary key, song_id text not null)`,
  );
  for (const { table, songIdColumnName } of SONG_SUMMARY_SOURCES) {
    const tableName = getTableName(table);
    for (const event of ['insert', 'update', 'delete']) {
      const row = event === 'delete' ? 'old' : 'new';
      await orm.run(
        sql.raw(`create temp trigger if not exists log_${tableName}_${event} after ${event} on ${tableName}
          begin insert into song_changes (song_id) values (${row}.${songIdColumnName}); end`),
      );
    }
  }
}
