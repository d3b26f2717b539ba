import type { ImportCounts } from '@standlight/core/import';

import type { ImportJob } from '@/db/schema';

export interface ImportOutcome {
  title: string;
  message?: string;
}

export function describeFiles(files: { name: string }[]): string {
  const firstName = files[0]?.name ?? '';
  return files.length > 1 ? `${firstName} and ${files.length - 1} more` : firstName;
}

export function hasImportedItems({ songs, setlists }: ImportCounts): boolean {
  return songs + setlists > 0;
}

/** Describes a job that this run of the app is not working on. */
export function describeOutcome({ state, counts }: ImportJob): ImportOutcome {
  const keptMessage = hasImportedItems(counts)
    ? 'What came in before that is complete. Keep it, or undo and import again.'
    : 'Your library is unchanged.';
  if (state === 'stopped') return { title: 'Import stopped', message: keptMessage };
  if (state === 'running') {
    return {
      title: 'Import interrupted',
      message: `Standlight closed before the import finished. ${keptMessage}`,
    };
  }
  if (hasImportedItems(counts)) return { title: 'Import finished' };
  return { title: 'Nothing imported', message: keptMessage };
}
