import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { useServices } from '@/services/ServicesContext';

import { AuthError } from './AuthError';
import { AuthPage } from './AuthPage';
import { CodeField } from './fields';
import { codeSchema } from './fieldSchemas';
import { ResendButton } from './ResendButton';
import { useSignIn } from './useSignIn';

const resolver = zodResolver(z.object({ code: codeSchema }));

export function CodeSignInScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { auth } = useServices();
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const signIn = useSignIn(auth.signInWithCode);
  const submitForm = form.handleSubmit(({ code }) => signIn.mutate({ email, code }));

  return (
    <AuthPage
      title="Check your email"
      message={`We sent a link to ${email}. Open it on this device, or type its code here.`}
    >
      <CodeField control={form.control} name="code" onSubmitEditing={() => submitForm()} />
      <AuthError error={signIn.error} />
      <Button variant="primary" label="Sign in" isBusy={signIn.isPending} onPress={submitForm} />
      <ResendButton requestMail={() => auth.requestSignInLink({ email })} />
    </AuthPage>
  );
}
