import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useSnapshotQuery } from '@/db/useSnapshotQuery';

import { definePasteDraft, EMPTY_PASTE_DRAFT, type PasteTarget } from './pasteDraft';
import { PasteImport } from './PasteImport';

export function PasteScreen(): ReactNode {
  const target = useLocalSearchParams<PasteTarget>();
  const { draftId } = target;
  const query = useSnapshotQuery(['pasteDraft', draftId], definePasteDraft(draftId).readValue);
  return (
    <Screen>
      <QueryBoundary query={query} errorTitle="Couldn't read your pasted text">
        {(draft) => <PasteImport initialDraft={draft ?? EMPTY_PASTE_DRAFT} target={target} />}
      </QueryBoundary>
    </Screen>
  );
}
