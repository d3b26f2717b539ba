import type { ChartFont } from './measureText';
import type { ChartTextStyle } from './types';

// Proportions of a chart, in em of the lyric font size.
export const CHORD_SCALE = 0.92;
export const CHORD_HEIGHT = 1.1;
export const LYRIC_HEIGHT = 1.25;
export const WRAP_INDENT = 0.8;
export const LINE_GAP = 0.3;
export const SECTION_GAP = 0.8;
export const BLOCK_PADDING = 0.5;
const LABEL_SCALE = 0.58;
const COMMENT_SCALE = 0.8;

/** In em of the label font size. */
export const LABEL_LETTER_SPACING = 0.05;

// Fixed sizes, in points.
export const BLOCK_OUTSET = 8;
export const BLOCK_RADIUS = 12;
export const COLUMN_GAP = 40;
const MIN_LABEL_FONT_SIZE = 12;
const WIDE_VIEWPORT_WIDTH = 600;

/** Returns the default space on each side of a chart, for aligning a header with it. */
export function getChartMargin(viewportWidth: number): number {
  return viewportWidth >= WIDE_VIEWPORT_WIDTH ? 32 : 16;
}

export function createTextStyle(font: ChartFont, fontSize: number): ChartTextStyle {
  return { font, fontSize, lineHeight: fontSize * LYRIC_HEIGHT, letterSpacing: 0 };
}

export function createChordStyle(fontSize: number): ChartTextStyle {
  const style = createTextStyle('monoBold', fontSize * CHORD_SCALE);
  return { ...style, lineHeight: fontSize * CHORD_HEIGHT };
}

export function createLabelStyle(fontSize: number): ChartTextStyle {
  const style = createTextStyle('semiBold', Math.max(MIN_LABEL_FONT_SIZE, fontSize * LABEL_SCALE));
  return { ...style, letterSpacing: style.fontSize * LABEL_LETTER_SPACING };
}

export function createCommentStyle(fontSize: number): ChartTextStyle {
  return createTextStyle('medium', fontSize * COMMENT_SCALE);
}
