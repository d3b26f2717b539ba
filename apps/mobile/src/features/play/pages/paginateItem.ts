import {
  type ChartLayout,
  type DisplayedSong,
  displaySong,
  getLeaderLines,
  layoutChart,
  type LayoutOptions,
  listPageRanges,
  type PageRange,
  type Size,
} from '@standlight/core';
import { pick } from 'es-toolkit';

import type { Settings } from '@/db/repositories/settings';
import type { Song } from '@/db/schema';
import { resolvePreference } from '@/features/song/songReading';

import type { PlayItem } from '../playItems';
import { getNoteHeight } from './EntryNote';

export interface PageFormat {
  pageSize: Size;
  fontSize: number;
  settings: Settings;
}

export interface PagedChart {
  display: DisplayedSong;
  options: LayoutOptions;
  layout: ChartLayout;
  pages: PageRange[];
}

const chartsBySong = new WeakMap<Song, Map<string, PagedChart>>();

/** Lays out a song on first use. Equal inputs return the same object, so its pages stay mounted. */
export function paginateItem(
  { song, note, readerState, leaderPosition }: PlayItem,
  { pageSize: { width, height }, fontSize, settings }: PageFormat,
): PagedChart {
  const preference = resolvePreference(song, readerState, settings);
  const chordPreference = pick(preference, ['transpose', 'transposeBaseKey', 'capo', 'nashville']);
  const keyOverride = readerState.entry?.keyOverride;
  const options: LayoutOptions = {
    viewport: { width, height: height - getNoteHeight(note, width) },
    fontSize,
    mode: 'fitted',
    lyricsOnly: preference.lyricsOnly,
  };

  // Neither the start of a song nor a continuous page needs a page break.
  const focus = leaderPosition?.position && !leaderPosition.isScrolling ? leaderPosition : null;

  const cacheKey = JSON.stringify([chordPreference, keyOverride, options, focus]);
  const chartByKey = chartsBySong.get(song) ?? new Map<string, PagedChart>();
  const cachedChart = chartByKey.get(cacheKey);
  if (cachedChart) return cachedChart;

  const display = displaySong(song, chordPreference, keyOverride);
  const focusLines = focus ? getLeaderLines(focus, display.lines.length) : undefined;
  const layout = layoutChart(display.lines, { ...options, focusLines });
  const chart = { display, options, layout, pages: listPageRanges(layout) };
  chartsBySong.set(song, chartByKey.set(cacheKey, chart));
  return chart;
}
