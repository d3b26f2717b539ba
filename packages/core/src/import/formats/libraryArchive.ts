import { pick } from 'es-toolkit';
import { z } from 'zod';

import { countUtf8Bytes, SongTooLargeError } from '../../chart/parseSongs';
import {
  type ArchivedAttachment,
  type ArchivedSetlist,
  type ArchivedSong,
  folderSchema,
  MANIFEST_FILE_NAME,
  MANIFEST_VERSION,
  setlistSchema,
  settingsSchema,
  songSchema,
} from '../../export/archive/manifest';
import { buildFolderTree } from '../../library/folderTree';
import { MAX_ATTACHMENT_BYTES, MAX_BODY_BYTES } from '../../library/limits';
import { decodeUtf8 } from '../decodeText';
import { detectFormat } from '../detectFormat';
import { assertFileSize, ImportError } from '../importError';
import type {
  ImportedAttachment,
  ImportedSetlist,
  ImportedSong,
  ImportFailure,
  ImportResult,
} from '../importResult';
import { createRecordTasks, listField, parseRecords } from '../recordSchemas';
import type { ZipMember } from '../zip/zipMember';
import { describeLostFile } from './document';

type GetMember = (path: string) => ZipMember;

/** Records are validated one by one, so that a damaged one costs only itself. */
const manifestSchema = z.object({
  version: z.int(),
  settings: settingsSchema.catch({}),
  folders: listField,
  songs: listField,
  setlists: listField,
});

export class NewerArchiveError extends ImportError {
  constructor() {
    super('This backup is from a newer Standlight. Update the app and import it again.');
  }
}

/** Restores the zip that "Export all" writes. */
export async function importLibraryArchive(
  manifestFile: ZipMember,
  members: ZipMember[],
): Promise<ImportResult> {
  const manifest = manifestSchema.parse(JSON.parse(decodeUtf8(await manifestFile.readBytes())));
  if (manifest.version > MANIFEST_VERSION) throw new NewerArchiveError();

  const getMember = createMemberLookup(manifestFile, members);
  const folderPathById = mapFolderPaths(manifest.folders);
  const songById = new Map<string, ImportedSong>();
  const songTasks = createRecordTasks('Song', songSchema, manifest.songs, (record) => ({
    name: record.title,
    expectedCounts: { songs: 1, attachments: record.attachments.length },
    folderPath: folderPathById.get(record.folderId),
    readResult: async () => {
      const song = await readSong(record, getMember);
      songById.set(record.id, song);
      return { songs: [song], ...(await readAttachments(song, record.attachments, getMember)) };
    },
  }));
  const setlistTasks = createRecordTasks('Setlist', setlistSchema, manifest.setlists, (record) => ({
    name: record.name,
    expectedCounts: { setlists: 1 },
    readResult: () => ({ setlists: [readSetlist(record, songById)] }),
  }));
  return {
    settings: manifest.settings,
    folderPaths: [...folderPathById.values()],
    tasks: [...songTasks, ...setlistTasks],
  };
}

/** Paths are relative to the manifest, which is in a directory after unzipping and zipping again. */
function createMemberLookup(manifestFile: ZipMember, members: ZipMember[]): GetMember {
  const directory = manifestFile.path.slice(0, -MANIFEST_FILE_NAME.length);
  const memberByPath = new Map(members.map((member) => [member.path, member]));
  return (path) => {
    const member = memberByPath.get(directory + path.normalize('NFC'));
    if (!member) throw new ImportError('This file is missing from the backup.');
    return member;
  };
}

function mapFolderPaths(records: unknown[]): Map<string | null, string[]> {
  const tree = buildFolderTree(parseRecords(folderSchema, records));
  const nameById = new Map(tree.map(({ id, name }) => [id, name]));
  return new Map(
    tree.map(({ id, pathIds }) => [id, pathIds.flatMap((pathId) => nameById.get(pathId) ?? [])]),
  );
}

async function readSong(record: ArchivedSong, getMember: GetMember): Promise<ImportedSong> {
  const text = decodeUtf8(await getMember(record.path).readBytes());
  const body = text.split('\n').slice(record.headerLineCount).join('\n');
  if (countUtf8Bytes(body) > MAX_BODY_BYTES) throw new SongTooLargeError();
  return {
    ...pick(record, [
      'title',
      'artist',
      'originalKey',
      'notation',
      'tempo',
      'timeSig',
      'durationSeconds',
      'tags',
    ]),
    body,
    transpose: record.preference?.transpose ?? 0,
    capo: record.preference?.capo ?? null,
    archivedState: pick(record, [
      'createdAt',
      'scrollSecondsPerScreen',
      'preference',
      'annotations',
    ]),
  };
}

async function readAttachments(
  song: ImportedSong,
  records: ArchivedAttachment[],
  getMember: GetMember,
): Promise<ImportResult> {
  const attachments: ImportedAttachment[] = [];
  const failures: ImportFailure[] = [];
  for (const { path, ...fields } of records) {
    try {
      const member = getMember(path);
      assertFileSize(member.sizeBytes, MAX_ATTACHMENT_BYTES);
      const bytes = await member.readBytes();
      const kind = detectFormat(bytes);
      if (kind !== 'pdf' && kind !== 'image')
        throw new ImportError('This is not a PDF or a picture.');
      attachments.push({ ...fields, song, kind, bytes });
    } catch (error) {
      failures.push(describeLostFile(fields.fileName, error));
    }
  }
  return { attachments, failures };
}

function readSetlist(
  record: ArchivedSetlist,
  songById: Map<string, ImportedSong>,
): ImportedSetlist {
  const entries = record.entries.flatMap(({ songId, ...entry }) => {
    const song = songById.get(songId);
    return song ? { ...entry, song } : [];
  });
  return { ...record, entries };
}
