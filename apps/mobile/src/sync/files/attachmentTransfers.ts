import { type Credentials, readResponse, sendWithAccessToken } from '@/api/client';
import type { Database } from '@/db/database';
import { type LocalAttachment, updateTransferState } from '@/db/repositories/attachments';
import type { Attachment } from '@/db/schema';
import { getAttachmentPath } from '@/services/files/filePaths';
import type { FileTransfers } from '@/services/transfers/transferTypes';

export interface TransferContext {
  database: Database;
  credentials: Credentials;
  fileTransfers: FileTransfers;
}

export async function uploadAttachment(
  { database, credentials, fileTransfers }: TransferContext,
  { id, localPath }: LocalAttachment,
  signal: AbortSignal,
): Promise<void> {
  const urlPath = `/files/${id}`;
  const saveState = (state: Parameters<typeof updateTransferState>[2]): Promise<void> =>
    database.runTransaction((transaction) => updateTransferState(transaction, id, state));
  const upload = { method: 'PUT', sessionType: 'background', urlPath, localPath, signal } as const;

  await saveState({ uploadState: 'uploading' });
  try {
    await sendWithAccessToken(credentials, async (accessToken) =>
      readResponse(await fileTransfers.uploadFile({ ...upload, accessToken })),
    );
  } catch (error) {
    await saveState({ uploadState: signal.aborted ? 'pending' : 'failed' });
    throw error;
  }
  await saveState({ uploadState: 'done', remotePath: urlPath });
}

export async function downloadAttachment(
  { database, credentials, fileTransfers }: TransferContext,
  { id, sizeBytes }: Attachment,
  signal: AbortSignal,
): Promise<void> {
  const localPath = getAttachmentPath(database.account.id, id);
  const download = { urlPath: `/files/${id}`, localPath, sizeBytes, signal };
  await sendWithAccessToken(credentials, (accessToken) =>
    fileTransfers.downloadFile({ ...download, accessToken }),
  );
  await database.runTransaction((transaction) =>
    updateTransferState(transaction, id, { localPath }),
  );
}
