import type { FileStorage } from '@/services/files/fileTypes';
import { type PageOptions, PdfError, type PdfService } from '@/services/pdf/pdfTypes';

/** Returns content that only `createFakePdfService` reads. */
export function createFakePdf(pageCount: number) {
  return `%PDF-1.7 pages=${pageCount}`;
}

/** Stands in for PDF.js, which needs a web view. Every PDF is a scan unless a test mocks words. */
export function createFakePdfService(fileStorage: FileStorage) {
  return {
    readWords: jest.fn().mockResolvedValue([]),
    countPages: jest.fn(async (path: string) => {
      const match = /pages=(\d+)/.exec(Buffer.from(await fileStorage.readFile(path)).toString());
      if (!match) throw new PdfError('damaged');
      return Number(match[1]);
    }),
    renderPage: jest.fn(
      async (_path: string, { pageIndex }: PageOptions) => `data:image/jpeg,page-${pageIndex}`,
    ),
  } satisfies PdfService;
}
