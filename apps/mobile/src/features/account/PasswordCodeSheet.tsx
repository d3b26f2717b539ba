import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/auth/AccountContext';
import { AuthError } from '@/features/auth/AuthError';
import { useServices } from '@/services/ServicesContext';

export function PasswordCodeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { email } = useAccount();
  const codeRequest = useMutation({ mutationFn: useServices().auth.requestPasswordCode });

  function openPasswordScreen(): void {
    onClose();
    router.push('/settings/password');
  }

  const footer = (
    <Button
      variant="primary"
      label="Email me a code"
      isBusy={codeRequest.isPending}
      onPress={() => codeRequest.mutate({ email }, { onSuccess: openPasswordScreen })}
    />
  );
  return (
    <Sheet title="Set or change password" footer={footer} onClose={onClose}>
      <Text color="textSecondary">To check that it's you, we send a code to {email}.</Text>
      <AuthError error={codeRequest.error} />
    </Sheet>
  );
}
