import { applyEntryOrder, type Key, MAX_ENTRY_NOTE_LENGTH, moveItem } from '@standlight/core';
import { AccessibilityInfo } from 'react-native';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { deleteEntities, restoreEntities } from '@/db/entityWrites';
import { type EntryWithSong, reorderEntries, updateEntry } from '@/db/repositories/setlistEntries';
import type { SetlistWithEntries } from '@/db/repositories/setlists';
import { useOptimisticWrite } from '@/db/useOptimisticWrite';
import { useUndoableWrite } from '@/db/useUndoableWrite';
import { useWrite } from '@/db/useWrite';

import { getSetlistQueryKey } from '../setlistQueries';
import { EntryKeySheet } from './EntryKeySheet';

export interface EntryActions {
  moveEntry: (fromIndex: number, toIndex: number) => Promise<void>;
  editKey: (entry: EntryWithSong) => Promise<void>;
  editNote: (entry: EntryWithSong) => Promise<void>;
  removeEntry: (entry: EntryWithSong) => Promise<void>;
}

export function useEntryActions(setlist: SetlistWithEntries): EntryActions {
  const { showDialog, promptText } = useDialogs();
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const runOptimisticWrite = useOptimisticWrite<SetlistWithEntries>(getSetlistQueryKey(setlist.id));

  async function moveEntry(fromIndex: number, toIndex: number): Promise<void> {
    const ids = moveItem(setlist.entries, fromIndex, toIndex).map((entry) => entry.id);
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${ids.length}`);
    await runOptimisticWrite(
      (cached) => ({ ...cached, entries: applyEntryOrder(cached.entries, ids) }),
      (transaction) => reorderEntries(transaction, setlist.id, ids),
    );
  }

  async function editKey(entry: EntryWithSong): Promise<void> {
    const keyOverride = await showDialog<Key | null>((onResult) => (
      <EntryKeySheet entry={entry} onResult={onResult} />
    ));
    if (keyOverride === entry.keyOverride) return;
    await runWrite((transaction) => updateEntry(transaction, entry.id, { keyOverride }));
  }

  async function editNote({ id, song, note }: EntryWithSong): Promise<void> {
    const initialText = note ?? '';
    const text = await promptText({
      title: song.title,
      label: 'Note for this setlist',
      placeholder: 'Count-in, who starts, how it ends',
      confirmLabel: 'Save',
      maxLength: MAX_ENTRY_NOTE_LENGTH,
      initialText,
      isOptional: true,
    });
    if (text === null || text === initialText) return;
    await runWrite((transaction) => updateEntry(transaction, id, { note: text || null }));
  }

  async function removeEntry({ id, song }: EntryWithSong): Promise<void> {
    await runUndoableWrite({
      message: `Removed “${song.title}”`,
      applyChange: (transaction) => deleteEntities(transaction, 'setlistEntry', [id]),
      revertChange: (transaction) => restoreEntities(transaction, 'setlistEntry', [id]),
    });
  }

  return { moveEntry, editKey, editNote, removeEntry };
}
