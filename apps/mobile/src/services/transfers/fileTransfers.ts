import type { AxiosInstance } from 'axios';
import { attempt, mapKeys } from 'es-toolkit';
import { File } from 'expo-file-system';

import { OfflineError } from '@/api/errors';

import { writeAtomically } from '../files/fileStorage';
import type { FileStorage } from '../files/fileTypes';
import { assertDownloadSize, createDownloadError } from './downloadErrors';
import type { FileTransfers } from './transferTypes';

/** Both native download tasks report the status only in their error message. */
const STATUS_PATTERN = /\bHTTP (\d{3})\b/;

function rethrowTransferError(error: unknown): never {
  const status = STATUS_PATTERN.exec(String(error))?.[1];
  if (status) throw createDownloadError(Number(status));
  throw new OfflineError(`The transfer did not finish: ${String(error)}`);
}

/** The platform streams each file, so its bytes never enter the JavaScript heap. */
export function createFileTransfers(http: AxiosInstance, fileStorage: FileStorage): FileTransfers {
  return {
    uploadFile: async ({ method, urlPath, localPath, accessToken, sessionType, signal }) => {
      const file = new File(await fileStorage.getFileUri(localPath));
      const headers = {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'application/octet-stream',
      };
      const response = await file
        .upload(http.getUri({ url: urlPath }), { httpMethod: method, headers, sessionType, signal })
        .catch(rethrowTransferError);
      const [, data] = attempt(() => JSON.parse(response.body));
      return {
        status: response.status,
        data,
        headers: mapKeys(response.headers, (_value, name) => name.toLowerCase()),
      };
    },

    downloadFile: ({ urlPath, localPath, sizeBytes, accessToken, signal }) =>
      writeAtomically(localPath, async (file) => {
        const headers = { Authorization: `Bearer ${accessToken}` };
        await File.createDownloadTask(http.getUri({ url: urlPath }), file, { headers, signal })
          .downloadAsync()
          .catch(rethrowTransferError);
        assertDownloadSize(file.size, sizeBytes);
      }),
  };
}
