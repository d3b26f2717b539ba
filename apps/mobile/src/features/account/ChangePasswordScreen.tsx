import type { ReactNode } from 'react';

import { navigateBack } from '@/components/navigateBack';
import { showToast } from '@/components/toast/toastStore';
import { useAccount } from '@/features/auth/AccountContext';
import { SetPasswordPage } from '@/features/auth/SetPasswordScreen';

function confirmAndLeave(): void {
  showToast({ message: 'Your password is saved.' });
  navigateBack();
}

export function ChangePasswordScreen(): ReactNode {
  return <SetPasswordPage email={useAccount().email} onSaved={confirmAndLeave} />;
}
