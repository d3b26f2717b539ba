import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { TitleHeader } from '@/components/TitleHeader';
import { createSetlist, type SetlistFields } from '@/db/repositories/setlists';
import { useWrite } from '@/db/useWrite';
import { setBandFilter, useBandFilter } from '@/features/band/bandFilterStore';

import { SetlistFilterBar } from './SetlistFilterBar';
import { SetlistFormSheet } from './SetlistFormSheet';
import { SetlistList } from './SetlistList';
import { useSetlists } from './setlistQueries';
import { playSetlist } from './setlistRoutes';

interface SetlistsPaneProps {
  selectedId?: string;
  onOpen: (setlistId: string) => void;
}

export function SetlistsPane({ selectedId, onOpen }: SetlistsPaneProps): ReactNode {
  const query = useSetlists();
  const { showDialog } = useDialogs();
  const runWrite = useWrite();
  const band = useBandFilter('setlists');

  async function promptNewSetlist(): Promise<void> {
    const fields = await showDialog<SetlistFields | null>((onResult) => (
      <SetlistFormSheet onResult={onResult} />
    ));
    if (!fields) return;
    const result = await runWrite((transaction) => createSetlist(transaction, fields));
    if (!result.isSaved) return;
    // A new setlist is personal, so a band filter would hide it.
    setBandFilter('setlists', null);
    onOpen(result.value);
  }

  const newSetlistProps = { icon: Plus, variant: 'primary', onPress: promptNewSetlist } as const;
  return (
    <>
      <TitleHeader title="Setlists">
        {Boolean(query.data?.length) && <IconButton label="New setlist" {...newSetlistProps} />}
      </TitleHeader>
      <QueryBoundary query={query} errorTitle="Couldn't load your setlists">
        {(setlists) =>
          setlists.length === 0 ? (
            <EmptyState
              icon={ListMusic}
              title="Plan your first set"
              message="Put songs in order for a gig or a rehearsal, then play straight through them."
            >
              <Button label="New setlist" {...newSetlistProps} />
            </EmptyState>
          ) : (
            <SetlistList
              setlists={band ? setlists.filter(({ libraryId }) => libraryId === band.id) : setlists}
              filterBar={<SetlistFilterBar />}
              emptyState={<NoBandSetlists />}
              selectedId={selectedId}
              onPress={({ id }) => onOpen(id)}
              onPlay={playSetlist}
            />
          )
        }
      </QueryBoundary>
    </>
  );
}

function NoBandSetlists(): ReactNode {
  return (
    <EmptyState
      icon={Users}
      title="No shared setlists yet"
      message="The band leader shares a setlist from its menu."
    >
      <Button label="Show all setlists" onPress={() => setBandFilter('setlists', null)} />
    </EmptyState>
  );
}
