import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Music from 'lucide-react-native/icons/music';

import type { MenuItem } from '@/components/sheets/MenuSheet';
import type { Attachment } from '@/db/schema';

interface SourceChoice {
  hasChart: boolean;
  attachments: Attachment[];
  /** Here and in `onSelect`, `null` is the chart. */
  selectedId: string | null;
  onSelect: (attachmentId: string | null) => void;
}

export const SOURCE_MENU_TITLE = 'Read from';

/** The menu items that switch between a song's chart and its attachments. */
export function buildSourceItems(choice: SourceChoice): MenuItem[] {
  const { hasChart, attachments, selectedId, onSelect } = choice;
  const sources = [
    ...(hasChart ? [{ id: null, label: 'Chart', icon: Music }] : []),
    ...attachments.map(({ id, kind, fileName }) => ({
      id,
      label: fileName,
      icon: kind === 'pdf' ? FileText : FileImage,
    })),
  ];
  return sources.map(({ id, ...item }) => ({
    ...item,
    isSelected: id === selectedId,
    onPress: () => {
      if (id !== selectedId) onSelect(id);
    },
  }));
}
