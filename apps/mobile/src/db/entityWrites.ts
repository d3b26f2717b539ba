import { inArray } from 'drizzle-orm';
import { chunk, groupBy, isUndefined, omit, omitBy } from 'es-toolkit';

import type { Transaction } from './database';
import { type DerivedSongColumn, deriveSongColumns } from './derivedColumns';
import { insertRows } from './insertRows';
import { sanitizeFields } from './sanitizeFields';
import { ENTITY_TABLES, type EntityType, outbox, syncState } from './schema';

type Row = Record<string, unknown>;
type InsertValues<Type extends EntityType> = (typeof ENTITY_TABLES)[Type]['$inferInsert'];
type ManagedColumn = 'id' | 'libraryId' | 'updatedAt' | 'bodyUpdatedAt' | DerivedSongColumn;

export type EntityFields<Type extends EntityType> = Omit<InsertValues<Type>, ManagedColumn>;

/** `id` defaults to a new UUID, and `libraryId` to the personal library. */
export type NewEntity<Type extends EntityType> = EntityFields<Type> & {
  id?: string;
  libraryId?: string;
};

export interface EntityUpdate<Type extends EntityType> {
  id: string;
  /** Pass only what the user changed, because each field overrides other devices' edits. */
  fields: Partial<EntityFields<Type>>;
  baseBodyUpdatedAt?: number;
}

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
export const MAX_ROWS_PER_STATEMENT = 500;
/** The first two stay on the device, and the server sets the others. */
const UNSENT_FIELDS = ['localPath', 'uploadState', 'createdBy', 'remotePath'];

/** Returns the current time on the server's clock. */
export async function getCorrectedTime(transaction: Transaction): Promise<number> {
  const state = await transaction.orm.select().from(syncState).get();
  return transaction.getDeviceTime() + (state?.clockOffsetMs ?? 0);
}

/** Inserts `entities`, appends them to the outbox and returns their ids in order. */
export async function insertEntities<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  entities: NewEntity<Type>[],
): Promise<string[]> {
  const updatedAt = await getCorrectedTime(transaction);
  const changes = entities.map(({ id, libraryId, ...fields }) => ({
    entityType,
    entityId: id ?? transaction.createId(),
    libraryId: libraryId ?? transaction.account.libraryId,
    updatedAt,
    fields: sanitizeFields(fields),
  }));
  const rows = changes.map(({ entityId, libraryId, fields }) => ({
    ...buildColumnValues(fields, updatedAt),
    id: entityId,
    libraryId,
  }));
  await insertRows(transaction, getTable(entityType), rows);
  await appendToOutbox(transaction, changes);
  return rows.map((row) => row.id);
}

export async function insertEntity<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  entity: NewEntity<Type>,
): Promise<string> {
  const id = entity.id ?? transaction.createId();
  await insertEntities(transaction, entityType, [{ ...entity, id }]);
  return id;
}

/**
 * Applies `updates` with one timestamp, later than each value that they replace, and appends them
 * to the outbox. Throws if a row does not exist.
 */
export async function updateEntities<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  updates: EntityUpdate<Type>[],
): Promise<void> {
  const table = getTable(entityType);
  const ids = updates.map((update) => update.id);
  const rowById = await findRowHeaders(transaction, entityType, ids);
  let updatedAt = await getCorrectedTime(transaction);
  for (const row of rowById.values()) updatedAt = Math.max(updatedAt, row.updatedAt + 1);

  const changes = updates.map(({ id, fields: rawFields, baseBodyUpdatedAt }) => {
    const fields = sanitizeFields(rawFields);
    const libraryId = rowById.get(id)?.libraryId;
    if (!libraryId) throw new Error(`Cannot update ${entityType} ${id}: it does not exist.`);
    return { entityType, entityId: id, libraryId, updatedAt, baseBodyUpdatedAt, fields };
  });
  // Rows that get the same values share a statement, which makes bulk edits fast.
  const changesByFields = groupBy(changes, ({ fields }) => JSON.stringify(fields));
  for (const group of Object.values(changesByFields)) {
    const values = buildColumnValues(group[0]?.fields ?? {}, updatedAt);
    const groupIds = group.map(({ entityId }) => entityId);
    for (const batch of chunk(groupIds, MAX_ROWS_PER_STATEMENT)) {
      await transaction.orm.update(table).set(values).where(inArray(table.id, batch));
    }
  }
  await appendToOutbox(transaction, changes);
}

export function updateEntity<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  id: string,
  fields: Partial<EntityFields<Type>>,
): Promise<void> {
  return updateEntities(transaction, entityType, [{ id, fields }]);
}

/** Updates the row `id`, or inserts it. For preferences, whose id is that of their subject. */
export async function upsertEntity<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  id: string,
  fields: EntityFields<Type>,
): Promise<void> {
  const rowById = await findRowHeaders(transaction, entityType, [id]);
  if (rowById.has(id)) await updateEntity(transaction, entityType, id, fields);
  else await insertEntity(transaction, entityType, { ...fields, id });
}

/** Writes tombstones; the rows stay. */
export async function deleteEntities(
  transaction: Transaction,
  entityType: EntityType,
  ids: string[],
): Promise<void> {
  const deletedAt = await getCorrectedTime(transaction);
  const updates = ids.map((id) => ({ id, fields: { deletedAt } }));
  await updateEntities(transaction, entityType, updates);
}

export async function restoreEntities(
  transaction: Transaction,
  entityType: EntityType,
  ids: string[],
): Promise<void> {
  const updates = ids.map((id) => ({ id, fields: { deletedAt: null } }));
  await updateEntities(transaction, entityType, updates);
}

export function getTable(entityType: EntityType): (typeof ENTITY_TABLES)[EntityType] {
  return ENTITY_TABLES[entityType];
}

/** Adds the timestamps, and the columns that are derived from a song's title and body. */
function buildColumnValues(fields: Row, updatedAt: number): Row & { updatedAt: number } {
  return {
    ...fields,
    ...deriveSongColumns(fields),
    ...(typeof fields.body === 'string' && { bodyUpdatedAt: updatedAt }),
    updatedAt,
  };
}

async function findRowHeaders(
  { orm }: Transaction,
  entityType: EntityType,
  ids: string[],
): Promise<Map<string, { libraryId: string; updatedAt: number }>> {
  const table = getTable(entityType);
  const columns = { id: table.id, libraryId: table.libraryId, updatedAt: table.updatedAt };
  const rows = [];
  for (const batch of chunk(ids, MAX_ROWS_PER_STATEMENT)) {
    rows.push(...(await orm.select(columns).from(table).where(inArray(table.id, batch))));
  }
  return new Map(rows.map((row) => [row.id, row]));
}

async function appendToOutbox(
  transaction: Transaction,
  changes: Omit<typeof outbox.$inferInsert, 'changeId'>[],
): Promise<void> {
  const rows = changes
    .map((change) => ({
      ...change,
      changeId: transaction.createId(),
      fields: omitBy(omit(change.fields, UNSENT_FIELDS), isUndefined),
    }))
    .filter((change) => Object.keys(change.fields).length > 0);
  await insertRows(transaction, outbox, rows);
}
