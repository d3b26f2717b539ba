import { partition, sumBy } from 'es-toolkit';
import JSZip from 'jszip';

import { formatFileSize } from '../../attachments';
import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_MEMBER_BYTES,
  MAX_ARCHIVE_MEMBER_COUNT,
} from '../../library/limits';
import { ImportError } from '../importError';
import type { FileContext, ImportFailure } from '../importResult';
import { rebuildDirectory } from './rebuildDirectory';
import { createZipMember, type ZipMember } from './zipMember';

export interface ZipContents {
  members: ZipMember[];
  failures: ImportFailure[];
}

const PARENT_DIRECTORY = /(?:^|[/\\])\.\.[/\\]/;
const SYSTEM_FILE = /(?:^|\/)(?:__MACOSX\/|\._|\.git|\.DS_Store$|Thumbs\.db$|desktop\.ini$|$)/i;

export async function openZip(
  fileName: string,
  bytes: Uint8Array,
  context: FileContext,
): Promise<ZipContents> {
  const { entries, isRebuilt } = await loadEntries(bytes);
  const [unsafeEntries, safeEntries] = partition(entries, (entry) =>
    PARENT_DIRECTORY.test(entry.unsafeOriginalName ?? ''),
  );
  const members = safeEntries
    .map((entry) => createZipMember(entry, context))
    .filter(({ path }) => !SYSTEM_FILE.test(path));
  addUsage(context.zipUsage, entries.length, members);

  const failures = unsafeEntries.map((entry) => ({
    sourceName: entry.unsafeOriginalName ?? entry.name,
    message: 'This name points outside the zip, which is unsafe, so the file was skipped.',
  }));
  if (isRebuilt) {
    const message = 'This zip is damaged or cut short. What could be read was imported.';
    failures.unshift({ sourceName: fileName, message });
  }
  return { members, failures };
}

async function loadEntries(
  bytes: Uint8Array,
): Promise<{ entries: JSZip.JSZipObject[]; isRebuilt: boolean }> {
  try {
    return { entries: await listFileEntries(bytes), isRebuilt: false };
  } catch (error) {
    if (/encrypted/i.test(String(error))) {
      throw new ImportError('This zip has a password. Unzip it, then import the files.');
    }
  }
  const entries = await listFileEntries(rebuildDirectory(bytes)).catch(() => []);
  if (entries.length > 0) return { entries, isRebuilt: true };
  throw new ImportError("This file can't be opened as a zip. Export or download it again.");
}

async function listFileEntries(bytes: Uint8Array): Promise<JSZip.JSZipObject[]> {
  const { files } = await JSZip.loadAsync(bytes);
  return Object.values(files).filter((entry) => !entry.dir);
}

function addUsage(usage: FileContext['zipUsage'], entryCount: number, members: ZipMember[]): void {
  usage.memberCount += entryCount;
  if (usage.memberCount > MAX_ARCHIVE_MEMBER_COUNT) {
    const limit = MAX_ARCHIVE_MEMBER_COUNT.toLocaleString('en-US');
    throw new ImportError(`This zip has more than ${limit} files. Split it into smaller zips.`);
  }
  // A member past its own limit is never inflated, and costs only itself.
  usage.inflatedBytes += sumBy(members, ({ sizeBytes }) =>
    sizeBytes > MAX_ARCHIVE_MEMBER_BYTES ? 0 : sizeBytes,
  );
  if (usage.inflatedBytes > MAX_ARCHIVE_BYTES) {
    const limit = formatFileSize(MAX_ARCHIVE_BYTES);
    throw new ImportError(`This zip unpacks to more than ${limit}. Split it into smaller zips.`);
  }
}
