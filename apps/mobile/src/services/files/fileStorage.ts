import { Directory, File, Paths } from 'expo-file-system';

import { readBytes, writeBytes } from './chunkedFiles';
import type { FileStorage } from './fileTypes';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

/** Lets `writeContent` fill a temporary file, which becomes `path` only if that succeeds. */
export async function writeAtomically(
  path: string,
  writeContent: (temporaryFile: File) => Promise<void>,
): Promise<void> {
  const temporaryFile = getStoredFile(`${path}.partial`);
  try {
    temporaryFile.create({ intermediates: true, overwrite: true });
    await writeContent(temporaryFile);
    await temporaryFile.move(getStoredFile(path), { overwrite: true });
  } catch (error) {
    deleteIfPresent(temporaryFile);
    throw error;
  }
}

export const fileStorage: FileStorage = {
  writeFile: (path, bytes) => writeAtomically(path, (file) => writeBytes(file, bytes)),
  readFile: (path) => readBytes(getStoredFile(path)),
  readRange: (path, start, end) => readBytes(getStoredFile(path), start, end),
  getFileSize: async (path) => getStoredFile(path).size,
  getFileUri: async (path) => getStoredFile(path).uri,
  listFiles: async (path) => {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => `${path}/${entry.name}`) : [];
  },
  deleteFile: async (path) => deleteIfPresent(getStoredFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};
