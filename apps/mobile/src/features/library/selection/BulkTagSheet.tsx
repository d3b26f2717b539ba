import { countTags, formatSongCount, hasTag, type TagEdit } from '@standlight/core';
import { type ReactNode, useRef, useState } from 'react';

import type { SongSummary } from '@/db/repositories/songSummaries';

import { TagPickerSheet } from '../TagPickerSheet';

interface BulkTagSheetProps {
  songs: SongSummary[];
  onResult: (edit: TagEdit) => void;
}

interface TagSelection {
  selectedTags: string[];
  partialTags: string[];
}

function getTagSelection(songs: SongSummary[]): TagSelection {
  const counts = countTags(songs);
  return {
    selectedTags: counts.filter(({ songCount }) => songCount >= songs.length).map(({ tag }) => tag),
    partialTags: counts.filter(({ songCount }) => songCount < songs.length).map(({ tag }) => tag),
  };
}

/** Edits the tags of several songs. A tag that only some have is left alone until it is pressed. */
export function BulkTagSheet({ songs, onResult }: BulkTagSheetProps): ReactNode {
  const [selection, setSelection] = useState(() => getTagSelection(songs));
  // Done adds the typed tag and closes in one event, before `selection` has been updated.
  const latestSelection = useRef(selection);

  function changeTags(selectedTags: string[]): void {
    const partialTags = selection.partialTags.filter((tag) => !hasTag(selectedTags, tag));
    latestSelection.current = { selectedTags, partialTags };
    setSelection(latestSelection.current);
  }

  function submitEdit(): void {
    const { selectedTags, partialTags } = latestSelection.current;
    const removedTags = countTags(songs)
      .map(({ tag }) => tag)
      .filter((tag) => !hasTag(selectedTags, tag) && !hasTag(partialTags, tag));
    onResult({ addedTags: selectedTags, removedTags });
  }

  return (
    <TagPickerSheet
      caption={formatSongCount(songs.length)}
      {...selection}
      onChange={changeTags}
      onClose={submitEdit}
    />
  );
}
