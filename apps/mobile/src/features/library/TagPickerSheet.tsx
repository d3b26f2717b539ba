import {
  countTags,
  hasTag,
  isSameTag,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  normalizeSearchText,
  toggleTag,
} from '@standlight/core';
import { uniqBy } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/sheets/Sheet';
import { TextField } from '@/components/TextField';
import { spacing } from '@/theme';

import { useSongCatalog } from './useSongCatalog';

interface TagPickerSheetProps {
  caption?: string;
  selectedTags: string[];
  /** When several songs are tagged at once: the tags that only some of them have. */
  partialTags?: string[];
  onChange: (tags: string[]) => void;
  onClose: () => void;
}

/** The rest of a large library's tags are found by typing. */
const MAX_SUGGESTION_COUNT = 60;

export function TagPickerSheet({
  caption,
  selectedTags,
  partialTags = [],
  onChange,
  onClose,
}: TagPickerSheetProps): ReactNode {
  const songs = useSongCatalog().data;
  const libraryTags = useMemo(() => countTags(songs ?? []).map(({ tag }) => tag), [songs]);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  const typedTag = text.trim().replace(/\s+/g, ' ');
  const searchText = normalizeSearchText(typedTag);
  const matchesText = (tag: string): boolean => normalizeSearchText(tag).includes(searchText);
  const suggestedTags = libraryTags.filter(matchesText).slice(0, MAX_SUGGESTION_COUNT);
  const visibleTags = uniqBy(
    [...selectedTags, ...partialTags, ...suggestedTags].filter(matchesText),
    (tag) => tag.toLowerCase(),
  ).sort((left, right) => left.localeCompare(right));

  /** Returns false if `tags` is refused. */
  function changeTags(tags: string[]): boolean {
    if (tags.length > MAX_TAG_COUNT) {
      setError(`A song can have up to ${MAX_TAG_COUNT} tags. Remove one first.`);
      return false;
    }
    setError(undefined);
    setText('');
    onChange(tags);
    return true;
  }

  function addTypedTag(): boolean {
    if (typedTag === '') return true;
    const tag = libraryTags.find((libraryTag) => isSameTag(libraryTag, typedTag)) ?? typedTag;
    return changeTags(hasTag(selectedTags, tag) ? selectedTags : [...selectedTags, tag]);
  }

  function closeSheet(): void {
    if (addTypedTag()) onClose();
  }

  function getTagIcon(tag: string): LucideIcon | undefined {
    if (hasTag(selectedTags, tag)) return Check;
    return hasTag(partialTags, tag) ? Minus : undefined;
  }

  const footer = <Button variant="primary" label="Done" onPress={closeSheet} />;
  return (
    <Sheet title="Tags" caption={caption} footer={footer} onClose={closeSheet}>
      <TextField
        label="Find or add a tag"
        placeholder="Such as folk or encore"
        value={text}
        error={error}
        maxLength={MAX_TAG_LENGTH}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addTypedTag}
      />
      <View style={styles.chips}>
        {typedTag !== '' && !hasTag(visibleTags, typedTag) && (
          <Chip icon={Plus} label={`Add “${typedTag}”`} onPress={addTypedTag} />
        )}
        {visibleTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon={getTagIcon(tag)}
            isSelected={hasTag(selectedTags, tag)}
            onPress={() => changeTags(toggleTag(selectedTags, tag))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
