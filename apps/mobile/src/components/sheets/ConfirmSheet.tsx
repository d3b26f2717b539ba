import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResult,
}: ConfirmOptions & { onResult: (isConfirmed: boolean) => void }): ReactNode {
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={() => onResult(true)}
      />
      <Button variant="plain" label={cancelLabel} onPress={() => onResult(false)} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={() => onResult(false)}>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
