import { MAX_ARCHIVE_MEMBER_BYTES, MAX_ARCHIVE_MEMBER_COUNT } from '../../library/limits';

// Signatures, lengths and field offsets are those of the zip format. Numbers are little-endian.
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_END_SIGNATURE = 0x06054b50;
const LOCAL_HEADER_LENGTH = 30;
const DATA_DESCRIPTOR_LENGTH = 16;
const DIRECTORY_HEADER_LENGTH = 46;
const DIRECTORY_END_LENGTH = 22;
const DATA_DESCRIPTOR_FLAG = 8;
const STORE_AND_DEFLATE_METHODS = [0, 8];
/** Bounds the inflated size of a member whose data descriptor is lost. */
const ASSUMED_COMPRESSION_RATIO = 50;

interface MemberSizes {
  checksum: number;
  compressedSize: number;
  inflatedSize: number;
}

interface LocalMember extends MemberSizes {
  offset: number;
  /** The local header, up to the end of the name. */
  header: Uint8Array;
}

/** Appends a central directory that lists each member whose local header is intact. */
export function rebuildDirectory(bytes: Uint8Array): Uint8Array {
  const headers = listLocalMembers(bytes).map(createDirectoryHeader);
  const directoryLength = headers.reduce((total, header) => total + header.length, 0);
  const output = new Uint8Array(bytes.length + directoryLength + DIRECTORY_END_LENGTH);
  let offset = 0;
  for (const part of [bytes, ...headers]) {
    output.set(part, offset);
    offset += part.length;
  }
  const directoryEnd = new DataView(output.buffer, offset);
  directoryEnd.setUint32(0, DIRECTORY_END_SIGNATURE, true);
  directoryEnd.setUint16(8, headers.length, true);
  directoryEnd.setUint16(10, headers.length, true);
  directoryEnd.setUint32(12, directoryLength, true);
  directoryEnd.setUint32(16, bytes.length, true);
  return output;
}

function listLocalMembers(bytes: Uint8Array): LocalMember[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const members: LocalMember[] = [];
  let offset = findHeader(bytes, view, 0);
  while (offset < bytes.length && members.length <= MAX_ARCHIVE_MEMBER_COUNT) {
    const nameEnd = offset + LOCAL_HEADER_LENGTH + view.getUint16(offset + 26, true);
    const dataStart = nameEnd + view.getUint16(offset + 28, true);
    const isReadable =
      view.getUint32(offset, true) === LOCAL_HEADER_SIGNATURE &&
      STORE_AND_DEFLATE_METHODS.includes(view.getUint16(offset + 8, true)) &&
      dataStart <= bytes.length;
    const sizes = isReadable ? measureMember(bytes, view, offset, dataStart) : null;
    if (sizes) members.push({ ...sizes, offset, header: bytes.subarray(offset, nameEnd) });
    offset = findHeader(bytes, view, sizes ? dataStart + sizes.compressedSize : offset + 1);
  }
  return members;
}

/** Returns the offset of the next local or directory header, or else the length of `bytes`. */
function findHeader(bytes: Uint8Array, view: DataView, startOffset: number): number {
  const firstByte = LOCAL_HEADER_SIGNATURE & 0xff;
  let offset = bytes.indexOf(firstByte, startOffset);
  while (offset >= 0 && offset + LOCAL_HEADER_LENGTH <= bytes.length) {
    const signature = view.getUint32(offset, true);
    if (signature === LOCAL_HEADER_SIGNATURE || signature === DIRECTORY_HEADER_SIGNATURE) {
      return offset;
    }
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return bytes.length;
}

function measureMember(
  bytes: Uint8Array,
  view: DataView,
  headerOffset: number,
  dataStart: number,
): MemberSizes {
  const sizes = readSizes(view, headerOffset + 14);
  const hasDescriptor = (view.getUint16(headerOffset + 6, true) & DATA_DESCRIPTOR_FLAG) !== 0;
  if (!hasDescriptor && dataStart + sizes.compressedSize <= bytes.length) return sizes;

  const dataEnd = findHeader(bytes, view, dataStart);
  const compressedSize = dataEnd - dataStart;
  if (!hasDescriptor) return { ...sizes, compressedSize };

  const descriptorOffset = dataEnd - DATA_DESCRIPTOR_LENGTH;
  if (view.getUint32(descriptorOffset, true) === DATA_DESCRIPTOR_SIGNATURE) {
    return {
      ...readSizes(view, descriptorOffset + 4),
      compressedSize: descriptorOffset - dataStart,
    };
  }
  const inflatedSize = Math.min(
    compressedSize * ASSUMED_COMPRESSION_RATIO,
    MAX_ARCHIVE_MEMBER_BYTES,
  );
  return { checksum: 0, compressedSize, inflatedSize };
}

function readSizes(view: DataView, offset: number): MemberSizes {
  return {
    checksum: view.getUint32(offset, true),
    compressedSize: view.getUint32(offset + 4, true),
    inflatedSize: view.getUint32(offset + 8, true),
  };
}

function createDirectoryHeader({ header, offset, ...sizes }: LocalMember): Uint8Array {
  const name = header.subarray(LOCAL_HEADER_LENGTH);
  const output = new Uint8Array(DIRECTORY_HEADER_LENGTH + name.length);
  const view = new DataView(output.buffer);
  view.setUint32(0, DIRECTORY_HEADER_SIGNATURE, true);
  // The version, flags, method and time are laid out alike in both headers.
  output.set(header.subarray(4, 14), 6);
  view.setUint32(16, sizes.checksum, true);
  view.setUint32(20, sizes.compressedSize, true);
  view.setUint32(24, sizes.inflatedSize, true);
  view.setUint16(28, name.length, true);
  view.setUint32(42, offset, true);
  output.set(name, DIRECTORY_HEADER_LENGTH);
  return output;
}
