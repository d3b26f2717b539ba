/** At 4 bytes each, this leaves room for an extension within a file system's 255 bytes. */
const MAX_STEM_CODE_POINTS = 60;
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069\s<>:"/\\|?*]+/gu;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns a name that is valid on each common file system, with its accents and extension. */
export function sanitizeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^([^]*?)(\.[a-z\d]{2,4})?$/i.exec(name) ?? [];
  const words = stem.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ');
  const shortStem = [...words].slice(0, MAX_STEM_CODE_POINTS).join('');
  const trimmedStem = shortStem.replace(/^[. ]+|[. ]+$/g, '') || 'Untitled';
  return trimmedStem.replace(WINDOWS_DEVICE_NAME, '$&_') + extension;
}
