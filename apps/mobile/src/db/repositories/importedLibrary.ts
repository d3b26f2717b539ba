import type { BatchSetlist, BatchSong, ImportBatch, LibrarySong } from '@standlight/core/import';
import { eq, isNull } from 'drizzle-orm';
import { isNil, omit, pickBy } from 'es-toolkit';

import type { Reader, Transaction } from '../database';
import { getCorrectedTime, insertEntities, type NewEntity, upsertEntity } from '../entityWrites';
import { songPreferences, songs, userSettings } from '../schema';
import { saveAnnotations } from './annotations';
import { recordImportedEntities } from './importJobs';
import { createSetlist } from './setlists';

export interface NewImportedSong extends BatchSong {
  folderId: string | null;
  /** The attachment that the user reads in place of the chart. */
  attachmentId: string | null;
}

/** Returns the songs outside Trash, the oldest first. */
export function listLibrarySongs({ orm }: Reader): Promise<LibrarySong[]> {
  const { id, title, artist, originalKey } = songs;
  return orm
    .select({ id, title, artist, originalKey, transpose: songPreferences.transpose })
    .from(songs)
    .leftJoin(songPreferences, eq(songPreferences.id, songs.id))
    .where(isNull(songs.deletedAt))
    .orderBy(songs.createdAt);
}

export async function insertImportedSongs(
  transaction: Transaction,
  newSongs: NewImportedSong[],
): Promise<void> {
  const currentTime = await getCorrectedTime(transaction);
  const entities = newSongs.map(({ archivedState, ...song }) => ({
    ...omit(song, ['transpose', 'capo', 'folderPath', 'attachmentId']),
    scrollSecondsPerScreen: archivedState?.scrollSecondsPerScreen,
    createdAt: archivedState?.createdAt ?? currentTime,
    createdBy: transaction.account.id,
  }));
  const ids = await insertEntities(transaction, 'song', entities);
  await recordImportedEntities(transaction, 'song', ids);

  for (const { id, archivedState } of newSongs) {
    const items = archivedState?.annotations.map((item) => ({
      ...item,
      id: transaction.createId(),
    }));
    if (items) await saveAnnotations(transaction, id, items);
  }
}

export async function insertImportedPreferences(
  transaction: Transaction,
  newSongs: NewImportedSong[],
): Promise<void> {
  await insertEntities(transaction, 'songPreference', newSongs.flatMap(buildPreferences));
}

function buildPreferences(song: NewImportedSong): NewEntity<'songPreference'>[] {
  const { id, originalKey, transpose, capo, attachmentId, archivedState } = song;
  if (archivedState?.preference) return [{ ...archivedState.preference, id, attachmentId }];
  if (transpose === 0 && capo === null && attachmentId === null) return [];
  return [{ id, transpose, transposeBaseKey: originalKey, capo, attachmentId }];
}

export async function insertImportedSetlist(
  transaction: Transaction,
  { entries, ...fields }: BatchSetlist,
): Promise<void> {
  const newEntries = entries.map((entry) => ({ ...entry, id: transaction.createId() }));
  const setlistId = await createSetlist(
    transaction,
    fields,
    newEntries.map((entry) => omit(entry, ['capo'])),
  );
  const preferences = newEntries.flatMap(({ id, capo }) => (isNil(capo) ? [] : { id, capo }));
  await insertEntities(transaction, 'entryPreference', preferences);
  await recordImportedEntities(transaction, 'setlist', [setlistId]);
}

/** Never replaces a setting that the user has chosen in this account. */
export async function applyImportedSettings(
  transaction: Transaction,
  settings: NonNullable<ImportBatch['settings']>,
): Promise<void> {
  const stored = await transaction.orm.select().from(userSettings).get();
  const fields = pickBy(settings, (value, name) => !isNil(value) && isNil(stored?.[name]));
  const names = Object.keys(fields);
  if (names.length === 0) return;
  await upsertEntity(transaction, 'userSettings', transaction.account.id, fields);
  await recordImportedEntities(transaction, 'userSettings', names);
}
