import debounce from 'es-toolkit/compat/debounce';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Transaction } from './database';
import type { DeviceValue } from './repositories/deviceValues';
import { type RunWrite, useWrite } from './useWrite';

export interface DraftWriter<Draft> {
  /** Schedules a write of `draft`; null deletes the stored draft. */
  scheduleWrite: (draft: Draft | null) => void;
  flushWrite: () => void;
}

const WRITE_DELAY_MS = 250;
const MAX_WRITE_DELAY_MS = 1000;

function createDraftWriter<Draft>(
  storedDraft: DeviceValue<Draft>,
  runWrite: RunWrite,
): DraftWriter<Draft> {
  let pendingDraft: Draft | null | undefined;

  // Taking the latest draft when the transaction starts keeps slow storage from building a backlog.
  async function writePendingDraft(transaction: Transaction): Promise<void> {
    const draft = pendingDraft;
    pendingDraft = undefined;
    if (draft === null) await storedDraft.deleteValue(transaction);
    else if (draft !== undefined) await storedDraft.writeValue(transaction, draft);
  }

  const requestWrite = debounce(() => void runWrite(writePendingDraft), WRITE_DELAY_MS, {
    leading: true,
    maxWait: MAX_WRITE_DELAY_MS,
  });
  return {
    scheduleWrite: (draft) => {
      pendingDraft = draft;
      requestWrite();
    },
    flushWrite: () => requestWrite.flush(),
  };
}

/** Debounces writes to `storedDraft`, and flushes them on unmount and when the app is left. */
export function useDraftWriter<Draft>(storedDraft: DeviceValue<Draft>): DraftWriter<Draft> {
  const runWrite = useWrite();
  const [writer] = useState(() => createDraftWriter(storedDraft, runWrite));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', writer.flushWrite);
    return () => {
      subscription.remove();
      writer.flushWrite();
    };
  }, [writer]);
  return writer;
}
