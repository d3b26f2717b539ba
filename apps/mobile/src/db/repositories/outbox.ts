import { and, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';

import type { Reader, Transaction } from '../database';
import { type EntityType, outbox, type OutboxChange } from '../schema';

export async function countPendingChanges({ orm }: Reader): Promise<number> {
  return orm.$count(outbox);
}

/** Returns the oldest changes within both limits, and the oldest one even if it is larger. */
export async function readOutboxBatch(
  { orm }: Reader,
  limits: { maxChangeCount: number; maxFieldBytes: number },
): Promise<OutboxChange[]> {
  const sizes = await orm
    .select({ byteCount: sql<number>`length(cast(${outbox.fields} as blob))` })
    .from(outbox)
    .orderBy(outbox.sequence)
    .limit(limits.maxChangeCount);
  let changeCount = 0;
  let totalBytes = 0;
  for (const { byteCount } of sizes) {
    totalBytes += byteCount;
    if (changeCount > 0 && totalBytes > limits.maxFieldBytes) break;
    changeCount += 1;
  }
  if (changeCount === 0) return [];
  return orm.select().from(outbox).orderBy(outbox.sequence).limit(changeCount);
}

export async function deleteChangesThrough({ orm }: Transaction, sequence: number): Promise<void> {
  await orm.delete(outbox).where(lte(outbox.sequence, sequence));
}

/** Returns the unacknowledged changes of `entityIds`, the oldest first. */
export function listPendingChanges(
  { orm }: Reader,
  entityType: EntityType,
  entityIds: string[],
): Promise<OutboxChange[]> {
  return orm
    .select()
    .from(outbox)
    .where(matchEntities(entityType, entityIds))
    .orderBy(outbox.sequence);
}

export async function deletePendingChanges(
  { orm }: Transaction,
  entityType: EntityType,
  entityIds: string[],
): Promise<void> {
  await orm.delete(outbox).where(matchEntities(entityType, entityIds));
}

function matchEntities(entityType: EntityType, entityIds: string[]): SQL | undefined {
  return and(eq(outbox.entityType, entityType), inArray(outbox.entityId, entityIds));
}
