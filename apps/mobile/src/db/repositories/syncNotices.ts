import { desc, eq, inArray } from 'drizzle-orm';

import type { Reader, Transaction } from '../database';
import { chartEdits, type SyncNotice, syncNotices } from '../schema';

/** Returns the latest notice first. */
export function listSyncNotices({ orm }: Reader): Promise<SyncNotice[]> {
  return orm.select().from(syncNotices).orderBy(desc(syncNotices.createdAt));
}

/** Replaces an earlier notice about the same entity. */
export async function saveSyncNotice(
  { orm, getDeviceTime }: Transaction,
  notice: Omit<SyncNotice, 'createdAt'>,
): Promise<void> {
  const row = { ...notice, createdAt: getDeviceTime() };
  await orm
    .insert(syncNotices)
    .values(row)
    .onConflictDoUpdate({ target: syncNotices.entityId, set: row });
}

export async function deleteSyncNotice({ orm }: Transaction, entityId: string): Promise<void> {
  await orm.delete(syncNotices).where(eq(syncNotices.entityId, entityId));
}

export async function deleteAllSyncNotices({ orm }: Transaction): Promise<void> {
  await orm.delete(syncNotices);
}

export async function saveChartEdit(
  { orm }: Transaction,
  songId: string,
  changeId: string,
): Promise<void> {
  await orm
    .insert(chartEdits)
    .values({ songId, changeId })
    .onConflictDoUpdate({ target: chartEdits.songId, set: { changeId } });
}

/** Deletes this device's chart edits among `changeIds`, and returns the ids of their songs. */
export async function deleteChartEdits(
  { orm }: Transaction,
  changeIds: string[],
): Promise<string[]> {
  if (changeIds.length === 0) return [];
  const rows = await orm
    .delete(chartEdits)
    .where(inArray(chartEdits.changeId, changeIds))
    .returning();
  return rows.map((row) => row.songId);
}
