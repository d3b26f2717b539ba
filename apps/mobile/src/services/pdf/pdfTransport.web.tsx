import { OfflineError } from '@/api/errors';

import type { PdfTransport } from './pdfTypes';

export const sendPdfRequest: PdfTransport = async (request, readRange) => {
  const { handlePdfRequest } = await import('./pdfEngine').catch((error: unknown) => {
    throw new OfflineError(`PDF.js could not be loaded: ${String(error)}`);
  });
  return handlePdfRequest(request, readRange);
};

/** A browser runs PDF.js in the page itself. */
export function PdfHost(): null {
  return null;
}
