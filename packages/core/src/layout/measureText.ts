import fontWidths from './fontWidths.generated.json';

/** Geist 500 and 600, and Geist Mono 400 and 700. */
export type ChartFont = 'medium' | 'semiBold' | 'monoRegular' | 'monoBold';

/** Returns the width of `text` in em, that is, in points at font size 1. */
export type MeasureText = (text: string, font: ChartFont) => number;

const FIRST_KERNED_CODE = 0x20;
const KERNED_CODE_COUNT = 95;

/**
 * Widths in em of characters that Geist lacks, first match wins. They are at least the average of
 * the system fonts that draw them, so that a row wraps early rather than overflows.
 */
const FALLBACK_WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/[♭♮♯]/, 0.75],
  [/\p{So}/u, 1.4],
  // Greek, Cyrillic, Armenian, Hebrew, Arabic and Thai.
  [/[\u0370-\u06ff\u0e00-\u0e7f\u1f00-\u1fff]/, 0.66],
];
const DEFAULT_FALLBACK_WIDTH = 1;

const advanceTables: Partial<Record<ChartFont, Map<number, number>>> = {};

function createAdvanceTable(font: ChartFont): Map<number, number> {
  const table = new Map<number, number>();
  for (const { start, advances } of fontWidths.fonts[font].runs) {
    advances.forEach((advance, index) => table.set(start + index, advance));
  }
  return table;
}

function estimateAdvance(codePoint: number, table: Map<number, number>): number {
  const character = String.fromCodePoint(codePoint);
  const match = FALLBACK_WIDTHS.find(([pattern]) => pattern.test(character));
  const advance = (match?.[1] ?? DEFAULT_FALLBACK_WIDTH) * fontWidths.unitsPerEm;
  table.set(codePoint, advance);
  return advance;
}

/** Measures `text` with the widths and kerning of the bundled fonts. */
export const measureText: MeasureText = (text, font) => {
  const table = (advanceTables[font] ??= createAdvanceTable(font));
  const { kerning } = fontWidths.fonts[font];
  const kernedCodeCount = kerning.length > 0 ? KERNED_CODE_COUNT : 0;
  let width = 0;
  // Row 0 of the kerning matrix belongs to the space, which kerns with nothing.
  let kerningRow = 0;
  for (let index = 0; index < text.length; index++) {
    const codePoint = text.codePointAt(index) ?? 0;
    if (codePoint > 0xffff) index++;
    width += table.get(codePoint) ?? estimateAdvance(codePoint, table);

    const kerningColumn = codePoint - FIRST_KERNED_CODE;
    if (kerningColumn >= 0 && kerningColumn < kernedCodeCount) {
      width += kerning[kerningRow * kernedCodeCount + kerningColumn] ?? 0;
      kerningRow = kerningColumn;
    } else {
      kerningRow = 0;
    }
  }
  return width / fontWidths.unitsPerEm;
};
