import { formatFileSize } from '@standlight/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Attachment } from '@/db/schema';
import { PRESSED_OPACITY, spacing } from '@/theme';

import { useFileSync } from './FileSyncProvider';
import { StatusLine } from './StatusLine';
import { Thumbnail } from './Thumbnail';
import { useTransferStatus } from './useTransferStatus';

interface AttachmentRowProps {
  attachment: Attachment;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function AttachmentRow({ attachment, onPress, onOpenMenu }: AttachmentRowProps): ReactNode {
  const fileSync = useFileSync();
  const status = useTransferStatus(attachment);
  const { id, kind, fileName, sizeBytes } = attachment;
  const details = `${kind === 'pdf' ? 'PDF' : 'Photo'} · ${formatFileSize(sizeBytes)}`;
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${fileName}, ${details}, ${status.label}`}
        onPress={onPress}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <Thumbnail attachment={attachment} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {details}
          </Text>
          <StatusLine {...status} />
        </View>
      </Pressable>
      {status.canRetry && (
        <Chip
          label="Retry"
          accessibilityLabel={`Retry ${fileName}`}
          onPress={() => fileSync.prioritizeTransfer(id)}
        />
      )}
      <IconButton icon={Ellipsis} label={`Options for ${fileName}`} onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.xxs,
  },
  texts: { flex: 1, gap: 2 },
  pressed: { opacity: PRESSED_OPACITY },
});
