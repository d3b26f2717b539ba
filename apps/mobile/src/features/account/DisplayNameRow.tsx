import { MAX_NAME_LENGTH } from '@standlight/core';
import { useMutation } from '@tanstack/react-query';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { useApi } from '@/api/ApiContext';
import { describeRequestError } from '@/api/describeRequestError';
import { ListRow } from '@/components/ListRow';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { showToast } from '@/components/toast/toastStore';
import { useAccount } from '@/features/auth/AccountContext';
import { useSession } from '@/features/auth/SessionProvider';

export function DisplayNameRow(): ReactNode {
  const api = useApi();
  const account = useAccount();
  const updateAccount = useSession((state) => state.updateAccount);
  const { promptText } = useDialogs();
  const nameChange = useMutation({
    mutationFn: (displayName: string) => api.patch('/account', { body: { displayName } }),
    onSuccess: updateAccount,
    onError: (error) => showToast({ message: describeRequestError(error), isError: true }),
  });

  async function editName(): Promise<void> {
    const displayName = await promptText({
      title: 'Your name',
      label: 'Name that bandmates see',
      confirmLabel: 'Save',
      maxLength: MAX_NAME_LENGTH,
      // A name that failed to save need not be typed again.
      initialText: nameChange.isError ? nameChange.variables : account.displayName,
    });
    if (displayName !== null) nameChange.mutate(displayName);
  }

  return (
    <ListRow
      icon={User}
      label="Name"
      value={nameChange.isPending ? 'Saving…' : account.displayName}
      onPress={editName}
    />
  );
}
