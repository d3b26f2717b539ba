import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title="This link leads nowhere"
        message="Check that you have the whole link."
      >
        <Button variant="primary" label="Open Standlight" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
