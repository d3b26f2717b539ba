import { detectSoundingKey } from '@standlight/core';
import { parseChartText, suggestChords } from '@standlight/core/editing';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ActionNotice } from '@/components/ActionNotice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { size, spacing } from '@/theme';

import { ChordBar } from './ChordBar';
import { EditorHeader } from './EditorHeader';
import type { EditorSession } from './editorSession';
import { DetailFields } from './fields/DetailFields';
import { MainFields } from './fields/MainFields';
import { ChartTextArea } from './textArea/ChartTextArea';
import { useChartEditor } from './useChartEditor';
import { useDraftLifecycle } from './useDraftLifecycle';
import { useSongForm, useSongFormValues } from './useSongForm';

interface SongEditorProps {
  session: EditorSession;
  /** Whether the draft is left over from an earlier visit. */
  isRestored: boolean;
  /** Called after the restored draft is discarded. */
  onReset: () => void;
}

const FORMAT_OPTIONS = [
  { value: 'chordpro', label: 'ChordPro' },
  { value: 'chordsOverLyrics', label: 'Chords over lyrics' },
] as const;

const PLACEHOLDER_BY_FORMAT = {
  chordpro: '[G]Put each chord in [C]brackets',
  chordsOverLyrics: 'G              C\nPut each chord above its word',
};

export function SongEditor({ session, isRestored, onReset }: SongEditorProps): ReactNode {
  const form = useSongForm(session.draft);
  const values = useSongFormValues(form);
  const { isClosed, saveDraft, discardDraft } = useDraftLifecycle(session, values);
  const { textAreaRef, debouncedBody, ...editor } = useChartEditor(form, session.format);
  const [chordBarHeight, setChordBarHeight] = useState(0);

  const { chart, inferredKey } = useMemo(() => {
    const chart = parseChartText(debouncedBody, values.notation);
    return { chart, inferredKey: detectSoundingKey(chart) };
  }, [debouncedBody, values.notation]);
  const key = values.originalKey ?? inferredKey;
  const symbols = useMemo(() => suggestChords(chart, key), [chart, key]);

  async function discardRestoredDraft(): Promise<void> {
    if (await discardDraft()) onReset();
  }

  return (
    <>
      <EditorHeader
        title={session.songId ? 'Edit song' : 'New song'}
        isSaving={form.formState.isSubmitting || isClosed}
        onSave={form.handleSubmit(saveDraft)}
      />
      <KeyboardAwareScrollView
        bottomOffset={chordBarHeight + spacing.sm}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {isRestored && (
          <ActionNotice
            message="Your unsaved draft was restored."
            actionLabel="Discard"
            onPress={discardRestoredDraft}
          />
        )}
        <MainFields form={form} notation={chart.notation} inferredKey={inferredKey} />
        <DetailFields form={form} notation={chart.notation} song={session.draft.baseSong} />
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={editor.format}
          onChange={editor.changeFormat}
        />
        <ChartTextArea
          // A caret offset does not carry over to the other format.
          key={editor.format}
          ref={textAreaRef}
          label="Chords and lyrics"
          placeholder={PLACEHOLDER_BY_FORMAT[editor.format]}
          text={editor.text}
          format={editor.format}
          onChangeText={editor.changeText}
        />
      </KeyboardAwareScrollView>
      <ChordBar
        message={editor.message}
        symbols={symbols}
        onPressChord={editor.insertChordAtCaret}
        onPressGrid={editor.insertGridAtCaret}
        onHeightChange={setChordBarHeight}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.maxFormWidth,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
