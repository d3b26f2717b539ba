import type { ImportFailure } from '@standlight/core/import';

import type { Reader, Transaction } from '../database';
import { insertRows } from '../insertRows';
import {
  importedEntities,
  type ImportedEntity,
  importFailures,
  type ImportJob,
  importJobs,
} from '../schema';

export async function findImportJob({ orm }: Reader): Promise<ImportJob | null> {
  return (await orm.select().from(importJobs).get()) ?? null;
}

export function listImportFailures({ orm }: Reader): Promise<ImportFailure[]> {
  return orm.select().from(importFailures).orderBy(importFailures.id);
}

/** Replaces the previous job, which can then no longer be undone. */
export async function createImportJob(transaction: Transaction, sourceName: string): Promise<void> {
  const counts = { songs: 0, setlists: 0, attachments: 0 };
  await deleteImportJob(transaction);
  await transaction.orm.insert(importJobs).values({ sourceName, state: 'running', counts });
}

export async function updateImportJob(
  { orm }: Transaction,
  fields: Partial<Pick<ImportJob, 'state' | 'counts'>>,
): Promise<void> {
  await orm.update(importJobs).set(fields);
}

/** Keeps what the job imported. */
export async function deleteImportJob({ orm }: Transaction): Promise<void> {
  await orm.delete(importJobs);
  await orm.delete(importedEntities);
  await orm.delete(importFailures);
}

export async function recordImportedEntities(
  transaction: Transaction,
  entityType: ImportedEntity['entityType'],
  ids: string[],
): Promise<void> {
  const rows = ids.map((id) => ({ id, entityType }));
  await insertRows(transaction, importedEntities, rows);
}

export async function recordImportFailures(
  transaction: Transaction,
  failures: ImportFailure[],
): Promise<void> {
  await insertRows(transaction, importFailures, failures);
}
