import FolderPlus from 'lucide-react-native/icons/folder-plus';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { TextPromptSheet } from '@/components/sheets/TextPromptSheet';
import { createFolder } from '@/db/repositories/folders';
import { useWrite } from '@/db/useWrite';
import { spacing } from '@/theme';

import { NEW_FOLDER_PROMPT } from './folderPrompts';
import { FolderRow } from './FolderRow';
import { useFolderTree } from './useFolderTree';

interface FolderPickerSheetProps {
  title?: string;
  /** `null` selects "No folder", and `undefined` selects no row. */
  selectedFolderId?: string | null;
  /** Leaves out this folder and its descendants. */
  excludedFolderId?: string;
  onSelect: (folderId: string | null) => void;
  onClose: () => void;
}

export function FolderPickerSheet({
  title = 'Choose a folder',
  selectedFolderId,
  excludedFolderId,
  onSelect,
  onClose,
}: FolderPickerSheetProps): ReactNode {
  const runWrite = useWrite();
  const [isCreating, setIsCreating] = useState(false);
  const folders = useFolderTree().filter(({ pathIds }) =>
    pathIds.every((id) => id !== excludedFolderId),
  );

  async function selectNewFolder(name: string | null): Promise<void> {
    setIsCreating(false);
    if (name === null) return;
    const result = await runWrite((transaction) => createFolder(transaction, name));
    if (result.isSaved) onSelect(result.value);
  }

  const footer = (
    <Button icon={FolderPlus} label="New folder" onPress={() => setIsCreating(true)} />
  );
  return (
    <>
      <Sheet title={title} layout="rows" footer={footer} onClose={onClose}>
        <View style={styles.rows}>
          <FolderRow
            name="No folder"
            icon={LibraryBig}
            isSelected={selectedFolderId === null}
            onPress={() => onSelect(null)}
          />
          {folders.map(({ id, name, depth }) => (
            <FolderRow
              key={id}
              name={name}
              depth={depth}
              isSelected={id === selectedFolderId}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
      </Sheet>
      {isCreating && <TextPromptSheet {...NEW_FOLDER_PROMPT} onResult={selectNewFolder} />}
    </>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: spacing.xs } });
