import { formatCount } from '@standlight/core';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import { useStore } from 'zustand';

import { listPendingUploads } from '@/db/repositories/attachments';
import { countPendingChanges } from '@/db/repositories/outbox';
import { attachments, outbox } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';
import { useFileSync } from '@/features/attachments/FileSyncProvider';
import { useIsSessionExpired } from '@/features/auth/SessionProvider';
import { useSyncEngine } from '@/sync/SyncClientsContext';
import type { ColorName } from '@/theme';

export interface SyncStatusDisplay {
  title: string;
  description: string;
  icon: LucideIcon;
  color: ColorName;
  /** Changes that wait for something other than the running cycle. */
  waitingCount: number;
  action?: { label: string; onPress: () => void };
}

const UP_TO_DATE_DISPLAY: SyncStatusDisplay = {
  title: 'Up to date',
  description: 'Your library is saved to your account.',
  icon: CloudCheck,
  color: 'textSecondary',
  waitingCount: 0,
};

const SYNCING_DISPLAY = { ...UP_TO_DATE_DISPLAY, title: 'Syncing', icon: CloudSync };

export function useSyncStatus(): SyncStatusDisplay {
  const engine = useSyncEngine();
  const phase = useStore(engine.statusStore, (status) => status.phase);
  const isExpired = useIsSessionExpired();
  const { data: pendingCount = 0 } = useLiveQuery({
    queryKey: ['pendingChangeCount'],
    tables: [outbox],
    readData: countPendingChanges,
  });
  const uploadDisplay = useUploadDisplay();

  const waiting = { waitingCount: pendingCount, description: describeWaitingChanges(pendingCount) };
  const failure = { ...waiting, icon: CloudAlert, color: 'error' } as const;
  if (isExpired) {
    const action = { label: 'Sign in', onPress: () => router.push('/sign-in') };
    return { ...failure, title: 'Sync is paused', action };
  }
  if (phase === 'failed') {
    const action = { label: 'Retry', onPress: () => engine.retrySync() };
    return { ...failure, title: "Couldn't sync", action };
  }
  if (phase === 'offline') return { ...waiting, title: 'Offline', icon: CloudOff, color: 'info' };
  if (phase === 'online' && pendingCount === 0) return uploadDisplay ?? UP_TO_DATE_DISPLAY;

  const description =
    pendingCount > 0
      ? `Sending ${formatChangeCount(pendingCount)}.`
      : 'Getting the latest changes.';
  return { ...SYNCING_DISPLAY, description };
}

/** Returns `null` if the server has each attachment's file. */
function useUploadDisplay(): SyncStatusDisplay | null {
  const fileSync = useFileSync();
  const { data: uploads = [] } = useLiveQuery({
    queryKey: ['pendingUploads'],
    tables: [attachments, outbox],
    readData: listPendingUploads,
  });
  if (uploads.length === 0) return null;

  const failedUploads = uploads.filter(({ uploadState }) => uploadState === 'failed');
  if (failedUploads.length === 0)
    return { ...SYNCING_DISPLAY, description: `Uploading ${formatCount(uploads.length, 'file')}.` };

  const retryUploads = (): void =>
    failedUploads.forEach(({ id }) => fileSync.prioritizeTransfer(id));
  return {
    title: `Couldn't upload ${formatCount(failedUploads.length, 'file')}`,
    description: 'Your files are safe on this device. Standlight keeps trying.',
    icon: CloudAlert,
    color: 'error',
    waitingCount: 0,
    action: { label: 'Retry', onPress: retryUploads },
  };
}

function describeWaitingChanges(changeCount: number): string {
  if (changeCount === 0) return 'Everything on this device still works.';
  const verb = changeCount === 1 ? 'is' : 'are';
  return `${formatChangeCount(changeCount)} ${verb} saved here and will sync later.`;
}

export function formatChangeCount(changeCount: number): string {
  return formatCount(changeCount, 'change');
}
