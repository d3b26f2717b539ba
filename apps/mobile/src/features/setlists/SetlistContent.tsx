import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useDialogs } from '@/components/sheets/DialogProvider';
import type { SetlistWithEntries } from '@/db/repositories/setlists';
import { usePermissions } from '@/features/band/usePermissions';

import { EntryList } from './entries/EntryList';
import { SongPickerSheet } from './entries/SongPickerSheet';
import { SetlistHeader } from './SetlistHeader';
import { useAppendSongs } from './useAppendSongs';

export function SetlistContent({ setlist }: { setlist: SetlistWithEntries }): ReactNode {
  const { showDialog } = useDialogs();
  const appendSongs = useAppendSongs();
  const isEditable = usePermissions().canEditSetlist(setlist);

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
      isEditable={isEditable}
      header={<SetlistHeader setlist={setlist} onAddSongs={isEditable ? pickSongs : undefined} />}
      emptyState={
        <EmptyState
          icon={ListPlus}
          title="No songs yet"
          message={
            isEditable
              ? 'Pick songs from your library, then drag them into order.'
              : 'They appear here when the band leader adds them.'
          }
        >
          {isEditable && (
            <Button variant="primary" icon={Plus} label="Add songs" onPress={pickSongs} />
          )}
        </EmptyState>
      }
    />
  );
}
