/** The wording of SQLite, the file systems and the browsers; their errors share no code. */
const STORAGE_FULL_PATTERN = /disk is full|no space left|enough space|out of space|quota/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

export function describeWriteError(
  error: unknown,
  fallbackMessage = "Couldn't save that change. Try again.",
): string {
  return isStorageFullError(error)
    ? "Couldn't save because this device is full. Free some space and try again."
    : fallbackMessage;
}
