/** Sync's access to the entity tables. Its writes mirror the server, so they bypass the outbox. */
import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  ne,
  notInArray,
  sql,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Reader, Transaction } from '../database';
import { getTable } from '../entityWrites';
import { insertRows } from '../insertRows';
import {
  annotations,
  type Attachment,
  attachments,
  type Entity,
  type EntityType,
  songs,
} from '../schema';

export interface SyncedRow extends Record<string, unknown> {
  id: string;
  libraryId: string;
  updatedAt: number;
}

export async function findEntity(
  { orm }: Reader,
  entityType: EntityType,
  id: string,
): Promise<Entity<EntityType> | null> {
  const table = getTable(entityType);
  return (await orm.select().from(table).where(eq(table.id, id)).get()) ?? null;
}

/** All `rows` have the same columns. Other columns of a stored row keep their values. */
export async function upsertSyncedRows(
  transaction: Transaction,
  entityType: EntityType,
  rows: SyncedRow[],
): Promise<void> {
  const table = getTable(entityType);
  const assignments = Object.keys(rows[0] ?? {})
    .filter((name) => name !== 'id' && name in getTableColumns(table))
    .map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]);
  await insertRows(transaction, table, rows, {
    target: table.id,
    set: Object.fromEntries(assignments),
  });
}

/** Returns the ids in the library; with `candidateIds`, only those among them. */
export async function listIdsInLibrary(
  { orm }: Reader,
  entityType: EntityType,
  libraryId: string,
  candidateIds?: string[],
): Promise<string[]> {
  const table = getTable(entityType);
  const rows = await orm
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.libraryId, libraryId), candidateIds && inArray(table.id, candidateIds)));
  return rows.map((row) => row.id);
}

export async function moveSyncedRows(
  { orm }: Transaction,
  entityType: EntityType,
  ids: string[],
  libraryId: string,
): Promise<void> {
  const table = getTable(entityType);
  await orm.update(table).set({ libraryId }).where(inArray(table.id, ids));
}

export async function deleteSyncedRows(
  { orm }: Transaction,
  entityType: EntityType,
  ids: string[],
): Promise<void> {
  const table = getTable(entityType);
  await orm.delete(table).where(inArray(table.id, ids));
}

/** Returns the attachments of `songIds` whose files are on this device. */
export function listLocalAttachments({ orm }: Reader, songIds: string[]): Promise<Attachment[]> {
  const { songId, localPath, deletedAt } = attachments;
  return orm
    .select()
    .from(attachments)
    .where(and(inArray(songId, songIds), isNotNull(localPath), isNull(deletedAt)));
}

/**
 * Pairs each annotated song that the device no longer has with its copies that have no annotations.
 * A copy in the personal library comes first.
 */
export function listCopiesOfLostSongs({
  orm,
  account,
}: Reader): Promise<{ songId: string; copyId: string }[]> {
  const copies = alias(songs, 'copies');
  const annotatedIds = orm.select({ id: annotations.songId }).from(annotations);
  return orm
    .selectDistinct({ songId: annotations.songId, copyId: copies.id })
    .from(annotations)
    .innerJoin(copies, eq(copies.sourceSongId, annotations.songId))
    .leftJoin(songs, eq(songs.id, annotations.songId))
    .where(and(isNull(songs.id), notInArray(copies.id, annotatedIds)))
    .orderBy(ne(copies.libraryId, account.libraryId));
}

export async function moveAnnotations(
  { orm }: Transaction,
  sourceSongId: string,
  targetSongId: string,
): Promise<void> {
  await orm
    .update(annotations)
    .set({ songId: targetSongId })
    .where(eq(annotations.songId, sourceSongId));
}
