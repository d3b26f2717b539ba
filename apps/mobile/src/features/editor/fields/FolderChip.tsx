import Folder from 'lucide-react-native/icons/folder';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/Chip';
import { FolderPickerSheet } from '@/features/library/folders/FolderPickerSheet';
import { useFolderTree } from '@/features/library/folders/useFolderTree';

import type { SongForm } from '../useSongForm';

export function FolderChip({ form }: { form: SongForm }): ReactNode {
  const { field } = useController({ control: form.control, name: 'folderId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const folder = useFolderTree().find(({ id }) => id === field.value);
  return (
    <>
      <Chip
        icon={Folder}
        label={folder?.name ?? 'Folder'}
        accessibilityLabel={`Folder: ${folder?.name ?? 'none'}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <FolderPickerSheet
          selectedFolderId={field.value}
          onSelect={(folderId) => {
            field.onChange(folderId);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
