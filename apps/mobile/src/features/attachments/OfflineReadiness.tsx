import { formatCount } from '@standlight/core';
import { compact, uniqBy } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import type { Attachment, Song } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';
import { spacing, typography } from '@/theme';

import { buildAttachmentsQuery } from './attachmentQueries';
import { useFileSync } from './FileSyncProvider';
import { StatusLine } from './StatusLine';
import { useTransferStatus } from './useTransferStatus';

function describeReadiness(chartCount: number, fileCount: number): string {
  const counts = compact([
    chartCount > 0 && formatCount(chartCount, 'chart'),
    fileCount > 0 && formatCount(fileCount, 'file'),
  ]);
  return counts.length > 0 ? `Ready offline: ${counts.join(', ')}` : 'Ready offline';
}

/** Says whether each chart and file of `songs` is on this device. */
export function OfflineReadiness({ songs }: { songs: Song[] }): ReactNode {
  const uniqueSongs = uniqBy(songs, (song) => song.id);
  const songIds = uniqueSongs.map((song) => song.id).sort();
  const { data: attachments } = useLiveQuery(buildAttachmentsQuery(songIds));
  const missingFiles = attachments?.filter(({ localPath }) => localPath === null) ?? [];
  const [firstMissingFile] = missingFiles;
  if (firstMissingFile) return <MissingFiles firstFile={firstMissingFile} files={missingFiles} />;

  const chartCount = uniqueSongs.filter((song) => song.body !== '').length;
  const label = describeReadiness(chartCount, attachments?.length ?? 0);
  return (
    <View style={styles.status}>
      {attachments && <StatusLine icon={CircleCheck} color="success" label={label} />}
    </View>
  );
}

interface MissingFilesProps {
  firstFile: Attachment;
  files: Attachment[];
}

function MissingFiles({ firstFile, files }: MissingFilesProps): ReactNode {
  const fileSync = useFileSync();
  const status = useTransferStatus(firstFile);
  const label = `${formatCount(files.length, 'file')} missing · ${status.label}`;
  const retryDownloads = (): void => files.forEach(({ id }) => fileSync.prioritizeTransfer(id));
  return (
    <View style={[styles.status, styles.row]}>
      <View style={styles.fill}>
        <StatusLine {...status} label={label} />
      </View>
      {status.canRetry && <Chip label="Retry" onPress={retryDownloads} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the list from moving when the status has loaded.
  status: { minHeight: typography.metadata.lineHeight, marginTop: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
