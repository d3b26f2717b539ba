import type { Size } from '@standlight/core';

interface OutgoingFile {
  /** With its extension. Characters that a file system refuses are replaced. */
  fileName: string;
  bytes: Uint8Array;
  mimeType: string;
}

/** Dismissing the system's share sheet is not an error. */
export interface Sharing {
  /** Opens the share sheet, or starts a download in a browser. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Resolves to `copied` where no share sheet is available and `url` went to the clipboard. */
  shareLink: (link: { url: string; title: string }) => Promise<'presented' | 'copied'>;
  copyText: (text: string) => Promise<void>;
}

export interface PrintJob {
  html: string;
  /** In points, as is `margin`. Both repeat the `@page` rule of `html`, for iOS. */
  pageSize: Size;
  margin: number;
}

export interface Printing {
  /** Opens the system's print dialog. Dismissing it is not an error. */
  printHtml: (job: PrintJob) => Promise<void>;
  /** Opens the share sheet with the PDF. A browser saves it from its print dialog. */
  sharePdf: (job: PrintJob, fileName: string) => Promise<void>;
}
