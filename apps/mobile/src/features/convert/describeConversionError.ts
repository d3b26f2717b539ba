import { formatFileSize, MAX_ATTACHMENT_BYTES } from '@standlight/core';

import { describeRequestError } from '@/api/describeRequestError';
import { ApiError, OfflineError } from '@/api/errors';
import { describeFileError } from '@/features/attachments/describeFileError';
import { PdfError } from '@/services/pdf/pdfTypes';

/** Refusals of the file itself. */
const REFUSAL_BY_CODE = {
  body_too_large: `This file is over the ${formatFileSize(MAX_ATTACHMENT_BYTES)} limit. Add a smaller one.`,
  ocr_too_many_pages: 'Scans of up to 20 pages can be converted. Add just the pages of this song.',
  ocr_image_too_large: 'Pictures of up to 50 megapixels can be converted. Add a smaller one.',
  unsupported_file_type: 'Only PDF, JPEG, PNG and WebP files can be converted.',
  ocr_unreadable_file: 'This file is damaged or has a password. Add another copy.',
};
const TIMEOUT_MESSAGE = 'Reading this file took over 60 seconds. Try again, or add fewer pages.';

export function describeConversionError(error: unknown): string {
  if (error instanceof PdfError) return describeFileError(error);
  if (error instanceof OfflineError) {
    return "Converting this file needs a connection, and Standlight can't be reached.";
  }
  return describeRequestError(error, { ...REFUSAL_BY_CODE, ocr_timeout: TIMEOUT_MESSAGE });
}

export function canRetryConversion(error: unknown): boolean {
  const isRefusal = error instanceof ApiError && error.code in REFUSAL_BY_CODE;
  return !isRefusal && !(error instanceof PdfError);
}
