import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Says what failed. */
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Nothing was lost. Try again, or restart the app.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={CircleAlert} title={title} message={message}>
      <Button variant="primary" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
