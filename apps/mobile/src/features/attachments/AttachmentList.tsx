import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { Text } from '@/components/Text';
import { deleteEntities, restoreEntities } from '@/db/entityWrites';
import type { Attachment } from '@/db/schema';
import { useUndoableWrite } from '@/db/useUndoableWrite';
import { useConvertToChart } from '@/features/convert/useConvertToChart';
import type { SongReader } from '@/features/song/useSongReader';

import { AttachmentRow } from './AttachmentRow';

interface AttachmentListProps {
  reader: SongReader;
  attachments: Attachment[];
}

export function AttachmentList({ reader, attachments }: AttachmentListProps): ReactNode {
  const { showMenu } = useDialogs();
  const runUndoableWrite = useUndoableWrite();
  const convertToChart = useConvertToChart(reader);

  function readAttachment({ id }: Attachment): void {
    reader.updatePreference({ attachmentId: id });
    if (router.canGoBack()) router.back();
    else router.replace(`/songs/${reader.song.id}`);
  }

  function openMenu(attachment: Attachment): void {
    const { id, fileName } = attachment;
    const deleteAttachment = (): Promise<boolean> =>
      runUndoableWrite({
        message: `Deleted “${fileName}”`,
        applyChange: (transaction) => deleteEntities(transaction, 'attachment', [id]),
        revertChange: (transaction) => restoreEntities(transaction, 'attachment', [id]),
      });
    const items = [
      { label: 'Read', icon: BookOpen, onPress: () => readAttachment(attachment) },
      { label: 'Convert to chart', icon: ScanText, onPress: () => convertToChart(attachment) },
      { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteAttachment },
    ];
    void showMenu({ title: fileName, items });
  }

  return (
    <ScreenScrollView>
      <Text role="heading" variant="subtitle" numberOfLines={2}>
        {reader.song.title}
      </Text>
      <ListSection>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            onPress={() => readAttachment(attachment)}
            onOpenMenu={() => openMenu(attachment)}
          />
        ))}
      </ListSection>
      <Text variant="metadata" color="textTertiary">
        Tap a file to read it, or open its menu to convert it to a chart. Photos turn like pages, in
        this order.
      </Text>
    </ScreenScrollView>
  );
}
