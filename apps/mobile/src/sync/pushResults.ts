import { keyBy } from 'es-toolkit';

import type { Schemas } from '@/api/types';
import type { Transaction } from '@/db/database';
import { deleteChangesThrough } from '@/db/repositories/outbox';
import { findSong } from '@/db/repositories/songs';
import { findEntity, type SyncedRow } from '@/db/repositories/syncedRows';
import { saveChartEdit, saveSyncNotice } from '@/db/repositories/syncNotices';
import type { EntityType, OutboxChange, Song, SyncNotice } from '@/db/schema';

import { copyRevertedSong } from './personalCopy';
import { applyRecords } from './records';
import { discardEntities } from './removals';

type ResultCode = Schemas['ChangeResult']['code'];
type RefusalCode = Exclude<ResultCode, 'applied' | 'superseded' | 'chart_superseded'>;

/** Removes `batch` from the outbox. The response's records revert what was refused or lost. */
export async function applyPushResponse(
  transaction: Transaction,
  batch: OutboxChange[],
  { results, records }: Schemas['PushResponse'],
): Promise<void> {
  const resultById = keyBy(results, (result) => result.changeId);
  for (const change of batch) {
    const result = resultById[change.changeId];
    if (!result) throw new Error(`The response has no result for change ${change.changeId}.`);
    const record = records[change.entityType].find(({ id }) => id === change.entityId);
    await applyResult(transaction, change, result.code, record);
  }
  await deleteChangesThrough(transaction, Math.max(...batch.map((change) => change.sequence)));
  await applyRecords(transaction, records);
}

async function applyResult(
  transaction: Transaction,
  change: OutboxChange,
  code: ResultCode,
  record: SyncedRow | undefined,
): Promise<void> {
  const { entityType, entityId, changeId } = change;
  if (code === 'applied' || code === 'superseded') {
    if (change.baseBodyUpdatedAt !== null) await saveChartEdit(transaction, entityId, changeId);
    return;
  }

  const songToRevert = record && (await findSongWithUnsavedBody(transaction, change, record));
  if (code === 'chart_superseded') {
    if (songToRevert) await addNotice(transaction, 'lost_edit', entityType, entityId);
  } else if (songToRevert) {
    await copyRevertedSong(transaction, songToRevert);
  } else if (record) {
    await addNotice(transaction, code, entityType, entityId);
  } else {
    await handleMissingEntity(transaction, change, code);
  }
}

/** Returns the song if its local body is that of `change`, and the server's is another. */
async function findSongWithUnsavedBody(
  transaction: Transaction,
  { entityId, fields }: OutboxChange,
  record: SyncedRow,
): Promise<Song | null> {
  if (fields.body === undefined || fields.body === record.body) return null;
  const song = await findSong(transaction, entityId);
  return song?.body === fields.body ? song : null;
}

/** Handles a refused change to an entity that the server does not have for this account. */
async function handleMissingEntity(
  transaction: Transaction,
  { entityType, entityId, fields }: OutboxChange,
  code: RefusalCode,
): Promise<void> {
  // A copy of an invalid song would be refused too, and a new attachment has the only file.
  const isInvalidSong = entityType === 'song' && code === 'invalid';
  const isNewAttachment = entityType === 'attachment' && 'songId' in fields;
  if (isInvalidSong || isNewAttachment) {
    return addNotice(transaction, 'device_only', entityType, entityId);
  }
  // A deletion has the result that the user intended, and a song's copy has a notice of its own.
  if (entityType !== 'song' && !fields.deletedAt) {
    await addNotice(transaction, code, entityType, entityId);
  }
  await discardEntities(transaction, entityType, [entityId]);
}

async function addNotice(
  transaction: Transaction,
  kind: SyncNotice['kind'],
  entityType: EntityType,
  entityId: string,
): Promise<void> {
  const entity = await findEntity(transaction, entityType, entityId);
  if (!entity) return;
  // One notice covers all entries of a refused reorder.
  if ('setlistId' in entity) return addNotice(transaction, kind, 'setlist', entity.setlistId);
  const names: { id: string; title?: string; name?: string; fileName?: string } = entity;
  const entityName = names.title ?? names.name ?? names.fileName ?? null;
  await saveSyncNotice(transaction, { kind, entityId, entityName });
}
