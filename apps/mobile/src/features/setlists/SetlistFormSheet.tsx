import { MAX_NAME_LENGTH } from '@standlight/core';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { FormField } from '@/components/FormField';
import { InlineError } from '@/components/InlineError';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import type { SetlistFields } from '@/db/repositories/setlists';

const NAME_MESSAGE = 'Give the setlist a name.';

// No zod schema: the Library imports this sheet, and would load zod at the app's start.
const NAME_RULES = { pattern: { value: /\S/, message: NAME_MESSAGE }, required: NAME_MESSAGE };
const DATE_RULES = {
  // A browser reads a typed "27" as the year 0027.
  pattern: { value: /^[1-9]\d{3}-/, message: 'Type the year with four digits.' },
};

interface SetlistFormSheetProps {
  /** Without it, the form describes a new setlist. */
  setlist?: SetlistFields;
  onResult: (fields: SetlistFields | null) => void;
}

export function SetlistFormSheet({ setlist, onResult }: SetlistFormSheetProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: setlist?.name ?? '', date: setlist?.date ?? null },
  });
  const { isDirty, errors } = formState;
  const submitForm = handleSubmit(({ name, date }) => onResult({ name: name.trim(), date }));

  return (
    <>
      <Sheet
        title={setlist ? 'Name and date' : 'New setlist'}
        footer={
          <Button variant="primary" label={setlist ? 'Save' : 'Create'} onPress={submitForm} />
        }
        onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onResult(null))}
      >
        <FormField
          control={control}
          name="name"
          rules={NAME_RULES}
          label="Name"
          placeholder="Gig, service or rehearsal"
          maxLength={MAX_NAME_LENGTH}
          autoFocus={!setlist}
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
        <Controller
          control={control}
          name="date"
          rules={DATE_RULES}
          render={({ field }) => (
            <DateField label="Date" value={field.value} onChange={field.onChange} />
          )}
        />
        <InlineError message={errors.date?.message} />
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard your changes?"
          message="The name and date haven't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onResult={(isConfirmed) => (isConfirmed ? onResult(null) : setIsConfirmingDiscard(false))}
        />
      )}
    </>
  );
}
