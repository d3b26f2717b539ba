import type { Key, Notation } from '@standlight/core';
import { memo, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormField } from '@/components/FormField';
import { InlineError } from '@/components/InlineError';
import { spacing } from '@/theme';

import type { SongForm } from '../useSongForm';
import { KeyField } from './KeyField';
import { TapTempoButton } from './TapTempoButton';

interface MainFieldsProps {
  form: SongForm;
  notation: Notation;
  inferredKey: Key | null;
}

const MIN_COLUMN_WIDTH = 68;

export const MainFields = memo(function MainFields({
  form,
  notation,
  inferredKey,
}: MainFieldsProps): ReactNode {
  const { control, setFocus, setValue } = form;
  const { errors } = useFormState({ control });
  const columnStyle = { flex: 1, minWidth: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale };
  return (
    <>
      <FormField
        control={control}
        name="title"
        label="Title"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('artist')}
      />
      <FormField
        control={control}
        name="artist"
        label="Artist"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {/* The columns are too narrow for messages: an empty `error` only marks the field. */}
      <View style={styles.row}>
        <KeyField form={form} notation={notation} inferredKey={inferredKey} style={columnStyle} />
        <FormField
          control={control}
          name="tempo"
          label="Tempo"
          placeholder="bpm"
          inputMode="numeric"
          isMonospace
          error={errors.tempo && ''}
          style={columnStyle}
        />
        <TapTempoButton
          onChange={(tempo) => setValue('tempo', String(tempo), { shouldValidate: true })}
        />
        <FormField
          control={control}
          name="timeSig"
          label="Time"
          aria-label="Time signature"
          placeholder="4/4"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          isMonospace
          error={errors.timeSig && ''}
          style={columnStyle}
        />
      </View>
      <InlineError message={errors.tempo?.message} />
      <InlineError message={errors.timeSig?.message} />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.xs },
});
