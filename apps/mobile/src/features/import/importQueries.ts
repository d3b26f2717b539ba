import type { ImportFailure } from '@standlight/core/import';

import { findImportJob, listImportFailures } from '@/db/repositories/importJobs';
import { importFailures, type ImportJob, importJobs } from '@/db/schema';
import type { LiveQuery } from '@/db/useLiveQuery';

export const IMPORT_JOB_QUERY: LiveQuery<ImportJob | null> = {
  queryKey: ['importJob'],
  tables: [importJobs],
  readData: findImportJob,
};

export const IMPORT_FAILURES_QUERY: LiveQuery<ImportFailure[]> = {
  queryKey: ['importFailures'],
  tables: [importFailures],
  readData: listImportFailures,
};
