import type { ParsedSong } from '@standlight/core';
import { createSongFormValues, EMPTY_SONG_FIELDS, mergePastedSong } from '@standlight/core/editing';

import type { Transaction } from '@/db/database';
import type { PreferenceFields } from '@/db/repositories/preferences';
import { defineSongDraft } from '@/db/repositories/songDrafts';
import { findEditableSong, saveSong } from '@/features/editor/editorSession';

import type { PasteTarget } from './pasteDraft';

/** Stores `song` as a draft of the editor. */
export async function writeEditorDraft(
  transaction: Transaction,
  song: ParsedSong,
  { songId, folderId }: PasteTarget,
): Promise<void> {
  const baseSong = await findEditableSong(transaction, songId ?? null);
  const baseFields = baseSong ?? { ...EMPTY_SONG_FIELDS, folderId: folderId ?? null };
  const values = createSongFormValues(mergePastedSong(baseFields, song));
  await defineSongDraft(songId ?? null).writeValue(transaction, {
    baseSong,
    initialValues: values,
    values,
    preference: getPreference(song),
  });
}

export async function createPastedSongs(
  transaction: Transaction,
  songs: ParsedSong[],
  { folderId }: PasteTarget,
): Promise<void> {
  for (const [index, song] of songs.entries()) {
    const fields = mergePastedSong({ ...EMPTY_SONG_FIELDS, folderId: folderId ?? null }, song);
    const title = fields.title || `Untitled song ${index + 1}`;
    const draft = { baseSong: null, preference: getPreference(song) };
    await saveSong(transaction, draft, { ...fields, title });
  }
}

function getPreference({ transpose, capo, originalKey }: ParsedSong): PreferenceFields | undefined {
  if (transpose === 0 && capo === null) return undefined;
  return { transpose, transposeBaseKey: originalKey, capo };
}
