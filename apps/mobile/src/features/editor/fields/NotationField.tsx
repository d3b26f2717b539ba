import { detectSoundingKey, type Notation, NOTATIONS } from '@standlight/core';
import { parseChartText } from '@standlight/core/editing';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useDialogs } from '@/components/sheets/DialogProvider';

import type { SongForm } from '../useSongForm';
import { PickerField } from './PickerField';

interface NotationFieldProps {
  form: SongForm;
  /** The chosen notation, or else the detected one. */
  notation: Notation;
}

const TEXTS_BY_NOTATION: Record<Notation, { label: string; description: string }> = {
  letter: { label: 'Letters', description: 'C D E F G A B' },
  german: { label: 'German', description: 'C D E F G A H, with B for B flat' },
  solfege: { label: 'Solfège', description: 'Do Re Mi Fa Sol La Si' },
};

export function NotationField({ form, notation }: NotationFieldProps): ReactNode {
  const { showMenu } = useDialogs();
  const { field } = useController({ control: form.control, name: 'notation' });

  function changeNotation(newNotation: Notation | null): void {
    const { body, originalKey } = form.getValues();
    // A key that was inferred in the wrong notation is inferred again.
    if (originalKey === detectSoundingKey(parseChartText(body, notation))) {
      form.setValue('originalKey', null);
    }
    field.onChange(newNotation);
  }

  const items = [null, ...NOTATIONS].map((option) => ({
    ...(option ? TEXTS_BY_NOTATION[option] : { label: 'Detect from the chords' }),
    isSelected: option === field.value,
    onPress: () => changeNotation(option),
  }));
  const { label } = TEXTS_BY_NOTATION[notation];
  return (
    <PickerField
      label="Notation"
      value={field.value ? label : `${label} (detected)`}
      isPlaceholder={field.value === null}
      onPress={() => showMenu({ title: 'Notation', items })}
    />
  );
}
