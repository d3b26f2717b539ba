import { displaySong } from '@standlight/core';
import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/Button';
import { ChartPreview } from '@/components/chart/ChartPreview';
import { Sheet } from '@/components/sheets/Sheet';

import { formatEditTime } from './describeRevision';
import type { Revision } from './useRevisions';

interface RevisionSheetProps {
  revision: Revision;
  onRestore: () => void;
  onClose: () => void;
}

export function RevisionSheet({ revision, onRestore, onClose }: RevisionSheetProps): ReactNode {
  const { lines } = useMemo(() => displaySong(revision), [revision]);
  return (
    <Sheet
      layout="fill"
      title={formatEditTime(revision.editedAt)}
      footer={<Button variant="primary" label="Restore this version" onPress={onRestore} />}
      onClose={onClose}
    >
      <ChartPreview lines={lines} />
    </Sheet>
  );
}
