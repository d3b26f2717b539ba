import type { Key } from '@standlight/core';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { KeyGrid } from '@/components/chart/KeyGrid';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import type { EntryWithSong } from '@/db/repositories/setlistEntries';

import { displayEntry } from './describeEntry';

interface EntryKeySheetProps {
  entry: EntryWithSong;
  /** Receives the entry's current `keyOverride` if the user cancels. */
  onResult: (keyOverride: Key | null) => void;
}

export function EntryKeySheet({ entry, onResult }: EntryKeySheetProps): ReactNode {
  const { song, keyOverride } = entry;
  const { originalKey } = displayEntry(entry);
  const footer = keyOverride ? (
    <Button label="Clear set key" onPress={() => onResult(null)} />
  ) : undefined;
  return (
    <Sheet title={`Key for ${song.title}`} footer={footer} onClose={() => onResult(keyOverride)}>
      <Text color="textSecondary">
        {originalKey
          ? 'Applies in this setlist only. The song in your library stays as it is.'
          : 'This song has no key yet. Edit the song to give it one.'}
      </Text>
      {originalKey && (
        <KeyGrid
          originalKey={originalKey}
          selectedKey={keyOverride}
          notation={song.notation}
          onSelect={onResult}
        />
      )}
    </Sheet>
  );
}
