import {
  detectSoundingKey,
  formatChordPro,
  formatKey,
  type Key,
  type Notation,
} from '@standlight/core';
import { parseChartText, transposeChartToKey } from '@standlight/core/editing';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDialogs } from '@/components/sheets/DialogProvider';

import type { SongForm } from '../useSongForm';
import { type KeyChangeChoice, KeyChangeSheet } from './KeyChangeSheet';
import { PickerField } from './PickerField';
import { SongKeySheet } from './SongKeySheet';

interface KeyFieldProps {
  form: SongForm;
  notation: Notation;
  inferredKey: Key | null;
  style: StyleProp<ViewStyle>;
}

export function KeyField({ form, notation, inferredKey, style }: KeyFieldProps): ReactNode {
  const { showDialog } = useDialogs();
  const { field } = useController({ control: form.control, name: 'originalKey' });
  const currentKey = field.value ?? inferredKey;

  async function changeKey(targetKey: Key): Promise<void> {
    const chart = parseChartText(form.getValues('body'), notation);
    const sourceKey = field.value ?? detectSoundingKey(chart);
    const transposedChart = sourceKey && transposeChartToKey(chart, sourceKey, targetKey);
    if (!transposedChart) return field.onChange(targetKey);

    const choice = await showDialog<KeyChangeChoice | null>((onResult) => (
      <KeyChangeSheet
        keyName={formatKey(targetKey, notation)}
        chart={chart}
        transposedChart={transposedChart}
        onResult={onResult}
      />
    ));
    if (choice === 'transpose') {
      form.setValue('body', { text: formatChordPro(transposedChart), format: 'chordpro' });
    }
    if (choice !== null) field.onChange(targetKey);
  }

  async function pickKey(): Promise<void> {
    const key = await showDialog<Key | null>((onResult) => (
      <SongKeySheet
        selectedKey={field.value}
        inferredKey={inferredKey}
        notation={notation}
        onResult={onResult}
      />
    ));
    if (key) await changeKey(key);
    else field.onChange(key);
  }

  return (
    <PickerField
      label="Key"
      value={currentKey ? formatKey(currentKey, notation) : 'Auto'}
      isPlaceholder={field.value === null}
      isMonospace
      onPress={pickKey}
      style={style}
    />
  );
}
