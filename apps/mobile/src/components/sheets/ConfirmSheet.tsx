import type { ReactNode } from 'react';

import { Button } from '../Button';
import { InlineError } from '../InlineError';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmOptions {
  /** The state of the confirmed action, for a sheet that stays open until it succeeds. */
  isBusy?: boolean;
  error?: string | null;
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  error,
  onResult,
}: ConfirmSheetProps): ReactNode {
  const footer = (
    <>
      <InlineError message={error} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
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
