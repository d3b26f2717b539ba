import { applyTagEdit, MAX_TAG_COUNT, type TagEdit } from '@standlight/core';
import { isEqual } from 'es-toolkit';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { showToast } from '@/components/toast/toastStore';
import { updateEntities } from '@/db/entityWrites';
import type { SongEdit } from '@/db/repositories/songs';
import type { SongSummary } from '@/db/repositories/songSummaries';
import { useUndoableWrite } from '@/db/useUndoableWrite';
import { useAccount } from '@/features/auth/AccountContext';

import { FolderPickerSheet } from '../folders/FolderPickerSheet';
import { describeSongs } from '../trash/useDeleteSongs';
import { BulkTagSheet } from './BulkTagSheet';

/** Each function asks for a value, and resolves to true if it was applied to `songs`. */
interface BulkEdits {
  tagSongs: (songs: SongSummary[]) => Promise<boolean>;
  moveSongs: (songs: SongSummary[]) => Promise<boolean>;
}

interface SongChange {
  id: string;
  fields: SongEdit;
  previousFields: SongEdit;
}

function hasEffect({ fields, previousFields }: SongChange): boolean {
  return !isEqual(fields, previousFields);
}

export function useBulkEdits(): BulkEdits {
  const { showDialog } = useDialogs();
  const runUndoableWrite = useUndoableWrite();
  const account = useAccount();

  function saveChanges(message: string, changes: SongChange[]): Promise<boolean> {
    const updates = changes.filter(hasEffect);
    const reversals = updates.map(({ id, previousFields }) => ({ id, fields: previousFields }));
    return runUndoableWrite({
      message,
      applyChange: (transaction) => updateEntities(transaction, 'song', updates),
      revertChange: (transaction) => updateEntities(transaction, 'song', reversals),
    });
  }

  async function tagSongs(songs: SongSummary[]): Promise<boolean> {
    const edit = await showDialog<TagEdit>((onResult) => (
      <BulkTagSheet songs={songs} onResult={onResult} />
    ));
    const changes = songs.map(({ id, title, tags }) => ({
      id,
      title,
      fields: { tags: applyTagEdit(tags, edit) },
      previousFields: { tags },
    }));
    const invalidChange = changes.find(({ fields }) => fields.tags.length > MAX_TAG_COUNT);
    if (invalidChange) {
      const message = `No tags were changed. “${invalidChange.title}” would have more than ${MAX_TAG_COUNT}, so remove some first.`;
      showToast({ message, isError: true });
      return false;
    }
    if (!changes.some(hasEffect)) return false;
    return saveChanges(`Changed the tags of ${describeSongs(songs)}`, changes);
  }

  async function moveSongs(songs: SongSummary[]): Promise<boolean> {
    // Folders belong to the personal library, and bandmates cannot see them.
    const personalSongs = songs.filter(({ libraryId }) => libraryId === account.libraryId);
    const bandNotice = "Band songs can't go in your folders. Tag them instead.";
    if (personalSongs.length === 0) {
      showToast({ message: bandNotice, isError: true });
      return false;
    }
    const description = describeSongs(personalSongs);
    const folderId = await showDialog<string | null | undefined>((onResult) => (
      <FolderPickerSheet
        title={`Move ${description} to`}
        onSelect={onResult}
        onClose={() => onResult(undefined)}
      />
    ));
    if (folderId === undefined) return false;

    const changes = personalSongs.map((song) => ({
      id: song.id,
      fields: { folderId },
      previousFields: { folderId: song.folderId },
    }));
    const hasBandSongs = personalSongs.length < songs.length;
    return saveChanges(
      hasBandSongs ? `Moved ${description}. ${bandNotice}` : `Moved ${description}`,
      changes,
    );
  }

  return { tagSongs, moveSongs };
}
