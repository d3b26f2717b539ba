import type { Size } from '@standlight/core';
import { skipToken, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { PixelRatio } from 'react-native';

import { listAttachments, type LocalAttachment } from '@/db/repositories/attachments';
import { type Attachment, attachments } from '@/db/schema';
import { type LiveQuery, useLiveQuery } from '@/db/useLiveQuery';
import { PdfError } from '@/services/pdf/pdfTypes';
import type { Services } from '@/services/types';

const FILE_QUERY_OPTIONS = {
  staleTime: Infinity,
  // The system can terminate the PDF web view, and the next request starts a new one.
  retry: (failureCount: number, error: Error) => failureCount < 1 && !(error instanceof PdfError),
  retryDelay: 0,
};

export function buildAttachmentsQuery(songIds: string[]): LiveQuery<Attachment[]> {
  return {
    queryKey: ['attachments', songIds],
    tables: [attachments],
    readData: (reader) => listAttachments(reader, songIds),
  };
}

export function useSongAttachments(songId: string): UseQueryResult<Attachment[]> {
  return useLiveQuery(buildAttachmentsQuery([songId]));
}

/** Stays pending unless `attachment` is a PDF on this device. */
export function buildPageCountQuery(
  { pdf }: Services,
  { id, kind, localPath }: Attachment,
): UseQueryOptions<number> {
  return {
    queryKey: ['pageCount', id, localPath],
    queryFn: kind === 'pdf' && localPath ? () => pdf.countPages(localPath) : skipToken,
    ...FILE_QUERY_OPTIONS,
  };
}

/** Resolves to the URI of a page's image. `size` is in points. */
export function buildPageImageQuery(
  { pdf, fileStorage }: Services,
  { kind, localPath }: LocalAttachment,
  pageIndex: number,
  size: Size,
): UseQueryOptions<string> {
  const maxSize = {
    width: PixelRatio.getPixelSizeForLayoutSize(size.width),
    height: PixelRatio.getPixelSizeForLayoutSize(size.height),
  };
  return {
    queryKey: ['pageImage', localPath, pageIndex, maxSize],
    queryFn: ({ signal }) =>
      kind === 'pdf'
        ? pdf.renderPage(localPath, { pageIndex, maxSize }, signal)
        : fileStorage.getFileUri(localPath),
    ...FILE_QUERY_OPTIONS,
  };
}
