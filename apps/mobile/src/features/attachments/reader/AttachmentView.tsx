import { countPages, formatSpread, listSpreads } from '@standlight/core';
import { useQuery } from '@tanstack/react-query';
import Files from 'lucide-react-native/icons/files';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { useMeasuredSize } from '@/components/chart/useMeasuredSize';
import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/LoadingState';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { Text } from '@/components/Text';
import type { Attachment } from '@/db/schema';
import { useConvertToChart } from '@/features/convert/useConvertToChart';
import { PlayButton } from '@/features/song/PlayButton';
import type { SongReader } from '@/features/song/useSongReader';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import { buildPageCountQuery } from '../attachmentQueries';
import { buildSourceItems, SOURCE_MENU_TITLE } from '../buildSourceItems';
import { AttachmentPager } from './AttachmentPager';

interface AttachmentViewProps {
  reader: SongReader;
  /** All of the song's. */
  attachments: Attachment[];
  /** The first of `files`. */
  attachment: Attachment;
  files: Attachment[];
  /** An estimate of the window's width that other views take. */
  reservedWidth: number;
}

/** What the header, the title and the toolbar take at the default font size. */
const RESERVED_HEIGHT = 163;

/** Song View's body and toolbar for an attachment. */
export function AttachmentView(props: AttachmentViewProps): ReactNode {
  const { reader, attachment, files, reservedWidth } = props;
  const { onLayout, width, height } = useMeasuredSize({
    width: reservedWidth,
    height: RESERVED_HEIGHT,
  });
  const countQuery = useQuery(buildPageCountQuery(useServices(), attachment));
  const pageCount = countPages(files, countQuery.data);
  const spreads = useMemo(
    () => listSpreads(pageCount ?? 1, { width, height }),
    [pageCount, width, height],
  );
  // Unlike a spread, the page is the same after a rotation.
  const [pageIndex, setPageIndex] = useState(0);
  const spreadIndex = spreads.findLastIndex((spread) => spread.firstPageIndex <= pageIndex);
  const spread = spreads[spreadIndex];

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {reader.song.title}
        </Text>
        <Text variant="mono" color="textSecondary" aria-live="polite">
          {spread && formatSpread(spread, pageCount)}
        </Text>
      </View>
      <View onLayout={onLayout} style={styles.pages}>
        {countQuery.isLoading ? (
          <LoadingState />
        ) : (
          <AttachmentPager
            key={`${width}/${spreads.length}`}
            files={files}
            spreads={spreads}
            spreadIndex={spreadIndex}
            width={width}
            height={height}
            onChange={(index) => setPageIndex(spreads[index]?.firstPageIndex ?? 0)}
          />
        )}
      </View>
      <AttachmentToolbar {...props} visibleFile={files[pageIndex] ?? attachment} />
    </>
  );
}

function AttachmentToolbar({
  reader,
  attachments,
  attachment,
  visibleFile,
}: AttachmentViewProps & { visibleFile: Attachment }): ReactNode {
  const { showMenu } = useDialogs();
  const convertToChart = useConvertToChart(reader);
  const items = buildSourceItems({
    hasChart: reader.display.lines.length > 0,
    attachments,
    selectedId: attachment.id,
    onSelect: (attachmentId) => reader.updatePreference({ attachmentId }),
  });
  const convertProps = {
    icon: ScanText,
    label: 'Convert to chart',
    onPress: () => convertToChart(visibleFile),
  };
  return (
    <BottomBar>
      {items.length > 1 ? (
        <>
          <Button
            icon={Files}
            label={SOURCE_MENU_TITLE}
            onPress={() => showMenu({ title: SOURCE_MENU_TITLE, items })}
            style={styles.shrinking}
          />
          <IconButton {...convertProps} variant="tonal" />
        </>
      ) : (
        <Button {...convertProps} style={styles.shrinking} />
      )}
      <PlayButton song={reader.song} entry={reader.entry} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  pages: { flex: 1, overflow: 'hidden' },
  shrinking: { flexShrink: 1 },
});
