import { MAX_ATTACHMENT_BYTES } from '../../library/limits';
import { normalizeSearchText } from '../../library/searchText';
import { decodePlainText, detectFormat } from '../detectFormat';
import { getBaseName } from '../fileNames';
import { assertFileSize, ImportError } from '../importError';
import type { FileContext, ImportedSong, ImportResult } from '../importResult';
import { createImportedSong, removeNameLines, type SongRecord } from '../records';
import { openZip } from '../zip/openZip';
import type { ZipMember } from '../zip/zipMember';
import { createAttachment, describeLostFile, readDocxCharts } from './document';

export type SongResult = ImportResult & { songs: [ImportedSong] };

export interface LinkedFile {
  name: string;
  /** Undefined if the backup lacks the file. */
  member: ZipMember | undefined;
  /** Whether the user read the file in place of the chart, which is the default. */
  isPreferred?: boolean;
}

/** A backup's record and its member can differ in case, spacing, apostrophes or a last `.pdf`. */
export function createFileFinder(members: ZipMember[]): (path: string) => LinkedFile {
  const memberByName = new Map(members.map((member) => [member.name, member]));
  const memberBySearchText = new Map(
    members.map((member) => [normalizeSearchText(member.name), member]),
  );
  return (path) => {
    const name = getBaseName(path);
    const searchText = normalizeSearchText(name);
    const similarMember =
      memberBySearchText.get(searchText) ?? memberBySearchText.get(`${searchText} pdf`);
    return { name, member: memberByName.get(name) ?? similarMember };
  };
}

/**
 * Imports a backup's song together with its file: a PDF or image is attached, and the text of any
 * other file becomes the chart. A file that cannot be read never costs the song.
 */
export async function importSongWithFile(
  record: SongRecord,
  { name, member, isPreferred = true }: LinkedFile,
  context: FileContext,
): Promise<SongResult> {
  try {
    if (!member) throw new ImportError('This file is missing from the backup.');
    assertFileSize(member.sizeBytes, MAX_ATTACHMENT_BYTES);
    const bytes = await member.readBytes();
    const format = detectFormat(bytes);
    if (format === 'pdf' || format === 'image') {
      const song = createImportedSong(record);
      const attachment = { song, kind: format, fileName: member.name, bytes, isPreferred };
      return { songs: [song], attachments: [createAttachment(attachment)] };
    }
    const chartText =
      format === 'zip' ? await readDocxText(name, bytes, context) : decodePlainText(bytes);
    return {
      songs: [createImportedSong({ ...record, chartText: removeNameLines(chartText, record) })],
    };
  } catch (error) {
    return { songs: [createImportedSong(record)], failures: [describeLostFile(name, error)] };
  }
}

async function readDocxText(
  fileName: string,
  bytes: Uint8Array,
  context: FileContext,
): Promise<string> {
  const { members } = await openZip(fileName, bytes, context);
  const charts = await readDocxCharts(members);
  return charts.map((chart) => chart.text).join('\n\n');
}
