import crc32 from 'crc-32';
import type JSZip from 'jszip';

import { MAX_ARCHIVE_MEMBER_BYTES } from '../../library/limits';
import { getBaseName } from '../fileNames';
import { assertFileSize, ImportError } from '../importError';
import type { ImportFile, ImportPlatform } from '../importResult';

interface InflatedMember {
  bytes: Uint8Array;
  /** Set if `bytes` are incomplete or fail the checksum. */
  damageMessage: string | null;
}

/** `readBytes` rejects for a damaged member. */
export interface ZipMember extends ImportFile {
  path: string;
  readAvailableBytes: () => Promise<InflatedMember>;
}

/** What JSZip's typings leave out. `_data` is its only record of the declared size and checksum. */
interface LoadedEntry extends JSZip.JSZipObject {
  _data: { uncompressedSize?: number; crc32?: number };
  internalStream: (type: 'uint8array') => JSZip.JSZipStreamHelper<Uint8Array>;
}

const DAMAGED_MESSAGE = 'This file is damaged in the zip.';
const OVERFLOW_MESSAGE =
  'This file unpacks to more than its stated size, so it is damaged or unsafe.';

export function createZipMember(object: JSZip.JSZipObject, platform: ImportPlatform): ZipMember {
  const entry = object as LoadedEntry;
  const sizeBytes = (entry._data.uncompressedSize ?? 0) >>> 0;

  async function readAvailableBytes(): Promise<InflatedMember> {
    assertFileSize(sizeBytes, MAX_ARCHIVE_MEMBER_BYTES);
    return inflateEntry(entry, sizeBytes, platform);
  }

  return {
    path: entry.name.replaceAll('\\', '/').normalize('NFC'),
    name: getBaseName(entry.name),
    sizeBytes,
    readAvailableBytes,
    readBytes: async () => {
      const { bytes, damageMessage } = await readAvailableBytes();
      if (damageMessage) throw new ImportError(damageMessage);
      return bytes;
    },
  };
}

/** Stops at `sizeBytes`, so that a member cannot evade the limits by understating its size. */
function inflateEntry(
  entry: LoadedEntry,
  sizeBytes: number,
  { yieldToEventLoop }: ImportPlatform,
): Promise<InflatedMember> {
  const buffer = new Uint8Array(sizeBytes);
  const stream = entry.internalStream('uint8array');
  let length = 0;
  let checksum = 0;

  return new Promise((resolve) => {
    const resolveMember = (damageMessage: string | null): void =>
      resolve({ bytes: buffer.subarray(0, length), damageMessage });

    stream.on('data', (chunk) => {
      // JSZip schedules itself with setImmediate, which in React Native lets no touch through.
      stream.pause();
      if (length > sizeBytes) return;
      buffer.set(chunk.subarray(0, sizeBytes - length), length);
      length += chunk.length;
      checksum = crc32.buf(chunk, checksum);
      if (length > sizeBytes) resolveMember(OVERFLOW_MESSAGE);
      else void yieldToEventLoop().then(() => stream.resume());
    });
    stream.on('error', () => resolveMember(DAMAGED_MESSAGE));
    stream.on('end', () =>
      resolveMember(checksum === (entry._data.crc32 ?? 0) ? null : DAMAGED_MESSAGE),
    );
    stream.resume();
  });
}
