import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '@/components/FormField';

type PresetFieldProps<Values extends FieldValues> = Omit<FormFieldProps<Values, Values>, 'label'>;

export function EmailField<Values extends FieldValues>(props: PresetFieldProps<Values>): ReactNode {
  return (
    <FormField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: PresetFieldProps<Values>): ReactNode {
  return (
    <FormField
      label="Code"
      placeholder="6 digits"
      inputMode="numeric"
      autoComplete="one-time-code"
      isMonospace
      {...props}
    />
  );
}
