import { union } from 'es-toolkit';
import Folder from 'lucide-react-native/icons/folder';
import Tags from 'lucide-react-native/icons/tags';
import { memo, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { hideToast } from '@/components/toast/toastStore';
import { BandFilterChips } from '@/features/band/BandFilterChips';

import { FoldersSheet } from './folders/FoldersSheet';
import type { LibraryFilter } from './useLibraryFilter';

interface FilterBarProps {
  filter: LibraryFilter;
  /** The size of the library, or `undefined` while it loads. */
  songCount: number | undefined;
}

const MAX_TAG_CHIP_COUNT = 10;

export const FilterBar = memo(function FilterBar({ filter, songCount }: FilterBarProps): ReactNode {
  const { folder, availableTags, selectedTags, toggleTagFilter } = filter;
  const { showMenu } = useDialogs();
  const [isFolderSheetOpen, setIsFolderSheetOpen] = useState(false);
  const chipTags = union(availableTags.slice(0, MAX_TAG_CHIP_COUNT), selectedTags);

  function buildTagItem(tag: string): { label: string; isSelected: boolean; onPress: () => void } {
    return {
      label: tag,
      isSelected: selectedTags.includes(tag),
      onPress: () => toggleTagFilter(tag),
    };
  }

  function showTagMenu(): void {
    const tags = [...availableTags].sort((left, right) => left.localeCompare(right));
    void showMenu({ title: 'Filter by tag', items: tags.map(buildTagItem) });
  }

  function openFolderSheet(): void {
    Keyboard.dismiss();
    hideToast();
    setIsFolderSheetOpen(true);
  }

  return (
    <>
      <ChipBar>
        <Chip
          label={songCount === undefined ? 'All' : `All ${songCount.toLocaleString('en-US')}`}
          isSelected={!filter.isActive}
          onPress={filter.clearFilter}
        />
        <Chip
          icon={Folder}
          role="button"
          label={folder?.name ?? 'Folders'}
          accessibilityLabel={folder ? `Folder: ${folder.name}` : 'Folders'}
          isSelected={folder !== undefined}
          onPress={openFolderSheet}
        />
        <BandFilterChips list="songs" />
        {chipTags.map((tag) => (
          <Chip key={tag} {...buildTagItem(tag)} />
        ))}
        {availableTags.length > chipTags.length && (
          <Chip icon={Tags} label="More tags" onPress={showTagMenu} />
        )}
      </ChipBar>
      {isFolderSheetOpen && (
        <FoldersSheet
          selectedFolderId={folder?.id ?? null}
          onClose={() => setIsFolderSheetOpen(false)}
        />
      )}
    </>
  );
});
