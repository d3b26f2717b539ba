import { groupBy } from 'es-toolkit';

import type { Schemas } from '@/api/types';
import type { Transaction } from '@/db/database';
import { deriveSongColumns } from '@/db/derivedColumns';
import { listPendingChanges } from '@/db/repositories/outbox';
import { type SyncedRow, upsertSyncedRows } from '@/db/repositories/syncedRows';
import { deleteChartEdits, saveSyncNotice } from '@/db/repositories/syncNotices';
import type { OutboxChange } from '@/db/schema';

import { ENTITY_TYPES } from './syncContext';

/** Stores the server's records. A field with a pending change keeps its local value. */
export async function applyRecords(
  transaction: Transaction,
  recordSet: Schemas['RecordSet'],
): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    const records: SyncedRow[] = recordSet[entityType];
    if (records.length === 0) continue;
    const ids = records.map((record) => record.id);
    const changes = await listPendingChanges(transaction, entityType, ids);
    const changesById = groupBy(changes, (change) => change.entityId);
    const rows = records.map((record) => {
      const row = (changesById[record.id] ?? []).reduce(applyPendingChange, record);
      return { ...row, ...deriveSongColumns(row) };
    });
    await upsertSyncedRows(transaction, entityType, rows);
  }
  await reportOverwrittenEdits(transaction, recordSet.song);
}

function applyPendingChange(row: SyncedRow, { fields, updatedAt }: OutboxChange): SyncedRow {
  return {
    ...row,
    ...fields,
    ...('body' in fields && { bodyUpdatedAt: updatedAt }),
    updatedAt: Math.max(row.updatedAt, updatedAt),
  };
}

async function reportOverwrittenEdits(
  transaction: Transaction,
  songs: Schemas['SongRecord'][],
): Promise<void> {
  const changeIds = songs.flatMap((song) => song.overwrittenChangeId ?? []);
  const songIds = await deleteChartEdits(transaction, changeIds);
  for (const { id, title } of songs.filter((song) => songIds.includes(song.id))) {
    await saveSyncNotice(transaction, { kind: 'lost_edit', entityId: id, entityName: title });
  }
}
