import { chunk, clamp, compact, range } from 'es-toolkit';

import { measureText, type Size } from '../../layout';
import { getContentSize } from '../pageSize';
import { formatSoundingKey } from '../songDetails';
import type { ExportDocument, ExportSong } from '../types';
import { createHtmlPage, renderText } from './htmlPage';

/** Sizes are in points. */
interface ListLayout {
  rowCount: number;
  rowHeight: number;
  columnWidth: number;
  fontSize: number;
}

// In points.
const MAX_FONT_SIZE = 40;
const HEADER_HEIGHT = 44;
const COLUMN_GAP = 20;

// In em of the list's font size.
const MIN_ROW_HEIGHT = 1.7;
const MAX_ROW_HEIGHT = 2.4;
const MIN_COLUMN_WIDTH = 13;
const NUMBER_AND_KEY_WIDTH = 4;

const MAX_COLUMN_COUNT = 4;
/** A long title shrinks to this scale before it is cut. */
const MIN_TITLE_SCALE = 0.55;
/** WebKit prints a CSS point about 7% larger than Chromium does. */
const USABLE_PAGE_SHARE = 0.92;

const STAGE_LIST_CSS = `
header { display: flex; gap: 12pt; align-items: baseline; height: ${HEADER_HEIGHT - 14}pt; border-bottom: 2pt solid; }
header, .title, .cue { white-space: nowrap; }
.name, .title, .cue { overflow: hidden; text-overflow: ellipsis; text-align: left; }
.name { flex: 1; font-size: 20pt; }
.subtitle { font-size: 12pt; }
main { display: flex; gap: ${COLUMN_GAP}pt; margin-top: 8pt; line-height: 1.15; }
.column, .song { flex: 1; min-width: 0; }
.entry { display: flex; gap: 0.35em; align-items: center; box-sizing: border-box; border-bottom: 0.5pt solid #bbb; }
.number { min-width: 1.2em; color: #555; font-size: 0.55em; text-align: right; }
.title, .key { font-weight: bold; }
.cue { color: #444; font-size: 0.42em; line-height: 1.1; }`;

/** Returns one page of titles and keys, in the largest type that fits. */
export function createStageListHtml(
  { title, subtitle, songs }: ExportDocument,
  pageSize: Size,
): string {
  const layout = chooseLayout(songs.length, getContentSize(pageSize));
  const entries = songs.map((song, index) => renderEntry(song, index + 1, layout));
  const columns = chunk(entries, layout.rowCount).map(
    (columnEntries) => `<div class="column">${columnEntries.join('\n')}</div>`,
  );
  const bodyHtml = [
    `<header>${renderText('h1', 'name', title)}${renderText('p', 'subtitle', subtitle)}</header>`,
    `<main style="font-size: ${layout.fontSize.toFixed(1)}pt">${columns.join('')}</main>`,
  ].join('\n');
  return createHtmlPage({ title, pageSize, css: STAGE_LIST_CSS, bodyHtml });
}

function chooseLayout(songCount: number, { width, height }: Size): ListLayout {
  const listHeight = USABLE_PAGE_SHARE * height - HEADER_HEIGHT;
  return range(1, MAX_COLUMN_COUNT + 1)
    .map((columnCount) => {
      const rowCount = Math.max(1, Math.ceil(songCount / columnCount));
      const columnWidth = (width - (columnCount - 1) * COLUMN_GAP) / columnCount;
      const fontSize = Math.min(
        MAX_FONT_SIZE,
        listHeight / (rowCount * MIN_ROW_HEIGHT),
        columnWidth / MIN_COLUMN_WIDTH,
      );
      const rowHeight = Math.min(listHeight / rowCount, MAX_ROW_HEIGHT * fontSize);
      return { rowCount, rowHeight, columnWidth, fontSize };
    })
    .reduce((best, layout) => (layout.fontSize > best.fontSize ? layout : best));
}

function renderEntry(song: ExportSong, position: number, layout: ListLayout): string {
  const { title, display, lyricsOnly, tempo, note } = song;
  const availableWidth = layout.columnWidth / layout.fontSize - NUMBER_AND_KEY_WIDTH;
  const titleScale = clamp(availableWidth / measureText(title, 'semiBold'), MIN_TITLE_SCALE, 1);
  const hasCapo = display.capo > 0 && !lyricsOnly;
  const cue = compact([hasCapo && `Capo ${display.capo}`, tempo && `${tempo} bpm`, note]);
  return [
    `<div class="entry" style="height: ${Math.floor(layout.rowHeight)}pt">`,
    `<div class="number">${position}</div><div class="song">`,
    `<div style="font-size: ${titleScale.toFixed(2)}em">${renderText('p', 'title', title)}</div>`,
    `${renderText('p', 'cue', cue.join(' · '))}</div>`,
    `${renderText('p', 'key', formatSoundingKey(display))}</div>`,
  ].join('');
}
