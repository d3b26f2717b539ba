import { getStartPosition } from '@standlight/core';
import type { ReactNode } from 'react';

import { MenuSheet } from '@/components/sheets/MenuSheet';
import type { Attachment } from '@/db/schema';
import { buildSourceItems, SOURCE_MENU_TITLE } from '@/features/attachments/buildSourceItems';
import { useSongReader } from '@/features/song/useSongReader';

import type { PlayItem } from '../playItems';
import { goToPosition, hideControls, setOpenSheet } from '../playStore';

interface SourceSheetProps {
  item: PlayItem;
  attachments: Attachment[];
  /** `null` while the chart is shown. */
  selectedId: string | null;
}

export function SourceSheet({ item, attachments, selectedId }: SourceSheetProps): ReactNode {
  const reader = useSongReader(item.song, item.readerState);
  const items = buildSourceItems({
    hasChart: reader.display.lines.length > 0,
    attachments,
    selectedId,
    onSelect: (attachmentId) => {
      reader.updatePreference({ attachmentId });
      hideControls();
      goToPosition(getStartPosition(item));
    },
  });
  return <MenuSheet title={SOURCE_MENU_TITLE} items={items} onClose={() => setOpenSheet(null)} />;
}
