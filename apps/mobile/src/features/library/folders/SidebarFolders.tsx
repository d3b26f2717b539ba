import { router, useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SectionLabel } from '@/components/SectionLabel';
import type { TabItem } from '@/features/navigation/tabItems';
import { spacing } from '@/theme';

import { useSongCatalog } from '../useSongCatalog';
import { setFolderFilter, useFolderFilterStore } from './folderFilterStore';
import { FolderRow } from './FolderRow';
import { FolderTree } from './FolderTree';
import { useFolderActions } from './useFolderActions';

export function SidebarFolders({ libraryTab }: { libraryTab: TabItem }): ReactNode {
  const songs = useSongCatalog(useIsFocused()).data;
  const filterFolderId = useFolderFilterStore((state) => state.folderId);
  const selectedFolderId = libraryTab.isSelected ? filterFolderId : null;
  const { promptNewFolder } = useFolderActions();

  function toggleFolder(folderId: string): void {
    setFolderFilter(folderId === selectedFolderId ? null : folderId);
    if (!libraryTab.isSelected) libraryTab.onPress();
  }

  return (
    <View>
      <View style={styles.header}>
        <SectionLabel>Folders</SectionLabel>
        <IconButton icon={Plus} label="New folder" color="textTertiary" onPress={promptNewFolder} />
      </View>
      <FolderTree songs={songs} selectedFolderId={selectedFolderId} onSelect={toggleFolder} />
      <FolderRow name="Trash" icon={Trash} onPress={() => router.navigate('/trash')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
  },
});
