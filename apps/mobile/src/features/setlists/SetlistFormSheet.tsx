import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH } from '@standlight/core';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { FormField } from '@/components/FormField';
import { InlineError } from '@/components/InlineError';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import type { SetlistFields } from '@/db/repositories/setlists';

const setlistSchema = z.object({
  name: z.string().trim().min(1, 'Give the setlist a name.'),
  date: z.iso
    .date()
    // A browser reads a typed "27" as the year 0027.
    .refine((date) => !date.startsWith('0'), 'Type the year with four digits.')
    .nullable(),
});

interface SetlistFormSheetProps {
  /** Without it, the form describes a new setlist. */
  setlist?: SetlistFields;
  onResult: (fields: SetlistFields | null) => void;
}

export function SetlistFormSheet({ setlist, onResult }: SetlistFormSheetProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(setlistSchema),
    defaultValues: { name: setlist?.name ?? '', date: setlist?.date ?? null },
  });
  const { isDirty, errors } = formState;
  const submitForm = handleSubmit((fields) => onResult(fields));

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
