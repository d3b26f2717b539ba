import { useCallback } from 'react';

import { showToast } from '@/components/toast/toastStore';

import type { Transaction } from './database';
import { useWrite } from './useWrite';

interface UndoableWrite<Value> {
  /** The text of the toast that offers Undo. */
  message: string;
  applyChange: (transaction: Transaction) => Promise<Value>;
  /** `value` is the result of `applyChange`. */
  revertChange: (transaction: Transaction, value: Value) => Promise<void>;
}

/** Resolves to true if the change was saved. */
type RunUndoableWrite = <Value>(write: UndoableWrite<Value>) => Promise<boolean>;

export function useUndoableWrite(): RunUndoableWrite {
  const runWrite = useWrite();
  return useCallback<RunUndoableWrite>(
    async ({ message, applyChange, revertChange }) => {
      const result = await runWrite(applyChange);
      if (!result.isSaved) return false;
      const onPress = (): void =>
        void runWrite((transaction) => revertChange(transaction, result.value));
      showToast({ message, action: { label: 'Undo', onPress } });
      return true;
    },
    [runWrite],
  );
}
