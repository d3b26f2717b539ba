import {
  findAdjacentSong,
  formatKey,
  formatSpread,
  getChartMargin,
  isSameSong,
  type PlayPosition,
  resolvePageIndex,
  type SongReference,
} from '@standlight/core';
import { memo, type ReactNode, useDeferredValue, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredSize } from '@/components/chart/useMeasuredSize';
import { useSettings } from '@/features/settings/SettingsProvider';
import { resolvePreference, type SongReading } from '@/features/song/songReading';

import { useAttachmentPages } from './attachments/useAttachmentPages';
import { BANNER_HEIGHT, FOOTER_HEIGHT, HEADER_HEIGHT, usePlayFontSize } from './metrics';
import { PagesContext, type PagesState } from './pages/PagesContext';
import { paginateItem } from './pages/paginateItem';
import { TapZones } from './pages/TapZones';
import { PlayControls } from './PlayControls';
import { PlayFooter } from './PlayFooter';
import { PlayHeader } from './PlayHeader';
import type { PlayItem } from './playItems';
import { PlaySheets } from './PlaySheets';
import { type PageSource, usePlayStore } from './playStore';

interface PlayerProps {
  position: PlayPosition;
  currentItem: PlayItem;
  entries: PlayItem[];
  /** The Follow Me banner is above the player. */
  hasBanner: boolean;
}

type PlayerView = PlayerProps & Pick<PagesState, 'returnPosition' | 'turnCount' | 'scrollStatus'>;

/**
 * The carousel shows an adjacent page without a render, so after one turn the bars and the other
 * slots update in the background. Any other change, or a second turn before then, renders at once.
 */
export function Player(props: PlayerProps): ReactNode {
  const returnPosition = usePlayStore((state) => state.returnPosition);
  const turnCount = usePlayStore((state) => state.turnCount);
  const scrollStatus = usePlayStore((state) => state.scrollStatus);
  const view = useMemo(
    () => ({ ...props, returnPosition, turnCount, scrollStatus }),
    [props, returnPosition, turnCount, scrollStatus],
  );
  const deferredView = useDeferredValue(view);
  const isSingleTurn = Math.abs(turnCount - deferredView.turnCount) === 1;
  return <PlayerContent {...(isSingleTurn ? deferredView : view)} />;
}

const PlayerContent = memo(function PlayerContent({
  position,
  returnPosition,
  turnCount,
  scrollStatus,
  currentItem,
  entries,
  hasBanner,
}: PlayerView): ReactNode {
  const insets = useSafeAreaInsets();
  const pageSize = useMeasuredSize({
    width: insets.left + insets.right,
    height:
      insets.top + (hasBanner ? BANNER_HEIGHT : 0) + HEADER_HEIGHT + FOOTER_HEIGHT + insets.bottom,
  });
  const settings = useSettings();
  const format = { pageSize, settings, fontSize: usePlayFontSize(settings.fontScale) };
  const { currentAttachments, paginateAttachment } = useAttachmentPages(
    position,
    currentItem,
    entries,
    format,
  );
  const attachment = paginateAttachment(currentItem);
  const { display } = paginateItem(currentItem, format);
  const preference = resolvePreference(currentItem.song, currentItem.readerState, settings);

  const getItem = (song: SongReference): PlayItem =>
    entries.find((entry) => isSameSong(entry, song)) ?? currentItem;
  const pageSource: PageSource = {
    entries,
    getItem,
    getLineCount: (song) => paginateItem(getItem(song), format).layout.lineCount,
    getPages: (song) =>
      (paginateAttachment(getItem(song)) ?? paginateItem(getItem(song), format)).pages,
    isAttachmentShown: (song) => paginateAttachment(getItem(song)) !== null,
  };
  useLayoutEffect(() => {
    usePlayStore.setState({ pageSource });
    return () => usePlayStore.setState({ pageSource: null });
  });

  const pagesState: PagesState = {
    position,
    returnPosition,
    turnCount,
    scrollStatus,
    scrollSecondsPerScreen: preference.scrollSecondsPerScreen,
    format,
    pageSource,
    getItem,
    paginateAttachment,
  };
  const pages = pageSource.getPages(position);
  const pageIndex = resolvePageIndex(pages, position);
  const spread = attachment?.spreads[pageIndex];
  const entryIndex = entries.indexOf(currentItem);
  const nextSong = findAdjacentSong({ entries, returnPosition }, position, 1);
  const margin = getChartMargin(pageSize.width);
  return (
    <>
      <PlayHeader
        title={currentItem.song.title}
        subtitle={describeKey({ song: currentItem.song, display, preference })}
        entryIndex={entryIndex}
        entryCount={entries.length}
        hasAttachments={currentAttachments.length > 0}
        margin={margin}
      />
      <PagesContext value={pagesState}>
        <TapZones {...pageSize} />
      </PagesContext>
      <View style={{ paddingBottom: insets.bottom }}>
        <PlayFooter
          pageIndex={pageIndex}
          label={spread && formatSpread(spread, attachment.pageCount)}
          pageCount={pages.length}
          nextItem={nextSong && getItem(nextSong)}
          isInSet={entryIndex !== -1}
          margin={margin}
        />
      </View>
      <PlayControls item={currentItem} isChartShown={!attachment} margin={margin} />
      <PlaySheets
        item={currentItem}
        attachments={currentAttachments}
        shownAttachmentId={attachment?.files[0]?.id ?? null}
        entries={entries}
        currentSong={returnPosition ?? position}
      />
    </>
  );
});

function describeKey({ song, display, preference }: Omit<SongReading, 'entry'>): string {
  const keyName = display.soundingKey && formatKey(display.soundingKey, song.notation);
  return [keyName, !preference.lyricsOnly && display.capoLabel].filter(Boolean).join(' · ');
}
