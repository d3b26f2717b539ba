import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { FileStorage } from './fileTypes';

const store = createStore('standlight-files', 'files');

export const fileStorage: FileStorage = {
  // IndexedDB stores a view's whole buffer, so store a copy of only its bytes.
  writeFile: (path, bytes) => set(path, bytes.slice(), store),
  readFile: async (path) => {
    const bytes = await get<Uint8Array>(path, store);
    if (!bytes) throw new Error(`File ${path} does not exist.`);
    return bytes;
  },
  deleteFile: (path) => del(path, store),
  deleteDirectory: async (path) => {
    const filePaths = await keys<string>(store);
    await delMany(
      filePaths.filter((filePath) => filePath.startsWith(`${path}/`)),
      store,
    );
  },
};
