import type { PositionedPage } from '@standlight/core/import';

import { PdfError } from '@/services/pdf/pdfTypes';

/** Reads a PDF's words in Node, with the code that the app runs in its web view. */
export async function readPdfPages(bytes: Uint8Array): Promise<PositionedPage[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const { readPdfWords } = await import('@/services/pdf/readPdfWords');
  // PDF.js detaches the buffer that it is given.
  const task = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  try {
    return await readPdfWords(await task.promise);
  } catch (error) {
    throw new PdfError(
      error instanceof Error && error.name === 'PasswordException' ? 'password' : 'damaged',
    );
  } finally {
    await task.destroy();
  }
}
