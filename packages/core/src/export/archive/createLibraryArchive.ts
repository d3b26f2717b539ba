import { utf8fromStringLoose as encodeUtf8 } from '@exodus/bytes/utf8.js';
import JSZip from 'jszip';

import { formatKey } from '../../chords';
import { UniqueTitles } from '../../import/uniqueTitles';
import { sanitizeFileName } from '../../library/fileName';
import { MAX_ARCHIVE_BYTES } from '../../library/limits';
import { formatMetadataLines } from '../metadataLines';
import {
  type ArchivedAttachment,
  type ArchivedSong,
  type Manifest,
  MANIFEST_FILE_NAME,
  MANIFEST_VERSION,
} from './manifest';
import type { LibrarySnapshot, SnapshotSong } from './snapshot';

export interface ArchiveOptions {
  exportTime: Date;
  readFile: (localPath: string) => Promise<Uint8Array>;
  /** Awaited after each short step of work. */
  yieldToEventLoop: () => Promise<void>;
}

export interface LibraryArchive {
  bytes: Uint8Array;
  /** Attachments that were left out because they are not on this device. */
  missingFileCount: number;
  /** Attachments that were left out so that Import accepts the archive's size. */
  excessFileCount: number;
}

/** Leaves a tenth of the archive limit for the charts and the manifest. */
const MAX_TOTAL_ATTACHMENT_BYTES = 0.9 * MAX_ARCHIVE_BYTES;

export async function createLibraryArchive(
  { songs, ...library }: LibrarySnapshot,
  options: ArchiveOptions,
): Promise<LibraryArchive> {
  const writer = new ArchiveWriter(options);
  const manifest: Manifest = {
    version: MANIFEST_VERSION,
    exportedAt: options.exportTime.toISOString(),
    ...library,
    songs: [],
  };
  for (const song of songs) {
    manifest.songs.push(await writer.addSong(song));
    await options.yieldToEventLoop();
  }
  return writer.finishArchive(manifest);
}

/** Text is encoded here, because JSZip corrupts a surrogate pair that spans two of its chunks. */
class ArchiveWriter {
  private readonly zip = new JSZip();
  private readonly songNames = new UniqueTitles();
  private readonly omissions = { missingFileCount: 0, excessFileCount: 0 };
  private readonly options: ArchiveOptions;
  private attachmentBytes = 0;

  constructor(options: ArchiveOptions) {
    this.options = options;
  }

  async addSong(song: SnapshotSong): Promise<ArchivedSong> {
    const { body, ...fields } = song;
    const songName = this.songNames.reserveTitle(sanitizeFileName(song.title));
    const path = `songs/${songName}.cho`;
    // The header serves other apps. Import reads these fields from the manifest.
    const header = formatMetadataLines(
      song,
      song.originalKey && formatKey(song.originalKey, song.notation),
    );
    this.zip.file(path, encodeUtf8([...header, body].join('\n')));
    const attachments = await this.addAttachments(song, `attachments/${songName}`);
    return { ...fields, path, headerLineCount: header.length, attachments };
  }

  /** Only the manifest is compressed: attachments already are, and charts are small. */
  async finishArchive(manifest: Manifest): Promise<LibraryArchive> {
    this.zip.file(MANIFEST_FILE_NAME, encodeUtf8(JSON.stringify(manifest)), {
      compression: 'DEFLATE',
    });
    const stream = this.zip.generateInternalStream({ type: 'uint8array' });
    const bytes = await stream.accumulate(() => {
      stream.pause();
      void this.options.yieldToEventLoop().then(() => stream.resume());
    });
    return { bytes, ...this.omissions };
  }

  private async addAttachments(
    song: SnapshotSong,
    directory: string,
  ): Promise<ArchivedAttachment[]> {
    const records: ArchivedAttachment[] = [];
    for (const { localPath, sizeBytes, ...fields } of song.attachments) {
      if (this.attachmentBytes + sizeBytes > MAX_TOTAL_ATTACHMENT_BYTES) {
        this.omissions.excessFileCount += 1;
        continue;
      }
      const bytes = localPath ? await this.options.readFile(localPath).catch(() => null) : null;
      if (!bytes) {
        this.omissions.missingFileCount += 1;
        continue;
      }
      const path = `${directory}/${records.length + 1} ${sanitizeFileName(fields.fileName)}`;
      this.zip.file(path, bytes);
      this.attachmentBytes += bytes.length;
      records.push({ ...fields, path });
    }
    return records;
  }
}
