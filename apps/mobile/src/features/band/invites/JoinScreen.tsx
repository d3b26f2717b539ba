import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { Screen } from '@/components/Screen';

import { InviteCodeForm } from './InviteCodeForm';
import { InvitePreview } from './InvitePreview';

export function JoinScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen>
      <BackHeader title="Join a band" />
      {code ? <InvitePreview key={code} code={code} /> : <InviteCodeForm />}
    </Screen>
  );
}
