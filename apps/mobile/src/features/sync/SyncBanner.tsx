import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useHasDelayElapsed } from '@/components/useHasDelayElapsed';
import { useLiveQuery } from '@/db/useLiveQuery';
import { useSyncEngine } from '@/sync/SyncClientsContext';
import { createStyles, radius, spacing } from '@/theme';

import { SYNC_NOTICES_QUERY } from './notices';
import { SyncNoticeCard } from './SyncNoticeCard';

/** The first pull of a small library ends within this delay, so it never flashes the banner. */
const PROGRESS_DELAY_MS = 400;

/** The progress of the device's first sync, or else the latest notice, or else nothing. */
export function SyncBanner(): ReactNode {
  const styles = useStyles();
  const progress = useStore(useSyncEngine().statusStore, (status) => status.firstPullProgress);
  const { data: notices = [] } = useLiveQuery(SYNC_NOTICES_QUERY);

  if (progress !== null) return <FirstPullProgress fraction={progress} />;
  if (!notices[0]) return null;
  return (
    <View style={styles.banner}>
      <SyncNoticeCard notice={notices[0]} noticeCount={notices.length} />
    </View>
  );
}

function FirstPullProgress({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  const isVisible = useHasDelayElapsed(PROGRESS_DELAY_MS);

  if (!isVisible) return null;
  return (
    <View style={[styles.banner, styles.progress]}>
      <View style={styles.progressLabels}>
        <Text style={styles.progressTitle}>Getting your library</Text>
        <Text variant="mono" color="textSecondary">
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar label="Getting your library" fraction={fraction} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  progress: { gap: spacing.sm, padding: spacing.md },
  progressLabels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressTitle: { flex: 1 },
}));
