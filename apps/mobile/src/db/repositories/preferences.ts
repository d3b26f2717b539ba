import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Reader, Transaction } from '../database';
import { type EntityFields, updateEntity, upsertEntity } from '../entityWrites';
import { entryPreferences, setlistEntries, setlists, songPreferences } from '../schema';

/** A field that is `null` or absent is not chosen. */
export type PreferenceFields = Omit<EntityFields<'songPreference'>, 'deletedAt'>;

/** The setlist entry through which a song is read. */
export interface ReaderEntry {
  id: string;
  setlistId: string;
  setlistName: string;
  libraryId: string;
  keyOverride: string | null;
  note: string | null;
  /** The reader's capo for this entry, which takes precedence over the one for the song. */
  capo: number | null;
}

/** Everything apart from the song itself that decides how this user sees it. */
export interface ReaderState {
  preference: PreferenceFields;
  entry: ReaderEntry | null;
}

const preferenceColumns = omit(getTableColumns(songPreferences), [
  'id',
  'libraryId',
  'updatedAt',
  'deletedAt',
]);

/** An `entryId` that was removed, or that belongs to another song, is ignored. */
export async function getReaderState(
  reader: Reader,
  songId: string,
  entryId?: string | null,
): Promise<ReaderState> {
  const [preference = {}, entry = null] = await Promise.all([
    reader.orm
      .select(preferenceColumns)
      .from(songPreferences)
      .where(eq(songPreferences.id, songId))
      .get(),
    entryId ? findReaderEntry(reader, songId, entryId) : null,
  ]);
  return { preference, entry };
}

function findReaderEntry(
  { orm }: Reader,
  songId: string,
  entryId: string,
): Promise<ReaderEntry | undefined> {
  return orm
    .select({
      id: setlistEntries.id,
      setlistId: setlistEntries.setlistId,
      setlistName: setlists.name,
      libraryId: setlists.libraryId,
      keyOverride: setlistEntries.keyOverride,
      note: setlistEntries.note,
      capo: entryPreferences.capo,
    })
    .from(setlistEntries)
    .innerJoin(setlists, eq(setlists.id, setlistEntries.setlistId))
    .leftJoin(entryPreferences, eq(entryPreferences.id, setlistEntries.id))
    .where(
      and(
        eq(setlistEntries.id, entryId),
        eq(setlistEntries.songId, songId),
        isNull(setlistEntries.deletedAt),
      ),
    )
    .get();
}

export function updateSongPreference(
  transaction: Transaction,
  songId: string,
  changes: PreferenceFields,
): Promise<void> {
  return upsertEntity(transaction, 'songPreference', songId, changes);
}

export function updateEntryCapo(
  transaction: Transaction,
  entryId: string,
  capo: number,
): Promise<void> {
  return upsertEntity(transaction, 'entryPreference', entryId, { capo });
}

export function updateKeyOverride(
  transaction: Transaction,
  entryId: string,
  keyOverride: string,
): Promise<void> {
  return updateEntity(transaction, 'setlistEntry', entryId, { keyOverride });
}
