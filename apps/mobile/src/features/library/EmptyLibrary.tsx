import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { TitleHeader } from '@/components/TitleHeader';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { SyncStatusButton } from '@/features/sync/SyncStatusButton';

import { buildAddSongActions } from './addSongActions';
import { useTrashItems } from './trash/useTrashItems';

export function EmptyLibrary(): ReactNode {
  const { data: trashItems = [] } = useTrashItems();
  // Most people start by importing, so that action comes first here.
  const actions = buildAddSongActions().reverse();
  return (
    <>
      <TitleHeader title="Library">
        <SyncStatusButton />
        {trashItems.length > 0 && (
          <IconButton
            icon={Trash}
            label="Trash"
            color="textSecondary"
            onPress={() => router.navigate('/trash')}
          />
        )}
      </TitleHeader>
      <SyncBanner />
      <EmptyState
        title="Add your first song"
        message="Bring your whole library from another app, paste a chart from a website, or write your own."
      >
        {actions.map(({ label, icon, onPress }, index) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant={index === 0 ? 'primary' : 'secondary'}
            onPress={onPress}
          />
        ))}
      </EmptyState>
    </>
  );
}
