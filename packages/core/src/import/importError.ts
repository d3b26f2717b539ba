import { formatFileSize } from '../attachments';
import { SongTooLargeError } from '../chart';

/** A failure whose `message` is written for the user. */
export class ImportError extends Error {
  override name = 'ImportError';
}

export function describeImportError(error: unknown): string {
  const isExpected = error instanceof ImportError || error instanceof SongTooLargeError;
  return isExpected ? error.message : "This couldn't be read. Save or export it again.";
}

export function assertFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes <= maxBytes) return;
  throw new ImportError(
    `This file is ${formatFileSize(sizeBytes)} and the limit is ${formatFileSize(maxBytes)}.`,
  );
}
