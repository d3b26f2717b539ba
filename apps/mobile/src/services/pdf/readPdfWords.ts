import type { PositionedPage, PositionedWord } from '@standlight/core/import';
import type { PageViewport, PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextItem = Extract<TextContent['items'][number], { str: string }>;

const ROTATIONS = [0, 90, 180, 270];
/** Steeper text is a watermark or a note along the page's edge. */
const MAX_BASELINE_SLOPE = 0.1;

/** Reads the text layer of each page. The pages of a scan have no words. */
export async function readPdfWords(pdf: PDFDocumentProxy): Promise<PositionedPage[]> {
  const pages: PositionedPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const content = await page.getTextContent();
    // A landscape sheet can be stored sideways, so use the rotation that levels the most text.
    const uprightPage = ROTATIONS.map((rotation) =>
      readLevelText(content, page.getViewport({ scale: 1, rotation })),
    ).reduce((best, candidate) => (candidate.words.length > best.words.length ? candidate : best));
    pages.push(uprightPage);
    page.cleanup();
  }
  return pages;
}

function readLevelText({ items, styles }: TextContent, viewport: PageViewport): PositionedPage {
  const words = items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const word = positionItem(item, viewport);
    return word ? { ...word, isMonospace: styles[item.fontName]?.fontFamily === 'monospace' } : [];
  });
  return { width: viewport.width, height: viewport.height, words };
}

/** Returns null if the baseline of `item` does not run from left to right in `viewport`. */
function positionItem(item: TextItem, viewport: PageViewport): PositionedWord | null {
  const [directionX = 0, directionY = 0, , , originX = 0, originY = 0] = item.transform as number[];
  const convertPoint = (x: number, y: number): number[] =>
    viewport.convertToViewportPoint(x, y) as number[];
  const [x = 0, baseline = 0] = convertPoint(originX, originY);
  const [nextX = 0, nextY = 0] = convertPoint(originX + directionX, originY + directionY);
  if (Math.abs(nextY - baseline) >= (nextX - x) * MAX_BASELINE_SLOPE) return null;
  return { text: item.str, x, y: baseline - item.height, width: item.width, height: item.height };
}
