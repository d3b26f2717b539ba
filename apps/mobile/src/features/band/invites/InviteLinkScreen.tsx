import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { Button } from '@/components/Button';
import { OpenInAppButton } from '@/components/OpenInAppButton';
import { AuthPage } from '@/features/auth/AuthPage';
import { useIsSignedIn } from '@/features/auth/SessionProvider';

import { getJoinHref, useSavePendingInvite } from './pendingInvite';

/** The target of an invite link, which is open to someone who has not signed in. */
export function InviteLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return useIsSignedIn() ? <JoinRedirect code={code} /> : <SignedOutInvite code={code} />;
}

function JoinRedirect({ code }: { code: string }): null {
  // <Redirect> would mount a second account layout above the one of a running app.
  useFocusEffect(
    useCallback(() => router.dismissTo(getJoinHref(code), { withAnchor: true }), [code]),
  );
  return null;
}

function SignedOutInvite({ code }: { code: string }): ReactNode {
  useSavePendingInvite(code);
  return (
    <AuthPage
      isFirstPage
      title="You're invited"
      message="A band wants to share its songs and setlists with you on Standlight."
      footnote="New here? Signing in creates your account."
    >
      <Button
        variant="primary"
        label="Sign in to join"
        onPress={() => router.replace('/sign-in')}
      />
      <OpenInAppButton path={`/join/${encodeURIComponent(code)}`} />
    </AuthPage>
  );
}
