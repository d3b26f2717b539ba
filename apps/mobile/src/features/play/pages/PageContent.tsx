import { type PlayPosition, resolvePageIndex } from '@standlight/core';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';

import { LoadingState } from '@/components/LoadingState';
import { AttachmentSpread } from '@/features/attachments/reader/AttachmentSpread';

import type { PagedAttachment } from '../attachments/useAttachmentPages';
import { ScrollingPage } from '../scroll/ScrollingPage';
import { EntryNote, getNoteHeight } from './EntryNote';
import { PageMessage } from './PageMessage';
import type { PagesState } from './PagesContext';
import { paginateItem } from './paginateItem';
import { SongPage } from './SongPage';

interface PageContentProps {
  state: PagesState;
  position: PlayPosition;
  /** False for a page that is mounted off screen. */
  isCurrent: boolean;
}

/** The entry's note, above the page at `position`. */
export function PageContent(props: PageContentProps): ReactNode {
  const { getItem, format, paginateAttachment } = props.state;
  const item = getItem(props.position);
  const { note } = item;
  const attachment = paginateAttachment(item);
  return (
    <>
      {note ? <EntryNote note={note} pageWidth={format.pageSize.width} /> : null}
      {attachment ? (
        <AttachmentContent {...props} attachment={attachment} />
      ) : (
        <ChartContent {...props} />
      )}
    </>
  );
}

function AttachmentContent({
  state,
  position,
  isCurrent,
  attachment: { files, isLoading, spreads, pages },
}: PageContentProps & { attachment: PagedAttachment }): ReactNode {
  const { width, height } = state.format.pageSize;
  const spread = spreads[resolvePageIndex(pages, position)];
  if (isLoading || !spread) return <LoadingState />;
  return (
    <AttachmentSpread
      key={`${files[0]?.id}/${spread.firstPageIndex}`}
      files={files}
      spread={spread}
      width={width}
      height={height - getNoteHeight(state.getItem(position).note, width)}
      isCurrent={isCurrent}
    />
  );
}

function ChartContent({ state, position, isCurrent }: PageContentProps): ReactNode {
  const item = state.getItem(position);
  const chart = paginateItem(item, state.format);
  const { layout, pages } = chart;

  if (!layout.pages[0]?.rows.length) {
    const text = layout.lineCount === 0 ? 'This song has no chart yet' : 'This song has no lyrics';
    return <PageMessage icon={Music} text={text} />;
  }
  if (isCurrent && state.scrollStatus !== 'off') {
    return (
      <ScrollingPage
        song={item.song}
        chart={chart}
        lineIndex={position.lineIndex}
        secondsPerScreen={state.scrollSecondsPerScreen}
        isRunning={state.scrollStatus === 'running'}
        isFollowing={state.scrollStatus === 'following'}
      />
    );
  }
  return (
    <SongPage song={item.song} layout={layout} pageIndex={resolvePageIndex(pages, position)} />
  );
}
