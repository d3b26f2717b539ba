import type { PickedFile } from './fileTypes';

export async function openPickedFile(name: string, uri: string): Promise<PickedFile> {
  const blob = await (await fetch(uri)).blob();
  return {
    name,
    uri,
    sizeBytes: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
  };
}
