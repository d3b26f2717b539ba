import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { useServices } from '@/services/ServicesContext';

import { AuthError } from './AuthError';
import { AuthPage } from './AuthPage';
import { CodeField } from './fields';
import { codeSchema, newPasswordSchema } from './fieldSchemas';
import { ResendButton } from './ResendButton';
import { useSignIn } from './useSignIn';

const resolver = zodResolver(z.object({ code: codeSchema, password: newPasswordSchema }));

interface SetPasswordPageProps {
  /** The address that a password code was requested for. */
  email: string;
  onSaved?: () => void;
}

export function SetPasswordScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <SetPasswordPage email={email} />;
}

export function SetPasswordPage({ email, onSaved }: SetPasswordPageProps): ReactNode {
  const { auth } = useServices();
  const form = useForm({ resolver, defaultValues: { code: '', password: '' } });
  const passwordReset = useSignIn(auth.resetPassword);
  const submitForm = form.handleSubmit((values) =>
    passwordReset.mutate({ email, ...values }, { onSuccess: onSaved }),
  );

  return (
    <AuthPage
      title="Set a password"
      message={`We sent a code to ${email}. A new password signs out your other devices.`}
    >
      <CodeField control={form.control} name="code" />
      <FormField
        control={form.control}
        name="password"
        label="New password"
        placeholder="At least 8 characters"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <AuthError error={passwordReset.error} />
      <Button
        variant="primary"
        label="Save password"
        isBusy={passwordReset.isPending}
        onPress={submitForm}
      />
      <ResendButton requestMail={() => auth.requestPasswordCode({ email })} />
    </AuthPage>
  );
}
