import type { FileStorage, PickedFile } from '@/services/files/fileTypes';

export function createMemoryFileStorage() {
  const bytesByPath = new Map<string, Uint8Array>();
  const fileStorage: FileStorage = {
    writeFile: async (path, bytes) => void bytesByPath.set(path, bytes),
    readFile: async (path) =>
      bytesByPath.get(path) ?? Promise.reject(new Error(`No file ${path}.`)),
    readRange: async (path, start, end) => (await fileStorage.readFile(path)).slice(start, end),
    getFileSize: async (path) => (await fileStorage.readFile(path)).length,
    getFileUri: async (path) => `file:///documents/${path}`,
    listFiles: async (path) =>
      [...bytesByPath.keys()].filter((filePath) => filePath.startsWith(`${path}/`)),
    deleteFile: async (path) => void bytesByPath.delete(path),
    deleteDirectory: async (path) => {
      for (const filePath of await fileStorage.listFiles(path)) bytesByPath.delete(filePath);
    },
  };
  return { ...fileStorage, bytesByPath };
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    uri: `file:///cache/${name}`,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  };
}
