import type { ImportFile, ImportProgress } from '@standlight/core/import';
import { createStore, type StoreApi } from 'zustand';

import { describeWriteError } from '@/db/describeWriteError';
import type { Reporting } from '@/services/reporting';

import { createYielder } from './createYielder';
import { describeFiles } from './describeImport';
import type { ImportContext } from './runImport';

export interface ImportRun {
  sourceName: string;
  progress: ImportProgress;
  abortController: AbortController;
}

export interface ImportState {
  /** The import in progress. It continues while the user is on another screen. */
  run: ImportRun | null;
  isStopping: boolean;
  /** Why the latest run ended early, such as a full disk. */
  errorMessage: string | null;
  startImport: (files: ImportFile[]) => Promise<void>;
  stopImport: () => void;
  clearError: () => void;
}

export type ImportStore = StoreApi<ImportState>;

function createRun(files: ImportFile[]): ImportRun {
  const counts = { songs: 0, setlists: 0, attachments: 0 };
  return {
    sourceName: describeFiles(files),
    progress: { currentName: 'Opening', fraction: 0, counts, totalCounts: counts },
    abortController: new AbortController(),
  };
}

export function createImportStore(
  context: Omit<ImportContext, 'yieldToEventLoop'> & { reporting: Reporting },
): ImportStore {
  return createStore<ImportState>((setState, getState) => ({
    run: null,
    isStopping: false,
    errorMessage: null,

    startImport: async (files) => {
      if (getState().run) return;
      let run = createRun(files);
      setState({ run, errorMessage: null });
      try {
        const { runImport } = await import('./runImport');
        await runImport(files, {
          ...context,
          signal: run.abortController.signal,
          onProgress: (progress) => {
            run = { ...run, progress };
          },
          yieldToEventLoop: createYielder(() => setState({ run })),
        });
      } catch (error) {
        context.reporting.reportError(error, 'Import');
        const fallbackMessage = "The import couldn't continue. Try again.";
        setState({ errorMessage: describeWriteError(error, fallbackMessage) });
      }
      setState({ run: null, isStopping: false });
    },

    stopImport: () => {
      const { run } = getState();
      run?.abortController.abort();
      setState({ isStopping: run !== null });
    },

    clearError: () => setState({ errorMessage: null }),
  }));
}
