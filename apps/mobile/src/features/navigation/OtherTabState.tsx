import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/services/ServicesContext';

export function OtherTabState(): ReactNode {
  const { databaseLock } = useServices();
  return (
    <EmptyState
      title="Standlight is open in another tab"
      message="Your library works in one tab at a time. Close the other tab and this one carries on."
    >
      <Button variant="primary" label="Use this tab" onPress={databaseLock.requestRelease} />
    </EmptyState>
  );
}
