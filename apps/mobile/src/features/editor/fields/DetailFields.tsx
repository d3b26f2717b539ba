import type { Notation } from '@standlight/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { InlineError } from '@/components/InlineError';
import { useDatabase } from '@/db/DatabaseContext';
import type { Song } from '@/db/schema';
import { useSettings } from '@/features/settings/SettingsProvider';
import { spacing } from '@/theme';

import type { SongForm } from '../useSongForm';
import { FolderChip } from './FolderChip';
import { NotationField } from './NotationField';
import { TagChips } from './TagChips';

interface DetailFieldsProps {
  form: SongForm;
  notation: Notation;
  song: Song | null;
}

/** Folder and tags, and the less common fields, which expand on request or to show an error. */
export const DetailFields = memo(function DetailFields({
  form,
  notation,
  song,
}: DetailFieldsProps): ReactNode {
  const { control } = form;
  const { errors } = useFormState({ control });
  const { libraryId } = useDatabase().account;
  const settings = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && (errors.durationSeconds || errors.scrollSecondsPerScreen)) setIsOpen(true);

  const isBandSong = song !== null && song.libraryId !== libraryId;
  return (
    <>
      <View style={styles.chips}>
        {!isBandSong && <FolderChip form={form} />}
        <TagChips form={form} />
        <Chip
          icon={isOpen ? ChevronUp : ChevronDown}
          label={isOpen ? 'Less' : 'More'}
          accessibilityLabel={isOpen ? 'Less detail' : 'More details'}
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      <InlineError message={errors.tags?.message} />
      {isOpen && (
        <View style={styles.details}>
          <View style={styles.row}>
            <FormField
              control={control}
              name="durationSeconds"
              label="Duration"
              placeholder="m:ss"
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              isMonospace
              style={styles.column}
            />
            <FormField
              control={control}
              name="scrollSecondsPerScreen"
              label="Scroll, sec per screen"
              placeholder={String(settings.scrollSecondsPerScreen)}
              inputMode="numeric"
              isMonospace
              style={styles.column}
            />
          </View>
          <NotationField form={form} notation={notation} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  details: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
});
