import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { deleteAllSyncNotices, deleteSyncNotice } from '@/db/repositories/syncNotices';
import type { SyncNotice } from '@/db/schema';
import { useWrite } from '@/db/useWrite';
import { size, spacing } from '@/theme';

import { describeNotice } from './notices';

interface SyncNoticeCardProps {
  notice: SyncNotice;
  /** Includes `notice`. Dismissing it reveals the next one. */
  noticeCount: number;
}

export function SyncNoticeCard({ notice, noticeCount }: SyncNoticeCardProps): ReactNode {
  const runWrite = useWrite();
  const { message, link } = describeNotice(notice);
  const dismissNotice = (): void =>
    void runWrite((transaction) => deleteSyncNotice(transaction, notice.entityId));

  return (
    <>
      <View style={styles.messageRow}>
        <Icon icon={Info} color="info" size={20} />
        <Text role="alert" variant="metadata" style={styles.message}>
          {message}
        </Text>
        <IconButton icon={X} label="Dismiss" color="textSecondary" onPress={dismissNotice} />
      </View>
      {(link || noticeCount > 1) && (
        <View style={styles.actions}>
          {link && (
            <Button
              label={link.label}
              style={styles.action}
              onPress={() => {
                dismissNotice();
                router.push(link.href);
              }}
            />
          )}
          {noticeCount > 1 && (
            <Button
              variant="plain"
              label={`Dismiss all ${noticeCount}`}
              style={styles.action}
              onPress={() => runWrite(deleteAllSyncNotices)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messageRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  message: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
  actions: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  action: { flex: 1, minHeight: size.touchTarget, paddingHorizontal: spacing.xs },
});
