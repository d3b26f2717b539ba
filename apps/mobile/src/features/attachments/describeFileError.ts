import { OfflineError } from '@/api/errors';
import { PdfError, type PdfErrorReason } from '@/services/pdf/pdfTypes';

const MESSAGE_BY_REASON: Record<PdfErrorReason, string> = {
  damaged: 'This PDF is damaged. Get a new copy and add that.',
  password: 'This PDF has a password. Save a copy without one and add that.',
};

/** Words a failure to open a stored file. */
export function describeFileError(error: unknown): string {
  if (error instanceof PdfError) return MESSAGE_BY_REASON[error.reason];
  if (error instanceof OfflineError) return 'Go online once to read PDFs in this browser.';
  return "Couldn't open this file. Close it and try again.";
}
