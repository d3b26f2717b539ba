import type { Size } from '@standlight/core';
import type { PositionedPage } from '@standlight/core/import';

export type PdfErrorReason = 'damaged' | 'password';

/** The file itself is at fault, so a retry cannot succeed. */
export class PdfError extends Error {
  override name = 'PdfError';
  readonly reason: PdfErrorReason;

  constructor(reason: PdfErrorReason) {
    super(`The PDF cannot be opened: ${reason}.`);
    this.reason = reason;
  }
}

export interface PageOptions {
  pageIndex: number;
  /** The page is scaled to fit this size, in pixels. */
  maxSize: Size;
}

/** `path` is a path of FileStorage. A request whose `signal` aborts is dropped from the queue. */
export interface PdfService {
  readWords: (bytes: Uint8Array) => Promise<PositionedPage[]>;
  countPages: (path: string) => Promise<number>;
  /** Resolves to the data URI of an image. */
  renderPage: (path: string, options: PageOptions, signal?: AbortSignal) => Promise<string>;
}

// The types below cross the web view's bridge as JSON.

export type PdfOperation =
  { name: 'readWords' } | { name: 'countPages' } | ({ name: 'renderPage' } & PageOptions);

export interface PdfResults {
  readWords: PositionedPage[];
  countPages: number;
  renderPage: string;
}

export type PdfResult = PdfResults[keyof PdfResults];

export interface PdfRequest {
  /** Identifies the document's content. */
  documentId: string;
  sizeBytes: number;
  operation: PdfOperation;
}

export type PdfResponse = { result: PdfResult } | { errorReason: PdfErrorReason };

/** `end` is exclusive. */
export type RangeReader<Content> = (
  documentId: string,
  start: number,
  end: number,
) => Promise<Content>;

export type PdfTransport = (
  request: PdfRequest,
  readRange: RangeReader<Uint8Array>,
) => Promise<PdfResponse>;
