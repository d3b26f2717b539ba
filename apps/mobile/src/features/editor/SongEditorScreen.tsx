import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useSnapshotQuery } from '@/db/useSnapshotQuery';

import { loadEditorSession } from './editorSession';
import { SongEditor } from './SongEditor';

type RouteParameters = { id?: string; folderId?: string; source?: 'paste' };

export function SongEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<RouteParameters>();
  const [resetCount, setResetCount] = useState(0);
  return (
    <Screen>
      <SessionLoader key={`${id}:${resetCount}`} onReset={() => setResetCount(resetCount + 1)} />
    </Screen>
  );
}

function SessionLoader({ onReset }: { onReset: () => void }): ReactNode {
  const { id = null, folderId = null, source } = useLocalSearchParams<RouteParameters>();
  const query = useSnapshotQuery(['editorSession'], (reader) =>
    loadEditorSession(reader, id, folderId),
  );
  return (
    <QueryBoundary query={query} errorTitle="Couldn't open the editor">
      {(session) =>
        session ? (
          <SongEditor
            session={session}
            isRestored={session.isDraftStored && source !== 'paste'}
            onReset={onReset}
          />
        ) : (
          <EmptyState
            icon={FileX}
            title="This song isn't here"
            message="It was deleted, or is no longer shared with you."
          >
            <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )
      }
    </QueryBoundary>
  );
}
