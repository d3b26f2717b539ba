import { selectAttachments } from '@standlight/core';
import { router } from 'expo-router';
import FileMusic from 'lucide-react-native/icons/file-music';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useSongAttachments } from '@/features/attachments/attachmentQueries';
import { AttachmentView } from '@/features/attachments/reader/AttachmentView';

import { SongChart } from './SongChart';
import { SongToolbar } from './SongToolbar';
import type { SongReader } from './useSongReader';

interface SongBodyProps {
  reader: SongReader;
  hasChart: boolean;
  /** An estimate of the window's width that other views take. */
  reservedWidth: number;
}

/** The chart or the chosen attachment. A chart does not wait for the attachments to load. */
export function SongBody(props: SongBodyProps): ReactNode {
  const readsChart = props.hasChart && props.reader.preference.attachmentId === null;
  return readsChart ? <ChartBody {...props} /> : <AttachmentBody {...props} />;
}

function AttachmentBody(props: SongBodyProps): ReactNode {
  const { song, preference } = props.reader;
  const query = useSongAttachments(song.id);
  return (
    <QueryBoundary query={query} errorTitle="Couldn't open this song">
      {(attachments) => {
        const files = selectAttachments(attachments, preference.attachmentId, props.hasChart);
        const [attachment] = files;
        if (!attachment) return <ChartBody {...props} />;
        return (
          <AttachmentView
            key={attachment.id}
            {...props}
            attachments={attachments}
            attachment={attachment}
            files={files}
          />
        );
      }}
    </QueryBoundary>
  );
}

function ChartBody({ reader, hasChart, reservedWidth }: SongBodyProps): ReactNode {
  const { id, title } = reader.song;
  if (hasChart) {
    return (
      <>
        <SongChart reader={reader} reservedWidth={reservedWidth} />
        <SongToolbar reader={reader} />
      </>
    );
  }
  return (
    <EmptyState icon={FileMusic} title={title} message="This song has no chords or lyrics yet.">
      <Button
        label="Write the chart"
        variant="primary"
        onPress={() => router.push(`/songs/${id}/edit`)}
      />
      <Button
        label="Attach a PDF or photo"
        onPress={() => router.push(`/songs/${id}/attachments`)}
      />
    </EmptyState>
  );
}
