import { formatSongCount } from '@standlight/core';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionNotice } from '@/components/ActionNotice';
import { useLiveQuery } from '@/db/useLiveQuery';
import { spacing } from '@/theme';

import { describeOutcome } from './describeImport';
import { useImportState } from './ImportProvider';
import { IMPORT_JOB_QUERY } from './importQueries';

/** Links to an import that is running, was interrupted, or ended while its screen was closed. */
export function ImportBanner(): ReactNode {
  const isFocused = useIsFocused();
  const isRunning = useImportState((state) => state.run !== null);
  const { data: job } = useLiveQuery(IMPORT_JOB_QUERY);
  if (!job || !isFocused) return null;

  const status = isRunning ? 'Importing' : describeOutcome(job).title;
  return (
    <View style={styles.banner}>
      <ActionNotice
        message={job.counts.songs > 0 ? `${status}: ${formatSongCount(job.counts.songs)}` : status}
        actionLabel="Review"
        onPress={() => router.navigate('/import')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
