import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/Chip';
import { TagPickerSheet } from '@/features/library/TagPickerSheet';

import type { SongForm } from '../useSongForm';

export function TagChips({ form }: { form: SongForm }): ReactNode {
  const { field } = useController({ control: form.control, name: 'tags' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      {field.value.map((tag) => (
        <Chip key={tag} label={tag} accessibilityLabel={`Tag: ${tag}`} onPress={openPicker} />
      ))}
      <Chip icon={Plus} label="Tag" accessibilityLabel="Add a tag" onPress={openPicker} />
      {isPickerOpen && (
        <TagPickerSheet
          selectedTags={field.value}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
