import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileStorage } from './fileTypes';

/** The values are Blobs, which the browser keeps on disk and reads in part. */
const store = createStore('standlight-files', 'files');
const objectUrlByPath = new Map<string, string>();

async function getBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`File ${path} does not exist.`);
  return blob;
}

async function readRange(path: string, start?: number, end?: number): Promise<Uint8Array> {
  const blob = await getBlob(path);
  return new Uint8Array(await blob.slice(start, end).arrayBuffer());
}

async function listFiles(path: string): Promise<string[]> {
  const filePaths = await keys<string>(store);
  return filePaths.filter((filePath) => filePath.startsWith(`${path}/`));
}

function deleteFiles(paths: string[]): Promise<void> {
  for (const path of paths) {
    const objectUrl = objectUrlByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlByPath.delete(path);
  }
  return delMany(paths, store);
}

export const fileStorage: FileStorage = {
  writeFile: (path, bytes) => set(path, new Blob([bytes as Uint8Array<ArrayBuffer>]), store),
  readFile: (path) => readRange(path),
  readRange,
  getFileSize: async (path) => (await getBlob(path)).size,
  getFileUri: async (path) => {
    const blob = await getBlob(path);
    const objectUrl = objectUrlByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlByPath.set(path, objectUrl);
    return objectUrl;
  },
  listFiles,
  deleteFile: (path) => deleteFiles([path]),
  deleteDirectory: async (path) => deleteFiles(await listFiles(path)),
};
