import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { ImportFrame, importStyles } from './ImportFrame';
import { useImportState } from './ImportProvider';
import { ImportReport } from './ImportReport';
import type { ImportRun } from './importStore';

export function ProgressView({ run }: { run: ImportRun }): ReactNode {
  const { currentName, fraction, counts, totalCounts } = run.progress;
  const isStopping = useImportState((state) => state.isStopping);
  const stopImport = useImportState((state) => state.stopImport);
  // A locked phone suspends the app, and the import with it.
  useKeepAwake('import', { suppressDeactivateWarnings: true });

  const stopButton = (
    <Button
      label="Stop and keep what's imported"
      isBusy={isStopping}
      onPress={stopImport}
      style={importStyles.action}
    />
  );
  return (
    <ImportFrame actions={stopButton}>
      <ImportReport
        title="Importing"
        sourceName={run.sourceName}
        counts={counts}
        totalCounts={totalCounts}
      >
        <View style={styles.progress}>
          <ProgressBar label="Import progress" fraction={fraction} />
          <View style={styles.caption}>
            <Text variant="metadata" color="textSecondary" numberOfLines={1} style={styles.name}>
              {currentName}
            </Text>
            <Text variant="metadata" color="textSecondary">
              {Math.floor(fraction * 100)}%
            </Text>
          </View>
        </View>
      </ImportReport>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  caption: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
