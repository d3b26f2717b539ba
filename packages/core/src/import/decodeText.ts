import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'jschardet';

const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252', 'windows-1250', 'windows-1251'];

/** Decodes a text file in the encoding that its bytes suggest. */
export function decodeText(bytes: Uint8Array): string {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  return legacyHookDecode(bytes, encoding ?? undefined);
}

/** Decodes a file that only programs write. */
export function decodeUtf8(bytes: Uint8Array): string {
  return legacyHookDecode(bytes);
}
