import { Mutex } from 'async-mutex';

import type { FileStorage } from '../files/fileTypes';
import {
  PdfError,
  type PdfOperation,
  type PdfResults,
  type PdfService,
  type PdfTransport,
  type RangeReader,
} from './pdfTypes';

/** Sends one request at a time. The engine reads only the byte ranges that it needs. */
export function createPdfService(fileStorage: FileStorage, sendRequest: PdfTransport): PdfService {
  const mutex = new Mutex();
  /** Any other document id is a path of `fileStorage`. */
  const bytesByDocumentId = new Map<string, Uint8Array>();
  let memoryDocumentCount = 0;

  const readRange: RangeReader<Uint8Array> = async (documentId, start, end) =>
    bytesByDocumentId.get(documentId)?.slice(start, end) ??
    fileStorage.readRange(documentId, start, end);

  function runOperation<Operation extends PdfOperation>(
    documentId: string,
    operation: Operation,
    signal?: AbortSignal,
  ): Promise<PdfResults[Operation['name']]> {
    return mutex.runExclusive(async () => {
      if (signal?.aborted) throw new Error(`${operation.name} was aborted.`);
      const sizeBytes =
        bytesByDocumentId.get(documentId)?.length ?? (await fileStorage.getFileSize(documentId));
      const response = await sendRequest({ documentId, sizeBytes, operation }, readRange);
      if ('errorReason' in response) throw new PdfError(response.errorReason);
      return response.result as PdfResults[Operation['name']];
    });
  }

  return {
    countPages: (path) => runOperation(path, { name: 'countPages' }),
    renderPage: (path, options, signal) =>
      runOperation(path, { name: 'renderPage', ...options }, signal),
    readWords: async (bytes) => {
      const documentId = `memory:${++memoryDocumentCount}`;
      bytesByDocumentId.set(documentId, bytes);
      try {
        return await runOperation(documentId, { name: 'readWords' });
      } finally {
        bytesByDocumentId.delete(documentId);
      }
    },
  };
}
