import { compact } from 'es-toolkit';

import { formatCreditLines } from '../../chart';
import type { Size } from '../../layout';
import { isRightToLeft } from '../../layout/items';
import { PAGE_MARGIN } from '../pageSize';
import { layOutPrintedChart, type PrintedParagraph, type PrintedTextRow } from '../printedChart';
import { formatSongDetails } from '../songDetails';
import type { ExportSong } from '../types';
import { renderLyricRow } from './lyricRow';
import { renderParagraph } from './paragraph';
import type { StyleName } from './styles';
import { convertToTwips } from './units';

/** In points. */
const CHORUS_INDENT = 12;
/** Moving a longer paragraph to the next page would leave much of a page empty. */
const MAX_KEPT_ROW_COUNT = 9;

const STYLE_BY_ROW_KIND: Record<PrintedTextRow['kind'], StyleName> = {
  label: 'Section',
  comment: 'Remark',
  tab: 'Tablature',
  grid: 'Grid',
};

export function renderBody(songs: ExportSong[], pageSize: Size): string {
  const blocks = songs.flatMap((song, index) => [
    ...renderHeader(song, index > 0),
    ...renderChart(song, pageSize),
  ]);
  return `<w:body>${blocks.join('')}${renderPageSetup(pageSize)}</w:body>`;
}

function renderHeader(song: ExportSong, startsPage: boolean): string[] {
  return [
    renderParagraph('Title', song.title, { startsPage, isRightToLeft: isRightToLeft(song.title) }),
    ...compact([song.artist, formatSongDetails(song), song.note]).map((text) =>
      renderParagraph('Details', text, { isRightToLeft: isRightToLeft(text) }),
    ),
  ];
}

function renderChart(song: ExportSong, pageSize: Size): string[] {
  const { fontSize, pages } = layOutPrintedChart(song, pageSize, 'continuous');
  const credits = formatCreditLines(song.display.chart).map((line) =>
    renderParagraph('Credit', line),
  );
  const blankLine = renderParagraph('Cue', '', { fontSize });
  return compact([
    ...pages.flat(2).map((paragraph) => renderRows(paragraph, fontSize)),
    credits.join(''),
  ]).map((block) => blankLine + block);
}

function renderRows({ rows, isChorus }: PrintedParagraph, fontSize: number): string {
  const isKeptTogether = rows.length <= MAX_KEPT_ROW_COUNT;
  const renderedRows = rows.map((row, index) => {
    const options = {
      indent: isChorus && row.kind !== 'tab' ? CHORUS_INDENT : 0,
      isRightToLeft: row.isRightToLeft,
      isKeptWithNext: index < rows.length - 1 && (isKeptTogether || row.kind === 'label'),
    };
    return row.kind === 'lyric'
      ? renderLyricRow(row, { ...options, fontSize })
      : renderParagraph(STYLE_BY_ROW_KIND[row.kind], row.text, {
          ...options,
          fontSize: row.fontSize,
        });
  });
  return renderedRows.join('');
}

function renderPageSetup({ width, height }: Size): string {
  const margin = convertToTwips(PAGE_MARGIN);
  return (
    `<w:sectPr><w:pgSz w:w="${convertToTwips(width)}" w:h="${convertToTwips(height)}"/>` +
    `<w:pgMar w:top="${margin}" w:right="${margin}" w:bottom="${margin}" w:left="${margin}" ` +
    'w:header="0" w:footer="0" w:gutter="0"/></w:sectPr>'
  );
}
