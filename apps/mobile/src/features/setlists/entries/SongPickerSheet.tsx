import { formatSongCount } from '@standlight/core';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { SearchableSongList } from '@/features/library/SearchableSongList';

interface SongPickerSheetProps {
  /** These songs are marked, and can be added again. */
  includedSongIds: ReadonlySet<string>;
  /** Receives the songs in the order in which they were tapped; none if the user cancels. */
  onResult: (songIds: string[]) => void;
}

export function SongPickerSheet({ includedSongIds, onResult }: SongPickerSheetProps): ReactNode {
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasPickedSongs = pickedIds.length > 0;
  const songCountText = formatSongCount(pickedIds.length);

  const footer = (
    <Button
      variant="primary"
      label={hasPickedSongs ? `Add ${songCountText}` : 'Add'}
      isDisabled={!hasPickedSongs}
      onPress={() => onResult(pickedIds)}
    />
  );
  return (
    <>
      <Sheet
        title="Add songs"
        caption="Tap in playing order"
        layout="fill"
        footer={footer}
        onClose={() => (hasPickedSongs ? setIsConfirmingDiscard(true) : onResult([]))}
      >
        <SearchableSongList
          checkedIds={new Set(pickedIds)}
          onPressSong={({ id }) => setPickedIds((ids) => xor(ids, [id]))}
          renderAccessory={({ id }) => (
            <PickStatus pickIndex={pickedIds.indexOf(id)} isIncluded={includedSongIds.has(id)} />
          )}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Close without adding?"
          message={`You picked ${songCountText}.`}
          confirmLabel="Discard"
          cancelLabel="Keep picking"
          isDestructive
          onResult={(isConfirmed) => (isConfirmed ? onResult([]) : setIsConfirmingDiscard(false))}
        />
      )}
    </>
  );
}

/** `pickIndex` is the song's index among the picked songs, or -1. */
function PickStatus({
  pickIndex,
  isIncluded,
}: {
  pickIndex: number;
  isIncluded: boolean;
}): ReactNode {
  if (pickIndex >= 0)
    return (
      <Text variant="music" color="accent">
        {pickIndex + 1}
      </Text>
    );
  return (
    isIncluded && (
      <Text variant="metadata" color="textTertiary">
        In set
      </Text>
    )
  );
}
