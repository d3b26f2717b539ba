import { takeWhile } from 'es-toolkit';

import { readName } from '../../chart/songFields';
import { MANIFEST_FILE_NAME } from '../../export/archive/manifest';
import { MAX_NAME_LENGTH } from '../../library/limits';
import { SPREADSHEET_MESSAGE } from '../detectFormat';
import { DOCX_DOCUMENT_PATH } from '../documents';
import { describeImportError, ImportError } from '../importError';
import type { FileContext, ImportResult, ImportTask } from '../importResult';
import type { ZipMember } from '../zip/zipMember';
import { importDocx } from './document';
import { importLibraryArchive, NewerArchiveError } from './libraryArchive';
import { importOnSongBackup } from './onSong';
import { importSongbookProBackup } from './songbookPro';

type ImportBackup = (
  indexMember: ZipMember,
  members: ZipMember[],
  context: FileContext,
  createMemberTask: (member: ZipMember) => ImportTask,
) => Promise<ImportResult>;

const MAX_FOLDER_DEPTH = 8;

/** Each kind of backup is recognized by the name of the member that lists its songs. */
const IMPORTER_BY_INDEX_NAME = new Map<string, ImportBackup>([
  [MANIFEST_FILE_NAME, importLibraryArchive],
  ['datafile.txt', importSongbookProBackup],
  ['onsong.sqlite3', importOnSongBackup],
  ['onsong.backup.sqlite3', importOnSongBackup],
]);

const MESSAGE_BY_MEMBER_PATH = new Map([
  ['xl/workbook.xml', SPREADSHEET_MESSAGE],
  ['ppt/presentation.xml', "PowerPoint files can't be read. Export this one as PDF."],
  ['[Content_Types].xml', 'This document is damaged. Save or download it again.'],
  ['META-INF/manifest.xml', "OpenDocument files can't be read. Save this one as .docx or CSV."],
  ['Index/Document.iwa', "Pages and Numbers files can't be read. Export this one as Word or CSV."],
]);

/** Imports a zip as a Word file, a backup or a collection of files, according to its members. */
export async function importZipMembers(
  fileName: string,
  members: ZipMember[],
  context: FileContext,
  createMemberTask: (member: ZipMember) => ImportTask,
): Promise<ImportResult> {
  const paths = new Set(members.map((member) => member.path));
  if (paths.has(DOCX_DOCUMENT_PATH)) return importDocx(fileName, members);
  for (const [path, message] of MESSAGE_BY_MEMBER_PATH) {
    if (paths.has(path)) throw new ImportError(message);
  }
  for (const [indexName, importBackup] of IMPORTER_BY_INDEX_NAME) {
    const indexMember = members.find(({ name }) => name.toLowerCase() === indexName);
    if (!indexMember) continue;
    const otherMembers = members.filter((member) => member !== indexMember);
    try {
      // Failures name the file that the user chose, not its internal member.
      return await importBackup(
        { ...indexMember, name: fileName },
        otherMembers,
        context,
        createMemberTask,
      );
    } catch (error) {
      if (error instanceof NewerArchiveError) throw error;
      const message = `The song list in this backup is unusable. ${describeImportError(error)}`;
      const files = otherMembers.filter(({ name }) => !/\.(?:hash|hive|preferences)$/.test(name));
      return {
        failures: [{ sourceName: fileName, message }],
        tasks: listFileTasks(files, createMemberTask),
      };
    }
  }
  return { tasks: listFileTasks(members, createMemberTask) };
}

/** Directories become folders, apart from those that contain the whole zip. */
function listFileTasks(
  members: ZipMember[],
  createMemberTask: (member: ZipMember) => ImportTask,
): ImportTask[] {
  const paths = members.map(({ path }) =>
    path
      .split('/')
      .slice(0, -1)
      .flatMap((name) => readName(name, MAX_NAME_LENGTH) ?? []),
  );
  const rootDepth = takeWhile([...(paths[0] ?? []).entries()], ([index, name]) =>
    paths.every((path) => path[index] === name),
  ).length;
  return members.map((member, index) => ({
    ...createMemberTask(member),
    folderPath: paths[index]?.slice(rootDepth, rootDepth + MAX_FOLDER_DEPTH),
  }));
}
