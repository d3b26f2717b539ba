import { router, useIsFocused } from 'expo-router';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { countLibraryItems } from '@/db/repositories/bands';
import { setlists, songs } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';

import { setBandFilter } from './bandFilterStore';

export function SharedLibrarySection({ bandId }: { bandId: string }): ReactNode {
  const { data: counts } = useLiveQuery({
    queryKey: ['libraryCounts', bandId],
    tables: [songs, setlists],
    readData: (reader) => countLibraryItems(reader, bandId),
    enabled: useIsFocused(),
  });

  function openSongs(): void {
    setBandFilter('songs', bandId);
    router.navigate('/');
  }

  function openSetlists(): void {
    setBandFilter('setlists', bandId);
    router.navigate('/setlists');
  }

  return (
    <ListSection label="Shared library">
      <ListRow
        icon={Music}
        label="Songs"
        value={counts?.songCount.toLocaleString('en-US')}
        onPress={openSongs}
      />
      <ListRow
        icon={ListMusic}
        label="Setlists"
        value={counts?.setlistCount.toLocaleString('en-US')}
        onPress={openSetlists}
      />
    </ListSection>
  );
}
