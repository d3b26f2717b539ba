import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useDialogs } from '@/components/sheets/DialogProvider';
import type { SetlistWithEntries } from '@/db/repositories/setlists';

import { EntryList } from './EntryList';
import { SetlistHeader } from './SetlistHeader';
import { SongPickerSheet } from './SongPickerSheet';
import { useAppendSongs } from './useAppendSongs';

export function SetlistContent({ setlist }: { setlist: SetlistWithEntries }): ReactNode {
  const { showDialog } = useDialogs();
  const appendSongs = useAppendSongs();

  async function pickSongs(): Promise<void> {
    const includedSongIds = new Set(setlist.entries.map((entry) => entry.songId));
    const songIds = await showDialog<string[]>((onResult) => (
      <SongPickerSheet includedSongIds={includedSongIds} onResult={onResult} />
    ));
    if (songIds.length > 0) await appendSongs(setlist, songIds);
  }

  return (
    <EntryList
      setlist={setlist}
      header={<SetlistHeader setlist={setlist} onAddSongs={pickSongs} />}
      emptyState={
        <EmptyState
          icon={ListPlus}
          title="No songs yet"
          message="Pick songs from your library, then drag them into order."
        >
          <Button variant="primary" icon={Plus} label="Add songs" onPress={pickSongs} />
        </EmptyState>
      }
    />
  );
}
