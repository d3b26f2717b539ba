import { type ImportFile, importFiles, type ImportOptions } from '@standlight/core/import';

import { listLibrarySongs } from '@/db/repositories/importedLibrary';
import { createImportJob, updateImportJob } from '@/db/repositories/importJobs';

import { BatchWriter, type WriterContext } from './batchWriter';
import { describeFiles } from './describeImport';

// For Convert to chart. Metro would load the code that two lazy modules share at the app's start.
export { convertOcrPagesToChart, convertPagesToChart } from '@standlight/core/import';

export type ImportContext = WriterContext & Omit<ImportOptions, 'librarySongs' | 'writeBatch'>;

/** Imports `files` into the personal library. Load this module lazily: it has all the importers. */
export async function runImport(files: ImportFile[], context: ImportContext): Promise<void> {
  const { database } = context;
  await database.runTransaction((transaction) =>
    createImportJob(transaction, describeFiles(files)),
  );

  const librarySongs = await listLibrarySongs(database);
  const libraryTitles = librarySongs.map((song) => song.title);
  const writer = new BatchWriter(context, libraryTitles);
  await writer.loadFolders();

  const state = await importFiles(files, {
    ...context,
    librarySongs,
    writeBatch: (batch) => writer.writeBatch(batch),
  });
  await database.runTransaction((transaction) => updateImportJob(transaction, { state }));
}
