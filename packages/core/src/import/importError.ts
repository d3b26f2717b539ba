import { SongTooLargeError } from '../chart';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A failure whose `message` is written for the user. */
export class ImportError extends Error {
  override name = 'ImportError';
}

export function describeImportError(error: unknown): string {
  const isExpected = error instanceof ImportError || error instanceof SongTooLargeError;
  return isExpected ? error.message : "This couldn't be read. Save or export it again.";
}

export function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil(sizeBytes / BYTES_PER_MEGABYTE)} MB`;
}

export function assertFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes <= maxBytes) return;
  throw new ImportError(
    `This file is ${formatMegabytes(sizeBytes)} and the limit is ${formatMegabytes(maxBytes)}.`,
  );
}
