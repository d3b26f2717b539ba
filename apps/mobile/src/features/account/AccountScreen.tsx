import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useAccount } from '@/features/auth/AccountContext';
import { useIsSessionExpired } from '@/features/auth/SessionProvider';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DisplayNameRow } from './DisplayNameRow';
import { PasswordCodeSheet } from './PasswordCodeSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountScreen(): ReactNode {
  const { email } = useAccount();
  const isExpired = useIsSessionExpired();
  const [sheet, setSheet] = useState<'password' | 'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen>
      <BackHeader title="Account" />
      <ScreenScrollView>
        {isExpired && (
          <ListSection>
            <ListRow
              icon={CloudAlert}
              iconColor="error"
              label="Sign in again"
              description="Sync is paused. Your changes are safe on this device."
              onPress={() => router.push('/sign-in')}
            />
          </ListSection>
        )}
        <ListSection>
          <ListRow icon={Mail} label="Email" description={email} />
          <DisplayNameRow />
          <ListRow
            icon={KeyRound}
            label="Set or change password"
            onPress={() => setSheet('password')}
          />
        </ListSection>
        <ListSection>
          <ListRow
            icon={LogOut}
            label="Sign out"
            accessory={null}
            onPress={() => setSheet('signOut')}
          />
          <ListRow
            icon={Trash}
            label="Delete account"
            accessory={null}
            isDestructive
            onPress={() => setSheet('delete')}
          />
        </ListSection>
      </ScreenScrollView>
      {sheet === 'password' && <PasswordCodeSheet onClose={closeSheet} />}
      {sheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
