import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ApiError } from '@/api/errors';
import { Button } from '@/components/Button';
import { OpenInAppButton } from '@/components/OpenInAppButton';
import { useServices } from '@/services/ServicesContext';

import { AuthError } from './AuthError';
import { AuthPage } from './AuthPage';
import { useIsSignedIn } from './SessionProvider';
import { useSignIn } from './useSignIn';

/** The target of a mailed link. It waits for a press, because mail scanners open links too. */
export function LinkSignInScreen(): ReactNode {
  const { '#': token } = useLocalSearchParams<{ '#'?: string }>();
  // A second link can arrive while the result of the first is on screen.
  return <LinkSignInPage key={token} token={token} />;
}

function LinkSignInPage({ token }: { token?: string }): ReactNode {
  const signIn = useSignIn(useServices().auth.signInWithLink);
  const isSignedIn = useIsSignedIn();
  const leavePage = (): void => router.dismissTo(isSignedIn ? '/' : '/sign-in');

  if (!token || signIn.error instanceof ApiError) {
    return (
      <AuthPage
        isFirstPage
        title="This link has expired"
        message="A sign-in link works once, for 15 minutes."
      >
        <Button
          variant="primary"
          label={isSignedIn ? 'Open Library' : 'Get a new link'}
          onPress={leavePage}
        />
      </AuthPage>
    );
  }

  return (
    <AuthPage isFirstPage title="Standlight" message="One more tap and you're signed in.">
      <AuthError error={signIn.error} />
      <Button
        variant="primary"
        label="Sign in on this device"
        isBusy={signIn.isPending}
        onPress={() => signIn.mutate({ token }, { onSuccess: () => router.dismissTo('/') })}
      />
      <OpenInAppButton path={`/sign-in/link#${encodeURIComponent(token)}`} />
      <Button variant="plain" label="Cancel" onPress={leavePage} />
    </AuthPage>
  );
}
