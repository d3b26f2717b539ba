import type { LibrarySnapshot, SnapshotSong } from '@standlight/core/export/archive';
import { eq, isNull } from 'drizzle-orm';
import { groupBy, keyBy, omit, pick } from 'es-toolkit';

import type { Reader } from '../database';
import {
  annotations,
  attachments,
  entryPreferences,
  setlistEntries,
  setlists,
  songPreferences,
  songs,
  userSettings,
} from '../schema';
import { listFolders } from './folders';
import { IS_ENTRY_VISIBLE } from './setlistEntries';

const ENTITY_COLUMNS = ['id', 'libraryId', 'updatedAt', 'deletedAt'] as const;
const SONG_COLUMNS = [
  'id',
  'title',
  'artist',
  'body',
  'originalKey',
  'notation',
  'tempo',
  'timeSig',
  'durationSeconds',
  'scrollSecondsPerScreen',
  'folderId',
  'tags',
  'createdAt',
] as const;

/** Reads all libraries of the account. Pass a transaction, so that no sync comes in between. */
export async function readLibrarySnapshot(reader: Reader): Promise<LibrarySnapshot> {
  const settings = await reader.orm.select().from(userSettings).get();
  return {
    settings: settings ? omit(settings, ENTITY_COLUMNS) : {},
    folders: (await listFolders(reader)).map((folder) => pick(folder, ['id', 'name', 'parentId'])),
    songs: await listSnapshotSongs(reader),
    setlists: await listSnapshotSetlists(reader),
  };
}

async function listSnapshotSongs({ orm }: Reader): Promise<SnapshotSong[]> {
  const songRows = await orm
    .select()
    .from(songs)
    .where(isNull(songs.deletedAt))
    .orderBy(songs.sortTitle, songs.createdAt);
  const attachmentRows = await orm
    .select()
    .from(attachments)
    .where(isNull(attachments.deletedAt))
    .orderBy(attachments.createdAt);
  const annotationRows = await orm.select().from(annotations).orderBy(annotations.updatedAt);
  const preferenceById = keyBy(await orm.select().from(songPreferences), (row) => row.id);
  const attachmentsBySongId = groupBy(attachmentRows, (row) => row.songId);
  const annotationsBySongId = groupBy(annotationRows, (row) => row.songId);

  return songRows.map((song) => {
    const preference = preferenceById[song.id];
    return {
      ...pick(song, SONG_COLUMNS),
      preference: preference ? omit(preference, [...ENTITY_COLUMNS, 'attachmentId']) : null,
      annotations: (annotationsBySongId[song.id] ?? []).map((row) =>
        omit(row, ['id', 'songId', 'updatedAt']),
      ),
      attachments: (attachmentsBySongId[song.id] ?? []).map((row) => ({
        ...pick(row, ['fileName', 'sizeBytes', 'createdAt', 'localPath']),
        isPreferred: row.id === preference?.attachmentId,
      })),
    };
  });
}

async function listSnapshotSetlists({ orm }: Reader): Promise<LibrarySnapshot['setlists']> {
  const { setlistId, songId, keyOverride, note } = setlistEntries;
  const entryRows = await orm
    .select({ setlistId, songId, keyOverride, note, capo: entryPreferences.capo })
    .from(setlistEntries)
    .innerJoin(songs, IS_ENTRY_VISIBLE)
    .leftJoin(entryPreferences, eq(entryPreferences.id, setlistEntries.id))
    .orderBy(setlistEntries.position, setlistEntries.id);
  const entriesBySetlistId = groupBy(entryRows, (row) => row.setlistId);
  const setlistRows = await orm
    .select()
    .from(setlists)
    .where(isNull(setlists.deletedAt))
    .orderBy(setlists.date, setlists.name);
  return setlistRows.map(({ id, name, date }) => ({
    name,
    date,
    entries: (entriesBySetlistId[id] ?? []).map((row) => omit(row, ['setlistId'])),
  }));
}
