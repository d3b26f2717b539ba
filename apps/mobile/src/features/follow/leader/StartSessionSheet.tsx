import Music from 'lucide-react-native/icons/music';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import type { Band } from '@/db/schema';
import { SearchableSongList } from '@/features/library/SearchableSongList';
import { SetlistList } from '@/features/setlists/SetlistList';
import { useSetlists } from '@/features/setlists/setlistQueries';

export type PlayChoice = { setlistId: string } | { songId: string };

interface StartSessionSheetProps {
  band: Band;
  onChoose: (choice: PlayChoice) => void;
  onClose: () => void;
}

export function StartSessionSheet({ band, onChoose, onClose }: StartSessionSheetProps): ReactNode {
  const { data = [], isPending } = useSetlists();
  const [isSongBySong, setIsSongBySong] = useState(false);
  if (isPending) return null;

  const setlists = data.filter(
    ({ libraryId, songCount }) => libraryId === band.id && songCount > 0,
  );
  if (isSongBySong || setlists.length === 0) {
    return (
      <Sheet title="Choose a song" caption={band.name} layout="fill" onClose={onClose}>
        <SearchableSongList onPressSong={({ id }) => onChoose({ songId: id })} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Choose a setlist"
      caption={band.name}
      layout="fill"
      footer={<Button icon={Music} label="Go song by song" onPress={() => setIsSongBySong(true)} />}
      onClose={onClose}
    >
      <SetlistList setlists={setlists} onPress={({ id }) => onChoose({ setlistId: id })} />
    </Sheet>
  );
}
