import { displaySong } from '@standlight/core';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ChartPreview } from '@/components/chart/ChartPreview';
import { Sheet } from '@/components/sheets/Sheet';
import { createStyles, spacing } from '@/theme';

import { formatEditTime } from './describeRevision';
import type { Revision } from './useRevisions';

interface RevisionSheetProps {
  revision: Revision;
  onRestore: () => void;
  onClose: () => void;
}

export function RevisionSheet({ revision, onRestore, onClose }: RevisionSheetProps): ReactNode {
  const styles = useStyles();
  const { lines } = useMemo(() => displaySong(revision), [revision]);
  return (
    <Sheet
      layout="fill"
      title={formatEditTime(revision.editedAt)}
      footer={
        <View style={styles.actions}>
          <Button label="Cancel" onPress={onClose} />
          <Button
            variant="primary"
            label="Restore this version"
            onPress={onRestore}
            style={styles.restore}
          />
        </View>
      }
      onClose={onClose}
    >
      <ChartPreview lines={lines} style={styles.chart} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  // A chorus block has the sheet's own color.
  chart: { backgroundColor: colors.background },
  actions: { flexDirection: 'row', gap: spacing.xs },
  restore: { flex: 1 },
}));
