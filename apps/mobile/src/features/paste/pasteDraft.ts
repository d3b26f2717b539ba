import type { ParsedSong } from '@standlight/core';
import {
  createSongFormValues,
  EMPTY_SONG_FIELDS,
  type LineCorrection,
  mergePastedSong,
} from '@standlight/core/editing';

import type { Transaction } from '@/db/database';
import { defineDeviceValue, type DeviceValue } from '@/db/repositories/deviceValues';
import type { PreferenceFields } from '@/db/repositories/preferences';
import { defineSongDraft } from '@/db/repositories/songDrafts';
import { findEditableSong, saveSong } from '@/features/editor/editorSession';

export interface PasteDraft {
  text: string;
  corrections: LineCorrection[];
  /** Used if `text` names no title. */
  fallbackTitle: string;
}

/** The parameters of the `/paste` route. */
export type PasteTarget = {
  /** Separates prefilled text from the user's own draft. */
  draftId?: string;
  /** The existing song that receives the chart. */
  songId?: string;
  folderId?: string;
};

export const EMPTY_PASTE_DRAFT: PasteDraft = { text: '', corrections: [], fallbackTitle: '' };

export function definePasteDraft(draftId = 'default'): DeviceValue<PasteDraft> {
  return defineDeviceValue(`pasteDraft:${draftId}`);
}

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
