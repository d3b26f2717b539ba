import { type ReactNode, useState } from 'react';

import { Button } from '../Button';
import { TextField } from '../TextField';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

export interface TextPromptOptions {
  title: string;
  label: string;
  confirmLabel: string;
  maxLength: number;
  initialText?: string;
  placeholder?: string;
  /** Accepts empty text, for a value that can be cleared. */
  isOptional?: boolean;
}

interface TextPromptSheetProps extends TextPromptOptions {
  /** The state of the submission, for a sheet that stays open until it succeeds. */
  isBusy?: boolean;
  error?: string;
  onResult: (text: string | null) => void;
}

export function TextPromptSheet({
  title,
  confirmLabel,
  initialText = '',
  isOptional = false,
  isBusy = false,
  onResult,
  ...fieldProps
}: TextPromptSheetProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const trimmedText = text.trim();
  const isValid = isOptional || trimmedText !== '';

  function submitText(): void {
    if (isValid && !isBusy) onResult(trimmedText);
  }

  function requestClose(): void {
    if (trimmedText === '' || trimmedText === initialText) onResult(null);
    else setIsConfirmingDiscard(true);
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title="Discard what you typed?"
        message={`“${trimmedText}” hasn't been saved.`}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onResult={(isConfirmed) => (isConfirmed ? onResult(null) : setIsConfirmingDiscard(false))}
      />
    );
  }

  const footer = (
    <Button
      variant="primary"
      label={confirmLabel}
      isDisabled={!isValid}
      isBusy={isBusy}
      onPress={submitText}
    />
  );
  return (
    <Sheet title={title} footer={footer} onClose={requestClose}>
      <TextField
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        enterKeyHint="done"
        autoFocus
        {...fieldProps}
      />
    </Sheet>
  );
}
