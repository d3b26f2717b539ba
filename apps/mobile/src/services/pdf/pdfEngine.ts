/** Runs in a browser or in the web view, never in Hermes. */
import type { PDFDocumentProxy } from 'pdfjs-dist';

import { runWithDocument } from './pdfDocuments';
import type { PageOptions, PdfOperation, PdfResult, PdfTransport } from './pdfTypes';
import { readPdfWords } from './readPdfWords';

/** iOS refuses a canvas of more than 16.7 million pixels. */
const MAX_CANVAS_PIXELS = 10_000_000;
const JPEG_QUALITY = 0.9;

export const handlePdfRequest: PdfTransport = async (request, readRange) => {
  try {
    const result = await runWithDocument(request, readRange, (pdf) =>
      runOperation(pdf, request.operation),
    );
    return { result };
  } catch (error) {
    const hasPassword = error instanceof Error && error.name === 'PasswordException';
    return { errorReason: hasPassword ? 'password' : 'damaged' };
  }
};

async function runOperation(pdf: PDFDocumentProxy, operation: PdfOperation): Promise<PdfResult> {
  switch (operation.name) {
    case 'countPages':
      return pdf.numPages;
    case 'readWords':
      return readPdfWords(pdf);
    case 'renderPage':
      return renderPage(pdf, operation);
  }
}

async function renderPage(pdf: PDFDocumentProxy, options: PageOptions): Promise<string> {
  const page = await pdf.getPage(options.pageIndex + 1);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(
    options.maxSize.width / width,
    options.maxSize.height / height,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
  );
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(viewport.width);
  canvas.height = Math.ceil(viewport.height);
  try {
    // The display intent waits for animation frames, which a hidden web view does not get.
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  } finally {
    page.cleanup();
    // WebKit otherwise keeps the bitmap until a garbage collection.
    canvas.width = 0;
  }
}
