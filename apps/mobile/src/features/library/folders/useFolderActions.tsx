import type { FolderNode } from '@standlight/core';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { createFolder, deleteFolder, moveFolder, renameFolder } from '@/db/repositories/folders';
import { useWrite } from '@/db/useWrite';

import { FolderPickerSheet } from './FolderPickerSheet';
import { NEW_FOLDER_PROMPT, RENAME_FOLDER_PROMPT } from './folderPrompts';
import { useFolderTree } from './useFolderTree';

interface FolderActions {
  promptNewFolder: (parentId?: string) => Promise<void>;
  showFolderMenu: (folder: FolderNode) => Promise<void>;
}

export function useFolderActions(): FolderActions {
  const { confirmAction, promptText, showDialog, showMenu } = useDialogs();
  const runWrite = useWrite();
  const tree = useFolderTree();

  async function promptNewFolder(parentId?: string): Promise<void> {
    const name = await promptText(NEW_FOLDER_PROMPT);
    if (name !== null) await runWrite((transaction) => createFolder(transaction, name, parentId));
  }

  async function promptRename(folder: FolderNode): Promise<void> {
    const name = await promptText({ ...RENAME_FOLDER_PROMPT, initialText: folder.name });
    if (name === null || name === folder.name) return;
    await runWrite((transaction) => renameFolder(transaction, folder.id, name));
  }

  async function promptMove(folder: FolderNode): Promise<void> {
    const parentId = await showDialog<string | null>((onResult) => (
      <FolderPickerSheet
        title={`Move “${folder.name}” to`}
        selectedFolderId={folder.parentId}
        excludedFolderId={folder.id}
        onSelect={onResult}
        onClose={() => onResult(folder.parentId)}
      />
    ));
    if (parentId === folder.parentId) return;
    await runWrite((transaction) => moveFolder(transaction, folder.id, parentId));
  }

  async function confirmDeletion(folder: FolderNode): Promise<void> {
    const parent = tree.find(({ id }) => id === folder.parentId);
    const destination = parent ? `“${parent.name}”` : 'the top of your Library';
    const isConfirmed = await confirmAction({
      title: `Delete “${folder.name}”?`,
      message: `No songs are deleted. Everything in this folder moves to ${destination}.`,
      confirmLabel: 'Delete folder',
      isDestructive: true,
    });
    if (isConfirmed) await runWrite((transaction) => deleteFolder(transaction, folder.id));
  }

  function showFolderMenu(folder: FolderNode): Promise<void> {
    return showMenu({
      title: folder.name,
      items: [
        { label: 'New folder inside', icon: FolderPlus, onPress: () => promptNewFolder(folder.id) },
        { label: 'Rename', icon: Pencil, onPress: () => promptRename(folder) },
        { label: 'Move', icon: FolderInput, onPress: () => promptMove(folder) },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmDeletion(folder),
        },
      ],
    });
  }

  return { promptNewFolder, showFolderMenu };
}
