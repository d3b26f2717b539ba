import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, OfflineError } from '@/api/errors';
import { getToday } from '@/components/calendarDate';
import { isStorageFullError } from '@/db/describeWriteError';
import {
  listPendingDownloads,
  listPendingUploads,
  type LocalAttachment,
} from '@/db/repositories/attachments';
import type { Attachment } from '@/db/schema';
import type { Services } from '@/services/types';

import type { SyncEngine } from '../syncEngine';
import { downloadAttachment, type TransferContext, uploadAttachment } from './attachmentTransfers';
import { sweepFiles } from './sweepFiles';
import { TransferQueue } from './transferQueue';

export type DownloadFailure = 'storageFull' | 'failed';

interface FileSyncOptions
  extends TransferContext, Pick<Services, 'fileStorage' | 'network' | 'reporting'> {
  engine: SyncEngine;
}

/** Uploads and downloads attachment files in the background, after each cycle of `engine`. */
export class FileSync {
  /** The outcome of the last download, by attachment id. A row holds that of its upload. */
  readonly downloadFailureStore: StoreApi<Partial<Record<string, DownloadFailure>>> = createStore(
    () => ({}),
  );

  private readonly options: FileSyncOptions;
  private readonly uploads: TransferQueue<LocalAttachment>;
  private readonly downloads: TransferQueue<Attachment>;
  private sweep: Promise<void> | undefined;

  constructor(options: FileSyncOptions) {
    const { database, engine } = options;
    const queueOptions = {
      isOnline: () => engine.statusStore.getState().phase === 'online',
      onError: (error: unknown) => this.reportUnexpectedError(error),
    };
    this.options = options;
    this.uploads = new TransferQueue({
      ...queueOptions,
      listItems: () => listPendingUploads(database),
      transferItem: (attachment, signal) => uploadAttachment(options, attachment, signal),
    });
    this.downloads = new TransferQueue({
      ...queueOptions,
      listItems: async () => {
        await this.sweep;
        return listPendingDownloads(database, getToday());
      },
      transferItem: (attachment, signal) => this.runDownload(attachment, signal),
    });
  }

  /** Returns the function that stops the transfers. */
  startTransfers(): () => void {
    const { database, fileStorage, engine, network } = this.options;
    const queues = [this.uploads, this.downloads];
    this.sweep ??= sweepFiles(database, fileStorage).catch((error: unknown) =>
      this.reportUnexpectedError(error),
    );
    queues.forEach((queue) => queue.startTransfers());
    const unsubscribeFromEngine = engine.statusStore.subscribe(() =>
      queues.forEach((queue) => queue.requestRun()),
    );
    const unsubscribeFromNetwork = network.subscribeToChanges(() =>
      queues.forEach((queue) => queue.retryAllItems()),
    );
    return () => {
      unsubscribeFromEngine();
      unsubscribeFromNetwork();
      queues.forEach((queue) => queue.stopTransfers());
    };
  }

  /** Makes the attachment's upload or download the next one, without waiting for its backoff. */
  prioritizeTransfer(attachmentId: string): void {
    this.uploads.prioritizeItem(attachmentId);
    this.downloads.prioritizeItem(attachmentId);
    this.options.engine.requestSync();
  }

  private async runDownload(attachment: Attachment, signal: AbortSignal): Promise<void> {
    this.downloadFailureStore.setState({ [attachment.id]: undefined });
    try {
      await downloadAttachment(this.options, attachment, signal);
    } catch (error) {
      const failure = isStorageFullError(error) ? 'storageFull' : 'failed';
      this.downloadFailureStore.setState({ [attachment.id]: failure });
      throw error;
    }
  }

  private reportUnexpectedError(error: unknown): void {
    const isExpected =
      error instanceof ApiError || error instanceof OfflineError || isStorageFullError(error);
    if (!isExpected) this.options.reporting.reportError(error, 'File transfer');
  }
}
