import { getStartPosition, isSameSong, type SongReference } from '@standlight/core';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import type { Attachment } from '@/db/schema';
import { SearchableSongList } from '@/features/library/SearchableSongList';
import { useSongReader } from '@/features/song/useSongReader';
import { ViewOptionsSheet } from '@/features/song/ViewOptionsSheet';

import { SourceSheet } from './attachments/SourceSheet';
import type { PlayItem } from './playItems';
import { goToPosition, hideControls, setOpenSheet, usePlayStore } from './playStore';
import { SetSheet } from './SetSheet';

interface PlaySheetsProps {
  item: PlayItem;
  entries: PlayItem[];
  attachments: Attachment[];
  shownAttachmentId: string | null;
  /** The song that is being played, or the entry that a request returns to. */
  currentSong: SongReference;
}

function closeSheet(): void {
  // The pedal's keys go to the search field for as long as it has the focus.
  Keyboard.dismiss();
  setOpenSheet(null);
}

function playSong(song: SongReference): void {
  closeSheet();
  hideControls();
  goToPosition(getStartPosition(song));
}

function ItemOptionsSheet({ item }: { item: PlayItem }): ReactNode {
  const reader = useSongReader(item.song, item.readerState);
  return <ViewOptionsSheet reader={reader} onClose={closeSheet} />;
}

export function PlaySheets({
  item,
  entries,
  attachments,
  shownAttachmentId,
  currentSong,
}: PlaySheetsProps): ReactNode {
  const openSheet = usePlayStore((state) => state.openSheet);
  switch (openSheet) {
    case 'viewOptions':
      return <ItemOptionsSheet item={item} />;
    case 'source':
      return <SourceSheet item={item} attachments={attachments} selectedId={shownAttachmentId} />;
    case 'set':
      return (
        <SetSheet
          name={entries[0]?.readerState.entry?.setlistName ?? 'Setlist'}
          entries={entries}
          currentIndex={entries.findIndex((entry) => isSameSong(entry, currentSong))}
          onSelect={playSong}
          onRequest={() => setOpenSheet('request')}
          onClose={closeSheet}
        />
      );
    case 'request':
      return (
        <Sheet title="Play a request" layout="fill" onClose={closeSheet}>
          <SearchableSongList onPressSong={({ id }) => playSong({ songId: id, entryId: null })} />
        </Sheet>
      );
    default:
      return null;
  }
}
