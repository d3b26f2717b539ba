import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { median } from 'es-toolkit';

import { convertPagesToCharts } from '../convertPages';
import { splitRuns } from '../textLines';
import type { DocumentChart, PositionedPage } from '../types';
import { layOutBlocks } from './blocks';
import type { FlowLine } from './paragraphs';
import { StyleSheet } from './styles';
import { parseXml, type XmlElement } from './xml';

/** Returns the inflated member of a zip archive, or null if there is none at `path`. */
export type DocxMemberReader = (path: string) => Promise<Uint8Array | null>;

/** The member that makes a zip archive a Word file. */
export const DOCX_DOCUMENT_PATH = 'word/document.xml';

// A page is as long as its text, so its other dimensions have no effect on the chart.
const TEXT_WIDTH = 468;
const PAGE_MARGIN = 72;
const LINE_HEIGHT = 1.2;

/** Converts a Word file to one chart per song. Throws if its XML cannot be parsed. */
export async function convertDocxToCharts(readMember: DocxMemberReader): Promise<DocumentChart[]> {
  const readPart = async (path: string): Promise<XmlElement | undefined> => {
    const bytes = await readMember(path);
    return bytes ? parseXml(new TextDecoder().decode(bytes)) : undefined;
  };
  const document = await readPart(DOCX_DOCUMENT_PATH);
  const styleSheet = new StyleSheet({
    styles: await readPart('word/styles.xml'),
    fontTable: await readPart('word/fontTable.xml'),
    theme: await readPart('word/theme/theme1.xml'),
    settings: await readPart('word/settings.xml'),
  });
  const lines = document ? layOutBlocks(document, styleSheet, TEXT_WIDTH) : [];
  return convertPagesToCharts(splitRuns(lines, (line) => line.startsPage).map(createPage));
}

/** Stacks the lines between two page breaks. Word stores its columns in reading order already. */
function createPage(lines: FlowLine[]): PositionedPage {
  const bodySize = median(lines.flatMap(({ words }) => words.map((word) => word.height))) || 0;
  const firstLine = lines.find(({ words }) => words.length > 0);
  let baseline = PAGE_MARGIN;
  const words = lines.flatMap((line) => {
    const fontSize = line.words.reduce((size, word) => Math.max(size, word.height), bodySize);
    baseline += line.spaceBefore + LINE_HEIGHT * fontSize;
    const isBoldTitle = line === firstLine && line.words.every((word) => word.isBold);
    return line.words.map((word) => ({
      ...word,
      x: PAGE_MARGIN + word.x,
      y: baseline - word.height,
      isHeading: isBoldTitle || word.isHeading,
    }));
  });
  return { width: TEXT_WIDTH + 2 * PAGE_MARGIN, height: baseline + PAGE_MARGIN, words };
}
