import { getStartPosition, type PlayPosition } from '@standlight/core';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useLayoutEffect, useMemo, useState } from 'react';

import { LoadingState } from '@/components/LoadingState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import type { SetlistWithEntries } from '@/db/repositories/setlists';
import { useSnapshotQuery } from '@/db/useSnapshotQuery';
import { PlayLeaderBanner } from '@/features/follow/leader/PlayLeaderBanner';
import { useLedBandId } from '@/features/follow/leader/useLedBandId';
import { useSetlist } from '@/features/setlists/setlistQueries';

import { NothingToPlay } from './NothingToPlay';
import { Player } from './Player';
import { listPlayItems, type PlayItem } from './playItems';
import { closeSession, openSession, type PlaySession, usePlayStore } from './playStore';
import { findSavedSession } from './savedSession';
import { StageEffects } from './StageEffects';
import { usePlayItems } from './usePlayItems';

type PlayParameters = { setlistId?: string; entryId?: string; songId?: string };

export function PlayScreen(): ReactNode {
  const parameters = useLocalSearchParams<PlayParameters>();
  const isFocused = useIsFocused();
  const setlistQuery = useSetlist(parameters.setlistId ?? '');
  const savedSessionQuery = useSnapshotQuery(['savedPlaySession'], findSavedSession);
  return (
    <Screen>
      {isFocused && <StageEffects />}
      <QueryBoundary query={setlistQuery} errorTitle="Couldn't open Play Mode">
        {(setlist) =>
          !savedSessionQuery.isPending && (
            <SessionBoundary
              key={JSON.stringify(parameters)}
              parameters={parameters}
              setlist={setlist}
              savedSession={savedSessionQuery.data ?? null}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

interface SessionBoundaryProps {
  parameters: PlayParameters;
  setlist: SetlistWithEntries | null;
  savedSession: PlaySession | null;
}

/** Opens the session once there is a song to play. Later changes to the setlist do not close it. */
function SessionBoundary({ parameters, setlist, savedSession }: SessionBoundaryProps): ReactNode {
  const entries = useMemo(() => listPlayItems(setlist), [setlist]);
  const position = usePlayStore((state) => state.position);
  const [session, setSession] = useState<PlaySession | null>(null);
  if (!session) {
    const initialSession = findInitialSession(parameters, entries, savedSession);
    if (initialSession) setSession(initialSession);
  }

  useLayoutEffect(() => {
    if (!session) return;
    openSession(session);
    return closeSession;
  }, [session]);

  if (!session) return <NothingToPlay reason={setlist ? 'emptySetlist' : 'missingSetlist'} />;
  return position && <CurrentSongBoundary liveEntries={entries} position={position} />;
}

function findInitialSession(
  { setlistId, entryId, songId }: PlayParameters,
  entries: PlayItem[],
  savedSession: PlaySession | null,
): PlaySession | null {
  const isRecovery = setlistId
    ? savedSession?.setlistId === setlistId
    : savedSession?.setlistId === null && savedSession.position.songId === songId;
  if (isRecovery) return savedSession;

  const entry = entries.find((item) => item.entryId === entryId) ?? entries[0];
  const song = entry ?? (songId ? { songId, entryId: null } : null);
  if (!song) return null;
  return { setlistId: setlistId ?? null, position: getStartPosition(song), returnPosition: null };
}

interface CurrentSongBoundaryProps {
  liveEntries: PlayItem[];
  position: PlayPosition;
}

function CurrentSongBoundary({ liveEntries, position }: CurrentSongBoundaryProps): ReactNode {
  const { currentItem, entries, isLoading } = usePlayItems(liveEntries, position);
  const ledBandId = useLedBandId();
  const fallback = isLoading ? <LoadingState /> : <NothingToPlay reason="missingSong" />;
  return (
    <>
      {ledBandId !== null && (
        <PlayLeaderBanner bandId={ledBandId} song={currentItem?.song ?? null} />
      )}
      {currentItem ? (
        <Player
          position={position}
          currentItem={currentItem}
          entries={entries}
          hasBanner={ledBandId !== null}
        />
      ) : (
        fallback
      )}
    </>
  );
}
