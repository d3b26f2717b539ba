import './pdfPolyfills';
// Runs the parser on the current thread: a web view on a file URL cannot start a worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { toByteArray } from 'base64-js';
import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import base64ByFileName from './pdfAssets.generated.json';
import type { PdfRequest, RangeReader } from './pdfTypes';

interface OpenDocument {
  task: PDFDocumentLoadingTask;
  /** `null` while it opens, because a reopening would read those bytes again. */
  loadedBytes: number | null;
  /** PDF.js has no channel for a failed read, so this rejects the running operation instead. */
  onReadError?: (error: unknown) => void;
}

/** The previous, the current and the next song. */
const MAX_OPEN_DOCUMENTS = 3;
/** Opening a PDF reads one chunk for each page's dictionary, so chunks are small. */
const RANGE_CHUNK_BYTES = 16 * 1024;
/** PDF.js never frees a range that it has read, so a document is closed past this size. */
const MAX_LOADED_BYTES = 16 * 1024 * 1024;

/** In order of use, the least recent first. */
const documentById = new Map<string, OpenDocument>();

class EmbeddedDataFactory {
  async fetch({ filename }: { filename: keyof typeof base64ByFileName }): Promise<Uint8Array> {
    return toByteArray(base64ByFileName[filename]);
  }
}

/** Calls `runOperation` with the document of `request`, and keeps that open for reuse. */
export async function runWithDocument<Result>(
  request: PdfRequest,
  readRange: RangeReader<Uint8Array>,
  runOperation: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const { documentId } = request;
  const document = documentById.get(documentId) ?? openDocument(request, readRange);
  documentById.delete(documentId);
  documentById.set(documentId, document);
  [...documentById.keys()].slice(0, -MAX_OPEN_DOCUMENTS).forEach(closeDocument);
  try {
    return await new Promise((resolve, reject) => {
      document.onReadError = reject;
      document.task.promise
        .then((pdf) => {
          document.loadedBytes ??= 0;
          return runOperation(pdf);
        })
        .then(resolve, reject);
    });
  } catch (error) {
    closeDocument(documentId);
    throw error;
  } finally {
    if ((document.loadedBytes ?? 0) > MAX_LOADED_BYTES) closeDocument(documentId);
  }
}

function openDocument(
  { documentId, sizeBytes }: PdfRequest,
  readRange: RangeReader<Uint8Array>,
): OpenDocument {
  const range = new PDFDataRangeTransport(sizeBytes, null);
  const document: OpenDocument = {
    loadedBytes: null,
    task: getDocument({
      range,
      rangeChunkSize: RANGE_CHUNK_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      BinaryDataFactory: EmbeddedDataFactory,
      verbosity: VerbosityLevel.ERRORS,
    }),
  };
  range.requestDataRange = (start, end) => {
    if (document.loadedBytes !== null) document.loadedBytes += end - start;
    readRange(documentId, start, end)
      .then((bytes) => range.onDataRange(start, bytes))
      .catch((error: unknown) => document.onReadError?.(error));
  };
  return document;
}

function closeDocument(documentId: string): void {
  void documentById.get(documentId)?.task.destroy();
  documentById.delete(documentId);
}
