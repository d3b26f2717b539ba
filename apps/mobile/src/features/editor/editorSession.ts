import type { ChartFormat } from '@standlight/core';
import {
  createSongFormValues,
  EMPTY_SONG_FIELDS,
  type SongFields,
  splitTransposition,
} from '@standlight/core/editing';

import type { Reader, Transaction } from '@/db/database';
import { defineDeviceValue } from '@/db/repositories/deviceValues';
import { listFolders } from '@/db/repositories/folders';
import { updateSongPreference } from '@/db/repositories/preferences';
import { defineSongDraft, type SongDraft } from '@/db/repositories/songDrafts';
import { createSong, findSong, updateSong } from '@/db/repositories/songs';
import type { Song } from '@/db/schema';

export interface EditorSession {
  songId: string | null;
  draft: SongDraft;
  isDraftStored: boolean;
  format: ChartFormat;
}

export interface SaveResult {
  songId: string;
  /** `recreated`: the song no longer existed. `overwritten`: a newer chart was replaced. */
  outcome: 'created' | 'recreated' | 'updated' | 'overwritten';
}

export const preferredFormat = defineDeviceValue<ChartFormat>('editorFormat');

/** Returns null if `songId` has neither a draft nor a song outside Trash. */
export async function loadEditorSession(
  reader: Reader,
  songId: string | null,
  folderId: string | null,
): Promise<EditorSession | null> {
  const format = (await preferredFormat.readValue(reader)) ?? 'chordsOverLyrics';
  const storedDraft = await defineSongDraft(songId).readValue(reader);
  if (storedDraft) return { songId, draft: storedDraft, isDraftStored: true, format };

  const baseSong = await findEditableSong(reader, songId);
  if (songId && !baseSong) return null;
  const values = createSongFormValues(baseSong ?? { ...EMPTY_SONG_FIELDS, folderId });
  const draft = { baseSong, initialValues: values, values };
  return { songId, draft, isDraftStored: false, format };
}

export async function findEditableSong(reader: Reader, id: string | null): Promise<Song | null> {
  const song = id ? await findSong(reader, id) : null;
  return song?.deletedAt === null ? song : null;
}

/** Updates the draft's song with `fields`, or creates a song if there is none to update. */
export async function saveSong(
  transaction: Transaction,
  { baseSong, preference }: Pick<SongDraft, 'baseSong' | 'preference'>,
  fields: SongFields,
): Promise<SaveResult> {
  const folders = await listFolders(transaction);
  const folderId = folders.find((folder) => folder.id === fields.folderId)?.id ?? null;
  const { body, transpose } = splitTransposition(fields);
  const result = await writeSong(transaction, baseSong, { ...fields, body, folderId });
  const changes =
    transpose === 0
      ? preference
      : { ...preference, transpose, transposeBaseKey: fields.originalKey };
  if (changes) await updateSongPreference(transaction, result.songId, changes);
  return result;
}

async function writeSong(
  transaction: Transaction,
  baseSong: Song | null,
  fields: SongFields,
): Promise<SaveResult> {
  const currentSong = await findEditableSong(transaction, baseSong?.id ?? null);
  if (!baseSong || !currentSong) {
    const songId = await createSong(transaction, fields);
    return { songId, outcome: baseSong ? 'recreated' : 'created' };
  }
  await updateSong(transaction, baseSong, fields);
  const savedSong = await findSong(transaction, baseSong.id);
  const isOverwritten = ![baseSong.body, savedSong?.body].includes(currentSong.body);
  return { songId: baseSong.id, outcome: isOverwritten ? 'overwritten' : 'updated' };
}
