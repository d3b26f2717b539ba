import { MAX_NAME_LENGTH, type SetlistTotals } from '@standlight/core';
import { and, count, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Reader, Transaction } from '../database';
import { insertEntities, insertEntity, type NewEntity, updateEntity } from '../entityWrites';
import {
  entryPreferences,
  type Setlist,
  setlistEntries,
  setlists,
  songPreferences,
  songs,
} from '../schema';
import {
  appendEntries,
  type EntryWithSong,
  IS_ENTRY_VISIBLE,
  listEntries,
  type NewEntry,
} from './setlistEntries';

export type SetlistFields = Pick<Setlist, 'name' | 'date'>;
export type SetlistSummary = Setlist & SetlistTotals;
export type SetlistWithEntries = Setlist & { entries: EntryWithSong[] };

/** The tables that `listSetlists` reads. */
export const SETLIST_SUMMARY_TABLES = [setlists, setlistEntries, songs];
/** The tables that `findSetlistWithEntries` reads. */
export const SETLIST_DETAIL_TABLES = [...SETLIST_SUMMARY_TABLES, songPreferences, entryPreferences];

const COPY_SUFFIX = ' copy';

/** Returns `null` for a setlist that is in Trash. */
export async function findSetlist({ orm }: Reader, id: string): Promise<Setlist | null> {
  const condition = and(eq(setlists.id, id), isNull(setlists.deletedAt));
  return (await orm.select().from(setlists).where(condition).get()) ?? null;
}

export async function findSetlistWithEntries(
  reader: Reader,
  id: string,
): Promise<SetlistWithEntries | null> {
  const setlist = await findSetlist(reader, id);
  return setlist && { ...setlist, entries: await listEntries(reader, id) };
}

/** Returns the setlists outside Trash, unordered, with the totals of their visible entries. */
export function listSetlists({ orm }: Reader): Promise<SetlistSummary[]> {
  return orm
    .select({
      ...getTableColumns(setlists),
      songCount: count(songs.id),
      durationSeconds: sql`total(${songs.durationSeconds})`.mapWith(Number),
      hasUntimedSongs: sql`${count(songs.durationSeconds)} < ${count(songs.id)}`.mapWith(Boolean),
    })
    .from(setlists)
    .leftJoin(setlistEntries, eq(setlistEntries.setlistId, setlists.id))
    .leftJoin(songs, IS_ENTRY_VISIBLE)
    .where(isNull(setlists.deletedAt))
    .groupBy(setlists.id);
}

export async function createSetlist(
  transaction: Transaction,
  setlist: NewEntity<'setlist'>,
  entries: NewEntry[] = [],
): Promise<string> {
  const id = await insertEntity(transaction, 'setlist', setlist);
  await appendEntries(transaction, id, entries);
  return id;
}

export function updateSetlist(
  transaction: Transaction,
  id: string,
  edit: Partial<SetlistFields>,
): Promise<void> {
  return updateEntity(transaction, 'setlist', id, edit);
}

/** Copies `source` into the personal library with its keys, notes and capos, and without a date. */
export async function duplicateSetlist(transaction: Transaction, source: Setlist): Promise<string> {
  const copies = (await listEntries(transaction, source.id)).map((entry) => ({
    ...entry,
    id: transaction.createId(),
  }));
  const baseName = [...source.name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).join('');
  const setlistId = await createSetlist(
    transaction,
    { name: baseName + COPY_SUFFIX },
    copies.map((entry) => pick(entry, ['id', 'songId', 'keyOverride', 'note'])),
  );
  const preferences = copies
    .filter((entry) => entry.entryCapo !== null)
    .map((entry) => ({ id: entry.id, capo: entry.entryCapo }));
  await insertEntities(transaction, 'entryPreference', preferences);
  return setlistId;
}
