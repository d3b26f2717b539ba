import { applyEntryOrder } from '@standlight/core';
import { and, eq, isNull, max } from 'drizzle-orm';

import type { Reader, Transaction } from '../database';
import { insertEntities, updateEntities, updateEntity } from '../entityWrites';
import {
  entryPreferences,
  setlistEntries,
  type SetlistEntry,
  setlists,
  type Song,
  type SongPreference,
  songPreferences,
  songs,
} from '../schema';

export type EntryEdit = Partial<Pick<SetlistEntry, 'keyOverride' | 'note'>>;
export type NewEntry = EntryEdit & { id?: string; songId: string };

export interface EntryWithSong extends SetlistEntry {
  song: Song;
  songPreference: SongPreference | null;
  /** The capo that the user chose for this entry. */
  entryCapo: number | null;
}

/** As an inner join condition, hides an entry while its song is in Trash or not on the device. */
export const IS_ENTRY_VISIBLE = and(
  eq(songs.id, setlistEntries.songId),
  isNull(songs.deletedAt),
  isNull(setlistEntries.deletedAt),
);

/** Returns the visible entries in playing order. */
export function listEntries({ orm }: Reader, setlistId: string): Promise<EntryWithSong[]> {
  return orm
    .select({
      entry: setlistEntries,
      song: songs,
      songPreference: songPreferences,
      entryCapo: entryPreferences.capo,
    })
    .from(setlistEntries)
    .innerJoin(songs, IS_ENTRY_VISIBLE)
    .leftJoin(songPreferences, eq(songPreferences.id, songs.id))
    .leftJoin(entryPreferences, eq(entryPreferences.id, setlistEntries.id))
    .where(eq(setlistEntries.setlistId, setlistId))
    .orderBy(setlistEntries.position, setlistEntries.id)
    .then((rows) => rows.map(({ entry, ...related }) => ({ ...entry, ...related })));
}

/** Adds `entries` at the end of the setlist, in its library, and returns their ids in order. */
export async function appendEntries(
  transaction: Transaction,
  setlistId: string,
  entries: NewEntry[],
): Promise<string[]> {
  // Removed entries count too, so that restoring one cannot collide with a new position.
  const setlist = await transaction.orm
    .select({ libraryId: setlists.libraryId, lastPosition: max(setlistEntries.position) })
    .from(setlists)
    .leftJoin(setlistEntries, eq(setlistEntries.setlistId, setlists.id))
    .where(eq(setlists.id, setlistId))
    .groupBy(setlists.id)
    .get();
  if (!setlist)
    throw new Error(`Cannot append entries to setlist ${setlistId}: it does not exist.`);

  const firstPosition = (setlist.lastPosition ?? -1) + 1;
  const entities = entries.map((entry, index) => ({
    ...entry,
    setlistId,
    libraryId: setlist.libraryId,
    position: firstPosition + index,
  }));
  return insertEntities(transaction, 'setlistEntry', entities);
}

export function updateEntry(transaction: Transaction, id: string, edit: EntryEdit): Promise<void> {
  return updateEntity(transaction, 'setlistEntry', id, edit);
}

/**
 * Writes the position of every entry, hidden ones included, with one timestamp. Of two concurrent
 * reorders, the later therefore wins as a whole.
 */
export async function reorderEntries(
  transaction: Transaction,
  setlistId: string,
  orderedIds: string[],
): Promise<void> {
  const entries = await transaction.orm
    .select({ id: setlistEntries.id })
    .from(setlistEntries)
    .where(and(eq(setlistEntries.setlistId, setlistId), isNull(setlistEntries.deletedAt)))
    .orderBy(setlistEntries.position, setlistEntries.id);
  const updates = applyEntryOrder(entries, orderedIds).map(({ id }, position) => ({
    id,
    fields: { position },
  }));
  await updateEntities(transaction, 'setlistEntry', updates);
}
