import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionNotice } from '@/components/ActionNotice';
import { findAnySongDraft } from '@/db/repositories/songDrafts';
import { deviceValues } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';
import { spacing } from '@/theme';

import { getEditorPath } from './editorPath';

/** Links to a draft that outlived the editor, including one whose song no longer exists. */
export function UnsavedDraftBanner(): ReactNode {
  const isFocused = useIsFocused();
  const { data: draft } = useLiveQuery({
    queryKey: ['unsavedSongDraft'],
    tables: [deviceValues],
    readData: findAnySongDraft,
  });
  if (!draft || !isFocused) return null;
  return (
    <View style={styles.banner}>
      <ActionNotice
        message={`Unsaved draft: ${draft.title.trim() || 'Untitled song'}`}
        actionLabel="Continue"
        onPress={() => router.push(getEditorPath(draft.songId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
