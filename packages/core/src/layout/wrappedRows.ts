import { CHORD_HEIGHT, LYRIC_HEIGHT, WRAP_INDENT } from './metrics';
import { splitToken, type Token, type TokenizedLine } from './tokens';
import type { ChartTextStyle, LayoutSegment, LyricRow, TextRow } from './types';

/** A lyric row before its segments are built, which fitting does only for the size that it keeps. */
export interface LyricRowDraft extends Omit<LyricRow, 'segments'> {
  tokens: Token[];
  symbolGap: number;
}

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
    const extent = token.symbolWidth > token.trimmedWidth ? token.symbolWidth : token.trimmedWidth;
    if (index > start && x + extent > maxWidth + WIDTH_TOLERANCE) {
      return lastBreak > start ? lastBreak : index;
    }
    x += token.width;
  }
  return tokens.length;
}

/** Distributes a line's tokens over rows; all but the first are narrower by `indent`. */
function wrapTokens(line: TokenizedLine, width: number, indent: number): Token[][] {
  if (line.maxWidth <= width) return [line.tokens];

  const { measurer } = line;
  const indentedWidth = width - indent;
  const isOverlong = (token: Token, index: number): boolean =>
    Math.max(token.symbolWidth, token.trimmedWidth) > (index === 0 ? width : indentedWidth);
  const tokens =
    line.maxTokenWidth > indentedWidth
      ? line.tokens.flatMap((token, index) =>
          isOverlong(token, index) ? splitToken(token, indentedWidth, measurer) : token,
        )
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

function hasSymbol(token: Token): boolean {
  return token.symbol !== null;
}

function hasText(token: Token): boolean {
  return token.text.trim() !== '';
}

export function isLyricWrapped(line: TokenizedLine, width: number, fontSize: number): boolean {
  return wrapTokens(line, width / fontSize, WRAP_INDENT).length > 1;
}

export function draftLyricRows(
  line: TokenizedLine,
  width: number,
  fontSize: number,
): LyricRowDraft[] {
  const { lineIndex, isRightToLeft } = line;
  return wrapTokens(line, width / fontSize, WRAP_INDENT).map((tokens, rowIndex) => {
    const indent = rowIndex === 0 ? 0 : WRAP_INDENT * fontSize;
    const chordHeight = tokens.some(hasSymbol) ? CHORD_HEIGHT * fontSize : 0;
    const lyricHeight = tokens.some(hasText) ? LYRIC_HEIGHT * fontSize : 0;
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
      tokens,
      symbolGap: line.measurer.symbolGap,
    };
  });
}

export function completeLyricRow(draft: LyricRowDraft, fontSize: number): LyricRow {
  const { kind, lineIndex, isRightToLeft, x, y, width, height, chordHeight, lyricHeight } = draft;
  const segments = createSegments(draft.tokens, fontSize, draft.symbolGap);
  if (isRightToLeft) {
    for (const segment of segments) segment.x = width - segment.x - segment.width;
  }
  return {
    kind,
    lineIndex,
    isRightToLeft,
    x,
    y,
    width,
    height,
    chordHeight,
    lyricHeight,
    segments,
  };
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
