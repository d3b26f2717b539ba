import { canWriteSetlists } from '@standlight/core';
import { compact } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { useDialogs } from '@/components/sheets/DialogProvider';
import type { MenuItem } from '@/components/sheets/MenuSheet';
import { showToast } from '@/components/toast/toastStore';
import { deleteEntities, restoreEntities } from '@/db/entityWrites';
import { duplicateSetlist, type SetlistFields, updateSetlist } from '@/db/repositories/setlists';
import type { Setlist } from '@/db/schema';
import { useUndoableWrite } from '@/db/useUndoableWrite';
import { useWrite } from '@/db/useWrite';
import { SetlistSharingSheet } from '@/features/band/sharing/SetlistSharingSheet';
import { useBands } from '@/features/band/useBands';
import { usePermissions } from '@/features/band/usePermissions';

import { SetlistFormSheet } from './SetlistFormSheet';

interface SetlistMenuButtonProps {
  setlist: Setlist;
  onDuplicated: (copyId: string) => void;
  onDeleted?: () => void;
}

export function SetlistMenuButton({
  setlist,
  onDuplicated,
  onDeleted,
}: SetlistMenuButtonProps): ReactNode {
  const { showMenu, showDialog } = useDialogs();
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const isEditable = usePermissions().canEditSetlist(setlist);
  const canShare = useBands().some((band) => canWriteSetlists(band.role));
  const [isSharingOpen, setIsSharingOpen] = useState(false);
  const { id, name, date } = setlist;

  async function editFields(): Promise<void> {
    const fields = await showDialog<SetlistFields | null>((onResult) => (
      <SetlistFormSheet setlist={setlist} onResult={onResult} />
    ));
    if (!fields) return;
    const changedFields = {
      ...(fields.name !== name && { name: fields.name }),
      ...(fields.date !== date && { date: fields.date }),
    };
    await runWrite((transaction) => updateSetlist(transaction, id, changedFields));
  }

  async function createCopy(): Promise<void> {
    const result = await runWrite((transaction) => duplicateSetlist(transaction, setlist));
    if (!result.isSaved) return;
    showToast({ message: `Duplicated “${name}”` });
    onDuplicated(result.value);
  }

  async function moveToTrash(): Promise<void> {
    const isSaved = await runUndoableWrite({
      message: `Moved “${name}” to Trash`,
      applyChange: (transaction) => deleteEntities(transaction, 'setlist', [id]),
      revertChange: (transaction) => restoreEntities(transaction, 'setlist', [id]),
    });
    if (isSaved) onDeleted?.();
  }

  const items = compact<MenuItem | false>([
    isEditable && { label: 'Edit name and date', icon: Pencil, onPress: editFields },
    canShare && { label: 'Share with band', icon: Users, onPress: () => setIsSharingOpen(true) },
    { label: 'Duplicate', icon: Copy, onPress: createCopy },
    isEditable && { label: 'Delete', icon: Trash, isDestructive: true, onPress: moveToTrash },
  ]);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Setlist options"
        onPress={() => showMenu({ title: name, items })}
      />
      {isSharingOpen && (
        <SetlistSharingSheet setlist={setlist} onClose={() => setIsSharingOpen(false)} />
      )}
    </>
  );
}
