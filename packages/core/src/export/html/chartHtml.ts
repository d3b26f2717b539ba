import { range } from 'es-toolkit';

import { formatCreditLines } from '../../chart';
import type { LayoutSegment, LyricRow, Size } from '../../layout';
import { escapeMarkup } from '../escapeMarkup';
import {
  layOutPrintedChart,
  type PrintedColumn,
  type PrintedParagraph,
  type PrintedRow,
} from '../printedChart';
import { formatSongDetails } from '../songDetails';
import type { ExportDocument, ExportSong } from '../types';
import { createHtmlPage, renderText } from './htmlPage';

// A chord and its syllable share an inline block, so neither a font nor a page break parts them.
const CHART_CSS = `
@page { @bottom-right { content: counter(page) " / " counter(pages); color: #555; font: 8pt Helvetica, Arial, sans-serif; } }
article + article, .page + .page { break-before: page; }
header { padding-bottom: 6pt; border-bottom: 0.5pt solid #999; overflow-wrap: anywhere; }
.title { font-size: 20pt; line-height: 1.2; }
.artist, .details, .note { font-size: 10pt; line-height: 1.35; }
.artist, .note, .label, .comment, .credit { color: #555; }
.note, .comment { font-style: italic; }
.page { display: flex; gap: 24pt; }
.column { flex: 1; min-width: 0; }
section { margin-top: 1em; line-height: 1.15; }
.row, footer { break-inside: avoid; }
.chorus { margin-inline: -6pt; padding: 4pt 6pt; border-radius: 6pt; background: #f2f0ed; }
.row { padding-bottom: 0.2em; white-space: pre; }
.continuation { padding-inline-start: 0.8em; }
.segment { display: inline-block; vertical-align: bottom; }
.symbol { display: block; padding-inline-end: 0.4em; }
.label, .chord, .grid { font-weight: bold; }
.label { break-after: avoid; }
.tab, .grid { font-family: Menlo, 'Courier New', monospace; }
.tab { padding-bottom: 0; }
.grid { white-space: pre-wrap; }
footer { margin-top: 14pt; font-size: 9pt; }
body { padding-inline: 6pt; }`;

/** Returns a self-contained page for printing, on which each song starts a new sheet. */
export function createChartHtml({ title, songs }: ExportDocument, pageSize: Size): string {
  const bodyHtml = songs.map((song) => renderSong(song, pageSize)).join('\n');
  return createHtmlPage({ title, pageSize, css: CHART_CSS, bodyHtml });
}

function renderSong(song: ExportSong, pageSize: Size): string {
  const { fontSize, columnCount, pages } = layOutPrintedChart(song, pageSize, 'paged');
  const header = [
    renderText('h1', 'title', song.title),
    renderText('p', 'artist', song.artist),
    renderText('p', 'details', formatSongDetails(song)),
    renderText('p', 'note', song.note),
  ];
  const credits = formatCreditLines(song.display.chart).map((line) =>
    renderText('p', 'credit', line),
  );
  return [
    `<article style="font-size: ${fontSize}pt">`,
    `<header>${header.join('')}</header>`,
    ...pages.map((columns) => renderPage(columns, columnCount)),
    credits.length > 0 ? `<footer>${credits.join('')}</footer>` : '',
    '</article>',
  ].join('\n');
}

function renderPage(columns: PrintedColumn[], columnCount: number): string {
  const columnsHtml = range(columnCount).map(
    (index) => `<div class="column">${(columns[index] ?? []).map(renderParagraph).join('')}</div>`,
  );
  return `<div class="page">${columnsHtml.join('')}</div>`;
}

function renderParagraph({ rows, isChorus }: PrintedParagraph): string {
  const rowsHtml = rows.map((row, index) => renderRow(row, rows[index - 1]));
  return `<section${isChorus ? ' class="chorus"' : ''}>${rowsHtml.join('\n')}</section>`;
}

function renderRow(row: PrintedRow, previousRow?: PrintedRow): string {
  const isContinuation =
    row.kind === 'lyric' &&
    previousRow?.kind === 'lyric' &&
    previousRow.lineIndex === row.lineIndex;
  const className = `row ${isContinuation ? 'continuation' : row.kind}`;
  const attributes = `class="${className}" dir="${row.isRightToLeft ? 'rtl' : 'ltr'}"`;
  if (row.kind !== 'lyric') {
    const style = `font-size: ${row.fontSize.toFixed(1)}pt`;
    return `<div ${attributes} style="${style}">${escapeMarkup(row.text)}</div>`;
  }
  const segments = row.segments.map((segment) => renderSegment(segment, row));
  return `<div ${attributes}>${segments.join('')}</div>`;
}

function renderSegment({ symbol, text }: LayoutSegment, row: LyricRow): string {
  const symbolHtml = symbol
    ? `<span class="symbol${symbol.isChord ? ' chord' : ''}"><bdi>${escapeMarkup(symbol.text)}</bdi></span>`
    : '';
  // Without a lyric line under it, a chord past the last word would drop to the baseline.
  const lyric = row.lyricHeight > 0 ? text || ' ' : '';
  return `<span class="segment">${symbolHtml}${escapeMarkup(lyric)}</span>`;
}
