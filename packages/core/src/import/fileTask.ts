import { needsImageConversion } from '../attachments';
import { findChordRanges } from '../chart';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_MEMBER_BYTES } from '../library/limits';
import { decodeText } from './decodeText';
import { decodePlainText, detectFormat, hasZipExtension } from './detectFormat';
import { importChartText } from './formats/chartText';
import { importImage, importPdf } from './formats/document';
import { importJson, isJson } from './formats/json';
import { importSpreadsheet } from './formats/spreadsheet';
import { parseTable } from './formats/spreadsheetTable';
import { importZipMembers } from './formats/zipMembers';
import { assertFileSize, ImportError } from './importError';
import type {
  FileContext,
  ImportFile,
  ImportPlatform,
  ImportResult,
  ImportTask,
} from './importResult';
import { openZip } from './zip/openZip';

const MAX_ZIP_DEPTH = 3;
const MAX_TEXT_BYTES = 20 * 1024 * 1024;
const MAX_LINE_COUNT = 500_000;
const CHORD_SAMPLE_BYTES = 4096;

export function createFileTask(file: ImportFile, platform: ImportPlatform): ImportTask {
  const zipUsage = { memberCount: 0, inflatedBytes: 0 };
  return createNestedTask(file, { ...platform, zipUsage, zipDepth: 0 });
}

function createNestedTask(file: ImportFile, context: FileContext): ImportTask {
  return {
    name: file.name,
    expectedCounts: { songs: 1 },
    relativeCost: file.sizeBytes,
    readResult: () => importFile(file, context),
  };
}

/** The content decides the format. The extension only explains a file that fits no format. */
async function importFile(file: ImportFile, context: FileContext): Promise<ImportResult> {
  const { name } = file;
  assertFileSize(
    file.sizeBytes,
    context.zipDepth > 0 ? MAX_ARCHIVE_MEMBER_BYTES : MAX_ARCHIVE_BYTES,
  );
  const bytes = await file.readBytes();
  if (bytes.length === 0) throw new ImportError('This file is empty.');

  const jpegBytes = needsImageConversion(bytes) && (await file.convertToJpeg?.().catch(() => null));
  if (jpegBytes) return importImage(name.replace(/(\.[a-z]{3,4})?$/i, '.jpg'), jpegBytes);

  const format = detectFormat(bytes);
  if (format === 'pdf') return importPdf(name, bytes, context);
  if (format === 'image') return importImage(name, bytes);
  const isZip = format === 'zip' || (hasZipExtension(name) && !hasChords(bytes));
  return isZip ? importZip(name, bytes, context) : importText(name, bytes, context);
}

async function importZip(
  fileName: string,
  bytes: Uint8Array,
  context: FileContext,
): Promise<ImportResult> {
  if (context.zipDepth >= MAX_ZIP_DEPTH) {
    throw new ImportError('This zip is inside too many other zips. Unzip it and import the files.');
  }
  const { members, failures } = await openZip(fileName, bytes, context);
  if (members.length + failures.length === 0) throw new ImportError('This zip is empty.');

  const memberContext = { ...context, zipDepth: context.zipDepth + 1 };
  const readResult = (): Promise<ImportResult> =>
    importZipMembers(fileName, members, context, (member) =>
      createNestedTask(member, memberContext),
    );
  return { failures, tasks: [{ name: fileName, expectedCounts: {}, readResult }] };
}

function importText(fileName: string, bytes: Uint8Array, context: FileContext): ImportResult {
  assertFileSize(bytes.length, MAX_TEXT_BYTES);
  const text = decodePlainText(bytes);
  if (isJson(text)) return importJson(fileName, text, context);

  if (text.split(/\r\n?|\n/, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) {
    const limit = MAX_LINE_COUNT.toLocaleString('en-US');
    throw new ImportError(`This file has more than ${limit} lines. Split it into smaller files.`);
  }
  const table = parseTable(fileName, text);
  if (table) return importSpreadsheet(fileName, table);
  if (/\.[ct]sv$/i.test(fileName) && !hasChords(bytes)) {
    throw new ImportError('This spreadsheet has no title column. Head the song names "Title".');
  }
  if (/\.(?:json|pdf)$/i.test(fileName) && !hasChords(bytes)) {
    throw new ImportError('This file is damaged. Export or download it again.');
  }
  return importChartText(fileName, text);
}

function hasChords(bytes: Uint8Array): boolean {
  const text = decodeText(bytes.subarray(0, CHORD_SAMPLE_BYTES));
  if (text.includes('\0')) return false;
  const ranges = [
    ...findChordRanges(text, 'chordpro'),
    ...findChordRanges(text, 'chordsOverLyrics'),
  ];
  return ranges.some((range) => range.isKnown);
}
