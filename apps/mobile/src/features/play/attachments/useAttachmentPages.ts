import {
  countPages,
  listSpreads,
  type PageRange,
  type PlayPosition,
  selectAttachments,
  type Spread,
} from '@standlight/core';
import { useQueries } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import type { Attachment } from '@/db/schema';
import { buildPageCountQuery } from '@/features/attachments/attachmentQueries';
import { useServices } from '@/services/ServicesContext';

import { type PageFormat, paginateItem } from '../pages/paginateItem';
import type { PlayItem } from '../playItems';
import { useSetAttachments } from './useSetAttachments';

export interface PagedAttachment {
  files: Attachment[];
  isLoading: boolean;
  /** `null` for a PDF that is loading, missing or unreadable. */
  pageCount: number | null;
  spreads: Spread[];
  /** `spreads` for navigation, in which each page of an attachment counts as one line. */
  pages: PageRange[];
}

interface AttachmentPages {
  currentAttachments: Attachment[];
  /** Returns `null` if `item` is read from its chart. */
  paginateAttachment: (item: PlayItem) => PagedAttachment | null;
}

/** Until its pages are counted, a PDF has a next spread, so that a turn cannot skip the song. */
const PROVISIONAL_PAGE_COUNT = 3;

export function useAttachmentPages(
  position: PlayPosition,
  currentItem: PlayItem,
  entries: PlayItem[],
  format: PageFormat,
): AttachmentPages {
  const services = useServices();
  const { isLoading: isListLoading, getAttachments } = useSetAttachments(
    currentItem.songId,
    entries.map((entry) => entry.songId),
  );

  /** Returns `null` for the chart, and no files while the attachments load. */
  function selectFiles(item: PlayItem): Attachment[] | null {
    const attachments = getAttachments(item.songId);
    const preferredId = item.readerState.preference.attachmentId ?? null;
    if (attachments.length === 0) {
      return isListLoading && (preferredId !== null || item.song.body === '') ? [] : null;
    }
    const hasChart = paginateItem(item, format).layout.lineCount > 0;
    const files = selectAttachments(attachments, preferredId, hasChart);
    return files.length > 0 ? files : null;
  }

  const entryIndex = entries.indexOf(currentItem);
  const nearbyFiles = [currentItem, entries[entryIndex + 1], entries[entryIndex - 1]].flatMap(
    (item) => (item && selectFiles(item)?.[0]) ?? [],
  );
  const countedFiles = uniqBy(nearbyFiles, (file) => file.id);
  const countQueries = useQueries({
    queries: countedFiles.map((file) => buildPageCountQuery(services, file)),
  });

  function paginateAttachment(item: PlayItem): PagedAttachment | null {
    const files = selectFiles(item);
    if (!files) return null;
    const countQuery = countQueries[countedFiles.findIndex(({ id }) => id === files[0]?.id)];
    const isLoading = files.length === 0 || (countQuery?.isLoading ?? false);
    const pageCount = isLoading ? null : countPages(files, countQuery?.data);
    const fallbackCount = isLoading ? position.lineIndex + PROVISIONAL_PAGE_COUNT : 1;
    const spreads = listSpreads(pageCount ?? fallbackCount, format.pageSize);
    const pages = spreads.map((spread) => ({
      firstLineIndex: spread.firstPageIndex,
      lastLineIndex: spread.lastPageIndex,
    }));
    return { files, isLoading, pageCount, spreads, pages };
  }

  return { currentAttachments: getAttachments(currentItem.songId), paginateAttachment };
}
