import type { PlayPosition, SongReference } from '@standlight/core';
import { createContext } from 'react';

import type { PagedAttachment } from '../attachments/useAttachmentPages';
import type { PlayItem } from '../playItems';
import type { PageSource, ScrollStatus } from '../playStore';
import type { PageFormat } from './paginateItem';

/** Everything that the pages are drawn from. It is one value, so that a slot can defer all of it. */
export interface PagesState {
  position: PlayPosition;
  returnPosition: PlayPosition | null;
  turnCount: number;
  scrollStatus: ScrollStatus;
  scrollSecondsPerScreen: number;
  format: PageFormat;
  pageSource: PageSource;
  getItem: (song: SongReference) => PlayItem;
  paginateAttachment: (item: PlayItem) => PagedAttachment | null;
}

/** Reaches the slots without rendering the carousel around them. */
export const PagesContext = createContext<PagesState | null>(null);
