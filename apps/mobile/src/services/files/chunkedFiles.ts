import { type File, FileMode } from 'expo-file-system';

/**
 * On Android, `File.bytes` and `File.write` copy the whole content to the Java heap, which can be
 * smaller than a backup. `File.write` also ignores a short write on a full disk.
 */
export const CHUNK_BYTES = 4 * 1024 * 1024;

/** `end` is exclusive. */
export async function readBytes(file: File, start = 0, end = file.size): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(end - start);
    handle.offset = start;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      bytes.set(await handle.readBytes(Math.min(CHUNK_BYTES, bytes.length - offset)), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

/** Replaces the content of `file`, which must exist. */
export async function writeBytes(file: File, bytes: Uint8Array): Promise<void> {
  const handle = file.open(FileMode.Truncate);
  try {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      await handle.writeBytes(bytes.subarray(offset, offset + CHUNK_BYTES));
    }
  } finally {
    handle.close();
  }
}
