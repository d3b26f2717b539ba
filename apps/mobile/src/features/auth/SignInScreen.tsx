import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigateBack';
import { useServices } from '@/services/ServicesContext';

import { AuthError } from './AuthError';
import { AuthPage } from './AuthPage';
import { EmailField } from './fields';
import { emailSchema } from './fieldSchemas';
import { useSession } from './SessionProvider';

const resolver = zodResolver(z.object({ email: emailSchema }));

const FIRST_SIGN_IN_TEXTS = {
  title: 'Standlight',
  message: 'Your songs and setlists, in your key, on every stage. Works without signal.',
  footnote: 'New here? The same link creates your account.',
};
const EXPIRED_SESSION_TEXTS = {
  title: 'Sign in again',
  message: 'Your songs and changes are safe on this device. Sign in to sync them again.',
};

export function SignInScreen(): ReactNode {
  const { auth } = useServices();
  const expiredAccount = useSession((state) => state.session?.account);
  const form = useForm({ resolver, defaultValues: { email: expiredAccount?.email ?? '' } });
  const linkRequest = useMutation({
    mutationFn: auth.requestSignInLink,
    onSuccess: (_result, { email }) =>
      router.push({ pathname: '/sign-in/code', params: { email } }),
  });
  const submitForm = form.handleSubmit((values) => linkRequest.mutate(values));

  function openPasswordScreen(): void {
    router.push({ pathname: '/sign-in/password', params: { email: form.getValues('email') } });
  }

  return (
    <AuthPage isFirstPage {...(expiredAccount ? EXPIRED_SESSION_TEXTS : FIRST_SIGN_IN_TEXTS)}>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <AuthError error={linkRequest.error} />
      <Button
        variant="primary"
        label="Email me a sign-in link"
        isBusy={linkRequest.isPending}
        onPress={submitForm}
      />
      <Button variant="plain" label="Use a password" onPress={openPasswordScreen} />
      {expiredAccount && <Button label="Keep playing offline" onPress={navigateBack} />}
    </AuthPage>
  );
}
