import { File } from 'expo-file-system';

import type { PickedFile } from './fileTypes';

export async function openPickedFile(name: string, uri: string): Promise<PickedFile> {
  const file = new File(uri);
  return { name, uri, sizeBytes: file.size, readBytes: () => file.bytes() };
}
