import { FlashList } from '@shopify/flash-list';
import { formatCount, TRASH_RETENTION_DAYS } from '@standlight/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader } from '@/components/BackHeader';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast/toastStore';
import { restoreEntities } from '@/db/entityWrites';
import type { TrashItem } from '@/db/repositories/trash';
import { useWrite } from '@/db/useWrite';
import { usePermissions } from '@/features/band/usePermissions';
import { size, spacing } from '@/theme';

import { useTrashItems } from './useTrashItems';

const RETENTION_NOTICE = `Deleted songs and setlists stay here for ${TRASH_RETENTION_DAYS} days.`;

export function TrashScreen(): ReactNode {
  return (
    <Screen>
      <BackHeader title="Trash" />
      <QueryBoundary query={useTrashItems()} errorTitle="Couldn't open Trash">
        {(items) => <TrashList items={items} />}
      </QueryBoundary>
    </Screen>
  );
}

function TrashList({ items }: { items: TrashItem[] }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom;
  if (items.length === 0) {
    return (
      <EmptyState icon={Trash} title="Trash is empty" message={RETENTION_NOTICE}>
        <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.list}>
      <Text variant="metadata" color="textSecondary" style={styles.notice}>
        {RETENTION_NOTICE}
      </Text>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item }) => <TrashRow item={item} />}
      />
    </View>
  );
}

function TrashRow({ item }: { item: TrashItem }): ReactNode {
  const { entityType, id, name, remainingDays } = item;
  const runWrite = useWrite();
  const isSong = entityType === 'song';
  const { canRemoveSong, canEditSetlist } = usePermissions();
  const canRestore = isSong ? canRemoveSong(item) : canEditSetlist(item);
  const remainingTime = `${formatCount(remainingDays, 'day')} left`;

  async function restoreItem(): Promise<void> {
    const { isSaved } = await runWrite((transaction) =>
      restoreEntities(transaction, entityType, [id]),
    );
    if (isSaved) showToast({ message: `Restored “${name}”` });
  }

  return (
    <ListRow
      icon={isSong ? Music : ListMusic}
      label={name}
      description={compact([
        isSong ? 'Song' : 'Setlist',
        remainingTime,
        !canRestore && 'The band leader can restore it',
      ]).join(' · ')}
      accessory={
        canRestore && (
          <Button label="Restore" accessibilityLabel={`Restore ${name}`} onPress={restoreItem} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: size.maxFormWidth, alignSelf: 'center' },
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
