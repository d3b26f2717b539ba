import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { useServices } from '@/services/ServicesContext';

import { AuthError } from './AuthError';
import { AuthPage } from './AuthPage';
import { EmailField } from './fields';
import { emailSchema } from './fieldSchemas';
import { useSignIn } from './useSignIn';

const resolver = zodResolver(
  z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') }),
);

export function PasswordSignInScreen(): ReactNode {
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const { auth } = useServices();
  const form = useForm({ resolver, defaultValues: { email: initialEmail, password: '' } });
  const signIn = useSignIn(auth.signInWithPassword);
  const codeRequest = useMutation({
    mutationFn: auth.requestPasswordCode,
    onSuccess: (_result, { email }) =>
      router.push({ pathname: '/sign-in/set-password', params: { email } }),
  });
  const submitForm = form.handleSubmit((values) => signIn.mutate(values));

  async function requestPasswordCode(): Promise<void> {
    if (!(await form.trigger('email'))) return;
    codeRequest.mutate({ email: emailSchema.parse(form.getValues('email')) });
  }

  return (
    <AuthPage title="Sign in" message="No password yet? Set one with a code that we email you.">
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <AuthError error={signIn.error} />
      <Button variant="primary" label="Sign in" isBusy={signIn.isPending} onPress={submitForm} />
      <Button
        variant="plain"
        label="Set or reset password"
        isBusy={codeRequest.isPending}
        onPress={requestPasswordCode}
      />
      <AuthError error={codeRequest.error} />
    </AuthPage>
  );
}
