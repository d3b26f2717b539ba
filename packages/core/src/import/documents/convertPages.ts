import { parseChordsOverLyrics } from '../../chart/parseChordsOverLyrics';
import { findTitleLines } from '../../chart/titleLines';
import { formatChartBody } from './chartBody';
import { type DocumentLine, listDocumentLines } from './readingOrder';
import { splitSongLines } from './songBoundaries';
import { readSongHeader } from './songHeader';
import type { DocumentChart, PositionedPage } from './types';

/** Converts the words of a PDF, a Word file or an OCR result to one chart per song. */
export function convertPagesToCharts(pages: PositionedPage[]): DocumentChart[] {
  return splitSongLines(listDocumentLines(pages)).map(formatSong);
}

/** Returns all songs on `pages` as one text for `parseSongs`, with the title of the first. */
export function convertPagesToChart(pages: PositionedPage[]): DocumentChart {
  const charts = convertPagesToCharts(pages);
  return {
    title: charts[0]?.title ?? '',
    text: charts.map((chart) => chart.text).join('\n\n{new_song}\n'),
  };
}

function formatSong(lines: DocumentLine[]): DocumentChart {
  const header = readSongHeader(lines);
  const body = formatChartBody(lines.slice(header?.lineCount));
  if (header) return { title: header.title, text: [...header.rows, '', body].join('\n').trimEnd() };
  return { title: findTitleLines(parseChordsOverLyrics(body).lines, '')?.title ?? '', text: body };
}
