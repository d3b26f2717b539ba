import { formatCount } from '@standlight/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useApi } from '@/api/ApiContext';
import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { OpenInAppButton } from '@/components/OpenInAppButton';
import type { Band } from '@/db/schema';

import { BandError } from '../BandError';
import { describeBandError, useBandRequest } from '../useBandRequest';
import { useSelectBand } from '../useSelectedBand';
import { buildInviteQuery } from './inviteQuery';

/** Shows the band that `code` belongs to, and asks before joining it. */
export function InvitePreview({ code }: { code: string }): ReactNode {
  const { data: invite, error, refetch } = useQuery(buildInviteQuery(useApi(), code));
  if (invite) return <JoinPrompt code={code} invite={invite} />;
  if (!error) return <LoadingState />;
  if (error instanceof ApiError && error.code === 'invite_not_found') {
    return (
      <EmptyState
        icon={Unlink}
        title="This invite doesn't work"
        message="It may have been replaced. Ask the band leader for a new link or code."
      >
        <Button
          variant="primary"
          label="Type a code"
          onPress={() => router.setParams({ code: '' })}
        />
      </EmptyState>
    );
  }
  return (
    <ErrorState
      title="Couldn't open this invite"
      message={describeBandError(error)}
      onRetry={refetch}
    />
  );
}

function JoinPrompt({
  code,
  invite,
}: {
  code: string;
  invite: Schemas['InvitePreview'];
}): ReactNode {
  const { bandId, bandName, leaderName, memberCount, isMember } = invite;
  const { mutate, isPending, error } = useBandRequest<Band>();
  const selectBand = useSelectBand();

  async function openBand(): Promise<void> {
    await selectBand(bandId);
    router.dismissTo('/band');
  }

  function joinBand(): void {
    mutate((api) => api.post('/invites/accept', { body: { code } }), { onSuccess: openBand });
  }

  if (isMember) {
    return (
      <EmptyState icon={Users} title={bandName} message="You're already in this band.">
        <Button variant="primary" label="Open band" onPress={openBand} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Users}
      title={`Join ${bandName}?`}
      message={`${formatCount(memberCount, 'member')}, led by ${leaderName}. You get the band's songs and setlists. Your own stay private until you share them.`}
    >
      <BandError error={error} />
      <Button variant="primary" label="Join band" isBusy={isPending} onPress={joinBand} />
      <OpenInAppButton path={`/join/${encodeURIComponent(code)}`} />
      <Button variant="plain" label="Not now" onPress={() => router.dismissTo('/band')} />
    </EmptyState>
  );
}
