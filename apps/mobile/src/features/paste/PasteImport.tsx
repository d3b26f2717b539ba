import { SongTooLargeError } from '@standlight/core';
import { buildPastePreview, type PastePreview } from '@standlight/core/editing';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BackHeader } from '@/components/BackHeader';
import { Button } from '@/components/Button';
import { size, spacing, useWidthClass } from '@/theme';

import type { PasteDraft, PasteTarget } from './pasteDraft';
import { PreviewPane } from './PreviewPane';
import { SourcePane } from './SourcePane';
import { useCreatePastedSongs } from './useCreatePastedSongs';
import { usePasteDraft } from './usePasteDraft';

interface PasteImportProps {
  initialDraft: PasteDraft;
  target: PasteTarget;
}

export function PasteImport({ initialDraft, target }: PasteImportProps): ReactNode {
  const { draft, ...editor } = usePasteDraft(initialDraft, target.draftId);
  const creation = useMutation({
    mutationFn: useCreatePastedSongs(target, editor.deleteStoredDraft),
  });
  const deferredDraft = useDeferredValue(draft);
  const { songs, items, error } = useMemo(() => parseDraft(deferredDraft), [deferredDraft]);
  const isSideBySide = useWidthClass() !== 'compact';
  // On a phone the keyboard would cover the preview, so the text takes its space.
  const isPreviewHidden = useKeyboardState((state) => state.isVisible) && !isSideBySide;

  return (
    <>
      <BackHeader title="Paste a chart">
        <Button
          variant="primary"
          label={songs.length > 1 ? `Create ${songs.length} songs` : 'Create song'}
          isDisabled={songs.length === 0 || creation.isPending}
          onPress={() => creation.mutate(parseDraft(draft).songs)}
          style={styles.createButton}
        />
      </BackHeader>
      <View style={[styles.panes, isSideBySide && styles.sideBySide]}>
        <SourcePane
          text={draft.text}
          error={error}
          onChangeText={editor.changeText}
          onPaste={editor.pasteClipboardText}
          onClear={editor.clearText}
          isFullHeight={isSideBySide || isPreviewHidden}
        />
        {!isPreviewHidden && (
          <PreviewPane songs={songs} items={items} onToggleLine={editor.toggleLine} />
        )}
      </View>
    </>
  );
}

function parseDraft(draft: PasteDraft): PastePreview & { error?: string } {
  try {
    return buildPastePreview(draft.text, draft.corrections, draft.fallbackTitle);
  } catch (error) {
    if (error instanceof SongTooLargeError) return { songs: [], items: [], error: error.message };
    throw error;
  }
}

const styles = StyleSheet.create({
  createButton: { minHeight: size.touchTarget, marginRight: spacing.sm },
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
