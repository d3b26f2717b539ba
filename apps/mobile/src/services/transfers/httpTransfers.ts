import type { AxiosInstance } from 'axios';

import { sendHttpRequest } from '@/api/client';

import type { FileStorage } from '../files/fileTypes';
import { assertDownloadSize, createDownloadError } from './downloadErrors';
import type { FileTransfers } from './transferTypes';

/** Allows for the largest attachment at 0.5 Mbit/s. */
const TRANSFER_TIMEOUT_MS = 15 * 60_000;

/** Transfers through memory, for a platform that cannot stream a request from or to a file. */
export function createHttpTransfers(http: AxiosInstance, fileStorage: FileStorage): FileTransfers {
  return {
    uploadFile: async ({ method, urlPath, localPath, accessToken, signal }) =>
      sendHttpRequest(http, {
        method,
        url: urlPath,
        data: await fileStorage.readFile(localPath),
        headers: {
          Authorization: `Bearer ${accessToken}`,
          'Content-Type': 'application/octet-stream',
        },
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
      }),

    downloadFile: async ({ urlPath, localPath, sizeBytes, accessToken, signal }) => {
      const { status, data } = await sendHttpRequest(http, {
        url: urlPath,
        responseType: 'arraybuffer',
        headers: { Authorization: `Bearer ${accessToken}` },
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
      });
      if (status !== 200) throw createDownloadError(status);
      const bytes = new Uint8Array(data);
      assertDownloadSize(bytes.length, sizeBytes);
      await fileStorage.writeFile(localPath, bytes);
    },
  };
}
