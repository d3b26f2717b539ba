import { countSongsByFolder } from '@standlight/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useMemo } from 'react';

import { IconButton } from '@/components/IconButton';
import type { SongSummary } from '@/db/repositories/songSummaries';

import { FolderRow } from './FolderRow';
import { useFolderActions } from './useFolderActions';
import { useFolderTree } from './useFolderTree';

interface FolderTreeProps {
  /** The songs to count, or `undefined` while they load. */
  songs: SongSummary[] | undefined;
  selectedFolderId: string | null;
  /** A long press opens a folder's menu in either case. */
  hasMenuButtons?: boolean;
  onSelect: (folderId: string) => void;
}

export function FolderTree({
  songs,
  selectedFolderId,
  hasMenuButtons = false,
  onSelect,
}: FolderTreeProps): ReactNode {
  const tree = useFolderTree();
  const { showFolderMenu } = useFolderActions();
  const countByFolderId = useMemo(() => songs && countSongsByFolder(tree, songs), [tree, songs]);

  return tree.map((folder) => (
    <FolderRow
      key={folder.id}
      name={folder.name}
      depth={folder.depth}
      songCount={countByFolderId?.get(folder.id)}
      isSelected={folder.id === selectedFolderId}
      accessory={
        hasMenuButtons && (
          <IconButton
            icon={Ellipsis}
            label={`Options for ${folder.name}`}
            color="textSecondary"
            onPress={() => showFolderMenu(folder)}
          />
        )
      }
      onPress={() => onSelect(folder.id)}
      onLongPress={() => showFolderMenu(folder)}
    />
  ));
}
