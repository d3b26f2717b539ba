import { router } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { size, spacing } from '@/theme';

import { useSongCatalog } from '../useSongCatalog';
import { setFolderFilter } from './folderFilterStore';
import { FolderRow } from './FolderRow';
import { FolderTree } from './FolderTree';
import { useFolderActions } from './useFolderActions';
import { useFolderTree } from './useFolderTree';

interface FoldersSheetProps {
  selectedFolderId: string | null;
  onClose: () => void;
}

/** Filters the Library by a folder, and edits the folder tree. */
export function FoldersSheet({ selectedFolderId, onClose }: FoldersSheetProps): ReactNode {
  const songs = useSongCatalog().data;
  const hasFolders = useFolderTree().length > 0;
  const { promptNewFolder } = useFolderActions();

  function selectFolder(folderId: string | null): void {
    onClose();
    setFolderFilter(folderId);
  }

  function openTrash(): void {
    onClose();
    router.navigate('/trash');
  }

  const footer = <Button icon={FolderPlus} label="New folder" onPress={promptNewFolder} />;
  return (
    <Sheet title="Folders" layout="rows" footer={footer} onClose={onClose}>
      <View style={styles.rows}>
        <FolderRow
          name="All songs"
          icon={LibraryBig}
          songCount={songs?.length}
          isSelected={selectedFolderId === null}
          accessory={hasFolders && <View style={styles.menuButtonSpacer} />}
          onPress={() => selectFolder(null)}
        />
        <FolderTree
          songs={songs}
          selectedFolderId={selectedFolderId}
          hasMenuButtons
          onSelect={selectFolder}
        />
        <FolderRow name="Trash" icon={Trash} onPress={openTrash} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.xs },
  menuButtonSpacer: { width: size.touchTarget },
});
