import type { Annotation } from '@standlight/core';
import { differenceBy } from 'es-toolkit';
import { useState } from 'react';

import { deleteAnnotations, saveAnnotations } from '@/db/repositories/annotations';
import { useOptimisticWrite } from '@/db/useOptimisticWrite';

import { buildAnnotationsQuery } from './useMatchedAnnotations';

export interface AnnotationChange {
  added: Annotation[];
  removed: Annotation[];
}

/** Each function saves at once. */
export interface AnnotationHistory {
  canUndo: boolean;
  canRedo: boolean;
  applyChange: (change: AnnotationChange) => Promise<void>;
  undoChange: () => Promise<void>;
  redoChange: () => Promise<void>;
}

interface HistoryState {
  changes: AnnotationChange[];
  /** The changes from this index on were undone. */
  appliedCount: number;
}

export function useAnnotationHistory(songId: string): AnnotationHistory {
  const [state, setState] = useState<HistoryState>({ changes: [], appliedCount: 0 });
  const { changes, appliedCount } = state;
  const writeOptimistically = useOptimisticWrite<Annotation[]>(
    buildAnnotationsQuery(songId).queryKey,
  );

  async function saveChange(
    { added, removed }: AnnotationChange,
    nextState: HistoryState,
  ): Promise<void> {
    setState(nextState);
    const isSaved = await writeOptimistically(
      (cached) => [...differenceBy(cached, [...removed, ...added], ({ id }) => id), ...added],
      async (transaction) => {
        await deleteAnnotations(transaction, removed);
        await saveAnnotations(transaction, songId, added);
      },
    );
    if (!isSaved) setState(state);
  }

  return {
    canUndo: appliedCount > 0,
    canRedo: appliedCount < changes.length,
    applyChange: async (change) => {
      if (change.added.length === 0 && change.removed.length === 0) return;
      const nextChanges = [...changes.slice(0, appliedCount), change];
      await saveChange(change, { changes: nextChanges, appliedCount: appliedCount + 1 });
    },
    undoChange: async () => {
      const change = changes[appliedCount - 1];
      if (!change) return;
      const inverseChange = { added: change.removed, removed: change.added };
      await saveChange(inverseChange, { changes, appliedCount: appliedCount - 1 });
    },
    redoChange: async () => {
      const change = changes[appliedCount];
      if (change) await saveChange(change, { changes, appliedCount: appliedCount + 1 });
    },
  };
}
