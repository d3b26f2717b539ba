import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useStore } from 'zustand';

import type { Attachment } from '@/db/schema';
import { useIsSessionExpired } from '@/features/auth/SessionProvider';
import type { DownloadFailure } from '@/sync/files/fileSync';
import { useSyncEngine } from '@/sync/SyncClientsContext';
import type { ColorName } from '@/theme';

import { useFileSync } from './FileSyncProvider';

export interface TransferStatus {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  canRetry?: boolean;
}

const FAILURE = { icon: CloudAlert, color: 'error', canRetry: true } as const;
const WAITING = { icon: CloudOff, color: 'info' } as const;

export function useTransferStatus(attachment: Attachment): TransferStatus {
  const { id, localPath, remotePath, uploadState } = attachment;
  const downloadFailure = useStore(useFileSync().downloadFailureStore, (failures) => failures[id]);
  const isOffline = useStore(useSyncEngine().statusStore, ({ phase }) => phase === 'offline');
  const isExpired = useIsSessionExpired();

  if (localPath && remotePath) return { label: 'Uploaded', icon: CloudCheck, color: 'success' };
  if (localPath) return describeUpload(uploadState);
  if (!remotePath) return { ...WAITING, label: 'Not uploaded from the other device yet' };
  if (isExpired) return { ...WAITING, label: 'Sign in to download' };
  if (isOffline) return { ...WAITING, label: "Downloads when you're online" };
  return describeDownload(downloadFailure);
}

function describeUpload(uploadState: Attachment['uploadState']): TransferStatus {
  if (uploadState === 'failed') return { ...FAILURE, label: 'Upload failed' };
  const label = uploadState === 'uploading' ? 'Uploading' : 'Waiting to upload';
  return { label, icon: CloudUpload, color: 'info' };
}

function describeDownload(failure: DownloadFailure | undefined): TransferStatus {
  if (failure === 'storageFull') return { ...FAILURE, label: 'No space on this device' };
  if (failure === 'failed') return { ...FAILURE, label: 'Download failed' };
  return { label: 'Downloading', icon: CloudDownload, color: 'info' };
}
