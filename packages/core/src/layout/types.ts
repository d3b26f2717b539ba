import type { ReadingLine } from '../chart';
import type { ChartFont, MeasureText } from './measureText';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export interface LineRange {
  firstLineIndex: number;
  lastLineIndex: number;
}

export interface LayoutOptions {
  /** The area for the chart in points, side margins included. Continuous mode ignores `height`. */
  viewport: Size;
  /** The size of lyrics in points, with the user's font scale applied. */
  fontSize: number;
  /**
   * `continuous` (the default) gives one page as tall as the chart. `paged` gives pages of the
   * viewport's size. `fitted` is `paged` with the largest font size that needs no more pages.
   */
  mode?: 'continuous' | 'paged' | 'fitted';
  lyricsOnly?: boolean;
  /** Unless one page has all of these lines, a new page starts with the first. */
  focusLines?: LineRange;
  /** The space on each side of the text. Defaults to `getChartMargin(viewport.width)`. */
  margin?: number;
  /** Defaults to the widths of the bundled fonts. */
  measureText?: MeasureText;
}

/** Sizes are final: render with `allowFontScaling={false}`. */
export interface ChartTextStyle {
  font: ChartFont;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

/** Text in the chord style: a chord, or a muted annotation or sign such as `x2`, `%` or `/`. */
export interface LayoutSymbol {
  text: string;
  isChord: boolean;
}

/** One column of a lyric row: a symbol above the text that starts under it. */
export interface LayoutSegment {
  /** The left edge, relative to the row. */
  x: number;
  /** Includes the gap that the symbol keeps from the next one. */
  width: number;
  symbol: LayoutSymbol | null;
  text: string;
}

export interface LayoutGridCell extends LayoutSymbol {
  /** The left edge, relative to the row. */
  x: number;
  width: number;
}

export interface RoundedRect extends Rect {
  radius: number;
}

/** The rectangle is relative to the page and spans the column, less the indent of a wrapped row. */
interface BaseRow extends Rect {
  /** The index of the reading line. All rows of a wrapped line share it. */
  lineIndex: number;
  /** Whether the content starts at the right edge. */
  isRightToLeft: boolean;
}

export interface LyricRow extends BaseRow {
  kind: 'lyric';
  /** 0 for a row without symbols. */
  chordHeight: number;
  /** 0 for a row without text. */
  lyricHeight: number;
  /** In reading order. */
  segments: LayoutSegment[];
}

export interface TextRow extends BaseRow {
  kind: 'label' | 'comment' | 'tab';
  /** Ready to draw: a label is already in uppercase. */
  text: string;
  style: ChartTextStyle;
}

export interface GridRow extends BaseRow {
  kind: 'grid';
  cells: LayoutGridCell[];
  /** Bar lines and repeat dots as filled shapes, relative to the row. */
  shapes: RoundedRect[];
  /** The style of the cells; its `lineHeight` is the row's height. */
  style: ChartTextStyle;
}

export type LayoutRow = LyricRow | TextRow | GridRow;

export interface LayoutPage extends Size {
  /** The tonal backgrounds of choruses, drawn under the rows. */
  blocks: RoundedRect[];
  /** In reading order, column by column. */
  rows: LayoutRow[];
}

export interface ChartLayout {
  /** The size of lyrics, which `fitted` mode may have increased. */
  fontSize: number;
  lyricStyle: ChartTextStyle;
  chordStyle: ChartTextStyle;
  /** The end padding of a symbol, for a renderer that lets a row's segments flow. */
  chordGap: number;
  columnCount: number;
  /** The reading lines that were laid out, hidden ones included. */
  lines: readonly ReadingLine[];
  lineCount: number;
  /** Never empty. */
  pages: LayoutPage[];
}
