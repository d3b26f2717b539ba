import { formatFileSize, MAX_ATTACHMENT_BYTES } from '@standlight/core';
import { useLocalSearchParams } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { InlineError } from '@/components/InlineError';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SongBoundary } from '@/features/song/SongBoundary';
import type { SongReader } from '@/features/song/useSongReader';
import { size, spacing } from '@/theme';

import { AttachmentList } from './AttachmentList';
import { useSongAttachments } from './attachmentQueries';
import { useAddAttachments } from './useAddAttachments';

export function AttachmentsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <BackHeader title="Attachments" />
      <SongBoundary songId={id} fallbackHeader={null}>
        {(reader) => <SongAttachments reader={reader} />}
      </SongBoundary>
    </Screen>
  );
}

function SongAttachments({ reader }: { reader: SongReader }): ReactNode {
  const query = useSongAttachments(reader.song.id);
  const { showSourceMenu, isAdding, failures } = useAddAttachments(reader.song.id);
  return (
    <>
      <QueryBoundary query={query} errorTitle="Couldn't load the attachments">
        {(attachments) =>
          attachments.length > 0 ? (
            <AttachmentList reader={reader} attachments={attachments} />
          ) : (
            <EmptyState
              icon={Paperclip}
              title="No attachments yet"
              message={`Add a sheet of up to ${formatFileSize(MAX_ATTACHMENT_BYTES)}. Read it on stage, or convert it to a chart you can transpose.`}
            />
          )
        }
      </QueryBoundary>
      {failures.length > 0 && (
        <ScrollView style={styles.failures} contentContainerStyle={styles.failureList}>
          {failures.map((message, index) => (
            <InlineError key={index} message={message} />
          ))}
        </ScrollView>
      )}
      <BottomBar>
        <Button
          variant="primary"
          icon={Plus}
          label="Add a PDF or photo"
          isBusy={isAdding}
          onPress={showSourceMenu}
          style={styles.addButton}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  failures: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '35%',
    width: '100%',
    maxWidth: size.maxFormWidth,
    alignSelf: 'center',
  },
  failureList: { gap: spacing.xs, padding: spacing.md },
  addButton: { flex: 1, maxWidth: size.maxFormWidth - 2 * spacing.md, marginHorizontal: 'auto' },
});
