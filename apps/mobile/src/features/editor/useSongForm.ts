import { zodResolver } from '@hookform/resolvers/zod';
import {
  moveMetadataToFields,
  type SongFields,
  songFormSchema,
  type SongFormValues,
} from '@standlight/core/editing';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { SongDraft } from '@/db/repositories/songDrafts';

export type SongForm = UseFormReturn<SongFormValues, unknown, SongFields>;

const resolveValues = zodResolver(songFormSchema);

export function useSongForm({ values, initialValues }: SongDraft): SongForm {
  return useForm<SongFormValues, unknown, SongFields>({
    defaultValues: values,
    resolver: (currentValues, context, options) =>
      resolveValues(moveMetadataToFields(currentValues, initialValues), context, options),
  });
}

export function useSongFormValues({ control }: SongForm): SongFormValues {
  // Without `compute`, each value is typed as optional.
  return useWatch({ control, compute: (values: SongFormValues) => ({ ...values }) });
}
