import {
  type BatchAttachment,
  type BatchSong,
  createTitleAssigner,
  type ImportBatch,
  type ImportCounts,
} from '@standlight/core/import';

import type { Database, Transaction } from '@/db/database';
import { getCorrectedTime, insertEntities } from '@/db/entityWrites';
import { createFolder, listFolders } from '@/db/repositories/folders';
import {
  applyImportedSettings,
  insertImportedPreferences,
  insertImportedSetlist,
  insertImportedSongs,
  type NewImportedSong,
} from '@/db/repositories/importedLibrary';
import {
  recordImportedEntities,
  recordImportFailures,
  updateImportJob,
} from '@/db/repositories/importJobs';
import { getAttachmentPath } from '@/services/files/filePaths';
import type { Services } from '@/services/types';

export interface WriterContext extends Pick<Services, 'fileStorage' | 'createId'> {
  database: Database;
}

type StoredAttachment = BatchAttachment & { id: string; localPath: string };

function getFolderKey(parentId: string | null, name: string): string {
  return `${parentId}/${name.toLowerCase()}`;
}

/** Stores the batches of one import, each in one transaction with its record for Undo. */
export class BatchWriter {
  private readonly context: WriterContext;
  private readonly assignTitle: (song: BatchSong) => string;
  private readonly folderIdByKey = new Map<string, string>();
  private readonly counts: ImportCounts = { songs: 0, setlists: 0, attachments: 0 };

  constructor(context: WriterContext, libraryTitles: string[]) {
    this.context = context;
    this.assignTitle = createTitleAssigner(libraryTitles);
  }

  /** Makes imported folders merge with the stored ones of the same name. */
  async loadFolders(): Promise<void> {
    for (const { id, name, parentId } of await listFolders(this.context.database)) {
      this.folderIdByKey.set(getFolderKey(parentId, name), id);
    }
  }

  async writeBatch(batch: ImportBatch): Promise<void> {
    // Files come first, so that no committed song lacks its attachment.
    const attachments = await Promise.all(batch.attachments.map((item) => this.writeFile(item)));
    this.counts.songs += batch.songs.length;
    this.counts.setlists += batch.setlists.length;
    this.counts.attachments += attachments.length;

    await this.context.database.runTransaction(async (transaction) => {
      for (const path of batch.folderPaths) await this.ensureFolder(transaction, path);
      const songs = await this.prepareSongs(transaction, batch.songs, attachments);
      await insertImportedSongs(transaction, songs);
      await this.insertAttachments(transaction, attachments);
      await insertImportedPreferences(transaction, songs);
      for (const setlist of batch.setlists) await insertImportedSetlist(transaction, setlist);
      if (batch.settings) await applyImportedSettings(transaction, batch.settings);
      await recordImportFailures(transaction, batch.failures);
      await updateImportJob(transaction, { counts: this.counts });
    });
  }

  private async writeFile(attachment: BatchAttachment): Promise<StoredAttachment> {
    const { database, fileStorage, createId } = this.context;
    const id = createId();
    const localPath = getAttachmentPath(database.account.id, id);
    await fileStorage.writeFile(localPath, attachment.bytes);
    return { ...attachment, id, localPath };
  }

  private async insertAttachments(
    transaction: Transaction,
    attachments: StoredAttachment[],
  ): Promise<void> {
    const currentTime = await getCorrectedTime(transaction);
    const entities = attachments.map(({ bytes, isPreferred, createdAt, ...fields }) => ({
      ...fields,
      sizeBytes: bytes.length,
      createdAt: createdAt ?? currentTime,
      uploadState: 'pending' as const,
    }));
    await insertEntities(transaction, 'attachment', entities);
  }

  private async prepareSongs(
    transaction: Transaction,
    songs: BatchSong[],
    attachments: StoredAttachment[],
  ): Promise<NewImportedSong[]> {
    const newSongs = [];
    for (const song of songs) {
      const preferred = attachments.find((item) => item.songId === song.id && item.isPreferred);
      newSongs.push({
        ...song,
        title: this.assignTitle(song),
        folderId: await this.ensureFolder(transaction, song.folderPath),
        attachmentId: preferred?.id ?? null,
      });
    }
    return newSongs;
  }

  /** Creates the folders of `path` that do not exist, and returns the id of the innermost. */
  private async ensureFolder(transaction: Transaction, path: string[]): Promise<string | null> {
    let parentId: string | null = null;
    for (const name of path) {
      const key = getFolderKey(parentId, name);
      let id = this.folderIdByKey.get(key);
      if (!id) {
        id = await createFolder(transaction, name, parentId);
        this.folderIdByKey.set(key, id);
        await recordImportedEntities(transaction, 'folder', [id]);
      }
      parentId = id;
    }
    return parentId;
  }
}
