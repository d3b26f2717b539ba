import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './fileTypes';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStorage: FileStorage = {
  writeFile: async (path, bytes) => {
    const temporaryFile = new File(Paths.document, `${path}.partial`);
    try {
      temporaryFile.create({ intermediates: true, overwrite: true });
      await temporaryFile.write(bytes);
      await temporaryFile.move(new File(Paths.document, path), { overwrite: true });
    } catch (error) {
      deleteIfPresent(temporaryFile);
      throw error;
    }
  },
  readFile: (path) => new File(Paths.document, path).bytes(),
  deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};
