import { debounce } from 'es-toolkit/compat';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { DeviceValue } from './repositories/deviceValues';
import { useWrite } from './useWrite';

export interface DraftWriter<Draft> {
  /** Schedules a write of `draft`; null deletes the stored draft. */
  scheduleWrite: (draft: Draft | null) => void;
  flushWrite: () => void;
}

const WRITE_DELAY_MS = 250;
const MAX_WRITE_DELAY_MS = 1000;

/** Debounces writes to `storedDraft`, and flushes them on unmount and when the app is left. */
export function useDraftWriter<Draft>(storedDraft: DeviceValue<Draft>): DraftWriter<Draft> {
  const runWrite = useWrite();
  const [writer] = useState((): DraftWriter<Draft> => {
    const writeDraft = debounce(
      (draft: Draft | null) =>
        void runWrite((transaction) =>
          draft ? storedDraft.writeValue(transaction, draft) : storedDraft.deleteValue(transaction),
        ),
      WRITE_DELAY_MS,
      { leading: true, maxWait: MAX_WRITE_DELAY_MS },
    );
    return { scheduleWrite: writeDraft, flushWrite: () => writeDraft.flush() };
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', writer.flushWrite);
    return () => {
      subscription.remove();
      writer.flushWrite();
    };
  }, [writer]);
  return writer;
}
