import type { Annotation } from '@standlight/core';
import { eq, inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Reader, Transaction } from '../database';
import { MAX_ROWS_PER_STATEMENT } from '../entityWrites';
import { annotations } from '../schema';

/** Returns a song's annotations in drawing order. */
export function listAnnotations({ orm }: Reader, songId: string): Promise<Annotation[]> {
  return orm
    .select()
    .from(annotations)
    .where(eq(annotations.songId, songId))
    .orderBy(annotations.updatedAt);
}

/** Inserts `items`, replacing stored annotations that have the same id. */
export async function saveAnnotations(
  transaction: Transaction,
  songId: string,
  items: Annotation[],
): Promise<void> {
  const updatedAt = transaction.getDeviceTime();
  await deleteAnnotations(transaction, items);
  for (const batch of chunk(items, MAX_ROWS_PER_STATEMENT)) {
    const rows = batch.map((item) => ({ ...item, songId, updatedAt }));
    await transaction.orm.insert(annotations).values(rows);
  }
}

export async function deleteAnnotations(
  { orm }: Transaction,
  items: Pick<Annotation, 'id'>[],
): Promise<void> {
  const ids = items.map((item) => item.id);
  for (const batch of chunk(ids, MAX_ROWS_PER_STATEMENT)) {
    await orm.delete(annotations).where(inArray(annotations.id, batch));
  }
}
