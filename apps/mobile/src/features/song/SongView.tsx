import { type ComponentProps, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader } from '@/components/BackHeader';
import { DeferredMount } from '@/components/DeferredMount';
import { navigateBack } from '@/components/navigateBack';
import { SongLeaderBanner } from '@/features/follow/leader/SongLeaderBanner';
import { useLedBandId } from '@/features/follow/leader/useLedBandId';
import { size, spacing } from '@/theme';

import { SongBody } from './SongBody';
import { SongBoundary } from './SongBoundary';
import { SongHeaderActions } from './SongHeaderActions';
import type { SongReader } from './useSongReader';

interface SongViewProps {
  songId: string;
  entryId?: string;
  /** Set in the detail pane beside a list, which has no Back button. */
  isEmbedded?: boolean;
}

/** Fills its parent, which applies the top and side insets. */
export function SongView({ songId, entryId, isEmbedded = false }: SongViewProps): ReactNode {
  const ledBandId = useLedBandId();
  return (
    <View style={styles.container}>
      {ledBandId !== null && (
        <SongLeaderBanner bandId={ledBandId} songId={songId} entryId={entryId} />
      )}
      <SongBoundary
        songId={songId}
        entryId={entryId}
        fallbackHeader={!isEmbedded && <BackHeader />}
      >
        {(reader) => <SongContent reader={reader} isEmbedded={isEmbedded} />}
      </SongBoundary>
    </View>
  );
}

function SongContent({
  reader,
  isEmbedded,
}: {
  reader: SongReader;
  isEmbedded: boolean;
}): ReactNode {
  const { left, right } = useSafeAreaInsets();
  const { song, entry, display } = reader;
  const hasChart = display.lines.length > 0;
  const reservedWidth = left + right + (isEmbedded ? size.sidebarWidth + size.listPaneWidth : 0);
  return (
    <>
      <SongHeader song={song} entryId={entry?.id} hasChart={hasChart} isEmbedded={isEmbedded} />
      <SongBody reader={reader} hasChart={hasChart} reservedWidth={reservedWidth} />
    </>
  );
}

const SongHeader = memo(function SongHeader({
  isEmbedded,
  ...actionProps
}: ComponentProps<typeof SongHeaderActions> & { isEmbedded: boolean }): ReactNode {
  if (isEmbedded) {
    return (
      <View style={styles.paneHeader}>
        <SongHeaderActions {...actionProps} />
      </View>
    );
  }
  return (
    <BackHeader>
      <DeferredMount>
        <SongHeaderActions {...actionProps} onDeleted={navigateBack} />
      </DeferredMount>
    </BackHeader>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  paneHeader: { flexDirection: 'row', justifyContent: 'flex-end', padding: spacing.xs },
});
