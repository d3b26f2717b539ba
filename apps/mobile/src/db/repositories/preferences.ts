import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Reader, Transaction } from '../database';
import { type EntityFields, upsertEntity } from '../entityWrites';
import { entryPreferences, libraries, setlistEntries, setlists, songPreferences } from '../schema';

/** A field that is `null` or absent is not chosen. */
export type PreferenceFields = Omit<EntityFields<'songPreference'>, 'deletedAt'>;

/** The setlist entry through which a song is read. */
export interface ReaderEntry {
  id: string;
  setlistId: string;
  setlistName: string;
  /** The setlist is the user's own, or that of a band that they lead. */
  isEditable: boolean;
  /** Known only from a Follow Me update, so no capo can be saved for it. */
  isUnstored?: boolean;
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
  { orm, account }: Reader,
  songId: string,
  entryId: string,
): Promise<ReaderEntry | undefined> {
  const isEditable = or(eq(setlists.libraryId, account.libraryId), eq(libraries.role, 'leader'));
  return orm
    .select({
      id: setlistEntries.id,
      setlistId: setlistEntries.setlistId,
      setlistName: setlists.name,
      isEditable: sql`coalesce(${isEditable}, 0)`.mapWith(Boolean),
      keyOverride: setlistEntries.keyOverride,
      note: setlistEntries.note,
      capo: entryPreferences.capo,
    })
    .from(setlistEntries)
    .innerJoin(setlists, eq(setlists.id, setlistEntries.setlistId))
    .leftJoin(libraries, eq(libraries.id, setlists.libraryId))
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
