import { readName } from '../chart/songFields';
import { MAX_FILE_NAME_LENGTH } from '../library/limits';

/** Returns a name that the server accepts. Apple's file systems decompose accents. */
export function normalizeFileName(fileName: string): string {
  return readName(fileName.normalize('NFC'), MAX_FILE_NAME_LENGTH) ?? 'Untitled';
}
