import {
  formatKey,
  getSoundingKey,
  normalizeSearchText,
  type SearchableSong,
  type SongOrder,
  type SortableSong,
} from '@standlight/core';
import { and, between, desc, eq, exists, inArray, isNull, max, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import type { Reader } from '../database';
import { attachments, type Song, songPreferences, songs } from '../schema';

/** What a list needs of a song. `keyName` is the reader's sounding key in the song's notation. */
export interface SongSummary
  extends
    SortableSong,
    SearchableSong,
    Pick<
      Song,
      'libraryId' | 'title' | 'artist' | 'tags' | 'folderId' | 'durationSeconds' | 'createdBy'
    > {
  hasAttachments: boolean;
}

interface SummaryQuery {
  where: SQL;
  orderBy?: (SQL | SQLiteColumn)[];
  limit?: number;
}

/** Other reads run between two batches, so opening a song never waits for the whole library. */
const BATCH_SIZE = 200;

/** The tables that a summary is read from, each with its column that holds the song's id. */
export const SONG_SUMMARY_SOURCES = [
  { table: songs, songIdColumnName: 'id' },
  { table: songPreferences, songIdColumnName: 'id' },
  { table: attachments, songIdColumnName: 'song_id' },
];

/** Agrees with `sortSongs`. The title and the id break ties. */
const PRIMARY_TERMS_BY_ORDER: Record<SongOrder, SQL[]> = {
  title: [],
  artist: [sql`${songs.sortArtist} nulls last`],
  createdAt: [desc(songs.createdAt)],
  updatedAt: [desc(songs.updatedAt)],
};

/** Reads the first `limit` songs outside Trash through the index of `order`. */
export function listFirstSongSummaries(
  reader: Reader,
  order: SongOrder,
  limit: number,
): Promise<SongSummary[]> {
  const orderBy = [...PRIMARY_TERMS_BY_ORDER[order], songs.sortTitle, songs.id];
  return selectSummaries(reader, { where: isNull(songs.deletedAt), orderBy, limit });
}

/** Leaves out the songs that are missing or in Trash. */
export async function listSongSummaries(reader: Reader, ids: string[]): Promise<SongSummary[]> {
  const summaries = [];
  for (const batch of chunk(ids, BATCH_SIZE)) {
    summaries.push(...(await selectSummaries(reader, { where: inArray(songs.id, batch) })));
  }
  return summaries;
}

/** Reads every song outside Trash in storage order, which visits each page of the file once. */
export async function listAllSongSummaries(reader: Reader): Promise<SongSummary[]> {
  const rowId = sql`${songs}.rowid`;
  const result = await reader.orm
    .select({ maxRowId: max(rowId) })
    .from(songs)
    .get();
  const summaries = [];
  for (let start = 1; start <= Number(result?.maxRowId); start += BATCH_SIZE) {
    const where = between(rowId, start, start + BATCH_SIZE - 1);
    summaries.push(...(await selectSummaries(reader, { where })));
  }
  return summaries;
}

async function selectSummaries(
  { orm }: Reader,
  { where, orderBy = [], limit = BATCH_SIZE }: SummaryQuery,
): Promise<SongSummary[]> {
  const songAttachments = orm
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.songId, songs.id), isNull(attachments.deletedAt)));
  const rows = await orm
    .select({
      song: {
        id: songs.id,
        libraryId: songs.libraryId,
        title: songs.title,
        artist: songs.artist,
        tags: songs.tags,
        folderId: songs.folderId,
        durationSeconds: songs.durationSeconds,
        createdBy: songs.createdBy,
        createdAt: songs.createdAt,
        updatedAt: songs.updatedAt,
        sortTitle: songs.sortTitle,
        sortArtist: songs.sortArtist,
        searchLyrics: songs.searchLyrics,
      },
      deletedAt: songs.deletedAt,
      originalKey: songs.originalKey,
      notation: songs.notation,
      transpose: songPreferences.transpose,
      transposeBaseKey: songPreferences.transposeBaseKey,
      hasAttachments: exists(songAttachments).mapWith(Boolean),
    })
    .from(songs)
    .leftJoin(
      songPreferences,
      and(eq(songPreferences.id, songs.id), isNull(songPreferences.deletedAt)),
    )
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);

  // A SQL condition on `deletedAt` would make SQLite scan a sort index instead of seeking the rows.
  return rows
    .filter(({ deletedAt }) => deletedAt === null)
    .map(({ song, originalKey, notation, transpose, transposeBaseKey, hasAttachments }) => {
      const key = getSoundingKey(originalKey, { transpose: transpose ?? 0, transposeBaseKey });
      return {
        ...song,
        hasAttachments,
        keyName: key && formatKey(key, notation),
        searchTitle: normalizeSearchText(song.title),
        searchDetails: normalizeSearchText([song.artist, ...song.tags].join(' ')),
      };
    });
}
