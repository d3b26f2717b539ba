import type { SongFields, SongFormValues } from '@standlight/core/editing';
import { isEqual } from 'es-toolkit';
import { router, usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { showToast } from '@/components/toast/toastStore';
import { defineSongDraft } from '@/db/repositories/songDrafts';
import { useDraftWriter } from '@/db/useDraftWriter';
import { useWrite } from '@/db/useWrite';

import { type EditorSession, type SaveResult, saveSong } from './editorSession';

interface DraftLifecycle {
  /** True once the draft is saved or discarded. */
  isClosed: boolean;
  /** Saves the song and leaves the editor. After a failure the form and its draft remain. */
  saveDraft: (fields: SongFields) => Promise<void>;
  /** Asks for confirmation, and resolves to whether the draft was discarded. */
  discardDraft: () => Promise<boolean>;
}

/** Keeps `values` as a draft, and guards each way out of the screen, until a save or discard. */
export function useDraftLifecycle(session: EditorSession, values: SongFormValues): DraftLifecycle {
  const { songId, draft, isDraftStored } = session;
  const runWrite = useWrite();
  const { confirmAction } = useDialogs();
  const storedDraft = defineSongDraft(songId);
  const { scheduleWrite, flushWrite } = useDraftWriter(storedDraft);
  const [isClosed, setIsClosed] = useState(false);
  const isDirty = !isClosed && (isDraftStored || !isEqual(values, draft.initialValues));

  useEffect(() => {
    scheduleWrite(isDirty ? { ...draft, values } : null);
  }, [scheduleWrite, isDirty, draft, values]);

  function closeDraft(): void {
    setIsClosed(true);
    scheduleWrite(null);
    flushWrite();
  }

  async function discardDraft(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: songId ? 'Discard your changes?' : 'Discard this song?',
      message: songId ? 'The song stays as it was last saved.' : "It hasn't been saved.",
      confirmLabel: songId ? 'Discard changes' : 'Discard song',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) closeDraft();
    return isConfirmed;
  }

  const disablePrevention = usePreventRemove(isDirty, async ({ repeat }) => {
    if (await discardDraft()) repeat();
  });

  async function saveDraft(fields: SongFields): Promise<void> {
    // The keyboard would cover the toast of a failed write.
    Keyboard.dismiss();
    flushWrite();
    const result = await runWrite(async (transaction) => {
      await storedDraft.deleteValue(transaction);
      return saveSong(transaction, draft, fields);
    });
    if (!result.isSaved) return;
    closeDraft();
    disablePrevention();
    openSavedSong(result.value);
  }

  return { isClosed, saveDraft, discardDraft };
}

function openSavedSong({ songId, outcome }: SaveResult): void {
  const isNewSong = outcome === 'created' || outcome === 'recreated';
  if (isNewSong || !router.canGoBack()) router.replace(`/songs/${songId}`);
  else router.back();

  if (outcome === 'recreated') {
    showToast({ message: 'The original was removed, so this was saved as a new song.' });
  } else if (outcome === 'overwritten') {
    showToast({
      message: 'Saved. The chart also changed while you were editing. That version is in History.',
      action: { label: 'History', onPress: () => router.push(`/songs/${songId}/history`) },
    });
  }
}
