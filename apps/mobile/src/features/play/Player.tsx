import {
  findAdjacentSong,
  formatKey,
  getChartMargin,
  isSameSong,
  type PlayPosition,
  resolvePageIndex,
  type SongReference,
} from '@standlight/core';
import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredSize } from '@/components/chart/useMeasuredSize';
import { useSettings } from '@/features/settings/SettingsProvider';
import type { SongReading } from '@/features/song/songReading';
import { useSongReader } from '@/features/song/useSongReader';

import { FOOTER_HEIGHT, HEADER_HEIGHT, usePlayFontSize } from './metrics';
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
}

export function Player({ position, currentItem, entries }: PlayerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const pageSize = useMeasuredSize({
    width: insets.left + insets.right,
    height: insets.top + HEADER_HEIGHT + FOOTER_HEIGHT + insets.bottom,
  });
  const settings = useSettings();
  const format = { pageSize, settings, fontSize: usePlayFontSize(settings.fontScale) };
  const reader = useSongReader(currentItem.song, currentItem.readerState);
  const returnPosition = usePlayStore((state) => state.returnPosition);

  const getItem = (song: SongReference): PlayItem =>
    entries.find((entry) => isSameSong(entry, song)) ?? currentItem;
  const pageSource: PageSource = {
    entries,
    getPages: (song) => paginateItem(getItem(song), format).pages,
  };
  useLayoutEffect(() => {
    usePlayStore.setState({ pageSource });
    return () => usePlayStore.setState({ pageSource: null });
  });

  const pagesState: PagesState = {
    position,
    returnPosition,
    turnCount: usePlayStore((state) => state.turnCount),
    scrollStatus: usePlayStore((state) => state.scrollStatus),
    scrollSecondsPerScreen: reader.preference.scrollSecondsPerScreen,
    format,
    pageSource,
    getItem,
  };
  const pages = pageSource.getPages(position);
  const entryIndex = entries.indexOf(currentItem);
  const nextSong = findAdjacentSong({ entries, returnPosition }, position, 1);
  const margin = getChartMargin(pageSize.width);
  return (
    <>
      <PlayHeader
        title={currentItem.song.title}
        subtitle={describeKey(reader)}
        entryIndex={entryIndex}
        entryCount={entries.length}
        margin={margin}
      />
      <PagesContext value={pagesState}>
        <TapZones {...pageSize} />
      </PagesContext>
      <View style={{ paddingBottom: insets.bottom }}>
        <PlayFooter
          pageIndex={resolvePageIndex(pages, position)}
          pageCount={pages.length}
          nextItem={nextSong && getItem(nextSong)}
          isInSet={entryIndex !== -1}
          margin={margin}
        />
      </View>
      <PlayControls reader={reader} margin={margin} />
      <PlaySheets reader={reader} entries={entries} currentSong={returnPosition ?? position} />
    </>
  );
}

function describeKey({ song, display, preference }: SongReading): string {
  const keyName = display.soundingKey && formatKey(display.soundingKey, song.notation);
  return [keyName, !preference.lyricsOnly && display.capoLabel].filter(Boolean).join(' · ');
}
