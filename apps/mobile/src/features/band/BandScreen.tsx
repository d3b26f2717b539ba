import { partition } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/ListSection';
import { LoadingState } from '@/components/LoadingState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TitleHeader } from '@/components/TitleHeader';
import type { Band } from '@/db/schema';
import { FollowMeCard } from '@/features/follow/FollowMeCard';
import { useSyncEngine } from '@/sync/SyncClientsContext';

import { BandHeader } from './BandHeader';
import { InviteRow } from './invites/InviteRow';
import { MemberRow } from './MemberRow';
import { SharedLibrarySection } from './SharedLibrarySection';
import { useAddBandActions } from './useAddBandActions';
import { useSelectedBand } from './useSelectedBand';

export function BandScreen(): ReactNode {
  return (
    <Screen>
      <QueryBoundary query={useSelectedBand()} errorTitle="Couldn't load your bands">
        {(band) => (band ? <BandDetail key={band.id} band={band} /> : <NoBands />)}
      </QueryBoundary>
    </Screen>
  );
}

function BandDetail({ band }: { band: Band }): ReactNode {
  const [leaders, otherMembers] = partition(band.members, (member) => member.role === 'leader');
  return (
    <>
      <BandHeader band={band} />
      <ScreenScrollView>
        <FollowMeCard band={band} />
        <ListSection label="Members">
          {[...leaders, ...otherMembers].map((member) => (
            <MemberRow key={member.userId} band={band} member={member} />
          ))}
          {band.inviteCode !== null && <InviteRow bandName={band.name} code={band.inviteCode} />}
        </ListSection>
        <SharedLibrarySection bandId={band.id} />
      </ScreenScrollView>
    </>
  );
}

function NoBands(): ReactNode {
  const { createAction, joinAction } = useAddBandActions();
  const { statusStore } = useSyncEngine();
  const isAwaitingFirstPage = useStore(statusStore, (status) => status.firstPullProgress === 0);
  return (
    <>
      <TitleHeader title="Band" />
      {isAwaitingFirstPage ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={Users}
          title="Play together"
          message="Share songs and setlists, and follow the leader on stage, each in your own key."
        >
          <Button variant="primary" {...createAction} />
          <Button {...joinAction} />
        </EmptyState>
      )}
    </>
  );
}
