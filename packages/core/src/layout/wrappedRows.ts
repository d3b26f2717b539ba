import type { TokenizedLine } from './items';
import { CHORD_HEIGHT, LYRIC_HEIGHT, WRAP_INDENT } from './metrics';
import { splitToken, type Token } from './tokens';
import type { ChartTextStyle, LayoutSegment, LyricRow, TextRow } from './types';

/** Absorbs rounding errors, so that text of exactly the available width fits. */
const WIDTH_TOLERANCE = 1e-6;

/** Returns the index after the last token of the row that starts at `start`. Widths are in em. */
function findRowEnd(tokens: Token[], start: number, maxWidth: number, symbolGap: number): number {
  let x = 0;
  let nextSymbolX = 0;
  let lastBreak = start;
  for (let index = start, token; (token = tokens[index]); index++) {
    if (token.canBreakBefore) lastBreak = index;
    if (token.symbol) {
      x = Math.max(x, nextSymbolX);
      nextSymbolX = x + token.symbolWidth + symbolGap;
    }
    const extent = Math.max(token.symbolWidth, token.trimmedWidth);
    if (index > start && x + extent > maxWidth + WIDTH_TOLERANCE) {
      return lastBreak > start ? lastBreak : index;
    }
    x += token.width;
  }
  return tokens.length;
}

/** Distributes a line's tokens over rows; all but the first are narrower by `indent`. */
function wrapTokens(line: TokenizedLine, width: number, indent: number): Token[][] {
  const { measurer } = line;
  const indentedWidth = width - indent;
  const hasOverlongToken = line.tokens.some(
    (token) => token.trimmedWidth > indentedWidth || token.symbolWidth > indentedWidth,
  );
  const tokens = hasOverlongToken
    ? line.tokens.flatMap((token) => splitToken(token, indentedWidth, measurer))
    : line.tokens;

  const rows: Token[][] = [];
  for (let start = 0; start < tokens.length;) {
    const end = findRowEnd(tokens, start, start === 0 ? width : indentedWidth, measurer.symbolGap);
    rows.push(tokens.slice(start, end));
    start = end;
  }
  return rows;
}

/** Joins the tokens of one row into segments, measured in points from the row's leading edge. */
function createSegments(tokens: Token[], fontSize: number, symbolGap: number): LayoutSegment[] {
  const segments: LayoutSegment[] = [];
  let segment: LayoutSegment | undefined;
  let symbolWidth = 0;
  let textWidth = 0;
  for (const token of tokens) {
    if (token.symbol || !segment) {
      if (segment) {
        const paddedSymbolWidth = segment.symbol ? symbolWidth + symbolGap : 0;
        segment.width = Math.max(paddedSymbolWidth, textWidth) * fontSize;
      }
      const x = segment ? segment.x + segment.width : 0;
      segment = { x, width: 0, symbol: token.symbol, text: '' };
      segments.push(segment);
      symbolWidth = token.symbolWidth;
      textWidth = 0;
    }
    segment.text += token.text;
    segment.width = Math.max(symbolWidth, textWidth + token.trimmedWidth) * fontSize;
    textWidth += token.width;
  }
  if (segment) segment.text = segment.text.trimEnd();
  return segments;
}

export function createLyricRows(line: TokenizedLine, width: number, fontSize: number): LyricRow[] {
  const { lineIndex, isRightToLeft } = line;
  return wrapTokens(line, width / fontSize, WRAP_INDENT).map((tokens, rowIndex) => {
    const indent = rowIndex === 0 ? 0 : WRAP_INDENT * fontSize;
    const segments = createSegments(tokens, fontSize, line.measurer.symbolGap);
    let chordHeight = 0;
    let lyricHeight = 0;
    for (const segment of segments) {
      if (segment.symbol) chordHeight = CHORD_HEIGHT * fontSize;
      if (lyricHeight === 0 && segment.text.trim()) lyricHeight = LYRIC_HEIGHT * fontSize;
      if (isRightToLeft) segment.x = width - indent - segment.x - segment.width;
    }
    return {
      kind: 'lyric',
      lineIndex,
      isRightToLeft,
      x: isRightToLeft ? 0 : indent,
      y: 0,
      width: width - indent,
      height: chordHeight + lyricHeight,
      chordHeight,
      lyricHeight,
      segments,
    };
  });
}

export function createTextRow(
  content: Pick<TextRow, 'kind' | 'lineIndex' | 'isRightToLeft' | 'text' | 'style'>,
  width: number,
): TextRow {
  return { x: 0, y: 0, width, height: content.style.lineHeight, ...content };
}

export function createTextRows(
  kind: 'label' | 'comment',
  line: TokenizedLine,
  width: number,
  style: ChartTextStyle,
): TextRow[] {
  const { lineIndex, isRightToLeft } = line;
  return wrapTokens(line, width / style.fontSize, 0).map((tokens) => {
    const text = tokens.map((token) => token.text).join('');
    return createTextRow({ kind, lineIndex, isRightToLeft, text: text.trimEnd(), style }, width);
  });
}
