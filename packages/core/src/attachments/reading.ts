import { range } from 'es-toolkit';

import type { Size } from '../layout';
import type { AttachmentKind } from './fileType';

/** The pages of an attachment that are on screen together. */
export interface Spread {
  firstPageIndex: number;
  lastPageIndex: number;
}

interface AttachmentReference {
  id: string;
  kind: AttachmentKind;
}

const MIN_TWO_UP_WIDTH = 600;

/**
 * Returns the files that are read in place of the chart, or none for the chart. A PDF is read alone.
 * A photo is followed by the later photos, because a sheet is photographed one page at a time.
 */
export function selectAttachments<Attachment extends AttachmentReference>(
  attachments: readonly Attachment[],
  preferredId: string | null,
  hasChart: boolean,
): Attachment[] {
  const preferred = attachments.find(({ id }) => id === preferredId);
  const first = preferred ?? (hasChart ? undefined : attachments[0]);
  if (!first) return [];
  if (first.kind === 'pdf') return [first];
  return attachments.slice(attachments.indexOf(first)).filter(({ kind }) => kind === 'image');
}

/** Counts the pages of selected `files`. Returns `null` for a PDF that has not been opened. */
export function countPages(
  files: readonly AttachmentReference[],
  pdfPageCount: number | undefined,
): number | null {
  return files[0]?.kind === 'pdf' ? pdfPageCount || null : files.length;
}

export function listSpreads(pageCount: number, { width, height }: Size): Spread[] {
  const pagesPerSpread = width >= MIN_TWO_UP_WIDTH && width > height ? 2 : 1;
  return range(0, pageCount, pagesPerSpread).map((firstPageIndex) => ({
    firstPageIndex,
    lastPageIndex: Math.min(firstPageIndex + pagesPerSpread, pageCount) - 1,
  }));
}

/** `pageCount` is `null` while it is unknown. */
export function formatSpread(spread: Spread, pageCount: number | null): string {
  const [first, last] = [spread.firstPageIndex + 1, spread.lastPageIndex + 1];
  const pages = first === last ? `Page ${first}` : `Pages ${first}–${last}`;
  return pageCount === null ? pages : `${pages} of ${pageCount}`;
}
