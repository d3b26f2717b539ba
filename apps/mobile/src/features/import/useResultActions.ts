import { router } from 'expo-router';
import { useState } from 'react';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { showToast } from '@/components/toast/toastStore';
import { deleteImportJob } from '@/db/repositories/importJobs';
import { undoImport } from '@/db/repositories/importUndo';
import { useWrite } from '@/db/useWrite';

import { useImportState } from './ImportProvider';

interface ResultActions {
  /** Dismisses the result, and with it the offer to undo. */
  acceptImport: () => Promise<void>;
  confirmUndo: () => Promise<void>;
  isUndoing: boolean;
}

export function useResultActions(): ResultActions {
  const runWrite = useWrite();
  const { confirmAction } = useDialogs();
  const clearError = useImportState((state) => state.clearError);
  const [isUndoing, setIsUndoing] = useState(false);

  function openLibrary(): void {
    router.dismissTo('/');
    clearError();
  }

  async function acceptImport(): Promise<void> {
    openLibrary();
    await runWrite(deleteImportJob);
  }

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message: 'Its songs and setlists move to Trash. What you had before stays as it is.',
      confirmLabel: 'Move to Trash',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsUndoing(true);
    const { isSaved } = await runWrite(undoImport);
    setIsUndoing(false);
    if (!isSaved) return;
    openLibrary();
    showToast({ message: 'Import undone' });
  }

  return { acceptImport, confirmUndo, isUndoing };
}
