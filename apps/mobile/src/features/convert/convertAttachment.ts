import type { DocumentChart, PositionedPage } from '@standlight/core/import';
import { sumBy } from 'es-toolkit';

import { type Credentials, readResponse, sendWithAccessToken } from '@/api/client';
import { ApiError, OfflineError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import type { LocalAttachment } from '@/db/repositories/attachments';
import type { Services } from '@/services/types';

interface ConversionContext extends Pick<Services, 'fileStorage' | 'fileTransfers' | 'pdf'> {
  credentials: Credentials;
  signal: AbortSignal;
}

/** Less text than this is a scanner app's stamp or a page number on a scan. */
const MIN_CHARACTERS_PER_PAGE = 30;

/** Reads a PDF's text layer on the device, and sends a photo or a scan to the server. */
export async function convertAttachment(
  context: ConversionContext,
  { kind, localPath }: LocalAttachment,
): Promise<DocumentChart> {
  const converters = await import('@/features/import/runImport').catch((error: unknown) => {
    throw new OfflineError(`The converters could not be loaded: ${String(error)}`);
  });
  if (kind === 'pdf') {
    const pages = await context.pdf.readWords(await context.fileStorage.readFile(localPath));
    if (hasTextLayer(pages)) return converters.convertPagesToChart(pages);
  }
  return converters.convertOcrPagesToChart((await recognizeText(context, localPath)).pages);
}

function hasTextLayer(pages: PositionedPage[]): boolean {
  const words = pages.flatMap((page) => page.words);
  return sumBy(words, ({ text }) => text.length) > MIN_CHARACTERS_PER_PAGE * pages.length;
}

function recognizeText(
  { credentials, fileTransfers, signal }: ConversionContext,
  localPath: string,
): Promise<Schemas['Recognition']> {
  return sendWithAccessToken(credentials, async (accessToken) => {
    const response = await fileTransfers.uploadFile({
      method: 'POST',
      urlPath: '/ocr',
      sessionType: 'foreground',
      localPath,
      accessToken,
      signal,
    });
    // `readResponse` would take this 504 for an outage.
    if (response.data?.code === 'ocr_timeout') throw new ApiError(response.status, response.data);
    return readResponse(response) as Schemas['Recognition'];
  });
}
