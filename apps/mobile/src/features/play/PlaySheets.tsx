import { getStartPosition, isSameSong, type SongReference } from '@standlight/core';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { SearchableSongList } from '@/features/library/SearchableSongList';
import type { SongReader } from '@/features/song/useSongReader';
import { ViewOptionsSheet } from '@/features/song/ViewOptionsSheet';

import type { PlayItem } from './playItems';
import { goToPosition, hideControls, setOpenSheet, usePlayStore } from './playStore';
import { SetSheet } from './SetSheet';

interface PlaySheetsProps {
  reader: SongReader;
  entries: PlayItem[];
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

export function PlaySheets({ reader, entries, currentSong }: PlaySheetsProps): ReactNode {
  const openSheet = usePlayStore((state) => state.openSheet);
  switch (openSheet) {
    case 'viewOptions':
      return <ViewOptionsSheet reader={reader} onClose={closeSheet} />;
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
