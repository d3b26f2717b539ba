import { formatKey } from '@standlight/core';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import type { Song } from '@/db/schema';

import { describeRevision, formatEditTime } from './describeRevision';
import { RevisionSheet } from './RevisionSheet';
import { useRestoreRevision } from './useRestoreRevision';
import type { Revision } from './useRevisions';

interface RevisionListProps {
  song: Song;
  revisions: Revision[];
}

export function RevisionList({ song, revisions }: RevisionListProps): ReactNode {
  const [openRevision, setOpenRevision] = useState<Revision | null>(null);
  const restoreRevision = useRestoreRevision(song);
  return (
    <ScreenScrollView>
      <Text role="heading" variant="subtitle" numberOfLines={2}>
        {song.title}
      </Text>
      <ListSection label="Earlier versions">
        {revisions.map((revision) => (
          <ListRow
            key={revision.id}
            label={formatEditTime(revision.editedAt)}
            description={describeRevision(revision, song)}
            value={
              revision.originalKey ? formatKey(revision.originalKey, revision.notation) : undefined
            }
            onPress={() => setOpenRevision(revision)}
          />
        ))}
      </ListSection>
      <Text variant="metadata" color="textTertiary">
        The last 50 versions are kept. Restoring one adds the current chart to this list.
      </Text>
      {openRevision && (
        <RevisionSheet
          revision={openRevision}
          onClose={() => setOpenRevision(null)}
          onRestore={() => {
            setOpenRevision(null);
            void restoreRevision(openRevision);
          }}
        />
      )}
    </ScreenScrollView>
  );
}
