import { mapValues } from 'es-toolkit';

import { BatchBuilder, type ImportBatch } from './batchBuilder';
import { createFileTask } from './fileTask';
import { describeImportError } from './importError';
import type {
  ImportCounts,
  ImportFile,
  ImportPlatform,
  ImportResult,
  ImportTask,
} from './importResult';
import type { LibrarySong } from './songIndex';
import { TaskQueue } from './taskQueue';

export interface ImportProgress {
  /** The file, song or setlist that was read last. */
  currentName: string;
  /** From 0 to 1; never decreases. */
  fraction: number;
  counts: ImportCounts;
  /** An estimate, in which a file that has not been opened counts as one song. */
  totalCounts: ImportCounts;
}

export interface ImportOptions extends ImportPlatform {
  /** The songs that setlist rows can match. */
  librarySongs: LibrarySong[];
  createId: () => string;
  /** If this rejects, so does the import. */
  writeBatch: (batch: ImportBatch) => Promise<void>;
  onProgress?: (progress: ImportProgress) => void;
  signal?: { aborted: boolean };
}

/** Reads `files` into batches. After an abort, it writes what it has read and returns `stopped`. */
export async function importFiles(
  files: ImportFile[],
  options: ImportOptions,
): Promise<'done' | 'stopped'> {
  const builder = new BatchBuilder(options.librarySongs, options.createId);
  const queue = new TaskQueue(files.map((file) => createFileTask(file, options)));

  let task = queue.takeTask();
  while (task && !options.signal?.aborted) {
    const result = await runTask(task);
    builder.addResult(result, task.folderPath);
    queue.completeTask(task, result.tasks ?? []);
    if (builder.isBatchFull()) await options.writeBatch(builder.takeBatch());

    options.onProgress?.({
      currentName: task.name,
      fraction: Math.min(queue.completedFraction, 1),
      counts: { ...builder.counts },
      totalCounts: mapValues(builder.counts, (count, name) => count + queue.pendingCounts[name]),
    });
    await options.yieldToEventLoop();
    task = queue.takeTask();
  }
  await options.writeBatch(builder.takeBatch());
  return task ? 'stopped' : 'done';
}

async function runTask({ name, readResult }: ImportTask): Promise<ImportResult> {
  try {
    return await readResult();
  } catch (error) {
    return { failures: [{ sourceName: name || 'Untitled', message: describeImportError(error) }] };
  }
}
