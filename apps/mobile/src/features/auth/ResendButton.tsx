import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { showToast } from '@/components/toast/toastStore';

import { AuthError } from './AuthError';

export function ResendButton({ requestMail }: { requestMail: () => Promise<void> }): ReactNode {
  const mailRequest = useMutation({
    mutationFn: requestMail,
    onSuccess: () => showToast({ message: 'A new email is on its way.' }),
  });
  return (
    <>
      <Button
        variant="plain"
        label="Send a new email"
        isBusy={mailRequest.isPending}
        onPress={mailRequest.mutate}
      />
      <AuthError error={mailRequest.error} />
    </>
  );
}
