import { File } from 'expo-file-system';

import { readBytes } from './chunkedFiles';
import type { PickedFile } from './fileTypes';

export async function openPickedFile(name: string, uri: string): Promise<PickedFile> {
  const file = new File(uri);
  return { name, uri, sizeBytes: file.size, readBytes: () => readBytes(file) };
}
