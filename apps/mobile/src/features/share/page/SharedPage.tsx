/** A visitor downloads whatever this directory imports: no database, router, sheets or Skia. */
import { parseKey } from '@standlight/core';
import { useQuery } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';

import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';

import { PageHeader } from './PageHeader';
import { type PositionProps, SharedSetlist } from './SharedSetlist';
import { SharedSong } from './SharedSong';

interface SharedPageProps extends PositionProps {
  /** A client without credentials. */
  api: ApiClient;
  token: string;
  /** The `key` parameter of a link to a song that was shared from a setlist. */
  keyParameter?: string | null;
}

export function SharedPage(props: SharedPageProps): ReactNode {
  return (
    <Screen>
      <PageContent {...props} />
    </Screen>
  );
}

function PageContent({ api, token, keyParameter, ...positionProps }: SharedPageProps): ReactNode {
  const [lyricsOnly, setLyricsOnly] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: ['sharedContent', token],
    queryFn: ({ signal }) => api.post('/shared-content', { body: { token }, signal }),
    networkMode: 'always',
    retry: false,
  });

  // A chart stays on screen when the signal drops, but not once its link is refused.
  const content = error instanceof ApiError ? undefined : data;
  const viewProps = { lyricsOnly, onChangeLyricsOnly: setLyricsOnly };
  if (content?.setlist) {
    return (
      <SharedSetlist
        setlist={content.setlist}
        entries={content.entries}
        {...positionProps}
        {...viewProps}
      />
    );
  }
  const entry = content?.entries[0];
  return (
    <>
      <PageHeader />
      {entry ? (
        <SharedSong
          entry={{ ...entry, keyOverride: parseKey(keyParameter ?? '') }}
          {...viewProps}
        />
      ) : (
        <PageStatus error={error} onRetry={refetch} />
      )}
    </>
  );
}

function PageStatus({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactNode {
  if (!error) return <LoadingState />;
  if (error instanceof ApiError) {
    return (
      <EmptyState
        icon={Unlink}
        title="This link no longer works"
        message="It was revoked, or what it showed was deleted. Ask whoever sent it for a new one."
      />
    );
  }
  return (
    <ErrorState
      title="Couldn't open this link"
      message="Check your connection and try again."
      onRetry={onRetry}
    />
  );
}
