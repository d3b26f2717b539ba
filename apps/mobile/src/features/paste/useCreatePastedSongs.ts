import { formatSongCount, type ParsedSong } from '@standlight/core';
import { router } from 'expo-router';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { showToast } from '@/components/toast/toastStore';
import { useDatabase } from '@/db/DatabaseContext';
import { defineSongDraft } from '@/db/repositories/songDrafts';
import { useWrite } from '@/db/useWrite';
import { getEditorPath } from '@/features/editor/editorPath';

import type { PasteTarget } from './pasteDraft';
import { createPastedSongs, writeEditorDraft } from './pastedSongs';

/**
 * Returns a function that opens one song in the editor, or adds several to the library. An existing
 * song takes the first of several. `onStored` is called once the pasted text is no longer needed.
 */
export function useCreatePastedSongs(
  target: PasteTarget,
  onStored: () => void,
): (songs: ParsedSong[]) => Promise<void> {
  const database = useDatabase();
  const runWrite = useWrite();
  const { showMenu } = useDialogs();
  const editorPath = getEditorPath(target.songId ?? null);

  async function storeSongs(editedSong: ParsedSong | null, newSongs: ParsedSong[]): Promise<void> {
    const { isSaved } = await runWrite(async (transaction) => {
      if (editedSong) await writeEditorDraft(transaction, editedSong, target);
      await createPastedSongs(transaction, newSongs, target);
    });
    if (!isSaved) return;
    onStored();
    if (newSongs.length > 0) showToast({ message: `Added ${formatSongCount(newSongs.length)}` });
    if (editedSong) router.replace(`${editorPath}?source=paste`);
    else router.dismissTo('/');
  }

  return async (songs) => {
    const [firstSong, ...otherSongs] = songs;
    if (!firstSong) return;
    if (otherSongs.length > 0 && !target.songId) return storeSongs(null, songs);

    const editorDraft = await defineSongDraft(target.songId ?? null).readValue(database);
    if (!editorDraft) return storeSongs(firstSong, otherSongs);
    await showMenu({
      title: `You have an unsaved draft of ${editorDraft.values.title || 'a song'}`,
      items: [
        {
          label: 'Open that draft',
          description: 'Your pasted text stays here.',
          onPress: () => router.push(editorPath),
        },
        {
          label: 'Discard it and continue',
          isDestructive: true,
          onPress: () => storeSongs(firstSong, otherSongs),
        },
      ],
    });
  };
}
