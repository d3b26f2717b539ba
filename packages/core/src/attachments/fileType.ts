export type AttachmentKind = 'pdf' | 'image';

/** PDF readers accept the signature anywhere in this many leading bytes. */
const HEADER_BYTES = 1024;
const PDF_SIGNATURE = '%PDF-';
const IMAGE_SIGNATURE = /^(?:\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP)/;
/** JPEG, HEIC, AVIF, GIF, TIFF and BMP. */
const CONVERTIBLE_IMAGE_SIGNATURE =
  /^(?:\xff\xd8\xff|[^]{4}ftyp(?:he[iv]|m[is]f|avif)|GIF8[79]a|II\*\0|MM\0\*|BM[^]{4}\0{4})/;

function readHeader(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, HEADER_BYTES));
}

/** Returns `null` unless `bytes` are a PDF, JPEG, PNG or WebP, which every platform displays. */
export function detectAttachmentKind(bytes: Uint8Array): AttachmentKind | null {
  const header = readHeader(bytes);
  if (IMAGE_SIGNATURE.test(header)) return 'image';
  return header.includes(PDF_SIGNATURE) ? 'pdf' : null;
}

/** True for formats that some platform lacks, and for JPEG, whose EXIF has a rotation and a location. */
export function needsImageConversion(bytes: Uint8Array): boolean {
  return CONVERTIBLE_IMAGE_SIGNATURE.test(readHeader(bytes));
}
