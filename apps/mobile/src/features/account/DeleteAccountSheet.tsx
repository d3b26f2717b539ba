import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApi } from '@/api/ApiContext';
import { describeRequestError } from '@/api/describeRequestError';
import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast/toastStore';
import { useAccount } from '@/features/auth/AccountContext';

import { RemovalButtons } from './RemovalButtons';
import { useSignOut } from './useSignOut';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const api = useApi();
  const { email } = useAccount();
  const { confirmAction } = useDialogs();
  const signOut = useSignOut();
  const deletion = useMutation({
    mutationFn: () => api.delete('/account'),
    onSuccess: () => {
      showToast({ message: 'Your account was deleted.' });
      return signOut({ shouldRemoveData: true });
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete it for good?',
      message: `The account ${email} and its library can't be brought back.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = (
    <>
      <InlineError message={deletion.error && describeRequestError(deletion.error)} />
      <RemovalButtons
        confirmLabel="Delete my account"
        isBusy={deletion.isPending}
        onConfirm={confirmDeletion}
      />
      <Button variant="plain" label="Cancel" isDisabled={deletion.isPending} onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Delete your account?" footer={footer} onClose={onClose}>
      <Text color="textSecondary">
        This deletes your songs, setlists, files and shared links, and the marks that you drew on
        this device.
      </Text>
      <Text color="textSecondary">
        Bandmates keep what you shared. A band that you lead passes to its longest-standing member.
      </Text>
    </Sheet>
  );
}
