import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';

import { normalizeFileName } from '../../attachments';
import { countUtf8Bytes, parseSong } from '../../chart/parseSongs';
import { MAX_ATTACHMENT_BYTES, MAX_BODY_BYTES } from '../../library/limits';
import { convertDocxToCharts, convertPagesToCharts, type DocumentChart } from '../documents';
import { getFileTitle } from '../fileNames';
import { assertFileSize, describeImportError, ImportError } from '../importError';
import type {
  ImportedAttachment,
  ImportedSong,
  ImportFailure,
  ImportPlatform,
  ImportResult,
  ImportTask,
} from '../importResult';
import type { ZipMember } from '../zip/zipMember';

/** XML is parsed in one step, which a part near the archive's member limit would not survive. */
const MAX_DOCX_PART_BYTES = 20 * 1024 * 1024;
const EMPTY_CHART: DocumentChart = { title: '', text: '' };
const UNREAD_PDF_MESSAGE =
  "The PDF is attached, but its text couldn't be read. Use Convert to chart to try again.";
const PDF_MESSAGE_BY_REASON = {
  damaged: 'This PDF is damaged. Export or download it again.',
  password: 'This PDF has a password. Save a copy without one and import that.',
};
const pdfErrorSchema = z.object({ reason: z.enum(['damaged', 'password']) });

export function createAttachment(attachment: ImportedAttachment): ImportedAttachment {
  assertFileSize(attachment.bytes.length, MAX_ATTACHMENT_BYTES);
  return { ...attachment, fileName: normalizeFileName(attachment.fileName) };
}

export function describeLostFile(fileName: string, error: unknown): ImportFailure {
  const message = `${describeImportError(error)} The song was imported without it.`;
  return { sourceName: fileName, message };
}

export function importImage(fileName: string, bytes: Uint8Array): ImportResult {
  return importAttachment({ kind: 'image', fileName, bytes });
}

/** Creates an empty song that is named after `file`, and attaches `file` unless it is too large. */
function importAttachment(file: Omit<ImportedAttachment, 'song'>): ImportResult {
  const song = parseChart(file.fileName, EMPTY_CHART);
  try {
    return { songs: [song], attachments: [createAttachment({ ...file, song })] };
  } catch (error) {
    return { songs: [song], failures: [describeLostFile(file.fileName, error)] };
  }
}

/** A scan has no text, and becomes an empty song. A songbook is attached to its first song. */
export async function importPdf(
  fileName: string,
  bytes: Uint8Array,
  { readPdfPages }: ImportPlatform,
): Promise<ImportResult> {
  // The PDF reader copies its input, for which a phone may lack the memory.
  if (bytes.length > MAX_ATTACHMENT_BYTES)
    return importAttachment({ kind: 'pdf', fileName, bytes });
  const [error, pages] = await attemptAsync(() => readPdfPages(bytes));
  const reason = pdfErrorSchema.safeParse(error).data?.reason;
  if (reason) throw new ImportError(PDF_MESSAGE_BY_REASON[reason]);

  const [firstChart = EMPTY_CHART, ...otherCharts] = convertPagesToCharts(pages ?? []);
  const song = parseChart(fileName, fitsSongBody(firstChart) ? firstChart : EMPTY_CHART);
  return {
    songs: [song],
    attachments: [createAttachment({ song, kind: 'pdf', fileName, bytes })],
    failures: pages ? [] : [{ sourceName: fileName, message: UNREAD_PDF_MESSAGE }],
    tasks: otherCharts.map((chart) => createChartTask(fileName, chart)),
  };
}

export async function importDocx(fileName: string, members: ZipMember[]): Promise<ImportResult> {
  const charts = await readDocxCharts(members);
  return { tasks: charts.map((chart) => createChartTask(fileName, chart)) };
}

export async function readDocxCharts(members: ZipMember[]): Promise<DocumentChart[]> {
  const charts = await convertDocxToCharts(async (path) => {
    const member = members.find((candidate) => candidate.path === path);
    if (!member) return null;
    assertFileSize(member.sizeBytes, MAX_DOCX_PART_BYTES);
    return member.readBytes();
  });
  if (charts.length > 0) return charts;
  throw new ImportError('This Word file has no text. If it is a picture, export it as PDF.');
}

function fitsSongBody({ text }: DocumentChart): boolean {
  return countUtf8Bytes(text) <= MAX_BODY_BYTES;
}

function parseChart(fileName: string, { title, text }: DocumentChart): ImportedSong {
  return parseSong(text, { fallbackTitle: title || getFileTitle(fileName) });
}

function createChartTask(fileName: string, chart: DocumentChart): ImportTask {
  return {
    name: chart.title || fileName,
    expectedCounts: { songs: 1 },
    readResult: () => ({ songs: [parseChart(fileName, chart)] }),
  };
}
